import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.ts';

const { API_URL = 'http://127.0.0.1:5050', MAPBOX_ACCESS_TOKEN = '' } = process.env;
const outputDirectory = path.resolve(import.meta.dirname, '../.data/preview');
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5174),
  strictPort: true,
};

// The `.web.js` files are the libraries' own. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-ratings ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const globals = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(outputDirectory, 'cache'),
    plugins: [react(), createWorkletsPlugin()],
    define: {
      ...globals,
      'import.meta.env.API_URL': JSON.stringify(API_URL),
      'import.meta.env.MAPBOX_ACCESS_TOKEN': JSON.stringify(MAPBOX_ACCESS_TOKEN),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define: globals },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      emptyOutDir: true,
      outDir: path.join(outputDirectory, 'dist'),
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    server: address,
    preview: address,
  };
});
