import type { DepartureBoard, ReachableStationList } from '@spokeway/core/api/generated';

import { expect, test } from '../support/fixtures';
import {
  allowLocation,
  findPlace,
  getDepartureRows,
  openPlace,
  openPlaces,
} from '../support/places';
import { findCentralNodes } from '../support/planner';
import { changeReplies, interceptRequest } from '../support/replies';
import { pressButton, waitForText } from '../support/screen';

const DEPARTURES_URL = /\/stops\/.+\/departures/;
const STATIONS_URL = /\/stations\/reachable/;
const LONG_DIRECTION = 'Gelsenkirchen-Buer Nord über Hauptbahnhof und Musiktheater';

test('departure monitor', async ({ page, api, t, captureScreenshot }) => {
  const states = [
    { delayMin: 0 },
    { delayMin: 4 },
    { cancelled: true },
    { delayMin: null, direction: LONG_DIRECTION },
  ];
  await changeReplies<DepartureBoard>(page, DEPARTURES_URL, board => ({
    ...board,
    items: board.items.map((departure, index) => ({ ...departure, ...states[index] })),
  }));
  await openPlaces(page, t);
  await openPlace(page, t, await findPlace(api, { subcategory: 'trainStation' }));
  await expect(getDepartureRows(page).first()).toBeVisible();
  await captureScreenshot('departures');

  await page.context().setOffline(true);
  await waitForText(page, t('departures.unavailable'));
  await captureScreenshot('departures-offline');
});

test('departure monitor without a list', async ({ page, api, t, captureScreenshot }) => {
  const request = interceptRequest(page, DEPARTURES_URL);
  await openPlaces(page, t);
  await openPlace(page, t, await findPlace(api, { subcategory: 'busStop' }));
  await waitForText(page, t('departures.rideToStop'));
  await captureScreenshot('departures-loading');

  await (await request).fulfill({ status: 503, json: { code: 'departures_unavailable' } });
  await waitForText(page, t('departures.unavailable'));
  await captureScreenshot('departures-unavailable');

  await changeReplies<DepartureBoard>(page, DEPARTURES_URL, board => ({ ...board, items: [] }));
  await pressButton(page, t('common.retry'));
  await waitForText(page, t('departures.emptyMessage'));
  await captureScreenshot('departures-empty');
});

test('a region without departures', async ({ page, api, t, captureScreenshot }) => {
  await page.route(DEPARTURES_URL, route =>
    route.fulfill({ status: 503, json: { code: 'departures_not_configured' } }),
  );
  await openPlaces(page, t);
  await openPlace(page, t, await findPlace(api, { subcategory: 'busStop' }));
  await waitForText(page, t('departures.notOfferedTitle'));
  await captureScreenshot('departures-not-offered');
});

test('get home by train', async ({ page, api, t, captureScreenshot }) => {
  await changeReplies<ReachableStationList>(page, STATIONS_URL, list => ({
    ...list,
    items: list.items.map((item, index) => (index === 1 ? { ...item, departures: null } : item)),
  }));
  await openPlaces(page, t);
  await pressButton(page, t('departures.train.title'));
  await waitForText(page, t('places.location.title'));
  await captureScreenshot('train-location-denied');

  await allowLocation(page, (await findCentralNodes(api, 1))[0]);
  await pressButton(page, t('common.retry'));
  await expect(getDepartureRows(page).first()).toBeVisible();
  await captureScreenshot('train');

  await pressButton(page, t('departures.train.rideThere'));
  await pressButton(page, t('guidance.menu.departures'));
  await pressButton(page, t('departures.rideToStop'));
  await waitForText(page, t('guidance.replace.title'));
  await captureScreenshot('replace-ride');
});

test('get home by train without a station', async ({ page, api, t, captureScreenshot }) => {
  const request = interceptRequest(page, STATIONS_URL);
  await allowLocation(page, (await findCentralNodes(api, 1))[0]);
  await openPlaces(page, t);
  await pressButton(page, t('departures.train.title'));
  const route = await request;
  await captureScreenshot('train-loading');

  await page.context().setOffline(true);
  await route.abort();
  await waitForText(page, t('departures.offlineMessage'));
  await captureScreenshot('train-offline');

  await changeReplies<ReachableStationList>(page, STATIONS_URL, list => ({ ...list, items: [] }));
  await page.context().setOffline(false);
  await waitForText(page, t('departures.train.noStationTitle'));
  await captureScreenshot('train-empty');
});
