import { useIsFocused } from '@react-navigation/native';
import { useLazyComputeRouteQuery } from '@spokeway/core/api/generated';
import { getPlaceName } from '@spokeway/core/places/placeTexts';
import { createRideRequest, type Destination } from '@spokeway/core/places/routeToPlace';
import { useRiderPosition } from '@spokeway/core/places/useRiderPosition';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { useStartRide } from '../guidance/useStartRide';

/** `rideToPlace` starts guidance from the rider's current position, or says why it cannot. */
export function useRideToPlace() {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { showBanner, showErrorBanner } = useBanner();
  const { locateRider } = useRiderPosition(location.getCurrentFix);
  const [computeRoute] = useLazyComputeRouteQuery();
  const startRide = useStartRide();
  const isVisibleRef = useIsVisibleRef();
  const [isStarting, setIsStarting] = useState(false);

  async function startGuidance(place: Destination) {
    const result = await locateRider();
    if ('failure' in result) {
      const openSettings = { label: t('planner.openSettings'), onPress: location.openSettings };
      const action = result.failure === 'denied' ? openSettings : undefined;
      return showBanner(t(`places.location.${result.failure}`), { tone: 'warning', action });
    }
    const request = createRideRequest(result.fix, place);
    if (!request) {
      return showBanner(t('places.youAreHere'), { tone: 'info' });
    }
    const route = await computeRoute(request).unwrap();
    // A fix can take seconds, in which the rider may have left the screen.
    if (isVisibleRef.current) {
      startRide({ title: getPlaceName(t, place), route, routingMode: request.routingMode });
    }
  }

  function rideToPlace(place: Destination): void {
    setIsStarting(true);
    startGuidance(place)
      .catch(showErrorBanner)
      .finally(() => setIsStarting(false));
  }

  return { rideToPlace, isStarting };
}

function useIsVisibleRef() {
  const isFocused = useIsFocused();
  const isVisibleRef = useRef(isFocused);
  useEffect(() => {
    isVisibleRef.current = isFocused;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isFocused]);
  return isVisibleRef;
}
