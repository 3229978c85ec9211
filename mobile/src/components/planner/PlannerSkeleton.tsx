import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { MAP_COLORS } from '@spokeway/core/design/mapColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { BUTTON_HEIGHT } from '../common/Button';
import { Skeleton } from '../common/Skeleton';

/** The shape of an empty Planner, until the region has loaded. */
export function PlannerSkeleton() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const marginTop = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <View style={[styles.search, { marginTop }]}>
        <Skeleton width="60%" />
      </View>
      <View style={styles.sheet}>
        <Skeleton width="50%" height={22} />
        <Skeleton width="90%" />
        <Skeleton width="65%" />
        <Skeleton height={BUTTON_HEIGHT} borderRadius={RADII.pill} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, colorScheme, floatingStyle }: Theme) =>
  StyleSheet.create({
    screen: {
      backgroundColor: MAP_COLORS[colorScheme].land,
      flex: 1,
      justifyContent: 'space-between',
    },
    search: {
      ...floatingStyle,
      borderRadius: RADII.pill,
      marginHorizontal: SPACING.lg,
      padding: SPACING.lg,
    },
    sheet: {
      backgroundColor: colors.background,
      borderTopLeftRadius: RADII.xl,
      borderTopRightRadius: RADII.xl,
      gap: SPACING.lg,
      padding: SPACING.lg,
      paddingTop: SPACING.xl,
    },
  });
