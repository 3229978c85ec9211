/** Keyed by the `code` of a `GpxError`. */
export const gpxErrors = {
  too_large: 'This file is larger than 10 MB, the limit for GPX files.',
  empty: 'This file is empty.',
  not_xml: 'This is not a GPX file: it contains no XML.',
  malformed: 'This file is incomplete or damaged. Try exporting it again.',
  not_gpx: 'This file has a different format. Export the tour as GPX.',
  waypoints_only: 'This file contains only waypoints, and no track to follow.',
  no_track: 'This file contains no track or route.',
  invalid_point: 'This file contains a point with invalid coordinates.',
};
