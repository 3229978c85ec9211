import { selectCachedUser, selectIsSignedIn } from '../account/accountSlice';
import { toApiError } from '../api/apiError';
import type { SavedTourVersion, Tour } from '../api/generated';
import type { AppThunk } from '../store/createStore';
import { addStoredCards, removeStoredCard } from './savedToursSlice';
import {
  listStoredTourIds,
  readCard,
  readTour,
  removeTour,
  writeCard,
  writeTour,
} from './tourStorage';

type StorageTask = AppThunk<Promise<void>>;

export function discardStoredTour(tourId: string): StorageTask {
  return (dispatch, _, { keyValueStorage }) => {
    dispatch(removeStoredCard(tourId));
    return removeTour(keyValueStorage, tourId);
  };
}

export function discardStoredTours(): StorageTask {
  return async (dispatch, _, { keyValueStorage }) => {
    for (const tourId of await listStoredTourIds(keyValueStorage)) {
      await dispatch(discardStoredTour(tourId));
    }
  };
}

/** Reads the cards at start-up. It also completes a removal that the app's exit interrupted. */
export function loadStoredCards(): StorageTask {
  return async (dispatch, getState, { keyValueStorage }) => {
    const user = selectCachedUser(getState());
    if (!user) {
      return dispatch(discardStoredTours());
    }
    const tourIds = await listStoredTourIds(keyValueStorage);
    const cards = await Promise.all(tourIds.map(tourId => readCard(keyValueStorage, tourId)));
    if (cards.some(card => card?.isOwn && card.ownerId !== user.id)) {
      return dispatch(discardStoredTours());
    }
    dispatch(addStoredCards(cards.filter(card => card !== null)));
    for (const tourId of tourIds.filter((_, index) => cards[index] === null)) {
      await removeTour(keyValueStorage, tourId);
    }
  };
}

/** Resolves to null for a tour that is not stored. A corrupt one is left to the next sync. */
export function loadStoredTour(tourId: string): AppThunk<Promise<Tour | null>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const tour = await readTour(keyValueStorage, tourId);
    const card = getState().savedTours.cards[tourId];
    if (!tour) {
      dispatch(removeStoredCard(tourId));
    }
    return tour && { ...tour, ...card };
  };
}

/** Makes the stored tours match `versions`, and fetches only those whose version differs. */
export function syncStoredTours(versions: SavedTourVersion[], signal: AbortSignal): StorageTask {
  return async (dispatch, getState, { keyValueStorage }) => {
    const savedIds = new Set(versions.map(({ id }) => id));
    const { cards } = getState().savedTours;

    for (const tourId of Object.keys(cards).filter(id => !savedIds.has(id))) {
      await dispatch(discardStoredTour(tourId));
    }
    for (const { id, version, isFavorite } of versions) {
      const card = cards[id];
      if (signal.aborted) {
        return;
      }
      if (card?.version !== version) {
        await dispatch(downloadTour(id, signal));
      } else if (card.isFavorite !== isFavorite) {
        await writeCard(keyValueStorage, { ...card, isFavorite });
        dispatch(addStoredCards([{ ...card, isFavorite }]));
      }
    }
  };
}

/** Bypasses the query cache, which would keep every route in memory. Rejects without a reply. */
function downloadTour(tourId: string, signal: AbortSignal): StorageTask {
  return async (dispatch, getState, { httpClient, keyValueStorage }) => {
    const response = await httpClient
      .get<Tour>(`/tours/${encodeURIComponent(tourId)}`, { signal })
      .catch((error: unknown) => {
        if (toApiError(error).status === null) {
          throw error;
        }
      });
    // After a session has expired, the reply is the trimmed tour that anonymous users get.
    if (response && selectIsSignedIn(getState())) {
      dispatch(addStoredCards([await writeTour(keyValueStorage, response.data)]));
    }
  };
}
