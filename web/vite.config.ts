import { mergeConfig } from 'vite';

import { createConfig } from './build/createConfig.ts';
import { createPrecompressPlugin } from './build/precompress.ts';

const { API_URL = '' } = process.env;
if (!/^https?:\/\//.test(API_URL)) {
  throw new Error(`API_URL must be the server's http(s) address, got "${API_URL}"`);
}

export default mergeConfig(createConfig(API_URL), {
  root: import.meta.dirname,
  plugins: [createPrecompressPlugin()],
});
