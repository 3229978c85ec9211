import { SPACING } from '@spokeway/core/design/dimensions';
import { selectRunningImport } from '@spokeway/core/downloads/downloadsSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

/** Selects the progress itself, so that its many updates do not render the list. */
export function ImportProgressCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runningImport = useAppSelector(selectRunningImport);
  if (!runningImport) {
    return null;
  }
  const { name, fraction } = runningImport;
  const label = t('downloads.importing', { name });

  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View style={styles.texts}>
        <Text variant="labelStrong" numberOfLines={2}>
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.sm },
});
