import { mdiMapMarkerOffOutline } from '@mdi/js';
import type { PositionFailure } from '@spokeway/core/places/useRiderPosition';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';

/** Says why the rider's position is unknown. */
export function PositionNotice({ failure }: { failure: PositionFailure | null }) {
  const { t } = useTranslation();
  return (
    failure && <Notice icon={mdiMapMarkerOffOutline}>{t(`places.location.${failure}`)}</Notice>
  );
}
