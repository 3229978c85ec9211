export const STREET_SOURCE_ID = 'street';

/** The layers that server/spokeway/maps writes into each vector tile. */
type TileLayer =
  'land' | 'water' | 'waterway' | 'building' | 'road' | 'network' | 'area_label' | 'settlement';

export function selectTileLayer(tileLayer: TileLayer) {
  return { source: STREET_SOURCE_ID, 'source-layer': tileLayer };
}
