import type { Plugin } from 'vite';

const WORKER_MODULE = 'maplibre-gl/dist/maplibre-gl-worker.mjs';
const WORKER_URL_MODULE = '\0maplibre-worker-url';

/**
 * Builds MapLibre's worker as an entry of the app's own bundle. Vite would bundle it separately,
 * with a second copy of the code that it shares with the main thread: half of the library.
 */
export function createSharedMapChunkPlugin(): Plugin {
  return {
    name: 'shared-map-chunk',
    apply: 'build',
    enforce: 'pre',
    resolveId: id => (id === `${WORKER_MODULE}?worker&url` ? WORKER_URL_MODULE : undefined),
    load(id) {
      if (id !== WORKER_URL_MODULE) {
        return undefined;
      }
      const referenceId = this.emitFile({ type: 'chunk', id: WORKER_MODULE });
      return `export default import.meta.ROLLUP_FILE_URL_${referenceId};`;
    },
  };
}
