import type { Departure } from '@spokeway/core/api/generated';
import { type BoardClock, describeDeparture } from '@spokeway/core/departures/departureTexts';
import { TRANSIT_COLORS } from '@spokeway/core/design/colors';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText, useLineLimit } from '../../theme/largeText';
import { Text } from '../common/Text';

export function DepartureRow({ departure, clock }: { departure: Departure; clock: BoardClock }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const lineLimit = useLineLimit(2);
  const texts = describeDeparture(t, useFormatters(), departure, clock);
  const color = departure.cancelled ? 'textSecondary' : 'text';
  const strikeStyle = departure.cancelled && styles.cancelled;
  const direction = (
    <View style={!isLargeText && styles.fill}>
      <Text variant="bodyStrong" color={color} numberOfLines={lineLimit} style={strikeStyle}>
        {departure.direction}
      </Text>
      {!!texts.platformText && (
        <Text variant="label" color="textSecondary" numberOfLines={1} style={strikeStyle}>
          {texts.platformText}
        </Text>
      )}
    </View>
  );

  // Large text needs the whole width for the direction, which then moves beneath the time.
  return (
    <View
      accessible
      testID="departure"
      aria-label={texts.accessibilityLabel}
      style={styles.departure}
    >
      <View style={styles.row}>
        <View style={[styles.line, { backgroundColor: texts.lineColor }]}>
          <Text variant="captionStrong" numberOfLines={2} style={styles.lineText}>
            {departure.line}
          </Text>
        </View>
        {!isLargeText && direction}
        <View style={isLargeText ? styles.timesInRow : styles.times}>
          <Text variant="bodyStrong" color={color} style={[styles.time, strikeStyle]}>
            {texts.timeText}
          </Text>
          <Text variant="captionStrong" color={texts.statusColor}>
            {texts.statusText}
          </Text>
        </View>
      </View>
      {isLargeText && direction}
    </View>
  );
}

const styles = StyleSheet.create({
  departure: {
    justifyContent: 'center',
    minHeight: 62,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  line: {
    borderRadius: RADII.sm,
    maxWidth: '28%',
    minWidth: 48,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
  },
  lineText: { color: TRANSIT_COLORS.label, fontWeight: '700', textAlign: 'center' },
  fill: { flex: 1 },
  times: { alignItems: 'flex-end' },
  timesInRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  time: { fontVariant: ['tabular-nums'], fontWeight: '700' },
  cancelled: { textDecorationLine: 'line-through' },
});
