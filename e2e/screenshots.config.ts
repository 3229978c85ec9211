import { defineConfig, type Project } from '@playwright/test';

import baseConfig from './playwright.config';
import { WEB_OPTIONS } from './support/environment';

const SMALLEST_PHONE = { width: 320, height: 568 };
const WEB_FILES = 'web*.ts';
// Twice the default of 16 px, which the phone preview reads as Android's highest font scale.
const LARGE_FONT_ARGUMENT = '--blink-settings=defaultFontSize=32';

const launchOptions = baseConfig.use?.launchOptions;

function defineWebProject(name: string, use: Project['use']): Project {
  return { name, testMatch: WEB_FILES, use: { ...WEB_OPTIONS, ...use } };
}

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  // The scenarios create closures and reports, which would appear in each other's pictures.
  workers: 1,
  projects: [
    { name: 'light', testIgnore: WEB_FILES, use: { colorScheme: 'light' } },
    { name: 'dark', testIgnore: WEB_FILES, use: { colorScheme: 'dark' } },
    {
      name: 'small-german',
      testIgnore: WEB_FILES,
      use: { locale: 'de-DE', viewport: SMALLEST_PHONE },
    },
    {
      name: 'large-text',
      testIgnore: WEB_FILES,
      use: {
        launchOptions: { ...launchOptions, args: [...launchOptions!.args!, LARGE_FONT_ARGUMENT] },
      },
    },
    defineWebProject('web-light', { colorScheme: 'light' }),
    defineWebProject('web-dark', { colorScheme: 'dark', viewport: { width: 2560, height: 1440 } }),
    defineWebProject('web-small-german', {
      locale: 'de-DE',
      viewport: { width: 360, height: 740 },
    }),
  ],
});
