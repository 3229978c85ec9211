import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { type AddedNode, AddedNodeCard } from './AddedNodeCard';
import { PlanModeChips } from './PlanModeChips';

const SEARCH_HEIGHT = 48;
const CHIP_ROW_HEIGHT = 52;
/** Below the safe area. */
export const TOP_BAR_HEIGHT = SPACING.sm + SEARCH_HEIGHT + CHIP_ROW_HEIGHT;

/** The width, at the default font scale, from which a button fits beside the plan modes. */
const MIN_WIDE_WIDTH = 360;

interface PlannerTopBarProps {
  mapStyleButton: ReactNode;
  locationButton: ReactNode;
  /** Its card replaces the search row, so that it covers no node. */
  addedNode: AddedNode | null;
  onSearch(): void;
}

export function PlannerTopBar(props: PlannerTopBarProps) {
  const { mapStyleButton, locationButton, addedNode, onSearch } = props;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_WIDTH;
  const styles = useThemedStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View style={[styles.bar, { top }]}>
      <View style={styles.searchRow}>
        {addedNode ? (
          <AddedNodeCard {...addedNode} hasBadge={!isNarrow} />
        ) : (
          <>
            <SearchButton isNarrow={isNarrow} onPress={onSearch} />
            {isNarrow && mapStyleButton}
          </>
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.chips}>
          <PlanModeChips />
        </View>
        {!isNarrow && <View style={styles.button}>{mapStyleButton}</View>}
      </View>
      <View style={styles.button}>{locationButton}</View>
    </View>
  );
}

function SearchButton({ isNarrow, onPress }: { isNarrow: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={t('planner.search.placeholder')} onPress={onPress} style={styles.search}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <Text
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.placeholder}
      >
        {t(isNarrow ? 'planner.search.shortPlaceholder' : 'planner.search.placeholder')}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ floatingStyle }: Theme) =>
  StyleSheet.create({
    bar: { gap: SPACING.xs, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
    searchRow: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.sm,
      marginHorizontal: SPACING.lg,
    },
    search: {
      ...floatingStyle,
      alignItems: 'center',
      borderRadius: RADII.pill,
      flex: 1,
      flexDirection: 'row',
      gap: SPACING.sm,
      height: SEARCH_HEIGHT,
      paddingHorizontal: SPACING.lg,
    },
    placeholder: { flex: 1 },
    row: { flexDirection: 'row', pointerEvents: 'box-none' },
    chips: { flex: 1, marginRight: -SPACING.sm, pointerEvents: 'box-none' },
    button: { alignSelf: 'flex-end', marginBottom: SPACING.xs, marginRight: SPACING.lg },
  });
