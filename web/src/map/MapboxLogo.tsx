// The last release of Mapbox GL JS under the BSD license. Only its logo is used.
import 'mapbox-gl-v1/dist/mapbox-gl.css';

import type { MapInsets } from '@spokeway/core/map/mapViewProps';

/** Mapbox's terms require its logo on its imagery. */
export default function MapboxLogo({ insets }: { insets: MapInsets }) {
  return (
    <a
      className="mapboxgl-ctrl-logo"
      aria-label="Mapbox"
      href="https://www.mapbox.com/"
      target="_blank"
      rel="noreferrer"
      style={{ position: 'absolute', left: insets.left, bottom: insets.bottom, margin: '4px 12px' }}
    />
  );
}
