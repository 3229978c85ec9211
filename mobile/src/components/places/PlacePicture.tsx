import type { Place } from '@spokeway/core/api/generated';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../common/Icon';
import { usePlaceAppearance } from '../route/usePlaceAppearance';

const HILL_PATHS = [
  'M0 74 Q22 58 48 74 T100 66 V100 H0 Z',
  'M0 90 Q28 96 56 85 T100 84 V100 H0 Z',
] as const;

interface PlacePictureProps {
  place: Pick<Place, 'subcategory' | 'imageUrl'>;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** The subcategory's icon on its tint. A photo hides both once it has loaded. */
export function PlacePicture({ place, iconSize, style }: PlacePictureProps) {
  const { icon, backgroundColor, color } = usePlaceAppearance(place.subcategory);

  return (
    <View aria-hidden style={[styles.picture, { backgroundColor }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {HILL_PATHS.map(path => (
          <Path key={path} d={path} fill={color} fillOpacity={0.07} />
        ))}
      </Svg>
      <Icon name={icon} size={iconSize} style={{ color }} />
      {place.imageUrl && (
        <Image
          key={place.imageUrl}
          source={{ uri: place.imageUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
