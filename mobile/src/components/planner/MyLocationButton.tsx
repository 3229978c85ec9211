import type { Position } from '@spokeway/core/geometry/position';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { useCurrentLocation } from './useCurrentLocation';

export function MyLocationButton({ onLocated }: { onLocated(position: Position): void }) {
  const { t } = useTranslation();
  const { findLocation, isLocating } = useCurrentLocation();

  async function locateRider() {
    const position = await findLocation();
    if (position) {
      onLocated(position);
    }
  }

  return (
    <IconButton
      variant="floating"
      icon="crosshairs-gps"
      label={t('planner.showMyLocation')}
      isLoading={isLocating}
      onPress={locateRider}
    />
  );
}
