import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { type Tour } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Leaves the current screen once the tour is deleted. */
export function DeleteTourDialog({ tour, onClose }: { tour: Tour; onClose(): void }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { deleteTour, isPending } = useTourRequests(useBanner());

  function leaveScreen() {
    onClose();
    closeScreen();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('tours.detail.deleteTitle')}
      message={t('tours.detail.deleteMessage', { title: tour.title })}
      confirmLabel={t('common.delete')}
      isConfirming={isPending}
      onConfirm={() => deleteTour(tour.id, leaveScreen).then(onClose)}
      onCancel={onClose}
    />
  );
}
