import { lruMemoize } from '@reduxjs/toolkit';
import type { FeatureCollection } from 'geojson';

import { findSegmentIndex, getPositionAt, measureLine, type Stretch } from '../../geometry/line';
import { type Coordinates, toCoordinate } from '../../geometry/position';
import type { MapContent, MapLiveContent } from '../mapViewProps';
import { collectLines } from './features';
import * as markers from './markerFeatures';

/** A location fix replaces a line of at most this many segments, whatever the route's length. */
const ROUTE_HEAD_SEGMENT_COUNT = 100;

export interface OverlayState extends MapContent, MapLiveContent {
  draggedWaypoint?: markers.DraggedWaypoint | null;
}

export type OverlayId = keyof ReturnType<ReturnType<typeof createOverlayDataSelector>>;
export type OverlayData = Record<OverlayId, FeatureCollection>;

/** The selector returns the same object for each overlay whose inputs have not changed. */
export function createOverlayDataSelector() {
  const getGapEndIndices = lruMemoize(listGapEndIndices);
  const getRoute = lruMemoize(collectPieces);
  const getRouteAhead = createRouteAheadSelector();
  const getAlternatives = lruMemoize((lines: Coordinates[] = []) => collectLines(...lines));
  const getClosures = lruMemoize((lines: Coordinates[] = []) => collectLines(...lines));
  const getSelection = lruMemoize(markers.buildPositionFeatures);
  const getPlaces = lruMemoize(markers.buildPlaceFeatures);
  const getNodes = lruMemoize(markers.buildNodeFeatures);
  const getRouteMarkers = lruMemoize(markers.buildRouteMarkerFeatures);
  const getRouteNodes = lruMemoize(markers.buildRouteNodeFeatures);
  const getStartNode = lruMemoize(markers.buildStartNodeFeatures);
  const getWaypoints = lruMemoize(markers.buildWaypointFeatures);
  const getHighlight = lruMemoize(markers.buildPositionFeatures);
  const getRider = lruMemoize(markers.buildRiderFeatures);

  return (state: OverlayState) => {
    const places = getPlaces(state.places, Boolean(state.nodes?.length));
    const gapEndIndices = getGapEndIndices(state.routeLine, state.routeGaps);
    return {
      alternatives: getAlternatives(state.alternativeLines),
      route: getRoute(state.routeLine, gapEndIndices),
      ...getRouteAhead(state.routeLine, gapEndIndices, state.riddenFraction),
      closures: getClosures(state.closureLines),
      selection: getSelection(state.selection),
      placeLabels: places,
      places,
      nodes: getNodes(state.nodes, state.routeNodes),
      routeMarkers: getRouteMarkers(state.routeMarkers),
      routeNodes: getRouteNodes(state.routeNodes, state.waypoints),
      startNode: getStartNode(state.waypoints),
      waypoints: getWaypoints(state.waypoints, state.draggedWaypoint),
      highlight: getHighlight(state.highlight),
      rider: getRider(state.rider),
    };
  };
}

/** The index of the position after each gap. */
function listGapEndIndices(line: Coordinates | undefined, gaps: Stretch[] = []): number[] {
  if (!line || gaps.length === 0) {
    return [];
  }
  const measuredLine = measureLine(line);
  return gaps
    .filter(({ startM, endM }) => endM > startM)
    .map(({ startM, endM }) => findSegmentIndex(measuredLine, (startM + endM) / 2) + 1);
}

/** Splits `part` at the gaps of its line, in which it starts at `firstIndex`. */
function collectPieces(part: Coordinates = [], gapEndIndices: number[], firstIndex = 0) {
  const starts = [0, ...gapEndIndices.map(index => index - firstIndex).filter(index => index > 0)];
  return collectLines(...starts.map((start, index) => part.slice(start, starts[index + 1])));
}

/**
 * The part still to ride is drawn over the grey route, so a stretch that is ridden twice stays
 * colored until its last pass. It is split into a short head and a tail that rarely changes.
 */
function createRouteAheadSelector() {
  const getMeasuredLine = lruMemoize(measureLine);
  const getTail = lruMemoize(
    (line: Coordinates | undefined, gapEndIndices: number[], startIndex: number) =>
      collectPieces(line?.slice(startIndex), gapEndIndices, startIndex),
  );

  return lruMemoize(
    (line: Coordinates | undefined, gapEndIndices: number[], riddenFraction: number = 0) => {
      if (!line || line.length < 2 || riddenFraction <= 0) {
        return { routeHead: collectLines(), routeTail: getTail(line, gapEndIndices, 0) };
      }
      const measuredLine = getMeasuredLine(line);
      const riddenM = riddenFraction * measuredLine.lengthM;
      const nextIndex = findSegmentIndex(measuredLine, riddenM) + 1;
      const tailIndex = Math.ceil(nextIndex / ROUTE_HEAD_SEGMENT_COUNT) * ROUTE_HEAD_SEGMENT_COUNT;
      const headStart = toCoordinate(getPositionAt(measuredLine, riddenM));
      const head = [headStart, ...line.slice(nextIndex, tailIndex + 1)];
      return {
        routeHead: collectPieces(head, gapEndIndices, nextIndex - 1),
        routeTail: getTail(line, gapEndIndices, tailIndex),
      };
    },
  );
}
