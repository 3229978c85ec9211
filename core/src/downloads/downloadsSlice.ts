import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Download } from './download';

export interface MapTask {
  fraction: number;
  sizeBytes: number;
  isCancelled: boolean;
}

interface DownloadsState {
  /** Newest first. Undefined until the library has been read. */
  items: Download[] | undefined;
  /** The offline maps that are being saved, by download id. */
  mapTasks: Record<string, MapTask>;
  runningImport: { name: string; fraction: number } | null;
}

const initialState: DownloadsState = { items: undefined, mapTasks: {}, runningImport: null };

/** Mirrors the files of `DownloadLibrary`, and is therefore not persisted. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    setDownloads(state, { payload }: PayloadAction<Download[]>) {
      state.items = payload;
    },
    insertDownload(state, { payload }: PayloadAction<Download>) {
      state.items?.unshift(payload);
    },
    updateDownload(state, { payload }: PayloadAction<Pick<Download, 'id'> & Partial<Download>>) {
      state.items = state.items?.map(item =>
        item.id === payload.id ? { ...item, ...payload } : item,
      );
    },
    removeDownload(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items?.filter(item => item.id !== id);
    },
    setRunningImport(state, { payload }: PayloadAction<DownloadsState['runningImport']>) {
      state.runningImport = payload;
    },
    startMapTask(state, { payload: id }: PayloadAction<string>) {
      state.mapTasks[id] = { fraction: 0, sizeBytes: 0, isCancelled: false };
    },
    updateMapTask(state, action: PayloadAction<{ id: string } & Partial<MapTask>>) {
      const { id, ...changes } = action.payload;
      const task = state.mapTasks[id];
      if (task) {
        Object.assign(task, changes);
      }
    },
    endMapTask(state, { payload: id }: PayloadAction<string>) {
      delete state.mapTasks[id];
    },
  },
  selectors: {
    selectDownloads: state => state.items,
    selectMapTask: (state, id: string): MapTask | undefined => state.mapTasks[id],
    selectRunningImport: state => state.runningImport,
  },
});

export const {
  endMapTask,
  insertDownload,
  removeDownload,
  setDownloads,
  setRunningImport,
  startMapTask,
  updateDownload,
  updateMapTask,
} = downloadsSlice.actions;

export const { selectDownloads, selectMapTask, selectRunningImport } = downloadsSlice.selectors;
