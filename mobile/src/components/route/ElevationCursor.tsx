import { RADII } from '@spokeway/core/design/dimensions';
import type { ChartPoint, ChartSize } from '@spokeway/core/route/elevationChart';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Text } from '../common/Text';
import { AXIS_WIDTH } from './ElevationPlot';

const DOT_SIZE = 12;
const LABEL_WIDTH = 112;
const LABEL_GAP = 10;

interface ElevationCursorProps {
  chart: ChartSize;
  point: ChartPoint;
  text: string;
}

export function ElevationCursor({ chart, point: { x, y }, text }: ElevationCursorProps) {
  const styles = useThemedStyles(createStyles);
  // Beside the line, where the finger does not cover it.
  const labelLeft = x > chart.width / 2 ? x - LABEL_GAP - LABEL_WIDTH : x + LABEL_GAP;

  return (
    <View style={styles.layer}>
      <View style={[styles.line, { height: chart.height, left: x }]} />
      <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />
      <View style={[styles.label, { left: labelLeft }]}>
        <Text variant="captionStrong" color="background" allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layer: { left: AXIS_WIDTH, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
    line: { backgroundColor: colors.text, position: 'absolute', width: 1 },
    dot: {
      backgroundColor: colors.accent,
      borderColor: colors.background,
      borderRadius: RADII.pill,
      borderWidth: 2,
      height: DOT_SIZE,
      position: 'absolute',
      width: DOT_SIZE,
    },
    label: {
      alignItems: 'center',
      backgroundColor: colors.text,
      borderRadius: RADII.pill,
      paddingVertical: 2,
      position: 'absolute',
      top: 3,
      width: LABEL_WIDTH,
    },
  });
