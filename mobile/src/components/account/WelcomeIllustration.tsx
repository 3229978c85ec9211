import { ON_TOUR_GRADIENT, TOUR_GRADIENTS } from '@spokeway/core/design/colors';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { NodeBadge } from '../common/NodeBadge';

const BADGE_SIZE = 32;

// Coordinates are percentages of the illustration's width and height.
const ROUTE_PATH =
  'M-2 40 6 52 10 48 16 64 23 70 29 56 33 56 38 34 45 26 51 42 56 44 61 66 68 74 73 58 78 56 84 36 91 30 95 44 102 40';
const NODES = [
  { number: 41, left: '16%', top: '64%' },
  { number: 7, left: '38%', top: '34%' },
  { number: 23, left: '61%', top: '66%' },
  { number: 58, left: '84%', top: '36%' },
] as const;

/** A route from node to node. */
export function WelcomeIllustration() {
  const [startColor, endColor] = TOUR_GRADIENTS[0];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="welcome" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#welcome)" />
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={ON_TOUR_GRADIENT}
          strokeLinejoin="round"
          strokeWidth={4}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {NODES.map(({ number, ...position }) => (
        <View key={number} style={[styles.badge, position]}>
          <NodeBadge number={number} size={BADGE_SIZE} hasRing />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { aspectRatio: 3.4 },
  badge: { margin: -BADGE_SIZE / 2, position: 'absolute' },
});
