import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { StyleSheet, View } from 'react-native';

export function BlankMapView({ accessibilityLabel }: MapViewProps) {
  return <View aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />;
}
