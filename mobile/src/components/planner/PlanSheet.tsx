import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimitContext, MAX_MAP_FONT_SCALE } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { ExpandableSheet, SHEET_HANDLE_HEIGHT } from '../common/ExpandableSheet';
import { TOP_BAR_HEIGHT } from './PlannerTopBar';
import { PlanSheetContent, type PlanSheetContentProps } from './PlanSheetContent';
import { PlanSheetHandle } from './PlanSheetHandle';
import { PlanSheetScrollView } from './PlanSheetScrollView';
import { getSheetHeights } from './sheetHeights';

/** Leaves shorter and sideways moves to the chart, the node sequence and the waypoint list. */
const SHEET_PAN_OFFSETS: [number, number] = [-10, 10];
/** Close to an empty plan's heights, which replace these once measured. */
const ESTIMATED_HEIGHTS = { headline: 76, controls: 44, extras: 64, content: 300, actions: 0 };

interface PlanSheetProps extends PlanSheetContentProps {
  screenHeight: number;
  /** The row that stays pinned beneath the sheet at every height. */
  actions?: ReactNode;
  /** Receives the height of the map that the sheet covers at rest. */
  onHeightChange(height: number): void;
}

export function PlanSheet({ screenHeight, actions, onHeightChange, ...props }: PlanSheetProps) {
  const { isExpanded, onExpandedChange } = props;
  const styles = useThemedStyles(createStyles);
  const { collapsed, expanded, actionsHeight, setHeight } = useSheetHeights(screenHeight);
  const height = isExpanded ? expanded : collapsed;

  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  return (
    <>
      <ExpandableSheet
        background="background"
        collapsedHeight={collapsed - actionsHeight}
        expandedHeight={expanded - actionsHeight}
        isExpanded={isExpanded}
        onExpandedChange={onExpandedChange}
        bottomInset={actionsHeight}
        activeOffsetY={SHEET_PAN_OFFSETS}
        failOffsetX={SHEET_PAN_OFFSETS}
      >
        <PlanSheetHandle isExpanded={isExpanded} onToggle={() => onExpandedChange(!isExpanded)} />
        <PlanSheetScrollView
          isExpanded={isExpanded}
          onContentHeightChange={contentHeight => setHeight('content', contentHeight)}
        >
          <FontScaleLimitContext value={MAX_MAP_FONT_SCALE}>
            <PlanSheetContent {...props} onBlockLayout={setHeight} />
          </FontScaleLimitContext>
        </PlanSheetScrollView>
      </ExpandableSheet>
      <View
        style={styles.actions}
        onLayout={event => setHeight('actions', event.nativeEvent.layout.height)}
      >
        {actions}
      </View>
    </>
  );
}

function useSheetHeights(screenHeight: number) {
  const safeAreaTop = useSafeAreaInsets().top;
  const [heights, setHeights] = useState(ESTIMATED_HEIGHTS);
  const setHeight = useCallback(
    (part: keyof typeof ESTIMATED_HEIGHTS, height: number) =>
      setHeights(previous =>
        previous[part] === height ? previous : { ...previous, [part]: height },
      ),
    [],
  );
  const fixedHeight = SHEET_HANDLE_HEIGHT + heights.actions;
  const sheetHeights = getSheetHeights({
    availableHeight: screenHeight - safeAreaTop,
    topBarHeight: TOP_BAR_HEIGHT,
    requiredHeight: fixedHeight + heights.headline,
    optionalHeights: [heights.controls, heights.extras],
    fullHeight: fixedHeight + heights.content,
  });
  return { ...sheetHeights, actionsHeight: heights.actions, setHeight };
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    actions: {
      backgroundColor: colors.background,
      bottom: 0,
      left: 0,
      position: 'absolute',
      right: 0,
    },
  });
