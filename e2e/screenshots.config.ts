import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const SMALLEST_PHONE = { width: 320, height: 568 };

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small-german', use: { locale: 'de-DE', viewport: SMALLEST_PHONE } },
  ],
});
