import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { isInsideBox, type Position } from '@spokeway/core/geometry/position';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';

/** `findLocation` resolves to a position in the planning area, or to null after a banner. */
export function useCurrentLocation() {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { showBanner } = useBanner();
  const boundingBox = useGetRegionQuery().data?.boundingBox;
  const [isLocating, setIsLocating] = useState(false);

  async function findLocation(): Promise<Position | null> {
    setIsLocating(true);
    const result = await location.getCurrentFix();
    setIsLocating(false);
    if ('fix' in result) {
      if (!boundingBox || isInsideBox(result.fix, boundingBox)) {
        return { lat: result.fix.lat, lon: result.fix.lon };
      }
      showBanner(t('planner.rejection.outsideArea'), { tone: 'warning' });
    } else if (result.failure === 'denied') {
      const action = { label: t('planner.openSettings'), onPress: location.openSettings };
      showBanner(t('planner.locationDenied'), { tone: 'warning', action });
    } else {
      showBanner(t('planner.locationUnavailable'), { tone: 'warning' });
    }
    return null;
  }

  return { findLocation, isLocating };
}
