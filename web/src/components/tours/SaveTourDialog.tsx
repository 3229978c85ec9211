import type { Tour } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { TourDraft } from '@spokeway/core/tours/saveTour';
import { getFiguresLine } from '@spokeway/core/tours/tourTexts';
import { type SaveMode, useSaveTourForm } from '@spokeway/core/tours/useSaveTourForm';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Card } from '../common/Page';
import { Text } from '../common/Text';
import { TourFormDialog, TourTextField } from './TourFormDialog';

interface SaveTourDialogProps {
  title: string;
  /** Must not change while the dialog is open, or a newer version would be replaced unnoticed. */
  draft: TourDraft;
  onSaved(tour: Tour): void;
  onClose(): void;
}

export default function SaveTourDialog({ title, draft, onSaved, onClose }: SaveTourDialogProps) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { form, conflictingTour, pendingMode, save } = useSaveTourForm(draft, tour => {
    onClose();
    onSaved(tour);
    showBanner(t('tours.save.saved'));
  });
  const isOwn = draft.source?.isOwn;
  const primaryMode: SaveMode = conflictingTour ? 'new' : 'default';
  const secondaryMode: SaveMode = conflictingTour ? 'replace' : 'new';
  const labels: Record<SaveMode, string> = {
    default: t(isOwn ? 'tours.save.saveChanges' : 'tours.save.submit'),
    new: t('tours.save.saveAsNew'),
    replace: t('tours.save.replace'),
  };

  const buttons = (
    <>
      <Button type="submit" isLoading={pendingMode === primaryMode}>
        {labels[primaryMode]}
      </Button>
      {isOwn && (
        <Button
          variant={conflictingTour ? 'danger' : 'text'}
          isLoading={pendingMode === secondaryMode}
          onClick={() => save(secondaryMode)}
        >
          {labels[secondaryMode]}
        </Button>
      )}
    </>
  );

  return (
    <TourFormDialog {...{ title, form, buttons, onClose }} onSubmit={() => save(primaryMode)}>
      {draft.source && !isOwn && <Notice tone="info">{t('tours.save.copyNotice')}</Notice>}
      <TourTextField form={form} name="title" />
      <TourTextField form={form} name="description" />
      {conflictingTour && <ConflictSummary tour={conflictingTour} />}
    </TourFormDialog>
  );
}

function ConflictSummary({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <>
      <Notice>{t('tours.save.conflict')}</Notice>
      <Card>
        <div>
          <Text size="caption" isStrong isMuted>
            {t('tours.save.otherVersion')}
          </Text>
          <Text isStrong>{tour.title}</Text>
          <Text size="label" isMuted>
            {getFiguresLine(formatters, tour)}
          </Text>
          <Text size="label">{tour.description}</Text>
        </div>
      </Card>
    </>
  );
}
