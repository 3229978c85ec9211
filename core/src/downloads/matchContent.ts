import type { ApiError } from '../api/apiError';
import { isInsideBox, toPosition } from '../geometry/position';
import { matchTrackLine } from '../gpx/matchTrackLine';
import type { AppThunk } from '../store/createStore';
import type { DownloadContent, MatchStatus } from './download';
import { applyMatch } from './downloadContent';
import { loadRegionBox } from './loadRegionBox';

const UNPROCESSABLE_STATUS = 422;

/** Adds turns and nodes to a bare line. It stays `pending` while the server cannot answer. */
export function matchContent(content: DownloadContent): AppThunk<Promise<DownloadContent>> {
  const { route, gaps = [] } = content.ride;
  const withStatus = (matchStatus: MatchStatus) => ({
    ...content,
    summary: { ...content.summary, matchStatus },
  });

  return async dispatch => {
    try {
      const boundingBox = await dispatch(loadRegionBox());
      const { geometry } = route;
      if (!geometry.coordinates.some(point => isInsideBox(toPosition(point), boundingBox))) {
        return withStatus('outsideRegion');
      }
      return applyMatch(content, await dispatch(matchTrackLine({ geometry, gaps })));
    } catch (error) {
      const isRefused = (error as Partial<ApiError>).status === UNPROCESSABLE_STATUS;
      return isRefused ? withStatus('unmatched') : content;
    }
  };
}
