import { mdiCrosshairsGps } from '@mdi/js';
import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { isInsideBox, type Position } from '@spokeway/core/geometry/position';
import { createMapPoint } from '@spokeway/core/planner/planPoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton';
import { Spinner } from '../components/common/Spinner';
import { useBanner } from '../hooks/useBanner';
import { getBrowserFix } from '../hooks/useBrowserPosition';
import type { PlannerState } from './usePlanner';

export function MyLocationButton({ planner }: { planner: PlannerState }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const boundingBox = useGetRegionQuery().data?.boundingBox;
  const [isLocating, setIsLocating] = useState(false);

  function showLocation(position: Position) {
    const point = createMapPoint(position);
    if (boundingBox && !isInsideBox(point, boundingBox)) {
      planner.reportRejection('outsideArea');
    } else if (planner.activity.kind === 'loop') {
      planner.startActivity({ kind: 'loop', start: point });
    } else {
      planner.showCandidate({ point, detail: t('planner.myLocation'), subcategory: null });
    }
  }

  async function findLocation() {
    setIsLocating(true);
    const result = await getBrowserFix();
    setIsLocating(false);
    if ('fix' in result) {
      showLocation(result.fix);
    } else {
      const isDenied = result.failure === 'denied';
      showBanner(t(isDenied ? 'web.planner.locationDenied' : 'planner.locationUnavailable'), {
        tone: 'warning',
      });
    }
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
