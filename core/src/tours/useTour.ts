import { useEffect, useState } from 'react';

import { selectIsSessionExpired } from '../account/accountSlice';
import { getErrorCode } from '../api/apiError';
import { type Tour, useGetTourQuery } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadStoredTour } from './savedToursSync';

function useStoredTour(tourId: string) {
  const dispatch = useAppDispatch();
  const card = useAppSelector(state => state.savedTours.cards[tourId]);
  const [tour, setTour] = useState<Tour | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (card) {
      void dispatch(loadStoredTour(card.id)).then(loaded => isCurrent && setTour(loaded));
    }
    return () => void (isCurrent = false);
  }, [card, dispatch]);

  return {
    isStored: card !== undefined,
    storedTour: card && tour?.id === tourId ? tour : undefined,
  };
}

/** The server's tour, or the device's copy until the server's has arrived. */
export function useTour(tourId: string) {
  const { isStored, storedTour } = useStoredTour(tourId);
  // Without a session, the server would hide or trim the user's own tour.
  const isStoredOnly = useAppSelector(selectIsSessionExpired) && isStored;
  const { currentData, error, isFetching, refetch } = useGetTourQuery(tourId);
  // After a new sign-in, `error` belongs to the anonymous request until the refetch has ended.
  const mayExist = isStoredOnly || (isStored && isFetching);
  const isGone = !mayExist && getErrorCode(error) === 'tour_not_found';
  const tour = isStoredOnly ? storedTour : (currentData ?? storedTour);

  return {
    tour: isGone ? undefined : tour,
    /** The tour was deleted, or the user may not see it. */
    isGone,
    error: isStored ? undefined : error,
    isFetching,
    refetch,
  };
}
