import type { Page } from '@playwright/test';
import type { Tour } from '@spokeway/core/api/generated';

import { createAccount, getButton } from '../support/account';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { pressMap, showOnMap, waitForMap } from '../support/map';
import { allowLocation, findPlace } from '../support/places';
import { findCentralNodes } from '../support/planner';
import { createTour, getHeading, listTours } from '../support/tours';
import { openSignedIn } from '../support/web';
import {
  getCardLinks,
  openPage,
  pressDialogButton,
  selectMenuItem,
  simulateClosure,
  waitUntilLoaded,
} from '../support/webBrowsing';

const LONG_TITLE = 'Donaudampfschifffahrtsgesellschaftsrunde past every <b>mill</b> and bakery';
const MISSING_ID = '00000000-0000-4000-8000-000000000000';

test.describe.configure({ timeout: 300_000 });

function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() => scrollTo(0, document.body.scrollHeight));
}

test('Discover and Tours', async ({ captureScreenshot, context, page, t }) => {
  await openPage(page, '/discover');
  await captureScreenshot('discover');
  await scrollToEnd(page);
  await captureScreenshot('discover-end');
  await getButton(page, t('tours.discover.category.sight')).click();
  await waitUntilLoaded(page);
  await captureScreenshot('discover-sights');

  await openPage(page, '/tours');
  await captureScreenshot('tours');
  await context.setOffline(true);
  await expect(page.getByText(t('common.offlineNotice'))).toBeVisible();
  await captureScreenshot('tours-offline');
  await context.setOffline(false);
  await openPage(page, '/tours?q=xyzzy&length=long&city=Atlantis');
  await captureScreenshot('tours-no-match');
  await openPage(page, '/my-tours');
  await captureScreenshot('my-tours-signed-out');
});

test('loading, empty and failed pages', async ({ captureScreenshot, page, t }) => {
  await openPage(page, `/tours/${MISSING_ID}`);
  await captureScreenshot('tour-missing');
  await openPage(page, `/places/${MISSING_ID}`);
  await captureScreenshot('place-missing');

  await page.route(`${API_URL}/feed*`, async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await openPage(page, '/discover');
  await captureScreenshot('discover-empty');

  await page.route(`${API_URL}/**`, route => route.abort());
  await openPage(page, '/places');
  await expect(getHeading(page, t('common.errorTitle'))).toBeVisible();
  await captureScreenshot('places-error');

  await page.route(`${API_URL}/**`, () => {});
  for (const [name, path] of Object.entries({
    discover: '/discover',
    tour: `/tours/${MISSING_ID}`,
  })) {
    await page.goto(path);
    await expect(
      page.getByRole('main').getByRole('progressbar').locator('[aria-hidden]').nth(2),
    ).toBeVisible();
    await captureScreenshot(`${name}-loading`);
  }
});

test('Tour Detail of an official route', async ({ api, captureScreenshot, page, t }) => {
  const [card] = await listTours(api, 'official');
  const tour: Tour = await (await api.get(`/tours/${card.id}`)).json();
  await simulateClosure(page, tour, 'Bridge repairs');
  await openPage(page, `/tours/${tour.id}`);
  await page.getByRole('slider').hover();
  await waitForMap(page);
  await captureScreenshot('tour-detail');
  await page
    .getByRole('listitem')
    .getByRole('button', { name: tour.sights[0].name })
    .first()
    .click();
  await waitForMap(page);
  await captureScreenshot('tour-detail-sight');
  await scrollToEnd(page);
  await captureScreenshot('tour-detail-experiences');

  await selectMenuItem(page, t('tours.detail.more'), t('tours.moderation.report.tour'));
  await pressDialogButton(page, t('tours.moderation.send'));
  await expect(page.getByText(t('tours.form.reasonRequired'))).toBeVisible();
  await captureScreenshot('tour-report');
});

test('an own tour', async ({ api, captureScreenshot, page, t }) => {
  const account = await createAccount(api);
  await createTour(api, account, LONG_TITLE);
  await openSignedIn(page, t, account.email, '/my-tours?collection=favorites');
  await expect(getHeading(page, t('tours.mine.empty.favorites'))).toBeVisible();
  await captureScreenshot('my-tours-empty');
  await page.getByRole('radio', { name: t('tours.mine.collection.own') }).check();
  await getButton(page, t('tours.addFavorite', { title: LONG_TITLE })).click();
  await captureScreenshot('my-tours');

  await getCardLinks(page).click();
  await getButton(page, t('tours.detail.more')).click();
  await waitForMap(page);
  await captureScreenshot('tour-menu');
  await page.getByRole('button', { name: t('tours.publication.publish') }).click();
  await expect(page.getByText(t('tours.publication.textNotice'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('tour-publish');
  await page.keyboard.press('Escape');

  await getButton(page, t('tours.experiences.add')).click();
  await page.getByRole('radio', { name: t('tours.ratingLabel', { rating: 4 }) }).check();
  await captureScreenshot('tour-experience');
});

test('Places', async ({ api, captureScreenshot, page, t }) => {
  const sight = await findPlace(api, { category: 'sight' });
  await openPage(page, '/places');
  await waitForMap(page);
  await captureScreenshot('places');
  await getButton(page, t('places.category.sight')).click();
  await showOnMap(page, sight, 13);
  await pressMap(page, sight);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshot('places-popup');
  await page.getByRole('searchbox').fill('xyzzy');
  await expect(getHeading(page, t('places.noMatchTitle'))).toBeVisible();
  await captureScreenshot('places-no-match');

  await openPage(page, `/places/${sight.id}`);
  await waitForMap(page);
  await captureScreenshot('place-detail');
  await allowLocation(page, (await findCentralNodes(api, 1))[0]);
  await getButton(page, t('webBrowsing.showRide')).click();
  await expect(page.getByText(t('webBrowsing.yourRide')).locator('..')).toContainText(/\d:\d\d/);
  await waitForMap(page);
  await scrollToEnd(page);
  await captureScreenshot('place-detail-ride');
});

test('departures', async ({ api, captureScreenshot, context, page, t }) => {
  const station = await findPlace(api, { subcategory: 'trainStation' });
  await openPage(page, `/places/${station.id}`);
  await waitForMap(page);
  await captureScreenshot('departures');
  await context.setOffline(true);
  await expect(page.getByText(t('departures.unavailable'))).toBeVisible();
  await captureScreenshot('departures-outdated');
  await context.setOffline(false);

  await page.route(/\/stops\/.+\/departures/, route => route.abort());
  await page.reload();
  await expect(getHeading(page, t('departures.unavailable'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('departures-unavailable');
});
