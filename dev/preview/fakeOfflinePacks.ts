import type { OfflinePacks, PackArea, PackStatus } from '@spokeway/core/downloads/deviceServices';
import { MercatorCoordinate } from 'maplibre-gl';

const statuses = new Map<string, PackStatus>();

function listTileUrls(template: string, { box, minZoom, maxZoom }: PackArea): string[] {
  const northWest = MercatorCoordinate.fromLngLat([box.west, box.north]);
  const southEast = MercatorCoordinate.fromLngLat([box.east, box.south]);
  const urls = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const scale = 2 ** zoom;
    for (let x = Math.floor(northWest.x * scale); x <= southEast.x * scale; x++) {
      for (let y = Math.floor(northWest.y * scale); y <= southEast.y * scale; y++) {
        urls.push(template.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
      }
    }
  }
  return urls;
}

async function fetchTiles(name: string, area: PackArea, status: PackStatus): Promise<void> {
  const tileJson = await (await fetch(`${import.meta.env.API_URL}/map/tiles.json`)).json();
  const urls = listTileUrls(tileJson.tiles[0], area);
  status.requiredResourceCount = urls.length;
  for (const url of urls) {
    if (statuses.get(name) !== status) {
      return;
    }
    const { byteLength } = await (await fetch(url)).arrayBuffer();
    status.completedResourceCount++;
    status.completedResourceSize += byteLength;
    status.completedTileSize += byteLength;
  }
}

/** Fetches a pack's tiles for a real size and progress. Only the browser's cache keeps them. */
export const fakeOfflinePacks: OfflinePacks = {
  async createPack(name, area) {
    const status = {
      completedResourceCount: 0,
      requiredResourceCount: 1,
      completedResourceSize: 0,
      completedTileSize: 0,
    };
    statuses.set(name, status);
    // As on a phone, a failed request shows only as a pack that makes no progress.
    void Promise.allSettled([fetchTiles(name, area, status)]);
  },
  getPackStatus: async name => ({ ...statuses.get(name)! }),
  listPackNames: async () => [...statuses.keys()],
  deletePack: async name => void statuses.delete(name),
};
