import type { LineMatch, Route } from '../api/generated';
import { measureLine } from '../geometry/line';
import { type Position, toCoordinate } from '../geometry/position';
import { simplifyLine } from '../geometry/simplify';
import type { GpxTrack } from '../gpx/parseGpx';
import { toTrackLine } from '../gpx/trackLine';
import type { RidePlan } from '../guidance/ridePlan';
import { getRoadLengthM } from '../guidance/track';
import type { DownloadContent } from './download';

const SHAPE_TOLERANCE_PER_LENGTH = 1 / 1000;
// Shorter stretches are car parks, squares and GPS drift, which need no warning.
const MIN_REPORTED_UNMATCHED_M = 200;

/** A planned route or a tour to download. */
export interface RouteDownload extends Pick<RidePlan, 'title' | 'tourId' | 'routingMode'> {
  route: Pick<
    Route,
    'geometry' | 'distanceM' | 'elevation' | 'waypoints' | 'nodes' | 'maneuvers' | 'sections'
  >;
}

export function createRouteContent({ route, tourId, routingMode }: RouteDownload): DownloadContent {
  const { geometry, distanceM, maneuvers, nodes, sections, waypoints } = route;
  const shape = createShape(measureLine(geometry.coordinates).positions, distanceM);
  return {
    summary: { tourId, distanceM, shape, matchStatus: 'full' },
    ride: { route: { geometry, maneuvers, nodes, sections, waypoints }, routingMode },
  };
}

/** The bare line of `track`, before matching. */
export function createTrackContent(track: GpxTrack): DownloadContent {
  const { geometry, gaps } = toTrackLine(track);
  // A thumbnail of all segments would draw their gaps as road.
  const largestSegment = track.segments.reduce((largest, segment) =>
    segment.length > largest.length ? segment : largest,
  );
  const shape = createShape(largestSegment, track.lengthM);
  return {
    summary: { distanceM: Math.round(track.lengthM), shape, matchStatus: 'pending' },
    ride: { route: { geometry }, gaps },
  };
}

/** Adds the turns and nodes of `match`. The content keeps its own line. */
export function applyMatch({ summary, ride }: DownloadContent, match: LineMatch): DownloadContent {
  const { maneuvers, nodes, sections } = match.route;
  const gaps = ride.gaps ?? [];
  const isPartial = match.unmatchedStretches.some(
    stretch => getRoadLengthM({ gaps }, stretch) >= MIN_REPORTED_UNMATCHED_M,
  );
  // The match's waypoints only shape the line; guidance would announce them as stopovers.
  const route = { geometry: ride.route.geometry, maneuvers, nodes, sections };
  return {
    summary: { ...summary, matchStatus: isPartial ? 'partial' : 'full' },
    ride: { route, gaps, routingMode: match.routingMode },
  };
}

function createShape(positions: Position[], lengthM: number) {
  return simplifyLine(positions, lengthM * SHAPE_TOLERANCE_PER_LENGTH).map(toCoordinate);
}
