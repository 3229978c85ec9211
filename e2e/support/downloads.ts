import type { APIRequestContext, BrowserContext, Page } from '@playwright/test';
import type { Tour } from '@spokeway/core/api/generated';
import { type Coordinates, toPosition } from '@spokeway/core/geometry/position';
import type { TFunction } from 'i18next';

import { createGpxText } from '../../core/test/downloadBuilders';
import { getButton } from './account';
import { API_URL, PREVIEW_URL } from './environment';
import { listTours, openTab } from './tours';

export async function fetchOfficialTours(api: APIRequestContext): Promise<Tour[]> {
  const cards = await listTours(api, 'official');
  return Promise.all(cards.map(async ({ id }) => (await api.get(`/tours/${id}`)).json()));
}

/** Starts on any tab. */
export async function openMyDownloads(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t, 'profile');
  await page.getByRole('button', { name: t('downloads.title') }).click();
}

export function toGpxText(...segments: Coordinates[]): string {
  return createGpxText(...segments.map(coordinates => coordinates.map(toPosition)));
}

/** Starts on My downloads. */
export async function importFile(page: Page, t: TFunction, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('downloads.importGpx')).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/xml', buffer: Buffer.from(text) });
}

export async function selectDownloadAction(page: Page, t: TFunction, name: string, label: string) {
  await getButton(page, t('downloads.moreActions', { name })).click();
  await getButton(page, label).click();
}

/** Only the app's own files still load, as those of an installed app do. The HTTP cache is off. */
export async function cutNetwork(context: BrowserContext): Promise<void> {
  await context.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  await context.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
}
