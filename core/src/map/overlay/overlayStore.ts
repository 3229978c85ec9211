import { useLayoutEffect, useState } from 'react';

import type { MapContent } from '../mapViewProps';
import { createOverlayDataSelector, type OverlayData, type OverlayState } from './overlayData';

type LiveState = Omit<OverlayState, keyof MapContent>;

/** Holds one map's overlay data outside React state, so an update touches only its own source. */
export interface OverlayStore {
  getData(): OverlayData;
  setContent(content: MapContent): void;
  updateLiveContent(changes: LiveState): void;
  subscribe(listener: () => void): () => void;
}

export function createOverlayStore(initialContent: MapContent): OverlayStore {
  const selectData = createOverlayDataSelector();
  const listeners = new Set<() => void>();
  let content = initialContent;
  let liveState: LiveState = {};
  let data = selectData(content);

  function publish() {
    data = selectData({ ...content, ...liveState });
    listeners.forEach(listener => listener());
  }

  return {
    getData: () => data,
    setContent(newContent) {
      content = newContent;
      publish();
    },
    updateLiveContent(changes) {
      liveState = { ...liveState, ...changes };
      publish();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useOverlayStore(content: MapContent): OverlayStore {
  const [store] = useState(() => createOverlayStore(content));
  useLayoutEffect(() => store.setContent(content), [store, content]);
  return store;
}
