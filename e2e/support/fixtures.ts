import path from 'node:path';

import { type APIRequestContext, test as base } from '@playwright/test';
import { createI18n } from '@spokeway/core/i18n/createI18n';
import type { TFunction } from 'i18next';

import { REPOSITORY_ROOT } from '../../dev/scripts/python';
import { API_URL } from './environment';

interface Fixtures {
  /** Calls the server directly, to arrange data or to look up the loaded region's content. */
  api: APIRequestContext;
  /** Translates into the browser's language, so that one scenario runs in both languages. */
  t: TFunction;
  /** Writes `screenshots/<project>/<name>.png`. */
  captureScreenshot: (name: string) => Promise<void>;
  failOnPageError: void;
}

export const test = base.extend<Fixtures>({
  api: async ({ playwright }, use) => {
    const context = await playwright.request.newContext({ baseURL: API_URL });
    await use(context);
    await context.dispose();
  },
  t: async ({ locale }, use) => {
    await use(createI18n(locale?.startsWith('de') ? 'de' : 'en').t);
  },
  captureScreenshot: async ({ page }, use, { project }) => {
    await use(async name => {
      await page.screenshot({
        animations: 'disabled',
        path: path.join(REPOSITORY_ROOT, 'screenshots', project.name, `${name}.png`),
      });
    });
  },
  failOnPageError: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await use();
      base.expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect } from '@playwright/test';
