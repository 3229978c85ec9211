import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Touchable } from '../common/Touchable';
import { RideFigures } from './RideFigures';
import { RideMenu } from './RideMenu';

/** Close to the menu's height, which replaces it once measured. */
const ESTIMATED_MENU_HEIGHT = 200;
const HANDLE_HEIGHT = 22;

interface RideSheetProps {
  collapsedHeight: number;
  isExpanded: boolean;
  onCollapsedHeightChange(height: number): void;
  onExpandedChange(isExpanded: boolean): void;
  onShowRoute(): void;
  onEnd(): void;
}

/** The ride's figures. A drag, or a press anywhere beside the end button, expands the menu. */
export function RideSheet(props: RideSheetProps) {
  const { collapsedHeight, isExpanded, onExpandedChange } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  const [menuHeight, setMenuHeight] = useState(ESTIMATED_MENU_HEIGHT);
  const snapPoints = useMemo(
    () => [collapsedHeight, collapsedHeight + menuHeight],
    [collapsedHeight, menuHeight],
  );

  return (
    <BottomSheet
      // An accessible container would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={isExpanded ? 1 : 0}
      snapPoints={snapPoints}
      topInset={insets.top}
      animateOnMount={false}
      enableDynamicSizing={false}
      backgroundComponent={null}
      handleComponent={null}
      onChange={index => onExpandedChange(index === 1)}
      style={styles.sheet}
    >
      <View
        style={{ paddingTop: HANDLE_HEIGHT, paddingBottom }}
        onLayout={event => props.onCollapsedHeightChange(event.nativeEvent.layout.height)}
      >
        <Touchable
          aria-label={t(`guidance.menu.${isExpanded ? 'close' : 'open'}`)}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={[StyleSheet.absoluteFill, styles.handle]}
        >
          <View style={styles.indicator} />
        </Touchable>
        <RideFigures onEnd={props.onEnd} />
      </View>
      <BottomSheetScrollView
        aria-hidden={!isExpanded}
        contentContainerStyle={{ paddingBottom }}
        onContentSizeChange={(_width, height) => setMenuHeight(height)}
      >
        <RideMenu onClose={() => onExpandedChange(false)} onShowRoute={props.onShowRoute} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      backgroundColor: colors.raised,
      borderTopLeftRadius: RADII.xl,
      borderTopRightRadius: RADII.xl,
      boxShadow: `0 -2px 12px ${colors.shadow}`,
    },
    handle: { alignItems: 'center', paddingTop: SPACING.sm },
    indicator: {
      backgroundColor: colors.controlOutline,
      borderRadius: RADII.pill,
      height: 4,
      opacity: 0.6,
      width: 36,
    },
  });
