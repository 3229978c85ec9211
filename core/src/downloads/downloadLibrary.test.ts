import { createGpxText, createRouteDownload } from '../../test/downloadBuilders';
import { createMemoryFileSystem } from '../../test/memoryFileSystem';
import { createPosition } from '../../test/routeBuilders';
import { createRouteContent } from './downloadContent';
import { DownloadLibrary } from './downloadLibrary';

const GPX_BYTES = Buffer.from(createGpxText([createPosition(0), createPosition(2000)]));
const CONTENT = createRouteContent(createRouteDownload());

let files;
let library;

beforeEach(() => {
  files = createMemoryFileSystem();
  library = new DownloadLibrary(files);
});

const addDownload = (title = 'Loop') => library.addDownload(title, GPX_BYTES, CONTENT);
const listAfterRestart = () => new DownloadLibrary(files).listDownloads();
const listFilePaths = () => [...files.entries].filter(([, bytes]) => bytes).map(([path]) => path);
const overwriteRecord = ({ id }, name, text) =>
  files.writeFile(`downloads/${id}/${name}.json`, Buffer.from(text));

/** A library whose process is killed after `changeCount` changes of the file system. */
function createKilledLibrary(changeCount) {
  const killedFiles = { ...files };
  for (const name of ['createDirectory', 'writeFile', 'move', 'remove']) {
    killedFiles[name] = (...args) =>
      changeCount-- > 0 ? files[name](...args) : Promise.reject(new Error('killed'));
  }
  return new DownloadLibrary(killedFiles);
}

test('a download is listed after a restart', async () => {
  const download = await addDownload();

  expect(await listAfterRestart()).toEqual([download]);
});

test('a download has its name, size and URI', async () => {
  expect(await addDownload('Rhein & Ruhr <Süd>/2')).toMatchObject({
    fileName: 'Rhein & Ruhr Süd 2.gpx',
    fileUri: expect.stringMatching(/^downloads\/.+\/Rhein & Ruhr Süd 2\.gpx$/),
    sizeBytes: GPX_BYTES.length,
  });
});

test('the newest download is first', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await addDownload('Older');
  now.mockReturnValue(2000);
  await addDownload('Newer');
  now.mockRestore();

  expect((await listAfterRestart()).map(item => item.fileName)).toEqual(['Newer.gpx', 'Older.gpx']);
});

test('concurrent downloads of one title get distinct names', async () => {
  const downloads = await Promise.all([addDownload(), addDownload()]);

  expect(downloads.map(item => item.fileName)).toEqual(['Loop.gpx', 'Loop (2).gpx']);
});

test.each([0, 1, 2, 3, 4, 5])('a kill after %d changes of a save leaves nothing', async count => {
  await expect(
    createKilledLibrary(count).addDownload('Loop', GPX_BYTES, CONTENT),
  ).rejects.toThrow();

  expect(await listAfterRestart()).toEqual([]);
  expect(listFilePaths()).toEqual([]);
});

test('a kill halfway through a deletion leaves nothing', async () => {
  const download = await addDownload();

  await expect(createKilledLibrary(1).deleteDownload(download)).rejects.toThrow();

  expect(await listAfterRestart()).toEqual([]);
  expect(listFilePaths()).toEqual([]);
});

test('a full disk is named as the cause and leaves no file', async () => {
  files.capacityBytes = GPX_BYTES.length + 10;

  await expect(addDownload()).rejects.toMatchObject({ code: 'storage_full' });
  expect(listFilePaths()).toEqual([]);
});

test('a failed write with enough free space is not reported as a full disk', async () => {
  files.writeFile = () => Promise.reject(new Error('EIO'));

  await expect(addDownload()).rejects.toMatchObject({ code: 'write_failed' });
});

test.each([
  ['a taken name in another case', 'river', 'river (2).gpx'],
  ['illegal characters', '../a:b', 'a b.gpx'],
  ['the current name', 'Loop', 'Loop.gpx'],
  ['the current name in another case', 'LOOP', 'LOOP.gpx'],
])('renaming to %s', async (_, title, fileName) => {
  await addDownload('River');

  await library.renameDownload(await addDownload('Loop'), title);

  expect(await listAfterRestart()).toContainEqual(expect.objectContaining({ fileName }));
});

test.each([
  ['truncated', '{"formatVersion":1,"val'],
  ['empty', ''],
  ['of an unknown format version', '{"formatVersion":99,"value":{}}'],
])('a summary that is %s is rebuilt and keeps the nodes', async (_, text) => {
  await overwriteRecord(await addDownload(), 'summary', text);

  const [download] = await listAfterRestart();

  expect(download.summary).toMatchObject({ distanceM: 2000, matchStatus: 'full' });
  expect((await library.readContent(download)).ride.route.nodes).toHaveLength(1);
});

test('a corrupt ride falls back to the line of the GPX file, pending a match', async () => {
  const download = await addDownload();
  await overwriteRecord(download, 'ride', '{');

  const { ride, summary } = await library.readContent(download);

  expect(ride.route).toEqual({ geometry: CONTENT.ride.route.geometry });
  expect(summary.matchStatus).toBe('pending');
});

test('a download with no readable file is listed as damaged', async () => {
  const download = await addDownload();
  await overwriteRecord(download, 'summary', '');
  await files.writeFile(download.fileUri, Buffer.from('<gpx'));

  expect(await listAfterRestart()).toMatchObject([{ fileName: 'Loop.gpx', summary: null }]);
});
