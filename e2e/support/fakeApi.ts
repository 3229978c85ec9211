import { spawn } from 'node:child_process';

import { request } from '@playwright/test';

import { PYTHON_ENVIRONMENT, PYTHON_PATH } from '../../dev/scripts/python';
import { API_URL, WEB_PORT } from './environment';
import { expect, test as base } from './fixtures';

const FAKE_START_TIMEOUT_MS = 60_000;

interface FakeSwitch {
  mode: 'normal' | 'slow' | 'down' | 'unauthorized';
  pathPrefix?: string;
  delayS?: number;
}

/** Sends the page's API requests to the fake API. Each worker has its own, on its own port. */
export const test = base.extend<
  { setFakeMode: (fakeSwitch: FakeSwitch) => Promise<void> },
  { fakeApiUrl: string }
>({
  fakeApiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
    async ({}, use, { parallelIndex }) => {
      const port = WEB_PORT + 10 + parallelIndex;
      const url = `http://127.0.0.1:${port}`;
      const server = spawn(PYTHON_PATH, ['-m', 'spokeway_dev.fake_api', '--port', String(port)], {
        env: { ...process.env, ...PYTHON_ENVIRONMENT },
        stdio: 'ignore',
      });
      try {
        await expect(() => fetch(`${url}/region`)).toPass({ timeout: FAKE_START_TIMEOUT_MS });
        await use(url);
      } finally {
        server.kill();
      }
    },
    { scope: 'worker', timeout: 2 * FAKE_START_TIMEOUT_MS },
  ],
  setFakeMode: [
    async ({ context, fakeApiUrl }, use) => {
      const client = await request.newContext({ baseURL: fakeApiUrl });
      const setFakeMode = async (data: FakeSwitch) =>
        expect(await client.put('/fake/switch', { data })).toBeOK();
      await context.route(`${API_URL}/**`, route =>
        route.continue({ url: route.request().url().replace(API_URL, fakeApiUrl) }),
      );
      // The fake has no live updates, and the real server would refuse its tokens.
      await context.routeWebSocket(/socket\.io/, () => {});
      await setFakeMode({ mode: 'normal' });
      await use(setFakeMode);
      await client.dispose();
    },
    { auto: true },
  ],
});
