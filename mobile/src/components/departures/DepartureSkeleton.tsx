import { SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';

const ROW_COUNT = 6;

export function DepartureSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card hasDividers>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={48} height={28} />
            <View style={styles.lines}>
              <Skeleton width="75%" />
              <Skeleton width="40%" height={10} />
            </View>
            <Skeleton width={44} height={16} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    height: 62,
    paddingHorizontal: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
