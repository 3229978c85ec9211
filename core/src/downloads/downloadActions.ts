import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { removeGpxExtension } from '../gpx/fileName';
import { checkGpxSize, parseGpx } from '../gpx/parseGpx';
import { writeGpx } from '../gpx/writeGpx';
import type { AppThunk } from '../store/createStore';
import type { PickedFile } from './deviceServices';
import type { Download, DownloadContent } from './download';
import { createRouteContent, createTrackContent, type RouteDownload } from './downloadContent';
import type { DownloadServices } from './downloadServices';
import {
  insertDownload,
  removeDownload,
  selectDownloads,
  setDownloads,
  setRunningImport,
  updateDownload,
  updateMapTask,
} from './downloadsSlice';
import { matchContent } from './matchContent';
import { deleteUnusedPacks } from './offlineMapActions';

// Reading takes most of the time of a large import; matching and storing take the rest.
const PARSE_SHARE_OF_IMPORT = 0.8;

export function loadDownloads(services: DownloadServices): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(setDownloads(await services.library.listDownloads()));
    await dispatch(deleteUnusedPacks(services));
  };
}

export function saveRoute(
  { library }: DownloadServices,
  routeDownload: RouteDownload,
): AppThunk<Promise<Download>> {
  return async dispatch => {
    const { title, route } = routeDownload;
    const gpxBytes = utf8fromStringLoose(writeGpx(title, route));
    const download = await library.addDownload(title, gpxBytes, createRouteContent(routeDownload));
    dispatch(insertDownload(download));
    return download;
  };
}

/** Stores the file unchanged, under its own name. A failure stores nothing. */
export function importGpxFile(
  { library }: DownloadServices,
  file: PickedFile,
): AppThunk<Promise<Download>> {
  return async dispatch => {
    checkGpxSize(file.sizeBytes ?? 0);
    const name = removeGpxExtension(file.name);
    const reportProgress = (fraction: number) =>
      dispatch(setRunningImport({ name, fraction: fraction * PARSE_SHARE_OF_IMPORT }));
    try {
      reportProgress(0);
      const gpxBytes = await file.readBytes();
      const track = await parseGpx(gpxBytes, reportProgress);
      reportProgress(1);
      const content = await dispatch(matchContent(createTrackContent(track)));
      const download = await library.addDownload(name, gpxBytes, content);
      dispatch(insertDownload(download));
      return download;
    } finally {
      dispatch(setRunningImport(null));
    }
  };
}

/** Matches the tracks that were imported or rebuilt without a connection. Never rejects. */
export function matchPendingDownloads(services: DownloadServices): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    async function matchDownload(download: Download) {
      const content = await dispatch(matchContent(await services.library.readContent(download)));
      if (content.summary.matchStatus !== 'pending') {
        await services.library.replaceContent(download.id, content);
        dispatch(updateDownload({ id: download.id, summary: content.summary }));
      }
    }

    const downloads = selectDownloads(getState()) ?? [];
    const pendingDownloads = downloads.filter(({ summary }) => summary?.matchStatus === 'pending');
    await Promise.allSettled(pendingDownloads.map(matchDownload));
  };
}

export function readDownloadContent(
  { library }: DownloadServices,
  download: Download,
): AppThunk<Promise<DownloadContent>> {
  return async dispatch => {
    const content = await library.readContent(download);
    // A rebuilt download has a new summary.
    dispatch(updateDownload({ id: download.id, summary: content.summary }));
    return content;
  };
}

export function renameDownload(
  { library }: DownloadServices,
  download: Download,
  title: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(updateDownload(await library.renameDownload(download, title)));
  };
}

export function deleteDownload(
  services: DownloadServices,
  download: Download,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(updateMapTask({ id: download.id, isCancelled: true }));
    await services.library.deleteDownload(download);
    dispatch(removeDownload(download.id));
    await dispatch(deleteUnusedPacks(services));
  };
}
