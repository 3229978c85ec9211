import { createAccount, getButton, getField } from '../support/account';
import { expect, test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { findCentralNodes, waitForCamera, waitForRoute } from '../support/planner';
import { createTour, renameTour } from '../support/tours';
import {
  getWaypoints,
  openPlan,
  openSignedIn,
  rightClickMap,
  submitWebSignIn,
} from '../support/web';
import { simulateClosure } from '../support/webBrowsing';

const ROUND_TRIP = { planMode: 'node', roundTrip: true } as const;

test('empty plan, search and loops', async ({ api, captureScreenshot, page, t }) => {
  const [node] = await findCentralNodes(api, 1);
  await page.goto('/');
  await waitForMap(page);
  await captureScreenshot('planner-empty');

  await page.getByRole('combobox').fill('qqqqqq');
  await expect(page.getByText(t('planner.search.noMatch'))).toBeVisible();
  await captureScreenshot('planner-search-no-match');
  await page.getByRole('combobox').fill(node.city);
  await expect(page.getByRole('option').first()).toBeVisible();
  await captureScreenshot('planner-search');

  await page.keyboard.press('Enter');
  await expect(getWaypoints(page, t)).toHaveCount(1);
  await waitForCamera(page);
  await captureScreenshot('planner-start-only');

  await getButton(page, t('planner.loop.suggest')).click();
  await expect(getButton(page, t('planner.loop.adopt'))).toBeEnabled();
  await waitForCamera(page);
  await captureScreenshot('planner-loops');
});

test('route, menus and Save', async ({ api, captureScreenshot, page, t }) => {
  const nodes = await findCentralNodes(api, 4);
  await openPlan(page, nodes, ROUND_TRIP);
  await captureScreenshot('planner-route');

  await rightClickMap(page, nodes[1]);
  await captureScreenshot('planner-waypoint-menu');
  await page.keyboard.press('Escape');
  await rightClickMap(page, { lat: nodes[0].lat + 0.008, lon: nodes[0].lon + 0.008 });
  await getButton(page, t('planner.mapStyle.title')).focus();
  await captureScreenshot('planner-point-menu');
  await page.keyboard.press('Escape');
  await page.getByRole('slider').hover();
  await captureScreenshot('planner-chart-cursor');
  await getButton(page, t('planner.mapStyle.title')).click();
  await captureScreenshot('planner-layers');
  await page.keyboard.press('Escape');

  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshot('planner-sign-in');
  await submitWebSignIn(page, t, (await createAccount(api)).email);
  await expect(getField(page, t('tours.form.title'))).toBeVisible();
  await captureScreenshot('planner-save');
});

test('failures', async ({ api, captureScreenshot, page, t }) => {
  await openPlan(page, await findCentralNodes(api, 2));
  await page.route('**/route', route => route.abort());
  await page.getByRole('radio', { name: t('route.routingMode.shortest') }).click();
  await page.getByText(t('planner.failure.notUpdated')).hover();
  await captureScreenshot('planner-route-failed');

  await page.getByRole('radio', { name: t('planner.planMode.sight') }).click();
  await captureScreenshot('planner-switch-mode');
  await page.keyboard.press('Escape');

  await page.goto('/#w=broken');
  await expect(page.getByText(t('web.planner.invalidLink'))).toBeVisible();
  await captureScreenshot('planner-invalid-link');
});

test('save conflict', async ({ api, captureScreenshot, page, t }) => {
  const account = await createAccount(api);
  const tour = await createTour(api, account, 'Sunday round');
  await openSignedIn(page, t, account.email, `/tours/${tour.id}`);
  await getButton(page, t('tours.detail.editInPlanner')).click();
  await getButton(page, t('common.save')).click();
  await renameTour(api, account, tour, 'Sunday round with cake');

  await getButton(page, t('tours.save.saveChanges')).click();
  await expect(getButton(page, t('tours.save.replace'))).toBeVisible();
  await captureScreenshot('planner-save-conflict');
});

test('print view', async ({ api, captureScreenshot, page, t }, { project }) => {
  await page.goto('/print');
  await expect(page.getByText(t('web.print.noRoute'))).toBeVisible();
  await captureScreenshot('print-empty');

  const nodes = await findCentralNodes(api, 8);
  const route = await waitForRoute(page, () => openPlan(page, nodes, ROUND_TRIP));
  await simulateClosure(page, route, 'Bridge repairs');
  await getButton(page, t('web.print.print')).click();
  await expect(page.getByRole('article')).toBeVisible();
  await expect(getButton(page, t('web.print.print'))).toBeEnabled();
  await captureScreenshot('print');
  await page.pdf({ path: `screenshots/${project.name}/print.pdf`, format: 'A4' });
});
