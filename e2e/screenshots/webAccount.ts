import { createAccount, generateEmail, getButton, getField } from '../support/account';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/web';

test('sign-in, registration and password reset', async ({ captureScreenshot, page, t }) => {
  await page.goto('/sign-in');
  await getField(page, t('account.fields.email')).fill(generateEmail());
  await getField(page, t('account.fields.password')).fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreenshot('sign-in-refused');

  await getButton(page, t('account.forgotPassword')).click();
  await captureScreenshot('reset-request');
  await getButton(page, t('account.sendCode')).click();
  await expect(getField(page, t('account.fields.code'))).toBeVisible();
  await captureScreenshot('reset-code');

  await page.goto('/register');
  await getButton(page, t('account.register')).click();
  await expect(page.getByText(t('account.fieldErrors.displayNameInvalid'))).toBeVisible();
  await captureScreenshot('register-invalid');
});

test('account and its deletion', async ({ api, captureScreenshot, page, t }) => {
  await page.goto('/account/delete');
  await expect(page.getByText(t('web.deletion.signIn'))).toBeVisible();
  await captureScreenshot('delete-account-signed-out');

  await openSignedIn(page, t, (await createAccount(api)).email, '/account');
  await getButton(page, t('web.accountMenu', { name: 'Alex Winter' })).click();
  await captureScreenshot('account');
  await page.keyboard.press('Escape');

  await page.getByRole('link', { name: t('account.deleteAccount') }).click();
  await getButton(page, t('account.deleteAccount')).click();
  await captureScreenshot('delete-account');
  await getButton(page, t('account.deleteConfirm')).click();
  await expect(page.getByText(t('account.deleted'))).toBeVisible();
  await captureScreenshot('account-deleted');
});

test('missing page, settings and a failed page', async ({ captureScreenshot, page, t }) => {
  await page.goto('/no-such-page');
  await getButton(page, t('account.settings')).click();
  await captureScreenshot('not-found');

  await page.route('**/AccountPage*', route => route.abort());
  await page.goto('/account');
  await expect(getButton(page, t('web.crash.reload'))).toBeVisible();
  await captureScreenshot('page-failed');
});

test('About and licences', async ({ captureScreenshot, page, t }) => {
  await page.goto('/about');
  await expect(page.getByText(t('about.operator'))).toBeVisible();
  await captureScreenshot('about');

  await page.getByRole('link', { name: t('about.libraries') }).click();
  await page.getByText('Comfortaa', { exact: true }).click();
  await captureScreenshot('licenses');

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.goto('/about');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreenshot('about-error');
});
