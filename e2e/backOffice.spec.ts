import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Tour } from '@spokeway/core/api/generated';

import { REPOSITORY_ROOT } from '../dev/scripts/python';
import { createAccount, getButton, getField } from './support/account';
import {
  chooseFile,
  computeRoute,
  createClosure,
  deleteClosures,
  deleteOfficialRoutes,
  findRemoteNodes,
  getLink,
  getMiddleStretch,
  openBackOffice,
  saveForm,
  signInEditorDevice,
  uploadGpx,
} from './support/backOffice';
import { PREVIEW_URL, WEB_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { pressMap, showOnMap } from './support/map';
import { findCentralNodes } from './support/planner';
import { openTab, openTour } from './support/tours';
import { listSeriousAxeFindings, openSignedIn } from './support/web';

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

  await page.goto(PREVIEW_URL);
  await openTab(page, t, 'tours');
  await openTour(page, TITLE);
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
  const editor = await signInEditorDevice(api);
  const plan = {
    waypoints: await findRemoteNodes(api),
    planMode: 'door',
    routingMode: 'convenient',
  };
  const data = { kind: 'official', title: TITLE, isPublished: true, plan };
  const tour: Tour = await (
    await api.post('/back-office/tours', { headers: editor.headers, data })
  ).json();
  await createClosure(api, editor, getMiddleStretch(tour), NOTE);
  const [start] = plan.waypoints;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: start!.lat, longitude: start!.lon });
  const warning = page.getByText(NOTE).filter({ visible: true });

  await page.goto(PREVIEW_URL);
  await openTab(page, t, 'tours');
  await openTour(page, TITLE);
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
