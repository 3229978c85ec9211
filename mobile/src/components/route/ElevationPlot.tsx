import { useFormatters } from '@spokeway/core/format/useFormatters';
import { type ChartGeometry, formatTick } from '@spokeway/core/route/elevationChart';
import { memo } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { Text } from '../common/Text';

export const AXIS_WIDTH = 42;
export const AXIS_HEIGHT = 20;
const LINE_WIDTH = 2;
const TICK_LABEL_WIDTH = 64;

/** Memoized, so that moving the cursor does not redraw the profile. */
export const ElevationPlot = memo(function ElevationPlot({ chart }: { chart: ChartGeometry }) {
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { width, height } = chart;

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={height + 2 * LINE_WIDTH} style={styles.drawing}>
        <G transform={`translate(0 ${LINE_WIDTH})`}>
          <Path d={`M0 0H${width}M0 ${height}H${width}`} stroke={colors.divider} />
          <Path d={chart.areaPath} fill={colors.accentContainer} />
          <Path
            d={chart.linePath}
            fill="none"
            stroke={colors.accent}
            strokeLinejoin="round"
            strokeWidth={LINE_WIDTH}
          />
        </G>
      </Svg>
      <AxisLabel text={formatters.formatElevation(chart.maxElevationM)} style={styles.maximum} />
      <AxisLabel text={formatters.formatElevation(chart.minElevationM)} style={styles.minimum} />
      {chart.ticks.map(({ distM, x }) => (
        <AxisLabel
          key={distM}
          text={formatTick(formatters, distM)}
          style={{ ...styles.tick, left: AXIS_WIDTH + x - TICK_LABEL_WIDTH / 2 }}
        />
      ))}
    </View>
  );
});

function AxisLabel({ text, style }: { text: string; style: TextStyle }) {
  return (
    <Text variant="caption" color="textSecondary" allowFontScaling={false} style={style}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: 'none' },
  drawing: { left: AXIS_WIDTH, position: 'absolute', top: -LINE_WIDTH },
  maximum: { position: 'absolute', top: -6 },
  minimum: { bottom: AXIS_HEIGHT - 6, position: 'absolute' },
  tick: { bottom: 0, position: 'absolute', textAlign: 'center', width: TICK_LABEL_WIDTH },
});
