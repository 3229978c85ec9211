import { copyFile, readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { MAX_GPX_BYTES } from '@spokeway/core/gpx/parseGpx';
import Share from 'react-native-share';

import { nativeFileExchange } from './nativeFileExchange';
import { nativeFileSystem } from './nativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///cache/import.gpx' }],
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a cancelled picker gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFileExchange.pickGpxFile()).toBeNull();
});

test('an oversized file of unreported size is removed unread', async () => {
  pick.mockResolvedValue([{ name: 'large.gpx', size: null, uri: 'content://large' }]);
  stat.mockResolvedValue({ size: MAX_GPX_BYTES + 1 });
  const file = await nativeFileExchange.pickGpxFile();

  await expect(file.readBytes()).rejects.toMatchObject({ code: 'too_large' });
  expect(readFile).not.toHaveBeenCalled();
  expect(unlink).toHaveBeenCalledWith('/cache/import.gpx');
});

test('a file is shared from the cache under an escaped URL', async () => {
  const fileUri = nativeFileSystem.getUri('a/No #1.gpx');

  await nativeFileExchange.shareGpxFile({ fileName: 'No #1.gpx', fileUri });

  expect(copyFile).toHaveBeenCalledWith('/documents/a/No #1.gpx', '/cache/share/No #1.gpx');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/share/No%20%231.gpx' }),
  );
});
