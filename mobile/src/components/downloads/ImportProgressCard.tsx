import { SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ProgressBar } from './ProgressBar';

export function ImportProgressCard({ name, fraction }: { name: string; fraction: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.sm },
});
