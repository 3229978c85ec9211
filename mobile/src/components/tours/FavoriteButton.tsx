import type { TourCard } from '@spokeway/core/api/generated';
import { useFavorite } from '@spokeway/core/tours/useFavorite';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { IconButton } from '../common/IconButton';

interface FavoriteButtonProps {
  tour: TourCard;
  variant?: 'plain' | 'floating';
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ tour, variant = 'plain', style }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { showErrorBanner } = useBanner();
  const { isFavorite, toggleFavorite } = useFavorite(tour);
  const outlineColor = variant === 'plain' ? 'textSecondary' : 'text';

  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'accent' : outlineColor}
      label={t(isFavorite ? 'tours.removeFavorite' : 'tours.addFavorite', { title: tour.title })}
      onPress={() => toggleFavorite().catch(showErrorBanner)}
      style={style}
    />
  );
}
