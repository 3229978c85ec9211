import 'maplibre-gl/dist/maplibre-gl.css';

import { useBaseMap } from '@spokeway/core/map/base/useBaseMap';
import type { MapSettings } from '@spokeway/core/map/mapViewProps';
import { useOverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import { type MapLibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ComponentType, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { fitBounds, moveCamera } from './camera';
import { createMap } from './createMap';
import { MapAttribution } from './MapAttribution';
import styles from './MapView.module.css';
import { preloadMarkerImages } from './markerImages';
import { addOverlays } from './overlays';
import type { WebMapViewProps } from './webMapViewProps';

const AERIAL_TILE_URL =
  'https://api.mapbox.com/styles/v1/mapbox/satellite-v9/tiles/512/{z}/{x}/{y}';

type WebMapSettings = MapSettings & Pick<WebMapViewProps, 'onMapCreated'>;

export function createMapView(settings: WebMapSettings): ComponentType<WebMapViewProps> {
  setWorkerUrl(workerUrl);
  // Keeps the worker alive between maps, so that a map also opens without a connection.
  prewarm();
  const markerImages = preloadMarkerImages();
  const aerialSource = {
    type: 'raster' as const,
    tiles: [`${AERIAL_TILE_URL}?access_token=${settings.mapboxAccessToken}`],
  };

  return function MapView(props) {
    const { ref, colorScheme, insets, content } = props;
    const { style, credits } = useBaseMap(settings, props, aerialSource);
    const store = useOverlayStore(content);
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<MapLibreMap>(null);
    const propsRef = useRef(props);

    useLayoutEffect(() => {
      propsRef.current = props;
    });

    useEffect(() => {
      const getProps = () => propsRef.current;
      const map = createMap({ container: containerRef.current!, store, markerImages, getProps });
      mapRef.current = map;
      settings.onMapCreated?.(map);
      getProps().onMapCreated?.(map);
      return () => {
        mapRef.current = null;
        map.remove();
      };
    }, [store]);

    useEffect(() => {
      mapRef.current?.setStyle(addOverlays(style, colorScheme), { diff: false });
    }, [style, colorScheme]);

    useImperativeHandle(
      ref,
      () => ({
        fitBounds: box => mapRef.current && fitBounds(mapRef.current, box, propsRef.current.insets),
        moveCamera: camera =>
          mapRef.current && moveCamera(mapRef.current, camera, propsRef.current.insets),
        updateLiveContent: store.updateLiveContent,
      }),
      [store],
    );

    return (
      <div className={styles.root}>
        <div ref={containerRef} className={styles.map} />
        <MapAttribution credits={credits} colorScheme={colorScheme} insets={insets} />
      </div>
    );
  };
}
