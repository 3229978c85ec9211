import { selectIsOnline } from '../api/deviceSelectors';
import type { AppThunk } from '../store/createStore';
import { getCorridorAreas } from './corridor';
import type { OfflinePacks, PackArea } from './deviceServices';
import type { Download, OfflineMap } from './download';
import { DownloadError } from './downloadError';
import type { DownloadLibrary } from './downloadLibrary';
import type { DownloadServices } from './downloadServices';
import {
  endMapTask,
  selectDownloads,
  selectMapTask,
  startMapTask,
  updateDownload,
  updateMapTask,
} from './downloadsSlice';
import { getPackDownloadId, loadPacks } from './loadPacks';
import { loadRegionBox } from './loadRegionBox';

interface MapServices {
  library: DownloadLibrary;
  packs: OfflinePacks;
}

/** Saves the street map along a download that has none. False if cancelled. */
export function saveOfflineMap(
  services: MapServices,
  download: Download,
): AppThunk<Promise<boolean>> {
  const { id } = download;
  return async (dispatch, getState) => {
    // The map library would retry silently until `STALL_TIMEOUT_MS`.
    if (!selectIsOnline(getState())) {
      throw new DownloadError('map_failed', `The map of download id=${id} needs a connection`);
    }
    dispatch(startMapTask(id));
    try {
      const { ride } = await services.library.readContent(download);
      const boundingBox = await dispatch(loadRegionBox());
      const areas = getCorridorAreas(ride, boundingBox);
      if (areas.length === 0) {
        throw new DownloadError('map_outside_region', `Download id=${id} is outside the region`);
      }
      const sizeBytes = await dispatch(replacePacks(services, id, areas));
      if (sizeBytes !== null) {
        await dispatch(setOfflineMap(services, id, { sizeBytes }));
      }
      return sizeBytes !== null;
    } finally {
      dispatch(endMapTask(id));
      await dispatch(deleteUnusedPacks(services));
    }
  };
}

export function removeOfflineMap(services: DownloadServices, id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(setOfflineMap(services, id, null));
    await dispatch(deleteUnusedPacks(services));
  };
}

/**
 * Deletes the packs that belong to no complete and no loading map, such as those of a failed,
 * interrupted or removed one. Never rejects: the next call deletes whatever is left.
 */
export function deleteUnusedPacks({ packs }: DownloadServices): AppThunk<Promise<void>> {
  return async (_, getState) => {
    function isUnused(id: string): boolean {
      const downloads = selectDownloads(getState());
      const hasMap = downloads?.some(download => download.id === id && download.offlineMap);
      return hasMap === false && !selectMapTask(getState(), id);
    }

    if (packs) {
      await Promise.allSettled([deletePacks(packs, isUnused)]);
    }
  };
}

function replacePacks(
  { library, packs }: MapServices,
  id: string,
  areas: PackArea[],
): AppThunk<Promise<number | null>> {
  return async (dispatch, getState) => {
    try {
      await deletePacks(packs, downloadId => downloadId === id);
      return await loadPacks(packs, id, areas, {
        isCancelled: () => selectMapTask(getState(), id)?.isCancelled ?? true,
        onProgress: progress => dispatch(updateMapTask({ id, ...progress })),
      });
    } catch (error) {
      const code = (await library.isStorageLow()) ? 'storage_full' : 'map_failed';
      throw new DownloadError(code, String(error));
    }
  };
}

function setOfflineMap(
  { library }: DownloadServices,
  id: string,
  offlineMap: OfflineMap | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await library.setOfflineMap(id, offlineMap);
    dispatch(updateDownload({ id, offlineMap }));
  };
}

async function deletePacks(packs: OfflinePacks, shouldDelete: (downloadId: string) => boolean) {
  for (const name of await packs.listPackNames()) {
    if (shouldDelete(getPackDownloadId(name))) {
      await packs.deletePack(name);
    }
  }
}
