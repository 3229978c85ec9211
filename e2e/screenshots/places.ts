import type { Page } from '@playwright/test';
import type { PlaceDetail } from '@spokeway/core/api/generated';

import { expect, test } from '../support/fixtures';
import { pressMap, showOnMap, waitForMap } from '../support/map';
import { allowLocation, findPlace, getPlaceCards, openPlace, openPlaces } from '../support/places';
import { findCentralNodes } from '../support/planner';
import { changeReplies } from '../support/replies';

const LONG_NAME = 'Industriedenkmal Maschinenhalle der ehemaligen Steinkohlenzeche mit Förderturm';
const PHOTO = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 40" width="600" height="400"><path fill="skyblue" d="M0 0h60v40H0z"/><path fill="olivedrab" d="M0 30h60v10H0z"/><path fill="sienna" d="M18 31V14l4-6 4 6v5h10v-5l4-6 4 6v17z"/></svg>',
)}`;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() =>
    document.querySelectorAll('div').forEach(element => {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }),
  );
}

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

test('about', async ({ page, t, captureScreenshot }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await pressButton(page, t('about.title'));
  await waitForText(page, t('about.contact'));
  await captureScreenshot('about');
  await scrollToEnd(page);
  await captureScreenshot('about-end');
  await pressButton(page, t('about.libraries'));
  await waitForText(page, 'react-redux');
  await captureScreenshot('about-libraries');
});
