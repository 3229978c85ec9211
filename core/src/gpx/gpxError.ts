import type { TFunction } from 'i18next';

import { getErrorText } from '../format/getErrorText';

export type GpxErrorCode =
  | 'too_large'
  | 'empty'
  | 'not_xml'
  | 'malformed'
  | 'not_gpx'
  | 'waypoints_only'
  | 'no_track'
  | 'invalid_point';

/** A file that cannot be used as a track. Clients translate `code`. */
export class GpxError extends Error {
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The user's text for a `GpxError`, or for any other error. */
export function getGpxErrorText(t: TFunction, error: unknown): string {
  return error instanceof GpxError ? t(`gpxErrors.${error.code}`) : getErrorText(t, error);
}
