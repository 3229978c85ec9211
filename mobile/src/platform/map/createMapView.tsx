import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { MapSettings, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { type ComponentType, useEffect, useState } from 'react';

import { MapboxMap } from './MapboxMap';
import { MissingTokenMessage } from './MissingTokenMessage';

export function createMapView(settings: MapSettings): ComponentType<MapViewProps> {
  // Without a token the native SDK throws as soon as it creates a map.
  if (!settings.mapboxAccessToken) {
    return MissingTokenMessage;
  }
  // The order matters: on Android, setTelemetryEnabled creates a map.
  const sdkSetup = setAccessToken(settings.mapboxAccessToken).then(() =>
    setTelemetryEnabled(false),
  );

  return function MapView(props) {
    const [isSdkReady, setIsSdkReady] = useState(false);
    useEffect(() => {
      void sdkSetup.then(() => setIsSdkReady(true));
    }, []);
    return <MapboxMap {...props} settings={settings} isSdkReady={isSdkReady} />;
  };
}
