import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { MAP_COLORS } from '@spokeway/core/design/mapColors';
import type { MapCredit } from '@spokeway/core/map/base/useBaseMap';
import type { MapInsets, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { StyleSheet, Text, View } from 'react-native';

// The space that the SDK's logo and its attribution button take.
const LOGO_WIDTH = 100;
const BUTTON_WIDTH = 36;

interface MapAttributionProps extends Pick<MapViewProps, 'colorScheme' | 'insets'> {
  credits: MapCredit[];
}

/** Places the SDK's logo and attribution button in the uncovered part of the map. */
export function getOrnamentPositions({ right, bottom, left }: MapInsets) {
  return {
    logoPosition: { bottom: bottom + SPACING.xs, left: left + SPACING.sm },
    attributionPosition: { bottom: bottom + SPACING.xs, right: right + SPACING.xs },
  };
}

/** The SDK shows the credits, with their links, only after a press on its button. */
export function MapAttribution({ credits, colorScheme, insets }: MapAttributionProps) {
  const { minorLabel: color, labelHalo: backgroundColor } = MAP_COLORS[colorScheme];
  const position = {
    bottom: insets.bottom + SPACING.sm,
    left: insets.left + LOGO_WIDTH,
    right: insets.right + BUTTON_WIDTH,
  };
  return (
    <View style={[styles.container, position]}>
      <Text allowFontScaling={false} style={[styles.text, { backgroundColor, color }]}>
        {credits.map(credit => credit.text).join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', pointerEvents: 'none', position: 'absolute' },
  text: { borderRadius: RADII.sm, fontSize: 10, overflow: 'hidden', paddingHorizontal: 6 },
});
