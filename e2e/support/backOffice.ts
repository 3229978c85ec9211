import type { APIRequestContext, Locator, Page } from '@playwright/test';
import type {
  EditorClosure,
  NetworkNode,
  Route,
  Session,
  Tour,
} from '@spokeway/core/api/generated';
import { getPositionAt, measureLine } from '@spokeway/core/geometry/line';
import { getDistanceM, type Position } from '@spokeway/core/geometry/position';
import { writeGpx } from '@spokeway/core/gpx/writeGpx';
import type { TFunction } from 'i18next';

import { getButton, type TestAccount } from './account';
import { PREVIEW_URL, WEB_URL } from './environment';
import { expect } from './fixtures';
import { openTab, openTour } from './tours';
import { submitWebSignIn } from './web';

/** The editor of the development seed. */
const EDITOR = { email: 'editor@spokeway.test', password: 'spokeway-dev' };
const DAY_MS = 24 * 3600 * 1000;

export async function signInEditorDevice(api: APIRequestContext): Promise<TestAccount> {
  const session: Session = await (await api.post('/auth/login', { data: EDITOR })).json();
  return { email: EDITOR.email, headers: { Authorization: `Bearer ${session.accessToken}` } };
}

/** `path` is relative to the back office. */
export async function openBackOffice(page: Page, t: TFunction, path: string): Promise<void> {
  await page.goto(`${WEB_URL}/back-office/${path}`);
  await getButton(page, t('account.signIn')).first().click();
  await submitWebSignIn(page, t, EDITOR.email, EDITOR.password);
  await expect(page.getByRole('navigation', { name: t('web.backOffice') })).toBeVisible();
}

export function getLink(page: Page, name: string): Locator {
  return page.getByRole('link', { name }).first();
}

export async function saveForm(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('common.save'))).toHaveCount(0);
}

export async function chooseFile(page: Page, label: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export function uploadGpx(page: Page, t: TFunction, title: string, route: Route): Promise<void> {
  return chooseFile(
    page,
    t('backOffice.tours.uploadGpx'),
    'route.gpx',
    Buffer.from(writeGpx(title, route)),
  );
}

export async function computeRoute(api: APIRequestContext, waypoints: Position[]): Promise<Route> {
  const data = { waypoints, planMode: 'door', routingMode: 'convenient' };
  return (await api.post('/route', { data })).json();
}

/** The two westernmost nodes: far from the center, where other specs route. */
export async function findRemoteNodes(api: APIRequestContext): Promise<NetworkNode[]> {
  const nodes: NetworkNode[] = (await (await api.get('/nodes')).json()).items;
  const west = nodes.toSorted((first, second) => first.lon - second.lon)[0]!;
  return nodes.toSorted((a, b) => getDistanceM(west, a) - getDistanceM(west, b)).slice(0, 2);
}

/** The ends of the 200 m around the middle of `route`. */
export function getMiddleStretch(route: Route): Position[] {
  const line = measureLine(route.geometry.coordinates);
  return [-100, 100].map(offsetM => getPositionAt(line, line.lengthM / 2 + offsetM));
}

export async function createClosure(
  api: APIRequestContext,
  { headers }: TestAccount,
  points: Position[],
  note: string,
  startsInDays = 0,
): Promise<EditorClosure> {
  const startsAtMs = Date.now() + startsInDays * DAY_MS;
  const [startsAt, endsAt] = [startsAtMs, startsAtMs + 14 * DAY_MS].map(ms => new Date(ms));
  const response = await api.post('/back-office/closures', {
    headers,
    data: { points, note, startsAt, endsAt },
  });
  await expect(response).toBeOK();
  return response.json();
}

/** Publishes an official route between the remote nodes, and closes its middle. */
export async function publishClosedTour(
  api: APIRequestContext,
  title: string,
  note: string,
): Promise<Tour> {
  const editor = await signInEditorDevice(api);
  const plan = {
    waypoints: await findRemoteNodes(api),
    planMode: 'door',
    routingMode: 'convenient',
  };
  const data = { kind: 'official', title, isPublished: true, plan };
  const tour: Tour = await (
    await api.post('/back-office/tours', { headers: editor.headers, data })
  ).json();
  await createClosure(api, editor, getMiddleStretch(tour), note);
  return tour;
}

/** Leaves the web client for an official route in the phone preview. */
export async function openTourOnPhone(page: Page, t: TFunction, title: string): Promise<void> {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(PREVIEW_URL);
  await openTab(page, t, 'tours');
  await openTour(page, title);
}

/** Deletes the closures whose note contains `text`. */
export async function deleteClosures(api: APIRequestContext, text: string): Promise<void> {
  const { headers } = await signInEditorDevice(api);
  const closures: EditorClosure[] = (
    await (await api.get('/back-office/closures', { headers })).json()
  ).items;
  for (const { id } of closures.filter(({ note }) => note.includes(text))) {
    await api.delete(`/back-office/closures/${id}`, { headers });
  }
}

/** Deletes the official routes whose title contains `q`. */
export async function deleteOfficialRoutes(api: APIRequestContext, q: string): Promise<void> {
  const { headers } = await signInEditorDevice(api);
  const response = await api.get('/back-office/tours', {
    headers,
    params: { kind: 'official', q },
  });
  for (const { id } of (await response.json()).items) {
    await api.delete(`/back-office/tours/${id}`, { headers });
  }
}
