import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/scripts/chromium';
import { PYTHON_ENVIRONMENT, PYTHON_PATH, REPOSITORY_ROOT } from '../dev/scripts/python';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  WEB_PORT,
  WEB_URL,
} from './support/environment';

const SERVER_START_TIMEOUT_MS = 600_000;

const serverDefaults = {
  cwd: REPOSITORY_ROOT,
  timeout: SERVER_START_TIMEOUT_MS,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

function buildAndServe(viteConfigPath: string, port: number): string {
  const options = `--config ${viteConfigPath} --logLevel error`;
  return `npx vite build ${options} && npx vite preview ${options} --host 127.0.0.1 --port ${port}`;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: [
    {
      ...serverDefaults,
      command: `exec "${PYTHON_PATH}" -m spokeway_dev.server serve-temporary`,
      env: { ...PYTHON_ENVIRONMENT, API_PORT: String(API_PORT) },
      url: `${API_URL}/health`,
    },
    {
      ...serverDefaults,
      command: buildAndServe('dev/preview/vite.config.ts', PREVIEW_PORT),
      env: { API_URL },
      url: PREVIEW_URL,
    },
    {
      ...serverDefaults,
      command: buildAndServe('dev/web/vite.config.ts', WEB_PORT),
      env: { API_URL },
      url: WEB_URL,
    },
  ],
});
