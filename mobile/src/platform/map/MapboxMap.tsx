import { Camera, Images, MapView } from '@rnmapbox/maps';
import { useBaseMap } from '@spokeway/core/map/base/useBaseMap';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@spokeway/core/map/camera';
import type { MapSettings, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { buildOverlayLayers, MAP_IMAGE_SCALE } from '@spokeway/core/map/overlay/overlayLayers';
import { useOverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import { PRESSABLE_OVERLAY_IDS } from '@spokeway/core/map/overlay/pressedFeature';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOrnamentPositions, MapAttribution } from './MapAttribution';
import { MAP_IMAGE_ASSETS } from './mapImageAssets';
import { OverlaySource } from './OverlaySource';
import { useMapCamera } from './useMapCamera';
import { useMapEvents } from './useMapEvents';
import { WaypointHandle } from './WaypointHandle';

const AERIAL_SOURCE = { type: 'raster', url: 'mapbox://mapbox.satellite', tileSize: 256 } as const;

const IMAGES = Object.fromEntries(
  Object.entries(MAP_IMAGE_ASSETS).map(([name, image]) => [
    name,
    { image, scale: MAP_IMAGE_SCALE },
  ]),
);

interface MapboxMapProps extends MapViewProps {
  settings: MapSettings;
  /** The SDK must not create a map before it has the access token. */
  isSdkReady: boolean;
}

export function MapboxMap({ ref, settings, isSdkReady, ...props }: MapboxMapProps) {
  const { colorScheme, insets, content, isInteractive = true, onPress, onWaypointMove } = props;
  const mapRef = useRef<MapView>(null);
  const { style, credits } = useBaseMap(settings, props, AERIAL_SOURCE);
  const styleJson = useMemo(() => JSON.stringify(style), [style]);
  const overlays = useMemo(() => buildOverlayLayers(colorScheme), [colorScheme]);
  const store = useOverlayStore(content);
  const { mapEvents, onSourcePress } = useMapEvents(props, mapRef);
  const { cameraRef, initialStop, onLayout, fitBounds, moveCamera } = useMapCamera(
    props,
    isSdkReady,
  );

  useImperativeHandle(
    ref,
    () => ({ fitBounds, moveCamera, updateLiveContent: store.updateLiveContent }),
    [fitBounds, moveCamera, store],
  );

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.static]} onLayout={onLayout}>
      {initialStop && (
        <MapView
          ref={mapRef}
          accessibilityLabel={props.accessibilityLabel}
          style={StyleSheet.absoluteFill}
          styleJSON={styleJson}
          projection="mercator"
          scaleBarEnabled={false}
          // The map has no compass that would undo these gestures. `moveCamera` can still rotate.
          rotateEnabled={false}
          pitchEnabled={false}
          // A SurfaceView ignores rounded corners and screen transitions on Android.
          surfaceView={isInteractive}
          {...getOrnamentPositions(insets)}
          {...mapEvents}
        >
          <Camera
            ref={cameraRef}
            defaultSettings={initialStop}
            minZoomLevel={MIN_MAP_ZOOM}
            maxZoomLevel={MAX_MAP_ZOOM}
          />
          <Images images={IMAGES} />
          {overlays.map(([id, layers]) => (
            <OverlaySource
              key={id}
              id={id}
              layers={layers}
              store={store}
              onPress={PRESSABLE_OVERLAY_IDS.includes(id) ? onSourcePress : undefined}
            />
          ))}
          {onWaypointMove &&
            content.waypoints?.map((position, index) => (
              <WaypointHandle
                key={index}
                {...{ index, position, store, onPress, onWaypointMove }}
              />
            ))}
        </MapView>
      )}
      <MapAttribution credits={credits} colorScheme={colorScheme} insets={insets} />
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
