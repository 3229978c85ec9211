import type { FileSystem, PickedFile } from '@spokeway/core/downloads/deviceServices';
import { GPX_MIME_TYPE } from '@spokeway/core/gpx/writeGpx';
import { get, set } from 'idb-keyval';

import { createMemoryFileSystem, type FileEntries } from '../../core/test/memoryFileSystem';
import type { FileExchange } from '../../mobile/src/platform/downloads/fileExchange';

const STORAGE_KEY = 'documents';

const loadingFiles = get<FileEntries>(STORAGE_KEY).then(createMemoryFileSystem);

async function changeFiles(change: (files: FileSystem) => Promise<void>): Promise<void> {
  const files = await loadingFiles;
  await change(files);
  await set(STORAGE_KEY, files.entries);
}

/** Kept in IndexedDB, so that the files survive a reload. */
export const browserFileSystem: FileSystem = {
  createDirectory: path => changeFiles(files => files.createDirectory(path)),
  listDirectory: async path => (await loadingFiles).listDirectory(path),
  readFile: async path => (await loadingFiles).readFile(path),
  writeFile: (path, bytes) => changeFiles(files => files.writeFile(path, bytes)),
  move: (fromPath, toPath) => changeFiles(files => files.move(fromPath, toPath)),
  remove: path => changeFiles(files => files.remove(path)),
  getFreeBytes: async () => (await loadingFiles).getFreeBytes(),
  getUri: path => path,
};

function toPickedFile(file: File): PickedFile {
  const readBytes = async () => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, sizeBytes: file.size, readBytes };
}

/** The browser's file dialog, and a browser download in place of the share sheet. */
export const browserFileExchange: FileExchange = {
  pickGpxFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async shareGpxFile({ fileName, fileUri }) {
    const bytes = await browserFileSystem.readFile(fileUri);
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: GPX_MIME_TYPE }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
