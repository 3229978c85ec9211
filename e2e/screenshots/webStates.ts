import { createAccount, getButton } from '../support/account';
import { openBackOffice } from '../support/backOffice';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { pressMap, waitForMap } from '../support/map';
import { findCentralNodes } from '../support/planner';
import { getHeading, listTours } from '../support/tours';
import { getPlanFragment, openPlan, openSignedIn } from '../support/web';

test('Planner while it loads, and without the server', async ({ captureScreenshot, page, t }) => {
  await page.route(`${API_URL}/**`, () => {});
  await page.goto('/');
  await expect(page.getByRole('combobox')).toBeVisible();
  await captureScreenshot('planner-loading');

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await expect(getHeading(page, t('web.map.failed'))).toBeVisible();
  await page.getByRole('combobox').fill('Station');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('planner-error');
});

test('a language that fails to load', async ({ captureScreenshot, page }) => {
  await page.route('**/webTables-*.js', route => route.abort());
  await page.goto('/');
  await expect(page.getByRole('heading')).toBeVisible();
  await captureScreenshot('language-failed');
});

test('Planner while a route loads', async ({ api, captureScreenshot, page }) => {
  await page.route(`${API_URL}/route`, () => {});
  await page.goto(`/${getPlanFragment(await findCentralNodes(api, 2))}`);
  await waitForMap(page);
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await captureScreenshot('planner-route-loading');
});

test('Planner offline', async ({ api, captureScreenshot, context, page, t }) => {
  await page.goto('/');
  await waitForMap(page);
  await Promise.all([page.waitForResponse(/planViews.*js/), page.getByRole('combobox').focus()]);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(page.getByText(t('planner.offline'))).toBeVisible();
  await captureScreenshot('planner-offline');

  for (const node of await findCentralNodes(api, 2)) {
    await pressMap(page, node);
  }
  await page.locator('[aria-busy]').getByText(t('planner.offline')).scrollIntoViewIfNeeded();
  await captureScreenshot('planner-offline-route');
});

test('Planner with many waypoints', async ({ api, captureScreenshot, page }) => {
  await openPlan(page, await findCentralNodes(api, 16), { planMode: 'node' });
  await captureScreenshot('planner-long-plan');
});

test('a browser without WebGL', async ({ api, captureScreenshot, page, t }) => {
  const [tour] = await listTours(api, 'official');
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto(`/tours/${tour.id}`);
  await expect(getHeading(page, t('web.map.unavailable'))).toBeVisible();
  await captureScreenshot('tour-without-map');
});

test('lists while they load and after a failure', async ({ api, captureScreenshot, page, t }) => {
  await page.route(`${API_URL}/me/tours*`, route => route.abort());
  await openSignedIn(page, t, (await createAccount(api)).email, '/my-tours');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreenshot('my-tours-error');

  await page.route(`${API_URL}/{tours,places}?*`, () => {});
  for (const section of ['tours', 'places']) {
    await page.goto(`/${section}`);
    await expect(page.getByRole('progressbar').getByRole('list')).toBeVisible();
    await captureScreenshot(`${section}-loading`);
  }
});

test('back office while it loads', async ({ captureScreenshot, page, t }) => {
  await page.route(`${API_URL}/back-office/tours*`, () => {});
  await openBackOffice(page, t, 'tours');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('back-office-loading');
});
