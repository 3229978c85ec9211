import path from 'node:path';

import { mergeConfig } from 'vite';

import { createConfig } from '../../web/build/createConfig.ts';

const { API_URL = 'http://127.0.0.1:5050' } = process.env;
const outputDirectory = path.resolve(import.meta.dirname, '../.data/web');

export default mergeConfig(createConfig(API_URL), {
  root: import.meta.dirname,
  publicDir: path.resolve(import.meta.dirname, '../../web/public'),
  cacheDir: path.join(outputDirectory, 'cache'),
  build: { emptyOutDir: true, outDir: path.join(outputDirectory, 'dist') },
});
