import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createAccount, getButton, getField } from './support/account';
import { WEB_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { createTour, getHeading, listOwnTours, renameTour } from './support/tours';
import { getWaypoints, openSignedIn } from './support/web';
import { simulateClosure } from './support/webBrowsing';

const TITLE = 'Sunday round';

test.use({ ...WEB_OPTIONS, viewport: { width: 1000, height: 700 } });

async function openOwnTour(api: APIRequestContext, page: Page, t: TFunction, subpath = '') {
  const account = await createAccount(api);
  const tour = await createTour(api, account, TITLE);
  await openSignedIn(page, t, account.email, `/tours/${tour.id}${subpath}`);
  return { account, tour };
}

test('Save still updates the edited tour after Back and Forward', async ({ api, page, t }) => {
  const { account, tour } = await openOwnTour(api, page, t);
  await getButton(page, t('tours.detail.editInPlanner')).click();
  await getWaypoints(page, t).last().getByRole('button').last().click();
  await expect(getWaypoints(page, t)).toHaveCount(2);
  await page.goBack();
  await expect(getWaypoints(page, t)).toHaveCount(3);
  await page.goForward();
  await expect(getWaypoints(page, t)).toHaveCount(2);

  await getButton(page, t('common.save')).click();
  await getButton(page, t('tours.save.saveChanges')).click();

  await expect(page).toHaveURL(`/tours/${tour.id}`);
  expect(await listOwnTours(api, account)).toHaveLength(1);
});

test('Save still updates the edited tour after a reload and Back', async ({ api, page, t }) => {
  const { tour } = await openOwnTour(api, page, t);
  await getButton(page, t('tours.detail.editInPlanner')).click();
  await getWaypoints(page, t).last().getByRole('button').last().click();
  await expect(getButton(page, t('common.save'))).toBeEnabled();
  await page.reload();
  await expect(getWaypoints(page, t)).toHaveCount(2);
  await page.goBack();
  await expect(getWaypoints(page, t)).toHaveCount(3);

  await getButton(page, t('common.save')).click();
  await getButton(page, t('tours.save.saveChanges')).click();

  await expect(page).toHaveURL(`/tours/${tour.id}`);
});

test('a version from another device is replaced only on request', async ({ api, page, t }) => {
  const { account, tour } = await openOwnTour(api, page, t);
  await getButton(page, t('tours.detail.editInPlanner')).click();
  await getButton(page, t('common.save')).click();
  await getField(page, t('tours.form.title')).fill('Renamed on the web');
  await renameTour(api, account, tour, 'Renamed on the phone');

  await getButton(page, t('tours.save.saveChanges')).click();
  await expect(page.getByRole('dialog').getByText('Renamed on the phone')).toBeVisible();
  await getButton(page, t('tours.save.replace')).click();

  await expect(page).toHaveURL(`/tours/${tour.id}`);
  expect(await listOwnTours(api, account)).toMatchObject([{ title: 'Renamed on the web' }]);
});

test("the browser's Back asks before it discards a dialog's input", async ({ api, page, t }) => {
  await openOwnTour(api, page, t);
  await getButton(page, t('tours.detail.editInPlanner')).click();
  await getButton(page, t('common.save')).click();
  await getField(page, t('tours.form.description')).fill('Past the mill');

  await page.evaluate(() => history.back());
  await getButton(page, t('common.cancel')).click();

  await expect(getField(page, t('tours.form.description'))).toHaveValue('Past the mill');
});

test("a tour's print view fits a 360 px window and one PDF page", async ({ api, page, t }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openOwnTour(api, page, t, '/print');

  await expect(getHeading(page, TITLE)).toBeVisible();
  await expect(getButton(page, t('web.print.print'))).toBeEnabled();

  await expect(page.getByRole('article')).toBeInViewport({ ratio: 0.99 });
  const pdfSource = (await page.pdf({ format: 'A4' })).toString('latin1');
  expect(pdfSource.match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('the print view warns of a closure on the tour', async ({ api, page, t }) => {
  const { tour } = await openOwnTour(api, page, t, '/print');
  await simulateClosure(page, tour, 'Bridge repairs');

  await page.reload();

  await expect(page.getByRole('article')).toContainText('Bridge repairs');
});
