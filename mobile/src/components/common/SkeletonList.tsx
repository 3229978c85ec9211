import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const THUMBNAIL_SIZE = 84;

/** Loading cards with a thumbnail and three lines each. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={RADII.md} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={10} />
            <Skeleton width="80%" height={16} />
            <Skeleton width="55%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: 10 },
  lines: { flex: 1, gap: 10 },
});
