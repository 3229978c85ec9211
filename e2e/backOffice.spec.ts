import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../dev/scripts/python';
import { createAccount, getButton, getField } from './support/account';
import {
  chooseFile,
  computeRoute,
  deleteClosures,
  deleteOfficialRoutes,
  findRemoteNodes,
  getLink,
  getMiddleStretch,
  openBackOffice,
  openTourOnPhone,
  publishClosedTour,
  saveForm,
  uploadGpx,
} from './support/backOffice';
import { API_URL, WEB_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { pressMap, showOnMap } from './support/map';
import { findCentralNodes } from './support/planner';
import { listTours } from './support/tours';
import { listSeriousAxeFindings, openPlan, openSignedIn } from './support/web';

const TITLE = 'Uploaded Heron Trail';
const NOTE = 'Bridge under repair';

test.use(WEB_OPTIONS);

test.afterEach(async ({ api }) => {
  await deleteOfficialRoutes(api, TITLE);
  await deleteClosures(api, NOTE);
});

test('an editor publishes a route from GPX, and a rider finds it under Official', async ({
  api,
  page,
  t,
}) => {
  const route = await computeRoute(api, await findCentralNodes(api, 3));
  await openBackOffice(page, t, 'tours/new');

  await uploadGpx(page, t, TITLE, route);
  await expect(getField(page, t('tours.form.title'))).toHaveValue(TITLE);
  await chooseFile(page, t('backOffice.photo.add'), 'cover.png', await page.screenshot());
  await getField(page, t('backOffice.photo.credit')).fill('A. Lens');
  await page.getByRole('switch', { name: t('backOffice.tours.published') }).check();
  expect(await listSeriousAxeFindings(page)).toEqual([]);
  await saveForm(page, t);

  await openTourOnPhone(page, t, TITLE);
  await expect(page.getByText(t('route.followNumbers'))).toBeAttached();
  await expect(page.locator('img[src*="/photos/"]').last()).not.toHaveJSProperty('naturalWidth', 0);
});

test('a closure drawn on the map changes a route', async ({ api, page, t }) => {
  const nodes = await findRemoteNodes(api);
  const openRoute = await computeRoute(api, nodes);
  const stretch = getMiddleStretch(openRoute);
  await openBackOffice(page, t, 'closures/new');

  await showOnMap(page, stretch[0]!, 16);
  await getButton(page, t('backOffice.map.placeAtCenter')).press('Enter');
  await pressMap(page, stretch[1]!);
  await getField(page, t('backOffice.closures.note')).fill(NOTE);
  expect(await listSeriousAxeFindings(page)).toEqual([]);
  await saveForm(page, t);

  await expect(getLink(page, NOTE)).toBeVisible();
  expect((await computeRoute(api, nodes)).geometry).not.toEqual(openRoute.geometry);
});

test('a tour across a closure warns in Tour Detail and when navigation starts', async ({
  api,
  context,
  page,
  t,
}) => {
  const [start] = (await publishClosedTour(api, TITLE, NOTE)).waypoints;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: start!.lat, longitude: start!.lon });
  const warning = page.getByText(NOTE).filter({ visible: true });

  await openTourOnPhone(page, t, TITLE);
  await expect(warning).toHaveCount(1);

  await getButton(page, t('guidance.navigate')).click();
  await expect(page.getByRole('heading', { name: TITLE })).toBeHidden();
  await expect(warning).toHaveCount(1);
});

test('a rider is refused by the back office and by every editor endpoint', async ({
  api,
  page,
  t,
}) => {
  const { email, headers } = await createAccount(api);
  const { paths } = JSON.parse(
    readFileSync(path.join(REPOSITORY_ROOT, 'server/openapi.json'), 'utf8'),
  );
  const requests = Object.keys(paths)
    .filter(url => url.startsWith('/back-office/'))
    .flatMap(url =>
      Object.keys(paths[url])
        .filter(key => key !== 'parameters')
        .map(method => ({ url, method })),
    );

  const responses = await Promise.all(
    requests.map(({ url, method }) => api.fetch(url, { method, headers })),
  );
  await openSignedIn(page, t, email, '/back-office');

  expect(new Set(responses.map(response => response.status()))).toEqual(new Set([403]));
  await expect(page.getByText(t('backOffice.riderMessage'))).toBeVisible();
});

test('a form asks before it discards changes', async ({ page, t }) => {
  await openBackOffice(page, t, 'sights/new');
  await getField(page, t('tours.form.title')).fill('Old Mill');

  await getLink(page, t('backOffice.sections.reports')).click();
  await getButton(page, t('common.cancel')).click();

  await expect(getField(page, t('tours.form.title'))).toHaveValue('Old Mill');
});

test('a form keeps its input when the session expires', async ({ page, t }) => {
  await openBackOffice(page, t, 'sights/new');
  await getField(page, t('tours.form.title')).fill('Old Mill');
  await getButton(page, t('backOffice.map.placeAtCenter')).click();
  await page.context().clearCookies();
  await page.route(`${API_URL}/**`, route =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer invalid' } }),
  );

  await getButton(page, t('common.save')).click();

  await expect(page.getByText(t('errors.unauthorized'))).toBeVisible();
  await expect(getField(page, t('tours.form.title'))).toHaveValue('Old Mill');
});

test('leaving the Planner asks before it discards a drawn change', async ({ api, page, t }) => {
  const [tour] = await listTours(api, 'official');
  await openBackOffice(page, t, `tours/${tour!.id}`);
  await getButton(page, t('backOffice.tours.draw')).click();
  await getButton(page, t('planner.reverse')).click();

  await getButton(page, t('common.back')).click();

  await expect(page.getByRole('dialog', { name: t('tours.form.discardTitle') })).toBeVisible();
});

test("drawing a route keeps the editor's own plan", async ({ api, page, t }) => {
  const [tour] = await listTours(api, 'official');
  await openPlan(page, await findCentralNodes(api, 2));
  const planUrl = page.url();
  await openBackOffice(page, t, `tours/${tour!.id}`);
  await getButton(page, t('backOffice.tours.draw')).click();
  await getButton(page, t('planner.reverse')).click();
  await getButton(page, t('backOffice.tours.useRoute')).click();

  await getLink(page, t('common.tabs.planner')).click();
  await getButton(page, t('tours.form.discard')).click();

  await expect(page).toHaveURL(planUrl);
});

test('an editor adds a node and then hides it', async ({ api, page, t }) => {
  const number = '987';
  const searchNodes = async () =>
    (await (await api.get('/geocode', { params: { q: number } })).json()).items;
  const [position] = getMiddleStretch(await computeRoute(api, await findRemoteNodes(api)));
  await openBackOffice(page, t, 'nodes/new');
  await showOnMap(page, position!, 16);
  await pressMap(page, position!);
  await getField(page, t('backOffice.nodes.number')).fill(number);
  await saveForm(page, t);
  expect(await searchNodes()).toHaveLength(1);

  await page
    .getByRole('listitem')
    .filter({ hasText: number })
    .filter({ hasText: t('backOffice.tags.edited') })
    .click();
  await page.getByRole('switch', { name: t('backOffice.form.hidden') }).check();
  await saveForm(page, t);

  expect(await searchNodes()).toEqual([]);
});

test('an editor adds a sight and then hides it', async ({ api, page, t }) => {
  const name = `Mill ${randomUUID().slice(0, 8)}`;
  const searchPlaces = async () =>
    (await (await api.get('/places', { params: { q: name } })).json()).items;
  await openBackOffice(page, t, 'sights/new');
  await showOnMap(page, (await findRemoteNodes(api))[0]!, 16);
  await getButton(page, t('backOffice.map.placeAtCenter')).click();
  await getField(page, t('tours.form.title')).fill(name);
  await page.keyboard.press('Enter');
  await getLink(page, name).click();
  expect(await searchPlaces()).toHaveLength(1);

  await page.getByRole('switch', { name: t('backOffice.form.hidden') }).check();
  await saveForm(page, t);

  expect(await searchPlaces()).toEqual([]);
});
