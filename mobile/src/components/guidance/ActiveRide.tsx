import { RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { selectIsTracking } from '@spokeway/core/guidance/guidanceSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { FontScaleLimitContext, MAX_MAP_FONT_SCALE } from '../../theme/largeText';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../common/IconButton';
import { EndRideDialog } from './EndRideDialog';
import { InstructionCard } from './InstructionCard';
import { type CameraMode, RideMap } from './RideMap';
import { RideMapButtons } from './RideMapButtons';
import { RideNotices } from './RideNotices';
import { RideSheet } from './RideSheet';

/** Close to the real heights, which replace these once measured. */
const ESTIMATED_CARD_HEIGHT = 100;
const ESTIMATED_SHEET_HEIGHT = 130;
const ESTIMATED_MENU_HEIGHT = 200;

export function ActiveRide() {
  const { t } = useTranslation();
  const { floatingStyle } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const isTracking = useAppSelector(selectIsTracking);
  const [cardHeight, setCardHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const [menuHeight, setMenuHeight] = useState(ESTIMATED_MENU_HEIGHT);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEnding, setIsEnding] = useState(false);
  const [cameraMode, setCameraMode] = useCameraMode(isTracking);

  useBackButton(() => (isMenuOpen ? setIsMenuOpen(false) : setIsEnding(true)));

  return (
    <View style={styles.screen}>
      <RideMap
        cameraMode={cameraMode}
        covered={{
          top: top + cardHeight,
          right: isTracking ? RIDING_TOUCH_SIZE : 0,
          bottom: isMenuOpen ? sheetHeight + menuHeight : sheetHeight,
        }}
        onCameraGesture={() => setCameraMode('free')}
      />
      <View style={[styles.top, { top }]}>
        <View
          style={styles.cards}
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
        >
          <InstructionCard />
          <FontScaleLimitContext value={MAX_MAP_FONT_SCALE}>
            <RideNotices />
          </FontScaleLimitContext>
        </View>
        {isTracking && !isMenuOpen && <RideMapButtons />}
      </View>
      {isTracking && cameraMode !== 'follow' && (
        <IconButton
          variant="filled"
          size={RIDING_TOUCH_SIZE}
          icon="crosshairs-gps"
          label={t('guidance.recenter')}
          onPress={() => setCameraMode('follow')}
          style={[
            styles.recenter,
            { bottom: sheetHeight + SPACING.xxl, boxShadow: floatingStyle.boxShadow },
          ]}
        />
      )}
      <RideSheet
        collapsedHeight={sheetHeight}
        menuHeight={menuHeight}
        isExpanded={isMenuOpen}
        onCollapsedHeightChange={setSheetHeight}
        onMenuHeightChange={setMenuHeight}
        onExpandedChange={setIsMenuOpen}
        onShowRoute={() => setCameraMode('overview')}
        onEnd={() => setIsEnding(true)}
      />
      <EndRideDialog isVisible={isEnding} onCancel={() => setIsEnding(false)} />
    </View>
  );
}

/** The rider's choice holds until tracking starts or stops, as it does for a new ride. */
function useCameraMode(isTracking: boolean) {
  const defaultMode = isTracking ? 'follow' : 'overview';
  const [mode, setMode] = useState<CameraMode>(defaultMode);
  const [wasTracking, setWasTracking] = useState(isTracking);
  if (wasTracking !== isTracking) {
    setWasTracking(isTracking);
    setMode(defaultMode);
  }
  return [mode, setMode] as const;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  top: { left: SPACING.md, pointerEvents: 'box-none', position: 'absolute', right: SPACING.md },
  cards: { gap: SPACING.sm },
  recenter: { left: SPACING.md, position: 'absolute' },
});
