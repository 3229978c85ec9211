/** Builds the web client, opens it in Chromium and adds up the scripts that each view loads. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { type Browser, chromium, type Page } from '@playwright/test';
import type { PreviewServer } from 'vite';

import { findChromium } from './chromium';
import { REPOSITORY_ROOT } from './python';

const WEB_ROOT = path.join(REPOSITORY_ROOT, 'web');
/** The language with the longer texts. */
const LOCALE = 'de-DE';

async function openPlanner(page: Page): Promise<void> {
  await page.goto('/');
  await page.locator('canvas').waitFor();
}

const VIEWS: Record<string, (page: Page) => Promise<unknown>> = {
  'Planner (start page)': openPlanner,
  'Planner, once in use': async page => {
    await openPlanner(page);
    await Promise.all([page.waitForResponse(/\.js$/), page.getByRole('combobox').focus()]);
  },
  Discover: async page => {
    await page.goto('/discover');
    await page.getByRole('heading').first().waitFor();
  },
};

/** The server records the paths, because the page does not see its workers' requests. */
async function listLoadedScripts(
  server: PreviewServer,
  browser: Browser,
  openView: (page: Page) => Promise<unknown>,
): Promise<string[]> {
  const requestedPaths = new Set<string>();
  const recordPath = ({ url = '' }) => requestedPaths.add(url);
  server.httpServer.prependListener('request', recordPath);
  const page = await browser.newPage({ baseURL: server.resolvedUrls!.local[0], locale: LOCALE });
  await openView(page);
  await page.waitForLoadState('networkidle');
  await page.close();
  server.httpServer.off('request', recordPath);
  return [...requestedPaths].filter(requestedPath => requestedPath.endsWith('.js'));
}

/** `gzipKb` and `brotliKb` are the build's files. `zlibKb` is gzip without Zopfli, at level 9. */
function getTotalSizes(scriptPaths: string[]) {
  const filePaths = scriptPaths.map(scriptPath => path.join(WEB_ROOT, 'dist', scriptPath));
  const sumSizesKb = (getSizeBytes: (filePath: string) => number) =>
    filePaths.map(getSizeBytes).reduce((sum, sizeBytes) => sum + sizeBytes) / 1000;
  return {
    fileCount: filePaths.length,
    rawKb: sumSizesKb(filePath => statSync(filePath).size),
    gzipKb: sumSizesKb(filePath => statSync(`${filePath}.gz`).size),
    brotliKb: sumSizesKb(filePath => statSync(`${filePath}.br`).size),
    zlibKb: sumSizesKb(filePath => gzipSync(readFileSync(filePath), { level: 9 }).length),
  };
}

async function measureWebLoad(): Promise<void> {
  const { build, preview } = await import('vite');
  await build({ root: WEB_ROOT, logLevel: 'warn' });
  const server = await preview({ root: WEB_ROOT, preview: { port: 0 } });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const rows = [];
    for (const [name, openView] of Object.entries(VIEWS)) {
      rows.push([name, getTotalSizes(await listLoadedScripts(server, browser, openView))]);
    }
    console.table(Object.fromEntries(rows));
  } finally {
    await browser.close();
    await server.close();
  }
}

void measureWebLoad();
