import type { Page } from '@playwright/test';

import { createAccount, getButton, getField, signIn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { waitForMap } from '../support/map';
import { waitForCamera } from '../support/planner';
import { waitUntilLoaded } from '../support/screen';
import {
  createTour,
  getHeading,
  getTourCard,
  listTours,
  openMyTours,
  openTab,
  openTour,
  selectRating,
  selectTourAction,
  waitUntilStored,
} from '../support/tours';

const LONG_TITLE =
  'Donaudampfschifffahrtsgesellschaftsrunde past every mill, pond and bakery in town';

test.describe.configure({ timeout: 300_000 });

function scrollToHeading(page: Page, heading: string) {
  return getHeading(page, heading).evaluate(element => element.scrollIntoView({ block: 'center' }));
}

test('browsing', async ({ api, captureScreenshot, page, t }) => {
  const [official] = await listTours(api, 'official');
  await page.goto('/');
  await expect(getTourCard(page, official.title)).toBeVisible();
  await captureScreenshot('discover');
  for (const category of ['sight', 'communityTip'] as const) {
    await page.getByRole('checkbox', { name: t(`tours.discover.category.${category}`) }).click();
    await expect(page.getByRole('button').first()).toBeVisible();
    await captureScreenshot(`discover-${category}`);
  }

  await openTab(page, t, 'tours');
  await expect(getTourCard(page, official.title)).toBeVisible();
  await captureScreenshot('tours');
  await getButton(page, t('tours.list.city')).click();
  await captureScreenshot('tours-city');
  await getButton(page, t('common.close')).click();
  await page.getByRole('searchbox').fill('xyzzy');
  await expect(getHeading(page, t('tours.list.noMatch'))).toBeVisible();
  await captureScreenshot('tours-no-match');
  await getButton(page, t('tours.list.resetFilters')).click();

  await openTour(page, official.title);
  await waitForMap(page);
  await captureScreenshot('tour-detail');
  await scrollToHeading(page, t('route.followNumbers'));
  await captureScreenshot('tour-detail-nodes');
  await getButton(page, t('tours.experiences.add')).scrollIntoViewIfNeeded();
  await captureScreenshot('tour-detail-experiences');
  await getButton(page, t('tours.detail.expandMap')).click();
  await waitForMap(page);
  await captureScreenshot('tour-map');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('tours.experiences.showAll')).click();
  await waitUntilLoaded(page);
  await captureScreenshot('tour-experiences');
});

test('own tours', async ({ api, captureScreenshot, page, t }) => {
  const account = await createAccount(api);
  await signIn(page, t, account.email);
  await openMyTours(page, t);
  await expect(getHeading(page, t('tours.mine.empty.own'))).toBeVisible();
  await captureScreenshot('my-tours-empty');
  await page.getByRole('radio', { name: t('tours.mine.collection.favorites') }).click();
  await expect(getHeading(page, t('tours.mine.empty.favorites'))).toBeVisible();
  await captureScreenshot('my-tours-favorites-empty');
  await page.getByRole('radio', { name: t('tours.mine.collection.own') }).click();
  const other = await createTour(api, account, 'To the office');
  const { id, title, version } = await createTour(api, account, LONG_TITLE.slice(0, 80));
  await waitUntilStored(page, id);
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offlineNotice')).last()).toBeVisible();
  await captureScreenshot('my-tours-offline');
  await openTour(page, title);
  await waitForMap(page);
  await captureScreenshot('tour-detail-offline');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await openTab(page, t, 'tours');
  await expect(getHeading(page, t('common.offlineTitle'))).toBeVisible();
  await captureScreenshot('tours-offline');
  await getButton(page, t('tours.mine.title')).click();
  await page.context().setOffline(false);

  await openTour(page, title);
  await waitForMap(page);
  await captureScreenshot('tour-detail-own');
  await getButton(page, t('tours.experiences.add')).scrollIntoViewIfNeeded();
  await expect(page.getByText(title).filter({ visible: true })).toHaveCount(2);
  await captureScreenshot('tour-detail-no-experiences');
  await getButton(page, t('tours.detail.more')).click();
  await captureScreenshot('tour-menu');
  await page.getByRole('button', { name: t('tours.publication.publishHint') }).click();
  await expect(getButton(page, t('tours.publication.acceptAndPublish'))).toBeVisible();
  await waitForMap(page);
  await captureScreenshot('tour-publish');
  await getButton(page, t('common.back')).click();
  await selectTourAction(page, t, t('tours.detail.delete'));
  await captureScreenshot('tour-delete');
  await getButton(page, t('common.cancel')).click();

  await selectTourAction(page, t, t('tours.detail.editDetails'));
  const { headers } = account;
  await api.put(`/tours/${id}`, { headers, data: { version, title: 'Renamed at the desk' } });
  await getField(page, t('tours.form.title')).fill('Sunday loop');
  await getButton(page, t('tours.save.saveChanges')).click();
  await getButton(page, t('tours.save.replace')).scrollIntoViewIfNeeded();
  await captureScreenshot('tour-conflict');
  await getButton(page, t('tours.save.replace')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(t('tours.save.saved'))).not.toBeInViewport();
  await getButton(page, t('common.back')).click();

  await openTour(page, other.title);
  await api.delete(`/tours/${other.id}`, { headers });
  await expect(getHeading(page, t('tours.detail.unavailable'))).toBeVisible();
  await captureScreenshot('tour-detail-unavailable');
});

test('community', async ({ api, captureScreenshot, page, t }) => {
  const { title, ownerName: name } = (await listTours(api, 'community')).at(-1)!;
  await signIn(page, t, (await createAccount(api)).email);
  await openTab(page, t, 'tours');
  await page.getByRole('radio', { name: t('tours.list.kind.community') }).click();
  await page.getByRole('searchbox').fill(title);
  await openTour(page, title);

  await getButton(page, t('tours.experiences.add')).click();
  await selectRating(page, t, 4);
  await captureScreenshot('experience-sheet');
  await getButton(page, t('common.close')).click();
  await captureScreenshot('discard-changes');
  await getButton(page, t('tours.form.discard')).click();
  await selectTourAction(page, t, t('tours.moderation.report.tour'));
  await getButton(page, t('tours.moderation.send')).click();
  await captureScreenshot('tour-report');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('tours.detail.editInPlanner')).click();
  await waitForCamera(page);
  await captureScreenshot('planner-edit-tour');
  await getButton(page, t('common.save')).click();
  await captureScreenshot('tour-save');
  await getButton(page, t('common.close')).click();

  await openTab(page, t, 'tours');
  await openTour(page, title);
  await selectTourAction(page, t, t('tours.moderation.block', { name }));
  await openTab(page, t, 'profile');
  await page.getByRole('button', { name: t('tours.moderation.blockedRiders') }).click();
  await waitUntilLoaded(page);
  await captureScreenshot('blocked-riders');
  await getButton(page, t('tours.moderation.unblock')).click();
  await expect(getHeading(page, t('tours.moderation.empty'))).toBeVisible();
  await expect(page.getByText(t('tours.moderation.unblocked', { name }))).toBeInViewport({
    ratio: 1,
  });
  await captureScreenshot('blocked-riders-empty');
});
