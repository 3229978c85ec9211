import type { Tour } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getFiguresLine } from '@spokeway/core/tours/tourTexts';
import { type SaveTourFormProps, useSaveTourForm } from '@spokeway/core/tours/useSaveTourForm';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Card } from '../common/Page';
import { Text } from '../common/Text';
import { TourFormDialog, TourTextField } from './TourFormDialog';

export default function SaveTourDialog(props: SaveTourFormProps) {
  const { t } = useTranslation();
  const { form, conflictingTour, isCopy, primaryAction, secondaryAction } = useSaveTourForm(
    props,
    useBanner(),
  );

  const buttons = (
    <>
      <Button type="submit" isLoading={primaryAction.isLoading}>
        {primaryAction.label}
      </Button>
      {secondaryAction && (
        <Button
          variant={secondaryAction.isDestructive ? 'danger' : 'text'}
          isLoading={secondaryAction.isLoading}
          onClick={secondaryAction.submit}
        >
          {secondaryAction.label}
        </Button>
      )}
    </>
  );

  return (
    <TourFormDialog
      title={props.title}
      form={form}
      buttons={buttons}
      onClose={props.onClose}
      onSubmit={primaryAction.submit}
    >
      {isCopy && <Notice tone="info">{t('tours.save.copyNotice')}</Notice>}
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
