import type { PositionFailure } from '@spokeway/core/places/useRiderPosition';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { Notice } from '../common/Notice';

/** Says why the rider's position is unknown, with a link to Settings if access is denied. */
export function PositionNotice({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation();
  const { openSettings } = usePlatform().location;

  return (
    <Notice
      icon="map-marker-off-outline"
      message={t(`places.location.${failure}`)}
      action={
        failure === 'denied'
          ? { label: t('planner.openSettings'), onPress: openSettings }
          : undefined
      }
    />
  );
}
