import { offlineManagerLegacy } from '@rnmapbox/maps';
import type { OfflinePacks } from '@spokeway/core/downloads/deviceServices';

import type { BuildSettings } from '../platform';

/** Only the legacy manager stores tiles that Mapbox does not host. Null without an access token. */
export function createOfflinePacks(settings: BuildSettings): OfflinePacks | null {
  if (!settings.mapboxAccessToken) {
    return null;
  }
  return {
    createPack: (name, { box, minZoom, maxZoom }) =>
      offlineManagerLegacy.createPack({
        name,
        // The dark style uses the same tiles and glyphs.
        styleURL: `${settings.apiUrl}/map/styles/light.json`,
        // The library documents north-east first, but both native modules read south-west first.
        bounds: [
          [box.west, box.south],
          [box.east, box.north],
        ],
        minZoom,
        maxZoom,
      }),
    async getPackStatus(name) {
      const status = await (await offlineManagerLegacy.getPack(name))?.status();
      if (!status) {
        throw new Error(`Offline pack name=${name} does not exist`);
      }
      return status;
    },
    async listPackNames() {
      const packs = await offlineManagerLegacy.getPacks();
      // A pack has no name if the app stopped while creating it.
      return packs.flatMap(({ name }) => name ?? []);
    },
    deletePack: name => offlineManagerLegacy.deletePack(name),
  };
}
