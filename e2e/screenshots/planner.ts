import type { Page } from '@playwright/test';
import type { PlaceMarker } from '@spokeway/core/api/generated';
import { MAX_WAYPOINT_COUNT } from '@spokeway/core/planner/plan';
import type { TFunction } from 'i18next';

import { expect, test as base } from '../support/fixtures';
import { longPressMap, pressMap } from '../support/map';
import {
  expandSheet,
  findCentralNodes,
  getWaypointRows,
  holdWaypointAtBottom,
  openNodePlan,
  openPlanner,
  planRoute,
  selectPlanMode,
  showPositions,
  simulatePan,
  waitForCamera,
  waitForRoute,
} from '../support/planner';
import { interceptRequest } from '../support/replies';

const test = base.extend<{ capturePlanner: (name: string) => Promise<void> }>({
  capturePlanner: async ({ page, captureScreenshot }, use) => {
    await use(async name => {
      await waitForCamera(page);
      await captureScreenshot(`planner-${name}`);
    });
  },
});

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function showWholeRoute(page: Page, t: TFunction): Promise<void> {
  await waitForCamera(page);
  await simulatePan(page);
  await pressButton(page, t('planner.showRoute'));
}

async function searchFor(page: Page, t: TFunction, text: string): Promise<void> {
  const reply = page.waitForResponse(/\/geocode\?/);
  await page.getByRole('searchbox', { name: t('planner.search.placeholder') }).fill(text);
  await reply;
}

test('node tour', async ({ page, api, t, capturePlanner }) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlanner(page, t);
  await capturePlanner('empty');

  await selectPlanMode(page, t, 'node');
  await showPositions(page, nodes);
  await pressMap(page, nodes[0]);
  await capturePlanner('one-waypoint');

  await page.getByRole('switch', { name: t('planner.roundTrip') }).dispatchEvent('click');
  await showPositions(page, nodes);
  await pressMap(page, nodes[1]);
  await capturePlanner('round-trip-incomplete');

  await showPositions(page, nodes);
  await waitForRoute(page, () => pressMap(page, nodes[2]));
  await showWholeRoute(page, t);
  await capturePlanner('route');

  await page.getByTestId('elevation-chart').click();
  await capturePlanner('chart-cursor');

  await expandSheet(page, t);
  await capturePlanner('expanded');

  await page.getByRole('radiogroup').hover();
  await page.mouse.wheel(0, 440);
  await capturePlanner('details');

  await getWaypointRows(page).nth(1).getByRole('button').first().click();
  await capturePlanner('waypoint-menu');

  await pressButton(page, t('planner.waypoint.move'));
  await capturePlanner('move-waypoint');
});

test('the longest plan', async ({ page, api, t, capturePlanner }) => {
  await openNodePlan(page, t, await findCentralNodes(api, MAX_WAYPOINT_COUNT));
  await capturePlanner('longest-plan');

  await expandSheet(page, t);
  await holdWaypointAtBottom(page, t, 0);
  await expect(page.getByRole('switch', { name: t('planner.roundTrip') })).toBeInViewport();
  await capturePlanner('dragging');
});

test('search without a reply', async ({ page, t, capturePlanner }) => {
  const request = interceptRequest(page, /\/geocode\?/);
  await openPlanner(page, t);
  await pressButton(page, t('planner.search.placeholder'));
  await page.getByRole('searchbox', { name: t('planner.search.placeholder') }).fill('Markt');
  await capturePlanner('search-loading');

  await page.context().setOffline(true);
  await (await request).abort();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capturePlanner('search-offline');

  await pressButton(page, t('planner.search.close'));
  await capturePlanner('empty-offline');
});

test('card of an added node', async ({ page, api, t, captureScreenshot }) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlanner(page, t);
  await selectPlanMode(page, t, 'node');
  // From west to east, since each press adds a button on the left of the map.
  for (const node of nodes.sort((a, b) => a.lon - b.lon)) {
    await waitForCamera(page);
    await showPositions(page, nodes);
    await pressMap(page, node);
  }
  await expect(page.getByRole('radio', { name: t('planner.role.stop') })).toBeVisible();
  await captureScreenshot('planner-added-node');
});

test('search and map styles', async ({ page, api, t, capturePlanner, captureScreenshot }) => {
  const markers = await api.get('/places/markers', { params: { category: 'sight' } });
  const { items }: { items: PlaceMarker[] } = await markers.json();
  const [sight] = items.sort((a, b) => b.rank - a.rank);
  await openPlanner(page, t);
  await pressButton(page, t('planner.mapStyle.title'));
  await capturePlanner('map-styles');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('planner.search.placeholder'));
  await capturePlanner('search-empty');

  await searchFor(page, t, 'qqxqqz');
  await capturePlanner('search-no-match');

  await searchFor(page, t, sight.name.slice(0, 5));
  await capturePlanner('search-results');

  await searchFor(page, t, sight.name);
  await page.getByRole('button', { name: sight.name }).first().click();
  await capturePlanner('place-card');

  await pressButton(page, t('planner.useAs.destination'));
  await capturePlanner('destination-only');

  await selectPlanMode(page, t, 'sight');
  await capturePlanner('sight-mode');

  await showPositions(page, [sight]);
  await longPressMap(page, { lat: sight.lat, lon: sight.lon + 0.003 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await captureScreenshot('planner-rejection');
});

test('searched address', async ({ page, t, capturePlanner }) => {
  await openPlanner(page, t);
  await pressButton(page, t('planner.search.placeholder'));
  await searchFor(page, t, 'Fliederstraße');
  await page.getByRole('button', { name: 'Fliederstraße' }).first().click();
  await capturePlanner('address-card');
});

test('door-to-door route and its failures', async ({ page, api, t, capturePlanner }) => {
  const selectRoutingMode = (mode: 'beautiful' | 'convenient' | 'shortest') =>
    page.getByRole('radio', { name: t(`route.routingMode.${mode}`) }).dispatchEvent('click');
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 2));
  await waitForRoute(page, () => selectRoutingMode('shortest'));
  await showWholeRoute(page, t);
  await capturePlanner('shortest');

  await selectPlanMode(page, t, 'sight');
  await capturePlanner('switch-mode');

  await pressButton(page, t('common.cancel'));
  await page.route('**/route', request => request.abort());
  await selectRoutingMode('convenient');
  await expect(page.getByText(t('planner.failure.notUpdated'))).toBeVisible();
  await capturePlanner('update-failed');

  await page.route('**/route', request =>
    request.fulfill({ status: 404, json: { code: 'no_route' } }),
  );
  await selectRoutingMode('beautiful');
  await expect(page.getByText(t('errors.no_route'))).toBeVisible();
  await capturePlanner('no-route');

  await page.route('**/route', () => {});
  await selectRoutingMode('shortest');
  await capturePlanner('loading');

  await page.unroute('**/route');
  await page.context().setOffline(true);
  await selectRoutingMode('convenient');
  await expect(page.getByText(t('planner.failure.notUpdated'))).toBeVisible();
  await capturePlanner('offline');
});

test('loop suggestions', async ({ page, api, t, capturePlanner }) => {
  const [start] = await findCentralNodes(api, 1);
  await openPlanner(page, t);
  await page.getByRole('button', { name: t('planner.loop.suggest') }).dispatchEvent('click');
  await capturePlanner('loop-start');

  const request = interceptRequest(page, /\/route\/loops/);
  await showPositions(page, [start]);
  await pressMap(page, start);
  await capturePlanner('loop-loading');

  await (await request).abort();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capturePlanner('loop-failed');

  await pressButton(page, t('common.retry'));
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capturePlanner('loop-options');

  await page.route('**/route/loops', request => request.fulfill({ json: { items: [] } }), {
    times: 1,
  });
  await pressButton(page, t('planner.loop.longer'));
  await expect(page.getByText(t('planner.loop.none'))).toBeVisible();
  await capturePlanner('loop-none');

  await pressButton(page, t('planner.loop.shorter'));
  await pressButton(page, t('planner.loop.adopt'));
  await capturePlanner('loop-adopted');
});

test('server unreachable', async ({ page, t, captureScreenshot }) => {
  const request = interceptRequest(page, /\/region$/);
  await page.goto('/');
  await page.getByRole('tab', { name: t('common.tabs.planner') }).click();
  await captureScreenshot('planner-opening');

  await (await request).abort();
  await expect(page.getByRole('button', { name: t('common.retry') }).last()).toBeVisible();
  await captureScreenshot('planner-unreachable');
});
