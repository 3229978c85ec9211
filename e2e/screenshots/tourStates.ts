import type { Route } from '@playwright/test';

import { createAccount, getButton, signIn } from '../support/account';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { interceptRequest } from '../support/replies';
import { pressButton, scrollToEnd, waitForSkeleton, waitForText } from '../support/screen';
import {
  createTour,
  getTourCard,
  listTours,
  openMyTours,
  openTab,
  openTour,
  selectTourAction,
} from '../support/tours';

const FEED_URL = `${API_URL}/feed?*`;
const TOURS_URL = `${API_URL}/tours?*`;

const withholdReply = () => {};
const sendEmptyPage = (route: Route) => route.fulfill({ json: { items: [], nextCursor: null } });
const sendFailure = (route: Route) => route.fulfill({ status: 503 });

test('discover', async ({ captureScreenshot, context, page, t }) => {
  await page.route(FEED_URL, withholdReply);
  await page.goto('/');
  await waitForSkeleton(page);
  await captureScreenshot('discover-loading');

  await page.route(FEED_URL, sendEmptyPage);
  await page.reload();
  await waitForText(page, t('tours.discover.empty'));
  await captureScreenshot('discover-empty');

  await page.route(FEED_URL, sendFailure);
  await page.reload();
  await waitForText(page, t('common.errorTitle'));
  await captureScreenshot('discover-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await waitForText(page, t('tours.kind.official'));
  await context.setOffline(true);
  await waitForText(page, t('common.offlineNotice'));
  await captureScreenshot('discover-offline');
});

test('crash', async ({ captureScreenshot, page, t }) => {
  const itemWithoutShape = { id: 'item', category: 'officialRoute', tour: { id: 'tour' } };
  await page.route(FEED_URL, route => route.fulfill({ json: { items: [itemWithoutShape] } }));
  await page.goto('/');
  await waitForText(page, t('common.crashMessage'));
  await captureScreenshot('crash');
});

test('tour lists', async ({ captureScreenshot, page, t }) => {
  await page.route(TOURS_URL, withholdReply);
  await page.goto('/');
  await openTab(page, t, 'tours');
  await waitForSkeleton(page);
  await captureScreenshot('tours-loading');

  await page.route(TOURS_URL, sendEmptyPage);
  await page.getByRole('radio', { name: t('tours.list.kind.community') }).click();
  await waitForText(page, t('tours.list.empty'));
  await captureScreenshot('tours-empty');

  await page.route(TOURS_URL, sendFailure);
  await page.getByRole('radio', { name: t('tours.list.kind.tip') }).click();
  await waitForText(page, t('common.errorTitle'));
  await captureScreenshot('tours-error');

  await openMyTours(page, t);
  await waitForText(page, t('tours.mine.signedOut'));
  await captureScreenshot('my-tours-signed-out');
});

test('a next page that fails', async ({ api, captureScreenshot, page, t }) => {
  const items = (await listTours(api, 'official')).slice(0, 2);
  await page.route(TOURS_URL, route => route.fulfill({ json: { items, nextCursor: 'next' } }));
  await page.route(/\/tours\?.*cursor=next/, sendFailure);
  await page.goto('/');
  await openTab(page, t, 'tours');
  await expect(getTourCard(page, items[0].title)).toBeVisible();
  await scrollToEnd(page);
  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreenshot('tours-next-page-error');
});

test('tour detail', async ({ api, captureScreenshot, page, t }) => {
  const [{ id, title }] = await listTours(api, 'official');
  const url = `${API_URL}/tours/${id}`;
  const request = interceptRequest(page, url);
  await page.goto('/');
  await getTourCard(page, title).click();
  await waitForSkeleton(page);
  await captureScreenshot('tour-detail-loading');

  await sendFailure(await request);
  await waitForText(page, t('common.errorTitle'));
  await captureScreenshot('tour-detail-error');

  await page.unrouteAll();
  await page.route(`${url}/experiences?*`, sendFailure);
  await pressButton(page, t('common.retry'));
  await waitForText(page, t('errors.unknown'));
  await waitForText(page, t('tours.experiences.title'));
  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreenshot('tour-detail-experiences-error');
});

test('publication', async ({ api, captureScreenshot, page, t }) => {
  const account = await createAccount(api);
  const { title } = await createTour(api, account, 'Around the block');
  const request = interceptRequest(page, /\/publication\/preview/);
  await signIn(page, t, account.email);
  await openMyTours(page, t);
  await openTour(page, title);
  await selectTourAction(page, t, t('tours.publication.publishHint'));
  await waitForSkeleton(page);
  await captureScreenshot('tour-publish-loading');

  await (await request).fulfill({ status: 422, json: { code: 'too_short_to_publish' } });
  await waitForText(page, t('tours.publication.tooShort'));
  await captureScreenshot('tour-publish-too-short');
});
