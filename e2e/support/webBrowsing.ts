import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import type { Route } from '@spokeway/core/api/generated';

import { getButton } from './account';
import { API_URL } from './environment';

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
