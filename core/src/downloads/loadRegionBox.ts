import { api } from '../api/generated';
import type { BoundingBox } from '../geometry/position';
import type { AppThunk } from '../store/createStore';

/** The region's bounding box, from the cache if it is there. Rejects with the `ApiError`. */
export function loadRegionBox(): AppThunk<Promise<BoundingBox>> {
  return async dispatch => {
    const request = api.endpoints.getRegion.initiate(undefined, { subscribe: false });
    // `unwrap` would reject after a failed refresh, although the cache keeps the data.
    const { data: region, error } = await dispatch(request);
    if (!region) {
      throw error;
    }
    return region.boundingBox;
  };
}
