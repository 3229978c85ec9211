import { CachesDirectoryPath, copyFile, mkdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { DownloadError } from '@spokeway/core/downloads/downloadError';
import { checkGpxSize } from '@spokeway/core/gpx/parseGpx';
import { GPX_MIME_TYPE } from '@spokeway/core/gpx/writeGpx';
import Share from 'react-native-share';

import type { FileExchange } from './fileExchange';
import { fromFileUri, readBytes, removeIfPresent, toFileUri } from './nativeFileSystem';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

async function readPickedFile(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.gpx' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new DownloadError('read_failed', copy.copyError);
  }
  const path = fromFileUri(copy.localUri);
  try {
    // A provider may have reported no size.
    checkGpxSize((await stat(path)).size);
    return await readBytes(path);
  } finally {
    await unlink(path);
  }
}

export const nativeFileExchange: FileExchange = {
  async pickGpxFile() {
    try {
      // A type filter would disable GPX files, which most providers report as unknown data.
      const [{ name, size, uri }] = await pick();
      return { name: name ?? '', sizeBytes: size, readBytes: () => readPickedFile(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw new DownloadError('read_failed', String(error));
    }
  },

  async shareGpxFile({ fileName, fileUri }) {
    // On Android, the library's file provider exposes the cache, but not the documents directory.
    await removeIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    const sharedPath = `${SHARE_DIRECTORY}/${fileName}`;
    await copyFile(fromFileUri(fileUri), sharedPath);
    await Share.open({ url: toFileUri(sharedPath), type: GPX_MIME_TYPE, failOnCancel: false });
  },
};
