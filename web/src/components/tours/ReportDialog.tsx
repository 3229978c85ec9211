import { type ReportTarget, useReportForm } from '@spokeway/core/tours/useReportForm';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { ReasonField } from './choiceFields';
import { TourFormDialog, TourTextField } from './TourFormDialog';

export function ReportDialog({ target, onClose }: { target: ReportTarget; onClose(): void }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { form, send } = useReportForm(target, () => {
    onClose();
    showBanner(t('tours.moderation.reported'));
  });
  const title = t(`tours.moderation.report.${target.kind}`);
  const buttons = (
    <Button type="submit" isLoading={form.isSubmitting}>
      {t('tours.moderation.send')}
    </Button>
  );

  return (
    <TourFormDialog {...{ title, form, buttons, onClose }} onSubmit={send}>
      <ReasonField form={form} />
      <TourTextField form={form} name="comment" />
    </TourFormDialog>
  );
}
