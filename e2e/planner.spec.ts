import { createFormatters } from '@spokeway/core/format/createFormatters';
import { getDistanceM, METERS_PER_DEGREE, toPosition } from '@spokeway/core/geometry/position';
import { MAX_WAYPOINT_COUNT } from '@spokeway/core/planner/plan';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getDrawnBadges, getDrawnFeatures, longPressMap, pressMap } from './support/map';
import {
  dragWaypoint,
  expandSheet,
  findCentralNodes,
  getWaypointRows,
  holdWaypointAtBottom,
  openNodePlan,
  openPlanner,
  planRoute,
  selectPlanMode,
  showPositions,
  waitForCamera,
  waitForRoute,
} from './support/planner';

const { getDistanceQuantity, getDurationQuantity } = createFormatters('en');

function getDistanceLabel(distanceM: number): string {
  const { value, unit } = getDistanceQuantity(distanceM);
  return `Distance ${value} ${unit}`;
}

test('acceptance 1: two long presses draw a route with figures and a chart', async ({
  page,
  api,
  t,
}) => {
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 2));

  const route = await waitForRoute(page, () =>
    page.getByRole('radio', { name: 'Most convenient' }).click(),
  );

  await expect(page.getByLabel(getDistanceLabel(route.distanceM))).toBeVisible();
  await expect(
    page.getByLabel(`Duration ${getDurationQuantity(route.durationS).value} h`),
  ).toBeVisible();
  await expect(page.getByRole('slider', { name: /^Elevation profile/ })).toBeVisible();
  await expect.poll(() => getDrawnFeatures(page, 'route')).not.toEqual([]);
});

test('acceptance 2: dragging the destination to second place recomputes', async ({
  page,
  api,
  t,
}) => {
  await openPlanner(page, t);
  const [start, stopover, destination] = (await planRoute(page, await findCentralNodes(api, 3)))
    .waypoints;
  await expandSheet(page, t);
  const destinationName = await getWaypointRows(page)
    .nth(2)
    .getByRole('button')
    .first()
    .getAttribute('aria-label');

  const route = await waitForRoute(page, () => dragWaypoint(page, 2, 1));

  expect(route.waypoints.map(({ lat }) => lat)).toEqual([start.lat, destination.lat, stopover.lat]);
  await expect(getWaypointRows(page).nth(1)).toContainText(
    destinationName!.split(', Destination')[0],
  );
  await expect(page.getByLabel(getDistanceLabel(route.distanceM))).toBeVisible();
});

test('acceptance 3: a tap 150 m from a node snaps to it', async ({ page, api, t }) => {
  const [node] = await findCentralNodes(api, 1);
  await openPlanner(page, t);
  await selectPlanMode(page, t, 'node');
  await showPositions(page, [node]);

  await pressMap(page, { lat: node.lat + 150 / METERS_PER_DEGREE, lon: node.lon });

  await expect(getWaypointRows(page)).toContainText([`Node ${node.number}`]);
  await expect.poll(() => getDrawnBadges(page, 'waypoints')).toEqual([String(node.number)]);
});

test('acceptance 4: a round trip of three nodes includes the return leg', async ({
  page,
  api,
  t,
}) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlanner(page, t);
  await selectPlanMode(page, t, 'node');
  await showPositions(page, nodes);
  await pressMap(page, nodes[0]);
  await page.getByRole('switch', { name: 'Round trip' }).click();
  await pressMap(page, nodes[1]);
  await expect(page.getByText('1 more point for a round trip')).toBeVisible();

  const route = await waitForRoute(page, () => pressMap(page, nodes[2]));

  const { coordinates } = route.geometry;
  expect(getDistanceM(toPosition(coordinates[0]), toPosition(coordinates.at(-1)!))).toBeLessThan(
    50,
  );
  expect(route.distanceM - route.waypoints[2].distM).toBeGreaterThan(
    getDistanceM(nodes[2], nodes[0]) * 0.9,
  );
  await expect(page.getByLabel(getDistanceLabel(route.distanceM))).toBeVisible();
});

test('acceptance 11: shortest mode shows the unpaved notice', async ({ page, api, t }) => {
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 2));

  await waitForRoute(page, () => page.getByRole('radio', { name: 'Shortest' }).click());

  await expect(page.getByText('May include unpaved sections')).toBeInViewport();
});

test('a failed update keeps the last route until a retry succeeds', async ({ page, api, t }) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlanner(page, t);
  const firstRoute = await planRoute(page, nodes.slice(0, 2));
  await page.route('**/route', request => request.abort());
  await showPositions(page, nodes);

  await longPressMap(page, nodes[2]);

  await expect(page.getByText('Route could not be updated')).toBeInViewport();
  await expect(page.getByLabel(getDistanceLabel(firstRoute.distanceM))).toBeVisible();
  await page.unroute('**/route');
  const route = await waitForRoute(page, () => page.getByRole('button', { name: 'Retry' }).click());
  await expect(page.getByLabel(getDistanceLabel(route.distanceM))).toBeVisible();
});

test('the route and its markers draw when tiles and glyphs fail', async ({ page, api, t }) => {
  await page.context().route(`${API_URL}/map/**`, request => request.abort());
  await openPlanner(page, t);

  await planRoute(page, await findCentralNodes(api, 2));

  await expect.poll(() => getDrawnFeatures(page, 'route')).not.toEqual([]);
  await expect.poll(() => getDrawnBadges(page, 'waypoints')).toHaveLength(2);
});

test('a waypoint held at the edge of a long list scrolls to its end', async ({ page, api, t }) => {
  const nodes = await findCentralNodes(api, MAX_WAYPOINT_COUNT);
  await openNodePlan(page, t, nodes);
  await expandSheet(page, t);
  await holdWaypointAtBottom(page, t, 0);
  await expect(page.getByRole('switch', { name: 'Round trip' })).toBeInViewport();

  const route = await waitForRoute(page, () => page.mouse.up());

  expect(route.waypoints.at(-1)!.nodeId).toBe(nodes[0].id);
});

test('the plan survives a restart', async ({ page, api, t }) => {
  await openPlanner(page, t);
  const route = await planRoute(page, await findCentralNodes(api, 2));

  await openPlanner(page, t);

  await expect(page.getByLabel(getDistanceLabel(route.distanceM))).toBeVisible();
});

test('scrubbing the chart marks a point on the map', async ({ page, api, t }) => {
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 2));
  await waitForCamera(page);
  const chart = (await page.getByTestId('elevation-chart').boundingBox())!;

  await page.mouse.move(chart.x + 80, chart.y + 30);
  await page.mouse.down();
  await page.mouse.move(chart.x + 200, chart.y + 30, { steps: 4 });

  await expect.poll(() => getDrawnFeatures(page, 'highlight')).not.toEqual([]);
});

test('a suggested loop becomes a round trip that can be edited', async ({ page, api, t }) => {
  const [start] = await findCentralNodes(api, 1);
  await openPlanner(page, t);
  await page.getByRole('button', { name: 'Suggest a loop' }).click();
  await showPositions(page, [start]);
  await pressMap(page, start);
  await page.getByRole('button', { name: 'Use this loop' }).click();
  await waitForCamera(page);
  await expandSheet(page, t);

  const route = await waitForRoute(page, () =>
    page.getByRole('button', { name: 'Reverse' }).dispatchEvent('click'),
  );

  expect(Math.abs(route.distanceM - 30_000)).toBeLessThan(6000);
});
