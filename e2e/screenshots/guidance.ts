import type { APIRequestContext, Page } from '@playwright/test';
import type { Maneuver, Tour } from '@spokeway/core/api/generated';
import { getPositionAt, measureLine, sliceLine } from '@spokeway/core/geometry/line';
import { getManeuverText } from '@spokeway/core/guidance/instructionTexts';
import { createManeuver } from '@spokeway/core/guidance/track';
import type { TFunction } from 'i18next';

import { buildClosure } from '../../core/test/closureBuilders';
import { getButton } from '../support/account';
import { fetchOfficialTours } from '../support/downloads';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  endRide,
  findPositionBeside,
  moveRiderAlong,
  moveRiderTo,
  startNavigation,
  waitForTracking,
} from '../support/guidance';
import { waitForMap } from '../support/map';
import { changeReplies } from '../support/replies';
import { getHeading, listTours, openTab, openTour } from '../support/tours';

const SPEED_MPS = 4.7;
/** Two fixes and the camera's move. A following camera never rests, so there is no event to await. */
const SETTLE_TIME_MS = 3500;

test.describe.configure({ timeout: 300_000 });

async function openOfficialTour(page: Page, t: TFunction, api: APIRequestContext): Promise<Tour> {
  const [card] = await listTours(api, 'official');
  await page.goto('/');
  await openTab(page, t, 'tours');
  await openTour(page, card!.title);
  return (await api.get(`/tours/${card!.id}`)).json();
}

function overrideReply(page: Page, path: string, fields: object) {
  return changeReplies<object>(page, `${API_URL}${path}`, reply => ({ ...reply, ...fields }));
}

/** Moves the rider along the tour at cycling speed, by advancing the page's clock with them. */
async function rideAlong(page: Page, t: TFunction, tour: Tour, fromM: number, toM: number) {
  const { lat, lon } = getPositionAt(measureLine(tour.geometry.coordinates), toM);
  const session = await page.context().newCDPSession(page);
  // An inaccurate fix is ignored, so none pairs the old position with the new time.
  await moveRiderTo(page, { lat, lon }, 500);
  await expect(page.getByText(t('guidance.weakSignal'))).toBeVisible();
  await page.evaluate(
    elapsedMs => {
      const getNow = Date.now;
      Date.now = () => getNow() + elapsedMs;
    },
    ((toM - fromM) / SPEED_MPS) * 1000,
  );
  const position = { latitude: lat, longitude: lon, accuracy: 5, speed: SPEED_MPS };
  await session.send('Emulation.setGeolocationOverride', position);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

test('riding', async ({ api, page, t, captureScreenshot }) => {
  const tour = await openOfficialTour(page, t, api);
  const beforeNodeM = tour.nodes.find(node => node.distM > 500)!.distM - 90;
  await startNavigation(page, t, tour);
  await rideAlong(page, t, tour, 0, beforeNodeM);
  await captureScreenshot('guidance-riding');

  await getButton(page, t('guidance.mute')).click();
  await getButton(page, t('guidance.menu.open')).click({ position: { x: 100, y: 10 } });
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-menu');

  await getButton(page, t('guidance.menu.showRoute')).click();
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-overview');

  await getButton(page, t('guidance.menu.departures')).click();
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-behind-departures');

  await page.reload();
  await expect(getButton(page, t('guidance.resume.action'))).toBeVisible();
  await captureScreenshot('guidance-resume');

  await getButton(page, t('guidance.resume.action')).click();
  await waitForTracking(page, t);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await getButton(page, t('guidance.end.action')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshot('guidance-end-confirmation');
});

test('notices at the start', async ({ api, page, t, captureScreenshot }) => {
  const [tour] = await fetchOfficialTours(api);
  const coordinates = sliceLine(measureLine(tour!.geometry.coordinates), 100, 300);
  await overrideReply(page, '/closures', { items: [buildClosure({ coordinates })] });
  await overrideReply(page, `/tours/${tour!.id}`, { maneuvers: [], nodes: [] });
  await startNavigation(page, t, await openOfficialTour(page, t, api));
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-closure');

  await getButton(page, t('common.close')).click();
  await expect(page.getByText(t('guidance.bareLine'))).toBeVisible();
  await captureScreenshot('guidance-bare-line');

  await getButton(page, t('guidance.menu.open')).click({ position: { x: 100, y: 10 } });
  await getButton(page, t('guidance.menu.homeByTrain')).click();
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-behind-home-by-train');
});

test('maneuver icons', async ({ api, page, t, captureScreenshot }) => {
  const [tour] = await fetchOfficialTours(api);
  const types: Maneuver['type'][] = ['roundabout', 'slightLeft', 'sharpRight', 'keepLeft'];
  const maneuvers = types.map((type, index) => ({
    ...createManeuver(type, 100 + index * 70),
    exitNumber: 3,
    streetName: 'Friedrich-Ebert-Straße',
  }));
  await overrideReply(page, `/tours/${tour!.id}`, { maneuvers });
  await startNavigation(page, t, await openOfficialTour(page, t, api));
  for (const maneuver of maneuvers) {
    await moveRiderAlong(page, tour!, maneuver.distM - 40);
    await expect(page.getByText(getManeuverText(t, maneuver))).toBeVisible();
    await page.waitForTimeout(SETTLE_TIME_MS);
    await captureScreenshot(`guidance-maneuver-${maneuver.type}`);
  }
});

test('problems', async ({ api, context, page, t, captureScreenshot }) => {
  const tour = await openOfficialTour(page, t, api);
  await startNavigation(page, t, tour);
  await rideAlong(page, t, tour, 0, 900);
  await moveRiderAlong(page, tour, 800);
  await expect(page.getByText(t('guidance.wrongWay.title'))).toBeVisible();
  await captureScreenshot('guidance-wrong-way');

  await moveRiderAlong(page, tour, 900);
  await expect(page.getByText(t('guidance.wrongWay.title'))).toBeHidden();
  await moveRiderTo(page, tour.waypoints[0]!, 200);
  await expect(page.getByText(t('guidance.weakSignal'))).toBeVisible();
  await captureScreenshot('guidance-weak-signal');

  await context.setOffline(true);
  await moveRiderTo(page, findPositionBeside(tour, 900, 200));
  await expect(page.getByText(t('guidance.offRoute.offline'))).toBeVisible();
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-offline-bearing');

  const reply = page.waitForResponse('**/route');
  await context.setOffline(false);
  await moveRiderAlong(page, await (await reply).json(), 10);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await captureScreenshot('guidance-reroute');
});

test('starting and finishing', async ({ api, context, page, t, captureScreenshot }) => {
  const tour = await openOfficialTour(page, t, api);
  await context.grantPermissions([]);
  await getButton(page, t('guidance.navigate')).click();
  await expect(page.getByText(t('guidance.denied.title'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('guidance-location-denied');

  await moveRiderTo(page, tour.waypoints[0]!, 200);
  await expect(page.getByText(t('guidance.locating.title'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('guidance-locating');

  await moveRiderAlong(page, tour, tour.distanceM / 3);
  await expect(getButton(page, t('guidance.chooseStart.loopHere'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('guidance-choose-start');

  await getButton(page, t('guidance.chooseStart.loopHere')).click();
  await waitForTracking(page, t);
  for (const step of [0, 1, 2]) {
    const fromM = tour.distanceM / 3 + step * 2000;
    await rideAlong(page, t, tour, fromM, fromM + 2000);
  }
  await endRide(page, t);
  await expect(getHeading(page, t('guidance.summary.ended'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('guidance-summary');
});
