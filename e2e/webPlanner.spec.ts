import { readFile } from 'node:fs/promises';

import { getPositionAt, measureLine } from '@spokeway/core/geometry/line';

import { getButton } from './support/account';
import { WEB_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { pressMap, waitForMap } from './support/map';
import { findCentralNodes, showPositions, waitForCamera, waitForRoute } from './support/planner';
import {
  dragOnMap,
  getPlanFragment,
  getWaypoints,
  listSeriousAxeFindings,
  openPlan,
  rightClickMap,
} from './support/web';

test.use({ ...WEB_OPTIONS, viewport: { width: 1000, height: 700 } });

test('a click and a right click plan a route', async ({ api, page, t }) => {
  const [start, destination] = await findCentralNodes(api, 2);
  await page.goto('/');
  await showPositions(page, [start, destination]);

  await pressMap(page, destination);
  await rightClickMap(page, start);
  await getButton(page, t('planner.useAs.start')).click();

  await expect(getWaypoints(page, t)).toContainText([`${start.number}`, `${destination.number}`]);
  await expect(page.getByRole('slider')).toBeVisible();
});

test('dragging the line inserts a stopover, and dragging that moves it', async ({ api, page }) => {
  const [start, destination, first, second] = await findCentralNodes(api, 4);
  const route = await waitForRoute(page, () =>
    openPlan(page, [start, destination], { planMode: 'node' }),
  );
  const line = measureLine(route.geometry.coordinates);
  await showPositions(page, [start, destination, first, second]);

  const inserted = await waitForRoute(page, () =>
    dragOnMap(page, getPositionAt(line, line.lengthM / 2), first),
  );
  await waitForCamera(page);
  const moved = await waitForRoute(page, () => dragOnMap(page, first, second));

  expect([inserted, moved].map(({ waypoints }) => waypoints.map(({ nodeId }) => nodeId))).toEqual([
    [start.id, first.id, destination.id],
    [start.id, second.id, destination.id],
  ]);
});

test('the keyboard reorders waypoints and undoes that', async ({ api, page, t }) => {
  const nodes = await findCentralNodes(api, 3);
  const [first, second, third] = nodes.map(({ number }) => t('common.node', { number }));
  const waitForPosition = (position: number) =>
    page.getByText(t('web.planner.reorderPosition', { name: third, position, total: 3 })).waitFor();
  await openPlan(page, nodes);

  await getButton(page, t('web.planner.reorder', { name: third })).press('Space');
  await waitForPosition(3);
  await page.keyboard.press('ArrowUp');
  await waitForPosition(2);
  await page.keyboard.press('Space');
  await expect(getWaypoints(page, t)).toContainText([first, third, second]);

  await page.keyboard.press('Control+z');
  await expect(getWaypoints(page, t)).toContainText([first, second, third]);
});

test('the mouse reorders waypoints', async ({ api, page, t }) => {
  const nodes = await findCentralNodes(api, 3);
  const [first, second, third] = nodes.map(({ number }) => t('common.node', { number }));
  const getHandle = (name: string) => getButton(page, t('web.planner.reorder', { name }));
  await openPlan(page, nodes);
  const target = (await getHandle(first).boundingBox())!;

  await getHandle(third).hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y + target.height / 2, { steps: 3 });
  await page
    .getByText(t('web.planner.reorderPosition', { name: third, position: 1, total: 3 }))
    .waitFor();
  await page.mouse.up();

  await expect(getWaypoints(page, t)).toContainText([third, first, second]);
});

test('Enter selects the first search result, also before it arrives', async ({ api, page, t }) => {
  const [{ number }] = await findCentralNodes(api, 1);
  await page.route('**/geocode?*', async route => {
    await page.keyboard.press('Enter');
    await route.continue();
  });
  await page.goto('/');

  await page.getByRole('combobox').fill(String(number));

  await expect(getWaypoints(page, t)).toContainText([t('common.node', { number })]);
});

test('in node mode, a typed number is appended to a complete plan', async ({ api, page, t }) => {
  const nodes = await findCentralNodes(api, 3);
  const { number } = nodes.pop()!;
  await openPlan(page, nodes, { planMode: 'node' });

  await page.getByRole('combobox').fill(String(number));
  await page.keyboard.press('Enter');

  await expect(getWaypoints(page, t).nth(2)).toContainText(t('common.node', { number }));
});

test('Enter on the focused map offers its center as a waypoint', async ({ page, t }) => {
  await page.goto('/');
  await waitForMap(page);

  await page.locator('canvas').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(getWaypoints(page, t)).toContainText([t('planner.role.start')]);
  await expect(page.locator('canvas')).toBeFocused();
});

test('the URL follows the plan through back, forward and reload', async ({ api, page, t }) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlan(page, nodes);

  await getButton(page, t('planner.clear')).click();
  await expect(page).toHaveURL('/');
  await page.goBack();
  await getWaypoints(page, t).last().getByRole('button').last().click();
  await expect(page).toHaveURL(`/${getPlanFragment(nodes.slice(0, 2))}`);

  await page.goBack();
  await expect(getWaypoints(page, t)).toHaveCount(3);
  await page.goForward();
  await page.reload();
  await expect(getWaypoints(page, t)).toHaveCount(2);
});

test('a truncated link leaves the plan as it is', async ({ api, page, t }) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlan(page, nodes.slice(0, 2));

  await page.goto(`/${getPlanFragment(nodes).slice(0, -12)}`);

  await expect(page.getByText(t('web.planner.invalidLink'))).toBeVisible();
  await expect(page).toHaveURL(`/${getPlanFragment(nodes.slice(0, 2))}`);
});

test('markup in a shared label stays text in the map popup', async ({ page, t }) => {
  const label = '<img src=x><b>Home</b>';
  await page.goto(`/#w=0,0,,,,${encodeURIComponent(label)}&plan=door&routing=shortest`);

  await getWaypoints(page, t).getByText(label).click();

  await expect(page.getByRole('dialog').getByText(label)).toBeVisible();
});

test('Download GPX saves the route as a track', async ({ api, page, t }) => {
  await openPlan(page, await findCentralNodes(api, 2));

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, t('web.downloadGpx')).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/ km tour\.gpx$/);
  expect(await readFile(await download.path(), 'utf8')).toContain('<trkpt');
});

test('the Planner and the print view have no serious axe finding', async ({ api, page, t }) => {
  const nodes = await findCentralNodes(api, 3);
  await openPlan(page, nodes);
  await rightClickMap(page, nodes[0]);
  expect(await listSeriousAxeFindings(page)).toEqual([]);

  await getButton(page, t('web.print.print')).click();
  await expect(page.getByRole('article')).toBeVisible();
  expect(await listSeriousAxeFindings(page)).toEqual([]);
});

test('the figures stay in view beside a long list of waypoints', async ({ api, page, t }) => {
  await openPlan(page, await findCentralNodes(api, 12));

  await expect(page.getByText(t('route.distance'), { exact: true })).toBeInViewport();
});

test('a plan opens in a browser that blocks site data', async ({ api, page, t }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'sessionStorage', {
      get() {
        throw new DOMException('Access is denied for this document.', 'SecurityError');
      },
    }),
  );

  await openPlan(page, await findCentralNodes(api, 2));

  await expect(getWaypoints(page, t)).toHaveCount(2);
});
