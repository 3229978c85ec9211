import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { Palette } from '@spokeway/core/design/colors';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';

/** The room that `SheetGrabber` needs at the top of a sheet. */
export const SHEET_HANDLE_HEIGHT = 22;

interface ExpandableSheetProps extends Omit<BottomSheetProps, 'index' | 'snapPoints' | 'onChange'> {
  background: keyof Palette;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

/** A sheet over a map that rests at one of two heights. */
export function ExpandableSheet(props: ExpandableSheetProps) {
  const { background, collapsedHeight, expandedHeight, isExpanded, onExpandedChange, ...rest } =
    props;
  const { colors } = useTheme();
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  return (
    <BottomSheet
      // An accessible container would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={isExpanded ? 1 : 0}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      backgroundComponent={null}
      handleComponent={null}
      onChange={index => onExpandedChange(index === 1)}
      style={[
        styles.sheet,
        { backgroundColor: colors[background], boxShadow: `0 -2px 12px ${colors.shadow}` },
      ]}
      {...rest}
    />
  );
}

export function SheetGrabber() {
  const { colors } = useTheme();
  return <View style={[styles.grabber, { backgroundColor: colors.controlOutline }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADII.xl, borderTopRightRadius: RADII.xl },
  grabber: {
    alignSelf: 'center',
    borderRadius: RADII.pill,
    height: 4,
    marginTop: SPACING.sm,
    opacity: 0.6,
    width: 36,
  },
});
