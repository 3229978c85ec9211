import { SPACING } from '@spokeway/core/design/dimensions';
import {
  REPORT_REASONS,
  type ReportTarget,
  useReportForm,
} from '@spokeway/core/tours/useReportForm';
import { type TourForm, useTourChoiceField } from '@spokeway/core/tours/useTourForm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { FormSheet } from './FormSheet';
import { TourTextField } from './TourTextField';

const REASON_ICONS = {
  spam: 'bullhorn-outline',
  offensive: 'message-alert-outline',
  dangerous: 'alert-outline',
  privacy: 'shield-home-outline',
  other: 'dots-horizontal-circle-outline',
} as const;

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose(): void }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { form, send } = useReportForm(target, () => {
    onClose();
    showBanner(t('tours.moderation.reported'));
  });

  return (
    <FormSheet
      title={t(`tours.moderation.report.${target.kind}`)}
      form={form}
      onClose={onClose}
      buttons={
        <Button label={t('tours.moderation.send')} isLoading={form.isSubmitting} onPress={send} />
      }
    >
      <ReasonField form={form} />
      <TourTextField form={form} name="comment" />
    </FormSheet>
  );
}

function ReasonField({ form }: { form: TourForm }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useTourChoiceField(form, 'reason');

  return (
    <View role="radiogroup" style={styles.field}>
      <Card hasDividers>
        {REPORT_REASONS.map(reason => (
          <ListRow
            key={reason}
            title={t(`tours.moderation.reason.${reason}`)}
            icon={REASON_ICONS[reason]}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Card>
      {error && (
        <Text variant="label" color="error" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
