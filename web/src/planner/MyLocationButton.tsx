import { mdiCrosshairsGps } from '@mdi/js';
import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { isInsideBox } from '@spokeway/core/geometry/position';
import { createMapPoint } from '@spokeway/core/planner/planPoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton';
import { Spinner } from '../components/common/Spinner';
import { useBanner } from '../hooks/useBanner';
import type { PlannerState } from './usePlanner';

const LOCATION_TIMEOUT_MS = 15_000;

export function MyLocationButton({ planner }: { planner: PlannerState }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const boundingBox = useGetRegionQuery().data?.boundingBox;
  const [isLocating, setIsLocating] = useState(false);

  function showLocation({ coords }: GeolocationPosition) {
    setIsLocating(false);
    const point = createMapPoint({ lat: coords.latitude, lon: coords.longitude });
    if (boundingBox && !isInsideBox(point, boundingBox)) {
      planner.reportRejection('outsideArea');
    } else if (planner.activity.kind === 'loop') {
      planner.startActivity({ kind: 'loop', start: point });
    } else {
      planner.showCandidate({ point, detail: t('planner.myLocation'), subcategory: null });
    }
  }

  function reportFailure(error: GeolocationPositionError) {
    setIsLocating(false);
    const isDenied = error.code === error.PERMISSION_DENIED;
    showBanner(t(isDenied ? 'web.planner.locationDenied' : 'planner.locationUnavailable'), {
      tone: 'warning',
    });
  }

  function findLocation() {
    setIsLocating(true);
    const options = { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS };
    navigator.geolocation.getCurrentPosition(showLocation, reportFailure, options);
  }

  return (
    <IconButton
      variant="floating"
      icon={isLocating ? undefined : mdiCrosshairsGps}
      label={t('planner.showMyLocation')}
      onClick={findLocation}
    >
      <Spinner />
    </IconButton>
  );
}
