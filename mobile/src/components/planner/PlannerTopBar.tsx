import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PlanModeChips } from './PlanModeChips';

const SEARCH_HEIGHT = 48;
const CHIP_ROW_HEIGHT = 52;
/** Below the safe area. */
export const TOP_BAR_HEIGHT = SPACING.sm + SEARCH_HEIGHT + CHIP_ROW_HEIGHT;

/** The search button, and the plan modes with `children` to their right. */
export function PlannerTopBar({ onSearch, children }: PropsWithChildren<{ onSearch(): void }>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View style={[styles.bar, { top }]}>
      <Touchable
        aria-label={t('planner.search.placeholder')}
        onPress={onSearch}
        style={styles.search}
      >
        <Icon name="magnify" size={22} color="textSecondary" />
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.placeholder}
        >
          {t('planner.search.placeholder')}
        </Text>
      </Touchable>
      <View style={styles.row}>
        <View style={styles.chips}>
          <PlanModeChips />
        </View>
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}

const createStyles = ({ floatingStyle }: Theme) =>
  StyleSheet.create({
    bar: { gap: SPACING.xs, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
    search: {
      ...floatingStyle,
      alignItems: 'center',
      borderRadius: RADII.pill,
      flexDirection: 'row',
      gap: SPACING.sm,
      height: SEARCH_HEIGHT,
      marginHorizontal: SPACING.lg,
      paddingHorizontal: SPACING.lg,
    },
    placeholder: { flex: 1 },
    row: { flexDirection: 'row', pointerEvents: 'box-none' },
    chips: { flex: 1, marginRight: -SPACING.sm, pointerEvents: 'box-none' },
    buttons: {
      gap: SPACING.sm,
      paddingRight: SPACING.lg,
      paddingTop: SPACING.xs,
      pointerEvents: 'box-none',
    },
  });
