import { createSelector } from '@reduxjs/toolkit';

import { api, type TourCard } from '../api/generated';
import { getListTag } from '../api/usePagedList';
import type { AppThunk } from '../store/createStore';

export type FavoriteTour = Pick<TourCard, 'id' | 'version' | 'isOwn' | 'isFavorite'>;

const VERSIONS_TAG = { type: 'tours', id: 'versions' } as const;
const FAVORITE_TAGS = [VERSIONS_TAG, getListTag('listMyTours')];

// Every heart reads the version list, so a change of favourites reloads no other list.
api.enhanceEndpoints({
  endpoints: {
    listSavedTourVersions: { providesTags: [VERSIONS_TAG] },
    addFavorite: { invalidatesTags: FAVORITE_TAGS },
    removeFavorite: { invalidatesTags: FAVORITE_TAGS },
  },
});

/** Undefined until the signed-in user's version list has arrived. */
export const selectFavoriteIds = createSelector(
  api.endpoints.listSavedTourVersions.select(),
  ({ data }) => data && new Set(data.items.filter(item => item.isFavorite).map(item => item.id)),
);

/** Shows the change at once, and reverts it if the request fails. */
export function setFavorite(tour: FavoriteTour, isFavorite: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    const { id, version, isOwn } = tour;
    const showFavorite = (value: boolean) =>
      api.util.updateQueryData('listSavedTourVersions', undefined, list => {
        const otherItems = list.items.filter(item => item.id !== id);
        list.items = [...otherItems, { id, version, isOwn, isFavorite: value }];
      });
    const endpoint = isFavorite ? api.endpoints.addFavorite : api.endpoints.removeFavorite;

    dispatch(showFavorite(isFavorite));
    try {
      await dispatch(endpoint.initiate(id, { track: false })).unwrap();
    } catch (error) {
      dispatch(showFavorite(!isFavorite));
      throw error;
    }
  };
}
