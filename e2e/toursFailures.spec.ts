import { getButton, getField, signIn, submitSignIn } from './support/account';
import { test } from './support/fakeApi';
import { expect } from './support/fixtures';
import { getHeading, getTourCard, openTab, openTour, submitTourName } from './support/tours';

const CANNED_TITLE = 'Castle and lime trees';
const EMAIL = 'rider@spokeway.test';

test('a slow feed shows a skeleton, and then its tours', async ({ page, setFakeMode, t }) => {
  await setFakeMode({ mode: 'slow', pathPrefix: '/feed', delayS: 3 });

  await page.goto('/');

  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await expect(getTourCard(page, CANNED_TITLE)).toBeVisible();
});

test('Tours offers a retry while the server is down', async ({ page, setFakeMode, t }) => {
  await setFakeMode({ mode: 'down' });
  await page.goto('/');
  await openTab(page, t, 'tours');
  await expect(getHeading(page, t('common.errorTitle'))).toBeVisible();

  await setFakeMode({ mode: 'normal' });
  await getButton(page, t('common.retry')).click();

  await expect(getTourCard(page, CANNED_TITLE)).toBeVisible();
});

test.describe('Save', () => {
  test.beforeEach(async ({ page, t }) => {
    await signIn(page, t, EMAIL);
    await openTab(page, t, 'tours');
    await openTour(page, CANNED_TITLE);
    await getButton(page, t('tours.detail.editInPlanner')).click();
    await getButton(page, t('common.save')).click();
  });

  test('keeps the name while the server is down', async ({ page, setFakeMode, t }) => {
    await setFakeMode({ mode: 'down' });

    await submitTourName(page, t, 'Evening ride');

    await expect(page.getByRole('dialog').getByText(t('errors.unknown'))).toBeVisible();
    await expect(getField(page, t('tours.form.title'))).toHaveValue('Evening ride');
  });

  test('resumes after the sign-in that a 401 causes', async ({ page, setFakeMode, t }) => {
    await setFakeMode({ mode: 'unauthorized' });
    await submitTourName(page, t, 'Evening ride');
    await expect(page.getByText(t('account.reasons.save'))).toBeVisible();

    await setFakeMode({ mode: 'normal' });
    const saveRequest = page.waitForRequest(
      request => request.method() === 'POST' && request.url().endsWith('/tours'),
    );
    await submitSignIn(page, t, EMAIL);

    expect((await saveRequest).postDataJSON()).toMatchObject({ title: 'Evening ride' });
    await expect(getButton(page, t('tours.detail.more'))).toBeVisible();
  });
});
