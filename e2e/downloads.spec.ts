import { readFile } from 'node:fs/promises';

import { getPositionAt, measureLine } from '@spokeway/core/geometry/line';

import { createAccount, getButton, getField, signIn } from './support/account';
import {
  cutNetwork,
  fetchOfficialTours,
  importFile,
  openMyDownloads,
  selectDownloadAction,
  toGpxText,
} from './support/downloads';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getDrawnBadges, getDrawnFeatures } from './support/map';
import { findCentralNodes, openPlanner, planRoute } from './support/planner';
import { createTour, openMyTours, openTour } from './support/tours';

test.use({ permissions: ['geolocation'] });

test('acceptance 9: a downloaded tour navigates offline after a restart', async ({
  api,
  context,
  page,
  t,
}) => {
  const account = await createAccount(api);
  const tour = await createTour(api, account, 'Offline tour');
  const line = measureLine(tour.geometry.coordinates);
  const moveRiderTo = (distM: number) => {
    const { lat, lon } = getPositionAt(line, distM);
    return context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
  };
  await moveRiderTo(0);
  await signIn(page, t, account.email);
  await openMyTours(page, t);
  await openTour(page, tour.title);
  await getButton(page, t('downloads.downloadGpx')).click();
  await expect(page.getByText(t('downloads.saved', { name: tour.title }))).toBeVisible();

  await cutNetwork(context);
  await page.reload();
  await expect(page.evaluate(url => fetch(url), `${API_URL}/health`)).rejects.toThrow();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await openMyDownloads(page, t);
  await getButton(page, t('guidance.navigate')).click();

  const progress = page.getByRole('progressbar', { name: t('guidance.progress') });
  await expect(progress).toHaveAttribute('aria-valuenow', '0');
  await moveRiderTo(150);
  await expect(progress).not.toHaveAttribute('aria-valuenow', '0');

  // The drawn features can be read only from a still camera, which following the rider is not.
  await getButton(page, t('guidance.menu.open')).click();
  await getButton(page, t('guidance.menu.showRoute')).click();
  await expect.poll(() => getDrawnFeatures(page, 'rider')).not.toEqual([]);
  await expect.poll(() => getDrawnFeatures(page, 'route')).not.toEqual([]);
  await expect
    .poll(() => getDrawnBadges(page, 'routeNodes'))
    .toContain(String(tour.nodes[1]!.number));
});

test('an imported track is matched, gets an offline map, and is shared under its new name', async ({
  api,
  page,
  t,
}) => {
  const [tour] = await fetchOfficialTours(api);
  const gpxText = toGpxText(tour!.geometry.coordinates);
  await page.goto('/');
  await openMyDownloads(page, t);

  await importFile(page, t, 'Sunday.GPX', gpxText);
  await expect(page.getByText(t('downloads.matchLabels.full'))).toBeVisible();

  await getButton(page, t('downloads.map.save')).click();
  await expect(page.getByText(t('downloads.map.saved', { name: 'Sunday' }))).toBeVisible({
    timeout: 60_000,
  });

  await selectDownloadAction(page, t, 'Sunday', t('downloads.rename'));
  await getField(page, t('downloads.name')).fill('Rhein & Ruhr/2');
  await getButton(page, t('common.save')).click();
  const sharing = page.waitForEvent('download');
  await selectDownloadAction(page, t, 'Rhein & Ruhr 2', t('downloads.share'));

  const sharedFile = await sharing;
  expect(sharedFile.suggestedFilename()).toBe('Rhein & Ruhr 2.gpx');
  expect(await readFile(await sharedFile.path(), 'utf8')).toBe(gpxText);
});

test('a planned route downloads without an account', async ({ api, page, t }) => {
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 2));

  await getButton(page, t('downloads.downloadGpx')).click();
  await page.getByText(t('downloads.show'), { exact: true }).click();

  await expect(page.getByText(t('downloads.matchLabels.full'))).toBeVisible();
});
