import type { Tour } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getFiguresLine } from '@spokeway/core/tours/tourTexts';
import { type SaveTourFormProps, useSaveTourForm } from '@spokeway/core/tours/useSaveTourForm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FormSheet } from './FormSheet';
import { TourTextField } from './TourTextField';

export function SaveTourSheet(props: SaveTourFormProps) {
  const { t } = useTranslation();
  const { form, conflictingTour, isCopy, primaryAction, secondaryAction } = useSaveTourForm(
    props,
    useBanner(),
  );

  const buttons = (
    <>
      <Button
        label={primaryAction.label}
        isLoading={primaryAction.isLoading}
        isDisabled={form.isSubmitting}
        onPress={primaryAction.submit}
      />
      {secondaryAction && (
        <Button
          variant={secondaryAction.isDestructive ? 'destructive' : 'text'}
          label={secondaryAction.label}
          isLoading={secondaryAction.isLoading}
          isDisabled={form.isSubmitting}
          onPress={secondaryAction.submit}
        />
      )}
    </>
  );

  return (
    <FormSheet title={props.title} form={form} buttons={buttons} onClose={props.onClose}>
      {isCopy && <Notice tone="info" message={t('tours.save.copyNotice')} />}
      {conflictingTour && <ConflictSummary tour={conflictingTour} />}
      <TourTextField form={form} name="title" />
      <TourTextField form={form} name="description" />
    </FormSheet>
  );
}

function ConflictSummary({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <>
      <Notice message={t('tours.save.conflict')} />
      <Card style={styles.otherVersion}>
        <Text variant="captionStrong" color="accent">
          {t('tours.save.otherVersion')}
        </Text>
        <Text variant="subheading">{tour.title}</Text>
        <Text variant="label" color="textSecondary">
          {getFiguresLine(formatters, tour)}
        </Text>
        {tour.description !== '' && <Text variant="label">{tour.description}</Text>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ otherVersion: { gap: 2, padding: SPACING.md } });
