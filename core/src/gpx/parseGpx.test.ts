import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { GpxError } from './gpxError';
import { checkGpxSize, MAX_GPX_BYTES, parseGpx } from './parseGpx';

const NAMESPACE = 'xmlns="http://www.topografix.com/GPX/1/1"';
const SEGMENT = '<trkseg><trkpt lat="51.5" lon="7"/><trkpt lat="51.501" lon="7"/></trkseg>';
const ROUTE = '<rte><rtept lat="50" lon="6"/><rtept lat="50.01" lon="6"/></rte>';
const TRACK = `<trk><name>Süd</name>${SEGMENT}</trk>`;
const CLEAN_FILE = `<?xml version="1.0" encoding="UTF-8"?><gpx version="1.1" ${NAMESPACE}>${TRACK}</gpx>`;

const parseText = text => parseGpx(Buffer.from(text));

test('a clean file gives its name, points and length', async () => {
  expect(await parseText(CLEAN_FILE)).toEqual({
    name: 'Süd',
    segments: [
      [
        { lat: 51.5, lon: 7 },
        { lat: 51.501, lon: 7 },
      ],
    ],
    lengthM: expect.closeTo(111.2, 1),
  });
});

test.each([
  ['GPX 1.0', Buffer.from(CLEAN_FILE.replace('1/1', '1/0').replace('"1.1"', '"1.0"'))],
  ['a byte order mark', Buffer.from(`\uFEFF${CLEAN_FILE}`)],
  ['a leading blank line', Buffer.from(`\r\n${CLEAN_FILE}`)],
  ['Latin-1', Buffer.from(CLEAN_FILE.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
  ['no namespace', Buffer.from(CLEAN_FILE.replace(NAMESPACE, ''))],
  [
    'prefixes',
    Buffer.from(CLEAN_FILE.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns', 'xmlns:g')),
  ],
  ['an empty ele', Buffer.from(CLEAN_FILE.replace('"7"/>', '"7"><ele></ele></trkpt>'))],
  [
    'sensor data under an undeclared prefix',
    Buffer.from(
      CLEAN_FILE.replace('"7"/>', '"7"><extensions><x:hr>90</x:hr></extensions></trkpt>'),
    ),
  ],
  [
    'an end tag in a comment inside a point',
    Buffer.from(CLEAN_FILE.replace('"7"/>', '"7"><!--</trkpt>--></trkpt>')),
  ],
  ['a route beside the track', Buffer.from(CLEAN_FILE.replace('<trk>', `${ROUTE}<trk>`))],
])('a file with %s equals the clean file', async (_, bytes) => {
  expect(await parseGpx(bytes)).toEqual(await parseText(CLEAN_FILE));
});

test('routes are read when no track has a point', async () => {
  expect((await parseText(`<gpx>${ROUTE}<trk><trkseg/></trk></gpx>`)).lengthM).toBeCloseTo(1112, 0);
});

test('the gap between two tracks adds no length', async () => {
  const distantTrack = TRACK.replaceAll('lon="7"', 'lon="8"');

  expect((await parseText(`<gpx>${TRACK}${distantTrack}</gpx>`)).lengthM).toBeCloseTo(222.4, 1);
});

test.each([
  ['empty', ' \n'],
  ['not_xml', 'lat,lon\n51.5,7'],
  ['malformed', CLEAN_FILE.slice(0, -20)],
  ['malformed', CLEAN_FILE.replace('</gpx>', '')],
  ['malformed', CLEAN_FILE.replace('"7"/>', '"7">')],
  ['malformed', CLEAN_FILE.replace('"7"/>', '"7"></wpt>')],
  ['not_gpx', '<kml></kml>'],
  ['waypoints_only', '<gpx><wpt lat="51.5" lon="7"/></gpx>'],
  ['no_track', '<gpx/>'],
  ['invalid_point', CLEAN_FILE.replace('51.501', '51,501')],
  ['invalid_point', CLEAN_FILE.replace('51.501', '91')],
  ['invalid_point', CLEAN_FILE.replace('51.501', '')],
])('code %s refuses %j', async (code, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ code });
});

test('the size limit is inclusive', () => {
  expect(() => checkGpxSize(MAX_GPX_BYTES)).not.toThrow();
  expect(() => checkGpxSize(MAX_GPX_BYTES + 1)).toThrow(GpxError);
});

test('a mutated file gives a finite track or a GpxError', async () => {
  const bytes = Buffer.from(CLEAN_FILE);
  const mutations = [fc.nat(bytes.length), fc.nat(20), fc.uint8Array({ maxLength: 5 })] as const;
  const property = fc.asyncProperty(...mutations, async (start, deleteCount, inserted) => {
    const parts = [bytes.subarray(0, start), inserted, bytes.subarray(start + deleteCount)];
    try {
      return Number.isFinite((await parseGpx(Buffer.concat(parts))).lengthM);
    } catch (error) {
      return error instanceof GpxError;
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 3000 });
});

describe('a file that is read in parts', () => {
  const POINT_COUNT = 5000;
  const repeatPoint = (name, content = '') =>
    `<${name} lat="51.5" lon="7">${content}</${name}>`.repeat(POINT_COUNT);
  const segment = `<trkseg>${repeatPoint('trkpt')}</trkseg>`;

  test.each([
    ['segments', `<trk>${segment}<trkseg/>${segment}</trk>`],
    ['tracks', `<trk>${segment}</trk><trk>${segment}</trk>`],
    ['routes', `<rte>${repeatPoint('rtept')}</rte>`.repeat(2)],
    ['tracks after waypoints', `${repeatPoint('wpt')}<trk>${segment}${segment}</trk>`],
    ['segments beside a comment', `<trk>${segment}<!--${segment}-->${segment}</trk>`],
    ['segments beside CDATA', `<trk><desc><![CDATA[${segment}]]></desc>${segment}${segment}</trk>`],
    [
      'segments with a prefix declared on the track',
      `<trk xmlns:x="urn:x">${`<trkseg>${repeatPoint('trkpt', '<x:hr/>')}</trkseg>`.repeat(2)}</trk>`,
    ],
  ])('keeps two %s apart and whole', async (_, content) => {
    const { segments } = await parseText(`<gpx>${content}</gpx>`);

    expect(segments.map(points => points.length)).toEqual([POINT_COUNT, POINT_COUNT]);
  });

  test('is refused when it is truncated', async () => {
    await expect(parseText(`<gpx><trk>${segment}`)).rejects.toMatchObject({ code: 'malformed' });
  });

  test('reports its progress', async () => {
    const onProgress = jest.fn();

    await parseGpx(Buffer.from(`<gpx><trk>${segment}</trk></gpx>`), onProgress);

    expect(onProgress).toHaveBeenCalledWith(expect.closeTo(0.6, 1));
  });
});

const { TEST_DATA_DIRECTORY } = process.env;

(TEST_DATA_DIRECTORY ? describe : describe.skip)('real files (need TEST_DATA_DIRECTORY)', () => {
  const parseFile = name => parseGpx(readFileSync(path.join(TEST_DATA_DIRECTORY, 'gpx', name)));

  test.each([
    ['brouter-track.gpx', 1, 169, 3655],
    ['empty-segment.gpx', 1, 9, 86],
    ['gaiagps-two-routes.gpx', 2, 166, 4690],
    ['garmin-mapsource-multi-track.gpx', 3, 117, 1744],
    ['garmin-oregon-multi-segment.gpx', 3, 16, 62],
    ['gpsbabel-10-multi-track.gpx', 3, 871, 14_897],
    ['gpsbabel-10-no-elevation.gpx', 7, 296, 4575],
    ['osmand-empty-ele.gpx', 1, 2, 0],
    ['ridewithgps-track-waypoints.gpx', 1, 1352, 48_251],
    ['route-10-no-elevation.gpx', 1, 55, 6683],
  ])('%s has %d segments, %d points and %d m', async (name, ...expected) => {
    const { segments, lengthM } = await parseFile(name);

    expect([segments.length, segments.flat().length, Math.round(lengthM)]).toEqual(expected);
  });

  test('a file with one waypoint only is refused for that cause', async () => {
    await expect(parseFile('bom-no-encoding.gpx')).rejects.toMatchObject({
      code: 'waypoints_only',
    });
  });
});
