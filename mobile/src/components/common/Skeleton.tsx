import { RADII } from '@spokeway/core/design/dimensions';
import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. The default is one line of text. */
export function Skeleton({ width = '100%', height = 14, borderRadius = RADII.sm }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      style={[{ backgroundColor: colors.surfaceStrong, borderRadius, height, width }, pulseStyle]}
    />
  );
}
