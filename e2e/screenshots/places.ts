import type { PlaceDetail } from '@spokeway/core/api/generated';

import { expect, test } from '../support/fixtures';
import { pressMap, showOnMap, waitForMap } from '../support/map';
import { allowLocation, findPlace, getPlaceCards, openPlace, openPlaces } from '../support/places';
import { findCentralNodes } from '../support/planner';
import { changeReplies, interceptRequest } from '../support/replies';
import { pressButton, scrollToEnd, waitForSkeleton, waitForText } from '../support/screen';

const LONG_NAME = 'Industriedenkmal Maschinenhalle der ehemaligen Steinkohlenzeche mit Förderturm';
const PHOTO = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 40" width="600" height="400"><path fill="skyblue" d="M0 0h60v40H0z"/><path fill="olivedrab" d="M0 30h60v10H0z"/><path fill="sienna" d="M18 31V14l4-6 4 6v5h10v-5l4-6 4 6v17z"/></svg>',
)}`;

test('list and map', async ({ page, api, t, captureScreenshot }) => {
  const sight = await findPlace(api, { category: 'sight' });
  await openPlaces(page, t);
  await expect(getPlaceCards(page).first()).toBeVisible();
  await captureScreenshot('places-list');

  await pressButton(page, t('places.showMap'));
  await waitForMap(page);
  await captureScreenshot('places-map');
  await showOnMap(page, sight, 14);
  await pressMap(page, sight);
  await waitForText(page, ` · ${sight.city}`);
  await waitForMap(page);
  await captureScreenshot('places-map-card');

  await pressButton(page, t('places.showList'));
  await pressButton(page, t('places.nearMe'));
  await waitForText(page, t('places.location.denied'));
  await captureScreenshot('places-location-denied');

  await allowLocation(page, sight);
  await pressButton(page, t('places.nearMe'));
  await waitForText(page, t('places.nearestFirst'));
  await page.getByRole('checkbox', { name: t('places.category.other') }).click();
  await expect(getPlaceCards(page).first()).toBeVisible();
  await captureScreenshot('places-nearby');

  await page.getByRole('searchbox', { name: t('places.search') }).fill('qqqq');
  await waitForText(page, t('places.noMatchTitle'));
  await captureScreenshot('places-no-match');
});

test('list without a reply', async ({ page, t, captureScreenshot }) => {
  await page.route(/\/places\?/, () => {});
  await openPlaces(page, t);
  await waitForText(page, t('places.bestFirst'));
  await captureScreenshot('places-loading');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: t('places.category.sight') }).click();
  await waitForText(page, t('common.offlineTitle'));
  await captureScreenshot('places-offline');
});

test('place detail', async ({ page, api, t, captureScreenshot }) => {
  await allowLocation(page, (await findCentralNodes(api, 1))[0]);
  await openPlaces(page, t);
  await openPlace(page, t, await findPlace(api, { category: 'sight' }));
  await waitForMap(page);
  await captureScreenshot('place-detail');

  await pressButton(page, t('places.rideHere'));
  await expect(page.getByRole('button', { name: t('places.rideHere') })).toContainText(/\d:\d\d/);
  await waitForMap(page);
  await captureScreenshot('place-detail-ride');
  await scrollToEnd(page);
  await waitForMap(page);
  await captureScreenshot('place-detail-end');
});

test('place detail with a photo', async ({ page, api, t, captureScreenshot }) => {
  const sight = await findPlace(api, { category: 'sight' });
  await changeReplies<PlaceDetail>(page, new RegExp(`/places/${sight.id}$`), place => ({
    ...place,
    name: LONG_NAME,
    imageUrl: PHOTO,
    imageCredit: 'Alex Example, CC BY 4.0',
  }));
  await openPlaces(page, t);
  await openPlace(page, t, sight);
  await waitForMap(page);
  await captureScreenshot('place-detail-photo');
});

test('empty and failed list and map', async ({ page, t, captureScreenshot }) => {
  await page.route(/\/places\?/, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await openPlaces(page, t);
  await waitForText(page, t('places.emptyTitle'));
  await captureScreenshot('places-empty');

  await page.route(/\/places[?/]/, route => route.fulfill({ status: 503 }));
  await pressButton(page, t('common.retry'));
  await page.getByRole('checkbox', { name: t('places.category.sight') }).click();
  await waitForText(page, t('common.errorTitle'));
  await captureScreenshot('places-error');

  await pressButton(page, t('places.showMap'));
  await waitForText(page, t('common.retry'));
  await waitForMap(page);
  await captureScreenshot('places-map-error');
});

test('place detail without a place', async ({ page, api, t, captureScreenshot }) => {
  const sight = await findPlace(api, { category: 'sight' });
  const url = new RegExp(`/places/${sight.id}$`);
  const request = interceptRequest(page, url);
  await openPlaces(page, t);
  await openPlace(page, t, sight);
  await waitForSkeleton(page);
  await captureScreenshot('place-detail-loading');

  await (await request).fulfill({ status: 503 });
  await waitForText(page, t('common.errorTitle'));
  await captureScreenshot('place-detail-error');

  await page.route(url, route => route.fulfill({ status: 404, json: { code: 'place_not_found' } }));
  await pressButton(page, t('common.retry'));
  await waitForText(page, t('errors.place_not_found'));
  await captureScreenshot('place-detail-removed');
});
