import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * Exposes its props on the element with the test id `map`: read `props.content`, assert on
 * `props.handle.fitBounds`, or call `fireEvent(map, 'longPress', position)`.
 */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  const [handle] = useState(() => ({
    fitBounds: jest.fn(),
    moveCamera: jest.fn(),
    updateLiveContent: jest.fn(),
  }));
  useImperativeHandle(ref, () => handle);
  return <View testID="map" {...{ ...props, handle }} />;
}
