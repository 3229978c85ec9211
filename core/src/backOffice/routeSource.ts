import type { NewOperatorTour, Route } from '../api/generated';
import { matchTrackLine } from '../gpx/matchTrackLine';
import { parseGpx } from '../gpx/parseGpx';
import { toTrackLine } from '../gpx/trackLine';
import type { EditableTour } from '../planner/planEdits';
import { replacePlan } from '../planner/plannerSlice';
import { createRoutePoint } from '../planner/planPoints';
import type { AppThunk } from '../store/createStore';
import type { TourDraft } from '../tours/saveTour';

/** The route of the tour in the form. */
export interface RouteSource {
  route: Route & Pick<EditableTour, 'planMode' | 'routingMode' | 'isRoundTrip'>;
  /** What the server derives `route` from. */
  request: Pick<NewOperatorTour, 'plan' | 'line'>;
  /** The length of a GPX line that follows no way of the map. */
  unmatchedM: number;
}

/** Rejects with an error for `getGpxErrorText`. */
export function readGpxSource(
  bytes: Uint8Array,
): AppThunk<Promise<{ source: RouteSource; name: string | null }>> {
  return async dispatch => {
    const track = await parseGpx(bytes);
    const line = toTrackLine(track);
    const match = await dispatch(matchTrackLine(line));
    const { route, routingMode, roundTrip, unmatchedStretches } = match;
    const source: RouteSource = {
      route: { ...route, planMode: 'door', routingMode, isRoundTrip: roundTrip },
      request: { line: { coordinates: line.geometry.coordinates } },
      unmatchedM: unmatchedStretches.reduce((sumM, { startM, endM }) => sumM + endM - startM, 0),
    };
    return { source, name: track.name };
  };
}

export function createPlannedSource({ request, route }: TourDraft): RouteSource {
  const { planMode, routingMode, roundTrip = false } = request;
  return {
    route: { ...route, planMode, routingMode, isRoundTrip: roundTrip },
    request: { plan: request },
    unmatchedM: 0,
  };
}

/** Opens `route` in the Planner, which shows its line until the plan is edited. */
export function loadRoute(route: RouteSource['route']) {
  const { waypoints, planMode, routingMode, isRoundTrip: roundTrip } = route;
  return replacePlan({
    points: waypoints.map(createRoutePoint),
    planMode,
    routingMode,
    roundTrip,
    route,
  });
}
