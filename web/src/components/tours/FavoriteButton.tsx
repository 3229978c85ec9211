import { mdiHeart, mdiHeartOutline } from '@mdi/js';
import type { TourCard } from '@spokeway/core/api/generated';
import { useFavorite } from '@spokeway/core/tours/useFavorite';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { IconButton } from '../common/IconButton';

export function FavoriteButton({
  tour,
  variant,
}: {
  tour: TourCard;
  variant?: 'plain' | 'floating';
}) {
  const { t } = useTranslation();
  const { showErrorBanner } = useBanner();
  const { isFavorite, toggleFavorite } = useFavorite(tour);

  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? mdiHeart : mdiHeartOutline}
      label={t(isFavorite ? 'tours.removeFavorite' : 'tours.addFavorite', { title: tour.title })}
      style={isFavorite ? { color: 'var(--color-node-badge)' } : undefined}
      onClick={() => toggleFavorite().catch(showErrorBanner)}
    />
  );
}
