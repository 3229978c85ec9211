import { useNavigation } from '@react-navigation/native';
import { type Tour, useDeleteTourMutation } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useSignedInRequest } from './useSignedInRequest';

/** Leaves the current screen once the tour is deleted. */
export function DeleteTourDialog({ tour, onClose }: { tour: Tour; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showBanner } = useBanner();
  const sendRequest = useSignedInRequest('default');
  const [deleteTour, { isLoading }] = useDeleteTourMutation();

  function leaveScreen() {
    onClose();
    navigation.goBack();
    showBanner(t('tours.detail.deleted'));
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('tours.detail.deleteTitle')}
      message={t('tours.detail.deleteMessage', { title: tour.title })}
      confirmLabel={t('common.delete')}
      isConfirming={isLoading}
      onConfirm={() => sendRequest(() => deleteTour(tour.id), leaveScreen).then(onClose)}
      onCancel={onClose}
    />
  );
}
