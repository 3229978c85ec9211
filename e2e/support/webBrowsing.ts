import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import type { Route } from '@spokeway/core/api/generated';

import { getButton } from './account';
import { API_URL } from './environment';
import { expect } from './fixtures';

const DAY_MS = 24 * 3600 * 1000;

export function getCardLinks(page: Page): Locator {
  return page.getByRole('main').getByRole('listitem').getByRole('link');
}

export async function selectMenuItem(page: Page, menuLabel: string, itemLabel: string) {
  await getButton(page, menuLabel).click();
  await page.locator(':popover-open').getByRole('button', { name: itemLabel }).click();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Shows only `page` a closure in the middle of the route. Routing does not avoid it. */
export function simulateClosure(page: Page, { geometry }: Route, note: string) {
  const middleIndex = Math.floor(geometry.coordinates.length / 2);
  const closure = {
    id: randomUUID(),
    note,
    startsAt: new Date(Date.now() - DAY_MS),
    endsAt: new Date(Date.now() + DAY_MS),
    coordinates: geometry.coordinates.slice(middleIndex, middleIndex + 12),
    toleranceM: 5,
  };
  return page.route(`${API_URL}/closures`, async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [closure], nextCursor: null } }),
  );
}

/** Waits until nothing is loading, and checks that the page does not scroll sideways. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(
    await page.evaluate(() => document.documentElement.scrollWidth - innerWidth),
  ).toBeLessThanOrEqual(0);
}

export async function openPage(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await waitUntilLoaded(page);
}
