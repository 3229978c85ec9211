import type { OfflinePacks, PackStatus, PickedFile } from '../src/downloads/deviceServices';
import type { RouteDownload } from '../src/downloads/downloadContent';
import { DownloadLibrary } from '../src/downloads/downloadLibrary';
import type { Position } from '../src/geometry/position';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createPosition, createRoute } from './routeBuilders';

export const COMPLETE_PACK: PackStatus = {
  completedResourceCount: 10,
  requiredResourceCount: 10,
  completedResourceSize: 600_000,
  completedTileSize: 500_000,
};

/** Every pack reports `status`. */
export function createFakeOfflinePacks() {
  const packs = {
    names: new Set<string>(),
    status: COMPLETE_PACK,
    createPack: async (name: string) => void packs.names.add(name),
    getPackStatus: async (): Promise<PackStatus> => packs.status,
    listPackNames: async (): Promise<string[]> => [...packs.names],
    deletePack: async (name: string) => void packs.names.delete(name),
  };
  return packs satisfies OfflinePacks;
}

export function createFakeDownloadServices() {
  const files = createMemoryFileSystem();
  return { files, library: new DownloadLibrary(files), packs: createFakeOfflinePacks() };
}

/** 2 km due east, with node 42 halfway. */
export function createRouteDownload(title = 'River loop'): RouteDownload {
  const nodes = [{ id: 'node-42', number: 42, distM: 1000, ...createPosition(1000) }];
  const route = createRoute({ waypoints: [createPosition(0), createPosition(2000)] }, { nodes });
  return { title, route, routingMode: 'convenient' };
}

export function createGpxText(...segments: Position[][]): string {
  const segmentTexts = segments.map(points => {
    const pointTexts = points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`);
    return `<trkseg>${pointTexts.join('')}</trkseg>`;
  });
  return `<gpx><trk>${segmentTexts.join('')}</trk></gpx>`;
}

export function createPickedFile(text: string, name = 'Ride.GPX'): PickedFile {
  const bytes = new TextEncoder().encode(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
