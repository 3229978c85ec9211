import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '@spokeway/core/downloads/deviceServices';

function toAbsolutePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** The file library accepts the scheme, but does not decode a URI. */
export function fromFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function readBytes(absolutePath: string): Promise<Uint8Array> {
  return fromBase64(await readFile(absolutePath, 'base64'));
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export const nativeFileSystem: FileSystem = {
  createDirectory: path => mkdir(toAbsolutePath(path)),
  async listDirectory(path) {
    const entries = await readDir(toAbsolutePath(path));
    // iOS returns names with decomposed umlauts.
    return entries.map(({ name, size }) => ({ name: name.normalize('NFC'), sizeBytes: size }));
  },
  readFile: path => readBytes(toAbsolutePath(path)),
  writeFile: (path, bytes) => writeFile(toAbsolutePath(path), toBase64(bytes), 'base64'),
  move: (fromPath, toPath) => moveFile(toAbsolutePath(fromPath), toAbsolutePath(toPath)),
  remove: path => removeIfPresent(toAbsolutePath(path)),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  getUri: path => toFileUri(toAbsolutePath(path)),
};
