import type { FileExchange } from '../src/platform/downloads/fileExchange';

/** The picker is cancelled unless a test sets its result. */
export function createFakeFileExchange() {
  return {
    pickGpxFile: jest.fn().mockResolvedValue(null),
    shareGpxFile: jest.fn().mockResolvedValue(undefined),
  } satisfies FileExchange;
}
