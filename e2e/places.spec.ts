import type { DepartureBoard, ReachableStationList } from '@spokeway/core/api/generated';

import { expect, test } from './support/fixtures';
import { waitForTracking } from './support/guidance';
import {
  allowLocation,
  findPlace,
  getDepartureRows,
  openPlace,
  openPlaces,
} from './support/places';
import {
  findCentralNodes,
  getWaypointRows,
  openPlanner,
  planRoute,
  waitForRoute,
} from './support/planner';

const DEPARTURES_URL = /\/stops\/.+\/departures/;

test('acceptance 7: "Use as destination" makes a sight the last waypoint', async ({
  page,
  api,
  t,
}) => {
  const sight = await findPlace(api, { category: 'sight' });
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 1));
  await page.getByRole('tab', { name: 'Places' }).click();
  await openPlace(page, t, sight);

  const route = await waitForRoute(page, () =>
    page.getByRole('button', { name: 'Use as destination' }).click(),
  );

  await expect(page.getByRole('tab', { name: 'Planner', selected: true })).toBeVisible();
  await expect(getWaypointRows(page).last()).toContainText(sight.name);
  expect(route.waypoints.map(waypoint => waypoint.placeId)).toEqual([null, sight.id]);
});

test('acceptance 8: the monitor shows up to 10 departures and refreshes after 60 s', async ({
  page,
  api,
  t,
}) => {
  const station = await findPlace(api, { subcategory: 'trainStation' });
  await page.clock.install();
  await openPlaces(page, t);
  const firstReply = page.waitForResponse(DEPARTURES_URL);

  await openPlace(page, t, station);

  const board: DepartureBoard = await (await firstReply).json();
  await expect(getDepartureRows(page)).toHaveCount(10);
  await expect(getDepartureRows(page)).toContainText(board.items.map(item => item.direction));
  await expect(getDepartureRows(page).getByText(/^(On time|\+\d+ min)$/)).not.toHaveCount(0);

  // The server's clock has not advanced, so only a changed reply can show the refresh.
  const delayedDeparture = { ...board.items[0], delayMin: 42, cancelled: false };
  await page.route(DEPARTURES_URL, route =>
    route.fulfill({ json: { ...board, items: [delayedDeparture] } }),
  );
  await page.clock.fastForward(60_000);

  await expect(getDepartureRows(page)).toHaveText([/\+42 min/]);
});

test('"Get home by train" starts guidance to the quickest station', async ({ page, api, t }) => {
  const [node] = await findCentralNodes(api, 1);
  await allowLocation(page, node);
  await openPlaces(page, t);
  const reply = page.waitForResponse(/\/stations\/reachable/);
  await page.getByRole('button', { name: 'Get home by train' }).click();
  const { items: stations }: ReachableStationList = await (await reply).json();

  const route = await waitForRoute(page, () =>
    page.getByRole('button', { name: 'Ride there' }).first().click(),
  );

  expect(route.waypoints.at(-1)?.placeId).toBe(stations[0].stop.id);
  await waitForTracking(page, t);
});

test('a ride continues to the nearest stop from its Departure Monitor', async ({
  page,
  api,
  t,
}) => {
  const [node] = await findCentralNodes(api, 1);
  await allowLocation(page, node);
  await openPlaces(page, t);
  await page.getByRole('button', { name: 'Get home by train' }).click();
  await page.getByRole('button', { name: 'Ride there' }).last().click();
  await waitForTracking(page, t);
  const reply = page.waitForResponse(DEPARTURES_URL);
  await page
    .getByRole('button', { name: t('guidance.menu.departures') })
    .first()
    .click();
  const { stop }: DepartureBoard = await (await reply).json();

  const route = await waitForRoute(page, () =>
    page.getByRole('button', { name: 'Ride to this stop' }).click(),
  );
  await page.getByRole('button', { name: t('guidance.replace.confirm') }).click();

  expect(route.waypoints.at(-1)?.placeId).toBe(stop.id);
  await expect(getDepartureRows(page)).toHaveCount(0);
  await waitForTracking(page, t);
});
