import { useIsFocused } from '@react-navigation/native';
import { selectIsInForeground } from '@spokeway/core/api/deviceSelectors';
import { type RiderPosition, useRiderPosition } from '@spokeway/core/places/useRiderPosition';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '../platform/PlatformContext';

/**
 * The rider's position, renewed whenever the screen appears or the app returns to the foreground.
 * That happens only once the rider has allowed it, so opening a screen never shows a prompt.
 */
export function useLocatedRider(): RiderPosition {
  const rider = useRiderPosition(usePlatform().location.getCurrentFix);
  const isInForeground = useAppSelector(selectIsInForeground);
  const isVisible = useIsFocused() && isInForeground;

  const renewPosition = useEffectEvent(() => {
    if (rider.hasPermission && !rider.isLocating) {
      void rider.locateRider();
    }
  });
  useEffect(() => {
    if (isVisible) {
      renewPosition();
    }
  }, [isVisible]);

  return rider;
}
