/** Builds the web client, opens the Planner in Chromium and adds up the scripts that it loads. */
import { statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/environment';
import { REPOSITORY_ROOT } from './python';

const WEB_ROOT = path.join(REPOSITORY_ROOT, 'web');

/** The server records the paths, because the page does not see its workers' requests. */
async function listLoadedScripts(): Promise<string[]> {
  const { build, preview } = await import('vite');
  await build({ root: WEB_ROOT, logLevel: 'warn' });
  const server = await preview({ root: WEB_ROOT, preview: { port: 0 } });
  const requestedPaths = new Set<string>();
  server.httpServer.prependListener('request', request => requestedPaths.add(request.url));

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.goto(server.resolvedUrls!.local[0]!);
    await page.locator('canvas').waitFor();
    await page.waitForLoadState('networkidle');
  } finally {
    await browser.close();
    await server.close();
  }
  return [...requestedPaths].filter(requestedPath => requestedPath.endsWith('.js'));
}

function getTotalSizesKb(scriptPaths: string[]) {
  const sumSizesKb = (suffix: string) =>
    scriptPaths
      .map(scriptPath => statSync(path.join(WEB_ROOT, 'dist', scriptPath + suffix)).size)
      .reduce((sum, sizeBytes) => sum + sizeBytes) / 1000;
  return { rawKb: sumSizesKb(''), gzipKb: sumSizesKb('.gz'), brotliKb: sumSizesKb('.br') };
}

async function measureWebLoad(): Promise<void> {
  const scriptPaths = await listLoadedScripts();
  const rows = scriptPaths.map(scriptPath => [scriptPath, getTotalSizesKb([scriptPath])]);
  console.table({ ...Object.fromEntries(rows), total: getTotalSizesKb(scriptPaths) });
}

void measureWebLoad();
