import { RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  selectIsRiding,
  selectRideOverview,
  selectRidePlan,
} from '@spokeway/core/guidance/guidanceSelectors';
import { getManeuverText } from '@spokeway/core/guidance/instructionTexts';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getCardColors } from './GuidanceCard';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 32;

/** Shows the next maneuver beneath other screens, and leads back to the ride. */
export function RideBar({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { background, foreground: color } = getCardColors(useTheme(), 'maneuver');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const title = useAppSelector(state => selectRidePlan(state)?.title);
  const instruction = useAppSelector(state =>
    selectIsRiding(state) ? selectRideOverview(state)?.instruction : undefined,
  );
  const next = instruction?.kind === 'maneuver' ? instruction : null;

  return (
    <Touchable
      onPress={onPress}
      style={[styles.bar, { backgroundColor: background, paddingBottom }]}
    >
      {next ? (
        <ManeuverIcon maneuver={next.maneuver} size={ICON_SIZE} color={color} />
      ) : (
        <Icon name="bike" size={ICON_SIZE} style={{ color }} />
      )}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={{ color }}
        >
          {next
            ? `${formatDistance(next.distanceM)} · ${getManeuverText(t, next.maneuver)}`
            : title}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={{ color }}>
          {t('guidance.resume.backToRide')}
        </Text>
      </View>
      <Icon name="chevron-up" style={{ color }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: RIDING_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  texts: { flex: 1 },
});
