import { api, type Region } from '../api/generated';
import type { AppThunk } from '../store/createStore';

/** Bypasses the cache, so that it rejects without a connection. */
export function fetchRegion(): AppThunk<Promise<Region>> {
  const options = { subscribe: false, forceRefetch: true };
  return dispatch => dispatch(api.endpoints.getRegion.initiate(undefined, options)).unwrap();
}
