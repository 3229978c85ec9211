import type { Tour } from '@spokeway/core/api/generated';

import {
  createAccount,
  deleteAccount,
  getButton,
  getField,
  signIn,
  submitSignIn,
} from './support/account';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { findCentralNodes, openPlanner, planRoute } from './support/planner';
import {
  createTour,
  getHeading,
  getTourCard,
  listOwnTours,
  listTours,
  openMyTours,
  openTab,
  openTour,
  selectRating,
  selectTourAction,
  submitTourName,
  waitUntilStored,
} from './support/tours';

test('acceptance 5: Save asks for sign-in, and the tour then appears in My tours', async ({
  api,
  page,
  t,
}) => {
  const { email } = await createAccount(api);
  await openPlanner(page, t);
  await planRoute(page, await findCentralNodes(api, 2));

  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('account.reasons.save'))).toBeVisible();
  await submitSignIn(page, t, email);
  await submitTourName(page, t, 'Evening ride');

  await expect(getHeading(page, 'Evening ride')).toBeVisible();
  await getButton(page, t('common.back')).click();
  await openMyTours(page, t);
  await expect(getTourCard(page, 'Evening ride')).toBeVisible();
});

test('acceptance 6: editing an official route saves a private copy', async ({ api, page, t }) => {
  const account = await createAccount(api);
  const [{ id, title }] = await listTours(api, 'official');
  const official: Tour = await (await api.get(`/tours/${id}`)).json();
  await signIn(page, t, account.email);
  await openTab(page, t, 'tours');
  await openTour(page, title);

  await getButton(page, t('tours.detail.editInPlanner')).click();
  await getButton(page, t('common.save')).click();
  await submitTourName(page, t, 'My version');

  await expect(getHeading(page, 'My version')).toBeVisible();
  const [card] = await listOwnTours(api, account);
  const copy = await (await api.get(`/tours/${card.id}`, { headers: account.headers })).json();
  expect(copy).toMatchObject({ kind: 'private', geometry: official.geometry });
  expect(await (await api.get(`/tours/${id}`)).json()).toMatchObject({
    kind: 'official',
    title,
    version: official.version,
    geometry: official.geometry,
  });
});

test('acceptance 12: deleting the account removes its tours from another device', async ({
  api,
  browser,
  page,
  t,
}) => {
  const account = await createAccount(api);
  await createTour(api, account, 'First tour');
  const { id } = await createTour(api, account, 'Second tour');
  const otherDevice = await browser.newContext();
  const otherPage = await otherDevice.newPage();
  await signIn(otherPage, t, account.email);
  await openMyTours(otherPage, t);
  await expect(getTourCard(otherPage, 'First tour')).toBeVisible();
  await waitUntilStored(otherPage, id);
  await signIn(page, t, account.email);

  await deleteAccount(page, t);

  await expect(getButton(page, t('account.signIn'))).toBeVisible();
  await expect(getHeading(otherPage, t('tours.mine.signedOut'))).toBeVisible();
  await expect(otherPage.getByText(/First tour|Second tour/)).toHaveCount(0);
  await expect
    .poll(() => otherPage.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('savedTours/');
  await otherDevice.close();
});

test('a tour saved on another device appears without a refresh', async ({ api, page, t }) => {
  const account = await createAccount(api);
  await signIn(page, t, account.email);
  await openMyTours(page, t);
  await expect(getHeading(page, t('tours.mine.empty.own'))).toBeVisible();

  await createTour(api, account, 'Planned at the desk');

  await expect(getTourCard(page, 'Planned at the desk')).toBeVisible();
});

test('own tours and favourites open after a restart without a connection', async ({
  api,
  page,
  t,
}) => {
  const account = await createAccount(api);
  const own = await createTour(api, account, 'Stored tour');
  const [favorite] = await listTours(api, 'official');
  await signIn(page, t, account.email);
  await openTab(page, t, 'tours');
  await getButton(page, t('tours.addFavorite', { title: favorite.title })).click();
  await waitUntilStored(page, own.id);
  await waitUntilStored(page, favorite.id);

  // The preview itself must still load, as an installed app would.
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await page.context().setOffline(true);
  await openMyTours(page, t);

  await expect(getTourCard(page, own.title)).toBeVisible();
  await page.getByRole('radio', { name: t('tours.mine.collection.favorites') }).click();
  await openTour(page, favorite.title);
  await expect(page.getByTestId('elevation-chart')).toBeVisible();
});

test('a published tour reaches another rider, who adds an experience', async ({
  api,
  browser,
  page,
  t,
}) => {
  const author = await createAccount(api, 'Kim Sommer');
  const { title } = await createTour(api, author, `Shared by ${author.email}`);
  await signIn(page, t, author.email);
  await openMyTours(page, t);
  await openTour(page, title);
  await selectTourAction(page, t, t('tours.publication.publish'));
  await getButton(page, t('tours.publication.acceptAndPublish')).click();
  await expect(page.getByText(t('tours.publication.published'))).toBeVisible();

  const otherDevice = await browser.newContext();
  const reader = await otherDevice.newPage();
  await signIn(reader, t, (await createAccount(api)).email);
  await openTab(reader, t, 'tours');
  await reader.getByRole('radio', { name: t('tours.list.kind.community') }).click();
  await reader.getByRole('searchbox').fill(title);
  await openTour(reader, title);
  await getButton(reader, t('tours.experiences.add')).click();
  await selectRating(reader, t, 4);
  await getField(reader, t('tours.form.text')).fill('Quiet all the way.');
  await getButton(reader, t('tours.experiences.acceptAndPost')).click();

  await expect(getButton(reader, t('tours.experiences.edit'))).toBeVisible();
  await expect(reader.getByText('Quiet all the way.')).toBeVisible();
  await expect(reader.getByRole('img', { name: '4.0 out of 5 stars' })).toBeVisible();
  await otherDevice.close();
});
