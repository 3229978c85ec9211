import { api, type LineMatch } from '../api/generated';
import type { AppThunk } from '../store/createStore';
import { isInsideGap, type TrackLine } from './trackLine';

/**
 * Resolves to a route that keeps the geometry of `line`, with the turns and nodes of the ways that
 * it follows, and none inside its gaps. Rejects with the `ApiError` of `POST /route/match`.
 */
export function matchTrackLine({ geometry, gaps }: TrackLine): AppThunk<Promise<LineMatch>> {
  return async dispatch => {
    const { coordinates } = geometry;
    const request = api.endpoints.matchLine.initiate({ coordinates }, { track: false });
    const match = await dispatch(request).unwrap();
    // The server rounds each `distM`, which can move an item at the edge of a gap into it.
    const innerGaps = gaps.map(({ startM, endM }) => ({ startM: startM + 1, endM: endM - 1 }));
    const isOnTrack = ({ distM }: { distM: number }) => !isInsideGap(distM, innerGaps);
    const { maneuvers, nodes } = match.route;
    return {
      ...match,
      route: {
        ...match.route,
        maneuvers: maneuvers.filter(isOnTrack),
        nodes: nodes.filter(isOnTrack),
      },
    };
  };
}
