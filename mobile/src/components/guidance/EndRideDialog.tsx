import { useFormatters } from '@spokeway/core/format/useFormatters';
import { selectRideOverview } from '@spokeway/core/guidance/guidanceSelectors';
import { endRide } from '@spokeway/core/guidance/guidanceSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function EndRideDialog({ isVisible, onCancel }: { isVisible: boolean; onCancel(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { speech } = usePlatform();
  const { formatDistance } = useFormatters();
  const distance = useAppSelector(state =>
    formatDistance(selectRideOverview(state)?.remainingM ?? 0),
  );

  function confirmEnd() {
    speech.stop();
    dispatch(endRide());
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('guidance.end.title')}
      message={t('guidance.end.message', { distance })}
      confirmLabel={t('guidance.end.action')}
      onConfirm={confirmEnd}
      onCancel={onCancel}
    />
  );
}
