import type { Page } from '@playwright/test';

import type { FileEntries } from '../../core/test/memoryFileSystem';
import { getButton, getField } from '../support/account';
import {
  fetchOfficialTours,
  importFile,
  openMyDownloads,
  selectDownloadAction,
  toGpxText,
} from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { openTab, openTour } from '../support/tours';

const FOREIGN_NAME = 'Holiday 2026 – along the coast to the lighthouse and back';
const FOREIGN_LINE = [
  [-4, 48],
  [-4.05, 48.03],
  [-4.12, 48.02],
  [-4.15, 48.08],
  [-4.08, 48.1],
];

/** Cuts each file that `dev/preview/browserFiles.ts` keeps in IndexedDB to one byte. */
function truncateStoredFiles(page: Page): Promise<unknown> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const openStore = () => database.transaction('keyval', 'readwrite').objectStore('keyval');
    const entries: FileEntries = await getResult(openStore().get('documents'));
    entries.forEach((bytes, path) => entries.set(path, bytes && bytes.slice(0, 1)));
    return getResult(openStore().put(entries, 'documents'));
  });
}

test('empty and importing', async ({ api, captureScreenshot, context, page, t }) => {
  const [tour] = await fetchOfficialTours(api);
  await page.goto('/');
  await openMyDownloads(page, t);
  await context.setOffline(true);
  await expect(page.getByText(t('downloads.emptyTitle'))).toBeVisible();
  await captureScreenshot('downloads-empty-offline');
  await context.setOffline(false);

  await importFile(page, t, 'Cafés.gpx', '<gpx><wpt lat="1" lon="2"/></gpx>');
  await expect(page.getByText(t('gpxErrors.waypoints_only'))).toBeInViewport({
    ratio: 1,
  });
  await captureScreenshot('downloads-import-error');

  await expect(page.getByRole('alert')).not.toBeInViewport();
  await page.route('**/route/match', () => {});
  await importFile(page, t, 'Sunday ride.gpx', toGpxText(tour!.geometry.coordinates));
  await expect(page.getByText(t('downloads.importing', { name: 'Sunday ride' }))).toBeVisible();
  await captureScreenshot('downloads-importing');
});

test('list and actions', async ({ api, captureScreenshot, page, t }) => {
  const [tour, otherTour] = await fetchOfficialTours(api);
  const name = tour!.title;
  await page.goto('/');
  await openMyDownloads(page, t);
  await importFile(page, t, `${FOREIGN_NAME}.gpx`, toGpxText(FOREIGN_LINE));
  await importFile(page, t, 'Sunday ride.gpx', toGpxText(otherTour!.geometry.coordinates));
  await expect(page.getByText('Sunday ride', { exact: true })).toBeVisible();
  await getButton(page, t('common.back')).click();
  await openTab(page, t, 'tours');
  await openTour(page, name);
  await getButton(page, t('downloads.downloadGpx')).click();
  const banner = page.getByText(t('downloads.saved', { name }));
  await expect(banner).toBeInViewport({ ratio: 1 });
  await captureScreenshot('downloads-saved');

  await page.reload();
  await openMyDownloads(page, t);
  await getButton(page, t('downloads.map.save')).first().click();
  const mapBanner = page.getByText(t('downloads.map.saved', { name }));
  await expect(mapBanner).toBeInViewport({ timeout: 60_000 });
  await expect(mapBanner).not.toBeInViewport();
  await captureScreenshot('downloads');

  await page.route('**/14/*/*.mvt', () => {});
  await getButton(page, t('downloads.map.save')).click();
  const progress = page.getByRole('progressbar', { name: t('downloads.map.saving') });
  await expect(progress).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreenshot('downloads-saving-map');
  await getButton(page, t('downloads.map.cancel')).click();

  await getButton(page, t('downloads.moreActions', { name })).click();
  await captureScreenshot('downloads-menu');
  await getButton(page, t('downloads.rename')).click();
  await getField(page, t('downloads.name')).fill('Sunday ride');
  await captureScreenshot('downloads-rename');
  await getButton(page, t('common.close')).click();

  await selectDownloadAction(page, t, name, t('common.delete'));
  await captureScreenshot('downloads-delete');
});

test('a damaged file', async ({ captureScreenshot, page, t }) => {
  await page.goto('/');
  await openMyDownloads(page, t);
  await importFile(page, t, 'Sunday ride.gpx', toGpxText(FOREIGN_LINE));
  await expect(page.getByText('Sunday ride', { exact: true })).toBeVisible();
  await truncateStoredFiles(page);
  await page.reload();
  await openMyDownloads(page, t);
  await expect(page.getByText(t('downloads.damaged'))).toBeVisible();
  await captureScreenshot('downloads-damaged');
});
