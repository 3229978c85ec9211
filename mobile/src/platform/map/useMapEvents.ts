import type { MapView } from '@rnmapbox/maps';
import { toPosition } from '@spokeway/core/geometry/position';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { findPressedFeature } from '@spokeway/core/map/overlay/pressedFeature';
import { type ComponentProps, type RefObject, useLayoutEffect, useMemo, useRef } from 'react';

import type { SourcePressHandler } from './OverlaySource';

interface MapEvents {
  mapEvents: ComponentProps<typeof MapView>;
  onSourcePress: SourcePressHandler;
}

/** Referentially stable handlers that call the latest `props`. */
export function useMapEvents(props: MapViewProps, mapRef: RefObject<MapView | null>): MapEvents {
  const propsRef = useRef(props);
  const wasGestureActiveRef = useRef(false);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  return useMemo(
    () => ({
      mapEvents: {
        onPress: ({ geometry }) =>
          propsRef.current.onPress?.(toPosition(geometry.coordinates), null),
        async onLongPress({ geometry, properties }) {
          const position = toPosition(geometry.coordinates);
          const point = [properties.screenPointX, properties.screenPointY];
          const rendered = await mapRef.current?.queryRenderedFeaturesAtPoint(point);
          const feature = findPressedFeature(rendered?.features ?? [], position);
          // A long press on a waypoint starts to drag it.
          if (feature?.kind !== 'waypoint' || !propsRef.current.onWaypointMove) {
            propsRef.current.onLongPress?.(position);
          }
        },
        onCameraChanged({ gestures: { isGestureActive } }) {
          if (isGestureActive && !wasGestureActiveRef.current) {
            propsRef.current.onCameraGesture?.();
          }
          wasGestureActiveRef.current = isGestureActive;
        },
        onMapIdle({ properties: { center, zoom } }) {
          wasGestureActiveRef.current = false;
          propsRef.current.onCameraIdle?.({ center: toPosition(center), zoom });
        },
      },
      onSourcePress({ features, coordinates }) {
        const position = { lat: coordinates.latitude, lon: coordinates.longitude };
        propsRef.current.onPress?.(position, findPressedFeature(features, position));
      },
    }),
    [mapRef],
  );
}
