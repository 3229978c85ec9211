import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

import { createContentSecurityPolicyPlugin } from './contentSecurityPolicy.ts';
import { createSharedMapChunkPlugin } from './sharedMapChunk.ts';

const DEFAULT_PORT = 5173;

/** What the release build and the development entry have in common. */
export function createConfig(apiUrl: string): UserConfig {
  const { WEB_PORT = DEFAULT_PORT, MAPBOX_ACCESS_TOKEN = '' } = process.env;
  const address = { host: '127.0.0.1', port: Number(WEB_PORT), strictPort: true };
  return {
    plugins: [react(), createSharedMapChunkPlugin(), createContentSecurityPolicyPlugin(apiUrl)],
    define: {
      'import.meta.env.API_URL': JSON.stringify(apiUrl.replace(/\/$/, '')),
      'import.meta.env.MAPBOX_ACCESS_TOKEN': JSON.stringify(MAPBOX_ACCESS_TOKEN),
    },
    build: {
      // The Content-Security-Policy admits no font from a data URL.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      // Every browser that has `popover` has `modulepreload`.
      modulePreload: { polyfill: false },
      // `@mdi/js` is one module, so the first load would otherwise hold the icons of every page.
      rolldownOptions: { optimization: { inlineConst: true } },
    },
    server: address,
    preview: address,
  };
}
