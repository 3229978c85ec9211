import type { TourCard } from '@spokeway/core/api/generated';
import { ON_TOUR_GRADIENT } from '@spokeway/core/design/colors';
import { getTourGradient, projectShape, SHAPE_BOX_SIZE } from '@spokeway/core/tours/tourShape';
import { useId } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polyline, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

interface TourCoverProps {
  tour: Pick<TourCard, 'id' | 'shape' | 'coverImageUrl'>;
  /** In hundredths of the cover's shorter side. */
  lineWidth: number;
  /** Padding moves the shape only. */
  style: StyleProp<ViewStyle>;
}

/** The tour's shape on a gradient. A cover photo hides both once it has loaded. */
export function TourCover({ tour, lineWidth, style }: TourCoverProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = getTourGradient(tour.id);
  const points = projectShape(tour.shape.coordinates);

  return (
    <View aria-hidden style={[styles.cover, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.shape}>
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox={`0 0 ${SHAPE_BOX_SIZE} ${SHAPE_BOX_SIZE}`}
        >
          <Polyline
            points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
            fill="none"
            stroke={ON_TOUR_GRADIENT}
            strokeWidth={lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={points[0]?.x}
            cy={points[0]?.y}
            r={lineWidth * 1.7}
            fill={colors.nodeBadge}
            stroke={colors.onNodeBadge}
            strokeWidth={lineWidth / 2}
          />
        </Svg>
      </View>
      {tour.coverImageUrl && (
        <Image
          key={tour.coverImageUrl}
          source={{ uri: tour.coverImageUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' }, shape: { flex: 1 } });
