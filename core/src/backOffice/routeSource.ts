import type { NewOperatorTour, Route } from '../api/generated';
import { matchTrackLine } from '../gpx/matchTrackLine';
import { parseGpx } from '../gpx/parseGpx';
import { toTrackLine } from '../gpx/trackLine';
import type { EditableTour } from '../planner/planEdits';
import type { AppThunk } from '../store/createStore';
import { selectPlanDraft } from '../tours/planDraft';

/** The route of the tour in the form. */
export interface RouteSource {
  route: Route & Pick<EditableTour, 'planMode' | 'routingMode' | 'isRoundTrip'>;
  /** What the server derives `route` from. Empty for the stored route. */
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

/** The Planner's route. It is `previous` while the plan is unchanged, which keeps a GPX line. */
export function takePlannedSource(previous: RouteSource | null): AppThunk<RouteSource | null> {
  return (_dispatch, getState) => {
    const draft = selectPlanDraft(getState());
    if (!draft || draft.route.geometry === previous?.route.geometry) {
      return previous;
    }
    const { planMode, routingMode, roundTrip = false } = draft.request;
    const route = { ...draft.route, planMode, routingMode, isRoundTrip: roundTrip };
    return { route, request: { plan: draft.request }, unmatchedM: 0 };
  };
}
