import type { Locator, Page } from '@playwright/test';

import { getButton } from './account';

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
