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
