import type { Departure } from '@spokeway/core/api/generated';
import { type BoardClock, describeDeparture } from '@spokeway/core/departures/departureTexts';
import { TRANSIT_COLORS } from '@spokeway/core/design/colors';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';

export function DepartureRow({ departure, clock }: { departure: Departure; clock: BoardClock }) {
  const { t } = useTranslation();
  const texts = describeDeparture(t, useFormatters(), departure, clock);
  const color = departure.cancelled ? 'textSecondary' : 'text';
  const strikeStyle = departure.cancelled && styles.cancelled;

  return (
    <View accessible testID="departure" aria-label={texts.accessibilityLabel} style={styles.row}>
      <View style={[styles.line, { backgroundColor: texts.lineColor }]}>
        <Text
          variant="captionStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.lineText}
        >
          {departure.line}
        </Text>
      </View>
      <View style={styles.direction}>
        <Text variant="bodyStrong" color={color} numberOfLines={2} style={strikeStyle}>
          {departure.direction}
        </Text>
        {!!texts.platformText && (
          <Text variant="label" color="textSecondary" numberOfLines={1} style={strikeStyle}>
            {texts.platformText}
          </Text>
        )}
      </View>
      <View style={styles.times}>
        <Text
          variant="bodyStrong"
          color={color}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.time, strikeStyle]}
        >
          {texts.timeText}
        </Text>
        <Text
          variant="captionStrong"
          color={texts.statusColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {texts.statusText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 62,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  line: {
    borderRadius: RADII.sm,
    maxWidth: 72,
    minWidth: 48,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
  },
  lineText: { color: TRANSIT_COLORS.label, fontWeight: '700', textAlign: 'center' },
  direction: { flex: 1 },
  times: { alignItems: 'flex-end' },
  time: { fontVariant: ['tabular-nums'], fontWeight: '700' },
  cancelled: { textDecorationLine: 'line-through' },
});
