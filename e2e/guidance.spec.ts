import type { Page } from '@playwright/test';
import type { GeoJSONSource } from 'maplibre-gl';

import { expect, test } from './support/fixtures';
import {
  findPositionBeside,
  getRideProgress,
  moveRiderAlong,
  moveRiderTo,
  startNavigation,
  waitForTracking,
} from './support/guidance';
import { findCentralNodes, openPlanner, planRoute, waitForRoute } from './support/planner';

/** The coordinates of the line still to ride. The camera never rests, so `waitForMap` cannot serve. */
function getLineAhead(page: Page): Promise<number[][]> {
  return page.evaluate(async () => {
    const map = window.previewMaps!.at(-1)!;
    const overlays = await Promise.all(
      ['routeHead', 'routeTail'].map(id => map.getSource<GeoJSONSource>(id)!.getData()),
    );
    return (overlays as GeoJSON.FeatureCollection<GeoJSON.LineString>[])
      .flatMap(overlay => overlay.features)
      .flatMap(feature => feature.geometry.coordinates);
  });
}

test('acceptance 10: leaving the route shows the off-route banner and draws a reroute', async ({
  api,
  page,
  t,
}) => {
  await openPlanner(page, t);
  const route = await planRoute(page, await findCentralNodes(api, 2));
  await startNavigation(page, t, route);
  const plannedLine = await getLineAhead(page);

  const reroute = await waitForRoute(page, () =>
    moveRiderTo(page, findPositionBeside(route, 50, 60)),
  );

  await expect(page.getByText(/^Off route/)).toBeVisible();
  await expect.poll(() => getLineAhead(page)).not.toEqual(plannedLine);
  await expect
    .poll(() => getLineAhead(page))
    .toContainEqual(reroute.geometry.coordinates.at(-1)!.map(value => expect.closeTo(value, 4)));
});

test('a ride resumes after a restart and ends with a summary', async ({ api, page, t }) => {
  await openPlanner(page, t);
  const route = await planRoute(page, await findCentralNodes(api, 2));
  await startNavigation(page, t, route);
  await moveRiderAlong(page, route, route.distanceM / 2);
  await expect.poll(() => getRideProgress(page, t)).toBe(50);

  await page.reload();
  await page.getByRole('button', { name: t('guidance.resume.action') }).click();
  await waitForTracking(page, t);
  expect(await getRideProgress(page, t)).toBe(50);
  await moveRiderAlong(page, route, route.distanceM);

  await expect(page.getByRole('heading', { name: t('guidance.summary.arrived') })).toBeVisible();
});
