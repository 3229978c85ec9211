import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import type { NetworkNode } from '@spokeway/core/api/generated';
import type { Position } from '@spokeway/core/geometry/position';
import { EMPTY_PLAN, type Plan } from '@spokeway/core/planner/plan';
import { createWaypoint } from '@spokeway/core/planner/plannerSlice';
import { createNodePoint } from '@spokeway/core/planner/planPoints';
import type { TFunction } from 'i18next';

import { encodePlan } from '../../web/src/planner/planFragment';
import { getButton, getField, PASSWORD } from './account';
import { expect } from './fixtures';
import { projectToPage } from './map';
import { waitForCamera } from './planner';

export function getPlanFragment(nodes: NetworkNode[], settings: Partial<Plan> = {}): string {
  const waypoints = nodes.map(createNodePoint).map(createWaypoint);
  return encodePlan({ ...EMPTY_PLAN, ...settings, waypoints });
}

/** Opens the Planner through a link, and waits for the route and the camera. */
export async function openPlan(page: Page, nodes: NetworkNode[], settings?: Partial<Plan>) {
  await page.goto(`/${getPlanFragment(nodes, settings)}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await waitForCamera(page);
}

export function getWaypoints(page: Page, t: TFunction): Locator {
  return page.getByRole('list', { name: t('web.planner.waypoints') }).getByRole('listitem');
}

export async function rightClickMap(page: Page, position: Position): Promise<void> {
  const { x, y } = await projectToPage(page, position);
  await page.mouse.click(x, y, { button: 'right' });
}

export async function dragOnMap(page: Page, from: Position, to: Position): Promise<void> {
  const [start, end] = [await projectToPage(page, from), await projectToPage(page, to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 3 });
  await page.mouse.up();
}

/** Completes the sign-in form, which must be open. */
export async function submitWebSignIn(
  page: Page,
  t: TFunction,
  email: string,
  password = PASSWORD,
) {
  await getField(page, t('account.fields.email')).fill(email);
  await getField(page, t('account.fields.password')).fill(password);
  await page.keyboard.press('Enter');
  await expect(getButton(page, t('account.signIn'))).toHaveCount(0);
}

/** Opens `path` of the web client as a signed-in user. */
export async function openSignedIn(page: Page, t: TFunction, email: string, path: string) {
  await page.goto(path);
  await getButton(page, t('account.signIn')).first().click();
  await submitWebSignIn(page, t, email);
}

export async function listSeriousAxeFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
