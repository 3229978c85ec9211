import type { Camera, CameraStop } from '@rnmapbox/maps';
import type { BoundingBox } from '@spokeway/core/geometry/position';
import type { MapSize } from '@spokeway/core/map/camera';
import type { MapCamera, MapInsets, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { getFitStop, getMoveStop } from './cameraStops';

type StopBuilder = (insets: MapInsets, size: MapSize) => CameraStop;

/**
 * `initialStop` is null until the map can be created, which takes its size and `isSdkReady`.
 * A camera move requested before then replaces `initialBounds`.
 */
export function useMapCamera({ initialBounds, insets }: MapViewProps, isSdkReady: boolean) {
  const cameraRef = useRef<Camera>(null);
  const [size, setSize] = useState<MapSize | null>(null);
  const [initialStop, setInitialStop] = useState<CameraStop | null>(null);
  const layoutRef = useRef({ insets, size });
  const buildInitialStopRef = useRef<StopBuilder>(getFitStop.bind(null, initialBounds));

  useLayoutEffect(() => {
    layoutRef.current = { insets, size };
    if (isSdkReady && size && !initialStop) {
      setInitialStop({ ...buildInitialStopRef.current(insets, size), animationDuration: 0 });
    }
  }, [initialStop, insets, isSdkReady, size]);

  const requestStop = useCallback((buildStop: StopBuilder) => {
    const layout = layoutRef.current;
    if (cameraRef.current && layout.size) {
      cameraRef.current.setCamera(buildStop(layout.insets, layout.size));
    } else {
      buildInitialStopRef.current = buildStop;
    }
  }, []);

  return {
    cameraRef,
    initialStop,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setSize(layout.width > 0 && layout.height > 0 ? layout : null),
    fitBounds: useCallback(
      (box: BoundingBox) => requestStop(getFitStop.bind(null, box)),
      [requestStop],
    ),
    moveCamera: useCallback(
      (camera: MapCamera) => requestStop(getMoveStop.bind(null, camera)),
      [requestStop],
    ),
  };
}
