import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimitContext, MAX_MAP_FONT_SCALE } from '../../theme/largeText';
import { ExpandableSheet, SHEET_HANDLE_HEIGHT, SheetGrabber } from '../common/ExpandableSheet';
import { Touchable } from '../common/Touchable';
import { RideFigures } from './RideFigures';
import { RideMenu } from './RideMenu';

interface RideSheetProps {
  collapsedHeight: number;
  menuHeight: number;
  isExpanded: boolean;
  onCollapsedHeightChange(height: number): void;
  onMenuHeightChange(height: number): void;
  onExpandedChange(isExpanded: boolean): void;
  onShowRoute(): void;
  onEnd(): void;
}

/** The ride's figures. A drag, or a press anywhere beside the end button, expands the menu. */
export function RideSheet(props: RideSheetProps) {
  const { collapsedHeight, menuHeight, isExpanded, onExpandedChange } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);

  return (
    <ExpandableSheet
      background="raised"
      collapsedHeight={collapsedHeight}
      expandedHeight={collapsedHeight + menuHeight}
      isExpanded={isExpanded}
      onExpandedChange={onExpandedChange}
      topInset={insets.top}
      animateOnMount={false}
    >
      <View
        style={{ paddingTop: SHEET_HANDLE_HEIGHT, paddingBottom }}
        onLayout={event => props.onCollapsedHeightChange(event.nativeEvent.layout.height)}
      >
        <Touchable
          aria-label={t(`guidance.menu.${isExpanded ? 'close' : 'open'}`)}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={StyleSheet.absoluteFill}
        >
          <SheetGrabber />
        </Touchable>
        <RideFigures onEnd={props.onEnd} />
      </View>
      <BottomSheetScrollView
        aria-hidden={!isExpanded}
        contentContainerStyle={{ paddingBottom }}
        onContentSizeChange={(_width, height) => props.onMenuHeightChange(height)}
      >
        <FontScaleLimitContext value={MAX_MAP_FONT_SCALE}>
          <RideMenu onClose={() => onExpandedChange(false)} onShowRoute={props.onShowRoute} />
        </FontScaleLimitContext>
      </BottomSheetScrollView>
    </ExpandableSheet>
  );
}
