import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createAccount, getButton, getField } from '../support/account';
import {
  chooseFile,
  computeRoute,
  createClosure,
  deleteClosures,
  deleteOfficialRoutes,
  findRemoteNodes,
  getLink,
  getMiddleStretch,
  openBackOffice,
  saveForm,
  signInEditorDevice,
  uploadGpx,
} from '../support/backOffice';
import { API_URL } from '../support/environment';
import { expect, test as base } from '../support/fixtures';
import { showOnMap, waitForMap } from '../support/map';
import { findCentralNodes } from '../support/planner';
import { createTour, listTours } from '../support/tours';
import { listSeriousAxeFindings, openSignedIn } from '../support/web';

const TITLE = 'Heron Trail along the old canal';
const NOTE = 'Bridge works';

const test = base.extend<{ capturePage(name: string): Promise<void> }>({
  capturePage: ({ captureScreenshot, page }, use) =>
    use(async name => {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      if (await page.locator('canvas').count()) {
        await waitForMap(page);
      }
      await captureScreenshot(`back-office-${name}`);
      expect.soft(await listSeriousAxeFindings(page)).toEqual([]);
    }),
});

test.describe.configure({ timeout: 300_000 });

test.afterEach(async ({ api }) => {
  await deleteOfficialRoutes(api, TITLE);
  await deleteClosures(api, NOTE);
});

function selectView(page: Page, name: string): Promise<void> {
  return page.getByRole('group').getByText(name, { exact: true }).click();
}

async function placeAtCenter(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('backOffice.map.placeAtCenter')).click();
}

test('access', async ({ api, capturePage, page, t }) => {
  await page.goto('/back-office');
  await expect(page.getByText(t('backOffice.signInMessage'))).toBeVisible();
  await capturePage('signed-out');
  await openSignedIn(page, t, (await createAccount(api)).email, '/back-office');
  await capturePage('rider');
});

test('routes', async ({ api, capturePage, page, t }) => {
  await openBackOffice(page, t, 'tours?view=community');
  await capturePage('tours-community');
  await getLink(page, t('backOffice.tours.add')).click();
  await getButton(page, t('common.save')).click();
  await capturePage('tour-invalid');

  await uploadGpx(page, t, TITLE, await computeRoute(api, await findCentralNodes(api, 6)));
  await expect(getField(page, t('tours.form.title'))).toHaveValue(TITLE);
  await capturePage('tour-from-gpx');
  await getButton(page, t('backOffice.tours.draw')).click();
  await selectView(page, t('route.routingMode.shortest'));
  await expect(getButton(page, t('backOffice.tours.useRoute'))).toBeEnabled();
  await capturePage('tour-drawing');
  await getButton(page, t('backOffice.tours.useRoute')).click();
  await saveForm(page, t);
  await expect(getLink(page, TITLE)).toBeVisible();
  await capturePage('tours');

  await getLink(page, TITLE).click();
  await getButton(page, t('backOffice.tours.refresh')).click();
  await expect(page.getByText(t('backOffice.tours.refreshed'))).toBeVisible();
  await capturePage('tour-refreshed');
  await getButton(page, t('common.delete')).click();
  await capturePage('tour-delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await page.getByRole('searchbox', { name: t('backOffice.tours.search') }).fill(TITLE);
  await expect(page.getByText(t('backOffice.list.noMatch'))).toBeVisible();
  await capturePage('tours-no-match');
});

test('sights', async ({ capturePage, page, t }) => {
  await openBackOffice(page, t, 'sights');
  await capturePage('sights');
  await page.getByRole('listitem').getByRole('link').first().click();
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await capturePage('sight');
  await chooseFile(page, t('backOffice.photo.add'), 'photo.jpg', Buffer.from('not a photo'));
  await expect(page.getByText(t('errors.invalid_photo'))).toBeVisible();
  await capturePage('sight-invalid-photo');
  await chooseFile(
    page,
    t('backOffice.photo.add'),
    'photo.png',
    await page.locator('canvas').screenshot(),
  );
  await getField(page, t('backOffice.photo.credit')).fill('A. Lens');
  await capturePage('sight-photo');

  await page.goto('/back-office/sights/unknown');
  await expect(page.getByText(t('errors.place_not_found'))).toBeVisible();
  await capturePage('sight-not-found');

  await page.route(`${API_URL}/back-office/sights?*`, route => route.abort());
  await getLink(page, t('common.back')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capturePage('sights-failed');
});

test('nodes', async ({ capturePage, page, t }) => {
  await openBackOffice(page, t, 'nodes');
  await capturePage('nodes');
  await page.getByRole('listitem').getByRole('link').first().click();
  await getField(page, t('backOffice.nodes.number')).fill('1200');
  await getButton(page, t('common.save')).click();
  await capturePage('node-invalid');
  await getField(page, t('backOffice.nodes.number')).fill('12');
  await page.getByRole('combobox').fill('12');
  await expect(
    page.getByRole('option', { name: t('common.node', { number: 12 }) }).first(),
  ).toBeVisible();
  await capturePage('node');
  await getButton(page, t('common.back')).click();
  await capturePage('discard');
});

test('closures', async ({ api, capturePage, page, t }) => {
  await openBackOffice(page, t, 'closures');
  await capturePage('closures-empty');
  const planned = getMiddleStretch(await computeRoute(api, await findCentralNodes(api, 2)));
  await createClosure(api, await signInEditorDevice(api), planned, `${NOTE} at the mill`, 30);

  await getLink(page, t('backOffice.closures.add')).click();
  await expect(getButton(page, t('common.save'))).toBeVisible();
  for (const point of getMiddleStretch(await computeRoute(api, await findRemoteNodes(api)))) {
    await showOnMap(page, point, 15);
    await placeAtCenter(page, t);
  }
  await getField(page, t('backOffice.closures.note')).fill(`${NOTE}. Follow the yellow signs.`);
  await capturePage('closure');
  await saveForm(page, t);
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await capturePage('closures');
});

test('reports', async ({ api, capturePage, page, t }) => {
  const [author, reporter] = [await createAccount(api, 'Sam Deals'), await createAccount(api)];
  const { headers } = author;
  const tour = await createTour(api, author, 'Cheap e-bikes, today only');
  await api.post('/me/terms', { headers });
  await api.put(`/tours/${tour.id}/publication`, { headers });
  const data = { rating: 1, text: 'Forget this route and visit my shop instead!' };
  const [official] = await listTours(api, 'official');
  const experience = await (
    await api.post(`/tours/${official!.id}/experience`, { headers, data })
  ).json();
  for (const target of [`/tours/${tour.id}`, `/experiences/${experience.id}`]) {
    await api.post(`${target}/report`, {
      headers: reporter.headers,
      data: { reason: 'spam', comment: 'This is an advertisement.' },
    });
  }

  await openBackOffice(page, t, 'reports');
  await capturePage('reports');
  await getButton(page, t('backOffice.reports.suspend')).first().click();
  await capturePage('report-suspend');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('backOffice.reports.suspend') })
    .click();
  await expect(page.getByText(t('backOffice.reports.empty'))).toBeVisible();
  await capturePage('reports-empty');
  await selectView(page, t('backOffice.reports.views.suspended'));
  await capturePage('suspensions');
});
