import type { TFunction } from 'i18next';

import { getGpxErrorText } from '../gpx/gpxError';

export type DownloadErrorCode =
  'storage_full' | 'write_failed' | 'read_failed' | 'map_failed' | 'map_outside_region';

export class DownloadError extends Error {
  readonly code: DownloadErrorCode;

  constructor(code: DownloadErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The user's text for any error of a download action. */
export function getDownloadErrorText(t: TFunction, error: unknown): string {
  return error instanceof DownloadError
    ? t(`downloads.errors.${error.code}`)
    : getGpxErrorText(t, error);
}
