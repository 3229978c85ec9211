import { selectIsSignedIn } from '../account/accountSlice';
import { usePagedList } from '../api/usePagedList';
import { useAppSelector } from '../store/hooks';
import { selectStoredCollection, type TourCollection } from './savedToursSlice';

/** The server's list, or the device's copy while that is loading or out of reach. */
export function useMyTours(collection: TourCollection, isOnline: boolean) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const storedCards = useAppSelector(state => selectStoredCollection(state, collection));
  const list = usePagedList('listMyTours', isSignedIn ? { collection } : null);
  const isListCurrent = isOnline && list.items !== undefined && !list.error;
  const showsStored = !isSignedIn || (!isListCurrent && storedCards.length > 0);
  const refetch = async () => (isSignedIn ? list.refetch() : undefined);

  return {
    source: showsStored ? { items: storedCards, refetch } : list,
    /** The device's copy is shown because the request failed. */
    isServerDown: showsStored && isOnline && list.error !== undefined,
  };
}
