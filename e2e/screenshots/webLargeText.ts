import type { Page } from '@playwright/test';

import { getButton } from '../support/account';
import { openBackOffice } from '../support/backOffice';
import { expect, test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { findCentralNodes } from '../support/planner';
import { listTours } from '../support/tours';
import { openPlan } from '../support/web';
import { openPage } from '../support/webBrowsing';

const ENLARGEMENTS = {
  /** Chrome's "Very large". */
  'large-font': async (page: Page) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  },
  /** A 1440 × 900 px window at 200 %. */
  zoom: (page: Page) => page.setViewportSize({ width: 720, height: 450 }),
};

test.describe.configure({ timeout: 300_000 });

for (const [name, enlargePage] of Object.entries(ENLARGEMENTS)) {
  test(name, async ({ api, captureScreenshot, page, t }) => {
    await enlargePage(page);
    await openPlan(page, await findCentralNodes(api, 3));
    await captureScreenshot(`${name}-planner`);
    await getButton(page, t('common.save')).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreenshot(`${name}-sign-in`);

    await openPage(page, '/discover');
    await captureScreenshot(`${name}-discover`);
    await openPage(page, '/tours');
    await getButton(page, t('account.settings')).click();
    await captureScreenshot(`${name}-tours`);

    const [tour] = await listTours(api, 'official');
    await openPage(page, `/tours/${tour.id}`);
    await waitForMap(page);
    await captureScreenshot(`${name}-tour-detail`);

    await openBackOffice(page, t, `tours/${tour.id}`);
    await waitForMap(page);
    await captureScreenshot(`${name}-back-office`);
  });
}
