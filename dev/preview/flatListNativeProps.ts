import { FlatList } from 'react-native';

/**
 * react-native-web's FlatList lacks `setNativeProps`. Reanimated throws without it when a list has
 * a shared value as a prop, as the waypoint list does. That prop has no effect on the view.
 */
export function addFlatListNativeProps(): void {
  FlatList.prototype.setNativeProps = () => {};
}
