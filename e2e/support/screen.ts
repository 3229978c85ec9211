import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Presses the first button whose name contains `name`. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function waitForSkeleton(page: Page): Promise<void> {
  return expect(page.getByRole('progressbar').first()).toBeVisible();
}

export function waitUntilLoaded(page: Page): Promise<void> {
  return expect(page.getByRole('progressbar')).toHaveCount(0);
}

export function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() =>
    document.querySelectorAll('div').forEach(element => {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }),
  );
}
