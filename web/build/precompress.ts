import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

import { gzipAsync } from '@gfx/zopfli';
import type { Plugin } from 'vite';

const TEXT_FILE_PATTERN = /\.(m?js|css|html|svg)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  // Zopfli writes ordinary gzip, 4 % smaller than zlib's. More iterations gain under 0.2 %.
  await writeFile(`${filePath}.gz`, await gzipAsync(content, { numiterations: 1 }));
}

/** Writes a `.br` and a `.gz` file beside each text file, for the web server to send as they are. */
export function createPrecompressPlugin(): Plugin {
  return {
    name: 'precompress',
    apply: 'build',
    async writeBundle({ dir: outputDirectory = '' }, bundle) {
      const fileNames = Object.keys(bundle).filter(name => TEXT_FILE_PATTERN.test(name));
      await Promise.all(fileNames.map(name => compressFile(path.join(outputDirectory, name))));
    },
  };
}
