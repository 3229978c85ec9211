import { RADII } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../common/Icon';
import { usePlaceAppearance } from './usePlaceAppearance';

/** A subcategory's icon on its tint. */
export function PlaceBadge({ subcategory, size = 36 }: { subcategory: string; size?: number }) {
  const { icon, backgroundColor, color } = usePlaceAppearance(subcategory);

  return (
    <View style={[styles.badge, { backgroundColor, height: size, width: size }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} style={{ color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderRadius: RADII.md, justifyContent: 'center' },
});
