import { useRequireSignIn } from '../account/useRequireSignIn';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { type FavoriteTour, selectFavoriteIds, setFavorite } from './favorites';

export function useFavorite(tour: FavoriteTour) {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isFavorite = useAppSelector(
    state => selectFavoriteIds(state)?.has(tour.id) ?? tour.isFavorite,
  );

  return {
    isFavorite,
    toggleFavorite: () =>
      requireSignIn('favourite', () => dispatch(setFavorite(tour, !isFavorite))),
  };
}
