import type { APIRequestContext, Locator, Page } from '@playwright/test';
import type { NetworkNode, Region, Route } from '@spokeway/core/api/generated';
import {
  getBoundingBox,
  getDistanceM,
  type Position,
  toCoordinate,
} from '@spokeway/core/geometry/position';
import { EMPTY_PLAN, type Plan, type PlanMode } from '@spokeway/core/planner/plan';
import { createNodePoint } from '@spokeway/core/planner/planPoints';
import type { TFunction } from 'i18next';

import { expect } from './fixtures';
import { longPressMap, waitForMap } from './map';

const MIN_NODE_SPACING_M = 2000;
const DRAG_START_DELAY_MS = 600;

/** The nodes nearest to the region's centre that are at least 2 km from each other. */
export async function findCentralNodes(api: APIRequestContext, nodeCount: number) {
  const { boundingBox: box }: Region = await (await api.get('/region')).json();
  const center = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const { items }: { items: NetworkNode[] } = await (await api.get('/nodes')).json();
  const nodes: NetworkNode[] = [];
  for (const node of items.sort((a, b) => getDistanceM(center, a) - getDistanceM(center, b))) {
    if (nodes.every(other => getDistanceM(node, other) >= MIN_NODE_SPACING_M)) {
      nodes.push(node);
    }
  }
  return nodes.slice(0, nodeCount);
}

export async function openPlanner(page: Page, t: TFunction): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name: t('common.tabs.planner') }).click();
  await waitForMap(page);
}

/** Opens the Planner with a stored plan through `nodes`, which is quicker than pressing each. */
export async function openNodePlan(page: Page, t: TFunction, nodes: NetworkNode[]): Promise<void> {
  const waypoints = nodes.map(node => ({ ...createNodePoint(node), key: node.id }));
  const plan: Plan = { ...EMPTY_PLAN, planMode: 'node', waypoints };
  await page.addInitScript(
    state => localStorage.setItem('persist:planner', state),
    JSON.stringify({ plan: JSON.stringify(plan) }),
  );
  await waitForRoute(page, () => openPlanner(page, t));
  await waitForCamera(page);
}

/** Picks up the row at `index`, and holds it at the bottom of the sheet. */
export async function holdWaypointAtBottom(page: Page, t: TFunction, index: number) {
  const handle = page.getByTestId('drag-handle').nth(index);
  await handle.hover();
  const { x, width } = (await handle.boundingBox())!;
  const { y } = (await page.getByRole('button', { name: t('guidance.navigate') }).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(x + width / 2, y, { steps: 12 });
}

/** Moves the map so that no sheet or control covers `positions`, even once there is a route. */
export async function showPositions(page: Page, positions: Position[]): Promise<void> {
  const map = await waitForMap(page);
  await map.evaluate(
    (map, { west, south, east, north }) => {
      const height = map.getContainer().clientHeight;
      // With large text, the phone's sheet can cover more than half of the map.
      const handle = document.querySelector('[data-testid=plan-sheet-handle]');
      const sheetTop = handle?.getBoundingClientRect().top;
      const bottom = Math.max(height * 0.5, height - (sheetTop ?? height) + 24);
      const padding = { top: height * 0.3, bottom, left: 84, right: 84 };
      map.fitBounds([west, south, east, north], { padding, maxZoom: 14, duration: 0 });
    },
    getBoundingBox(positions.map(toCoordinate)),
  );
  await simulatePan(page);
}

/** After a pan by the rider, the camera no longer follows the plan between two presses. */
export async function simulatePan(page: Page): Promise<void> {
  const map = await waitForMap(page);
  await map.evaluate(map => void map.fire('movestart', { originalEvent: new MouseEvent('move') }));
}

/** Runs `action` and returns the reply to the route request that it causes. */
export async function waitForRoute(page: Page, action: () => Promise<unknown>): Promise<Route> {
  const reply = page.waitForResponse(
    response => response.request().method() === 'POST' && response.url().endsWith('/route'),
  );
  await action();
  return (await reply).json();
}

/** Long-presses each position and returns the route through all of them. */
export async function planRoute(page: Page, positions: Position[]): Promise<Route> {
  let route!: Route;
  for (const [index, position] of positions.entries()) {
    await showPositions(page, positions);
    if (index === 0) {
      await longPressMap(page, position);
      await expect(getWaypointRows(page)).toHaveCount(1);
    } else {
      route = await waitForRoute(page, () => longPressMap(page, position));
      await expect(page.getByTestId('elevation-chart')).toBeVisible();
      await waitForCamera(page);
    }
  }
  return route;
}

/** Waits until the sheet and the map have both been still for longer than the camera's delay. */
export async function waitForCamera(page: Page): Promise<void> {
  let previousState = '';
  const readState = async () => {
    const map = await waitForMap(page);
    const sheetTop = await page.evaluate(
      () => document.querySelector('[aria-expanded]')?.getBoundingClientRect().top,
    );
    return `${sheetTop} ${await map.evaluate(map => map.getBounds().toString())}`;
  };
  await expect
    .poll(async () => previousState === (previousState = await readState()), { intervals: [300] })
    .toBe(true);
}

export function selectPlanMode(page: Page, t: TFunction, planMode: PlanMode): Promise<void> {
  return page.getByRole('checkbox', { name: t(`planner.planMode.${planMode}`) }).click();
}

export async function expandSheet(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('planner.showDetails') }).click();
  await waitForCamera(page);
}

export function getWaypointRows(page: Page): Locator {
  return page.getByTestId('waypoint');
}

export async function dragWaypoint(page: Page, from: number, to: number): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(from).hover();
  const target = (await handles.nth(to).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 3, { steps: 12 });
  await page.mouse.up();
}
