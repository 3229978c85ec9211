import type { Tour } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { TourDraft } from '@spokeway/core/tours/saveTour';
import { getFiguresLine } from '@spokeway/core/tours/tourTexts';
import { type SaveMode, useSaveTourForm } from '@spokeway/core/tours/useSaveTourForm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { Button, type ButtonVariant } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FormSheet } from './FormSheet';
import { TourTextField } from './TourTextField';

interface SaveTourSheetProps {
  title: string;
  /** Must not change while the sheet is open, or a newer version would be replaced unnoticed. */
  draft: TourDraft;
  onSaved(tour: Tour): void;
  onClose(): void;
}

export function SaveTourSheet({ title, draft, onSaved, onClose }: SaveTourSheetProps) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { form, conflictingTour, pendingMode, save } = useSaveTourForm(draft, tour => {
    onClose();
    onSaved(tour);
    showBanner(t('tours.save.saved'));
  });
  const { source } = draft;

  function renderButton(mode: SaveMode, variant: ButtonVariant, label: string) {
    return (
      <Button
        key={mode}
        variant={variant}
        label={label}
        isLoading={pendingMode === mode}
        isDisabled={pendingMode !== null}
        onPress={() => save(mode)}
      />
    );
  }

  const buttons = conflictingTour
    ? [
        renderButton('new', 'filled', t('tours.save.saveAsNew')),
        renderButton('replace', 'destructive', t('tours.save.replace')),
      ]
    : source?.isOwn
      ? [
          renderButton('default', 'filled', t('tours.save.saveChanges')),
          renderButton('new', 'text', t('tours.save.saveAsNew')),
        ]
      : renderButton('default', 'filled', t('tours.save.submit'));

  return (
    <FormSheet title={title} form={form} buttons={buttons} onClose={onClose}>
      {source && !source.isOwn && <Notice tone="info" message={t('tours.save.copyNotice')} />}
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
