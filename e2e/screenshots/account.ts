import {
  createAccount,
  getButton,
  getField,
  openProfile,
  PASSWORD,
  readResetCode,
  signIn,
  submitSignIn,
} from '../support/account';
import { expect, test } from '../support/fixtures';
import { pressButton, scrollToEnd, waitForText } from '../support/screen';

test('signed out', async ({ api, captureScreenshot, page, t }) => {
  const { email } = await createAccount(api);
  await openProfile(page, t);
  await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
  await captureScreenshot('profile-signed-out');

  await getButton(page, t('account.signIn')).click();
  await captureScreenshot('sign-in');
  await submitSignIn(page, t, email, 'incorrect');
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreenshot('sign-in-error');

  await getButton(page, t('account.register')).click();
  await captureScreenshot('register');
  await getButton(page, t('account.register')).click();
  await expect(page.getByText(t('account.fieldErrors.displayNameInvalid'))).toBeVisible();
  await captureScreenshot('register-error');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('account.forgotPassword')).click();
  await captureScreenshot('forgot-password');
  await getButton(page, t('account.sendCode')).click();
  await getField(page, t('account.fields.code')).fill('000000');
  await getField(page, t('account.fields.newPassword')).fill(PASSWORD);
  await getButton(page, t('account.savePassword')).click();
  await expect(page.getByText(t('errors.invalid_reset_code'))).toBeVisible();
  await captureScreenshot('new-password-error');
});

test('signed in', async ({ api, captureScreenshot, context, page, t }) => {
  const { email } = await createAccount(api);
  await signIn(page, t, email);
  await captureScreenshot('profile');
  await scrollToEnd(page);
  await captureScreenshot('profile-end');

  await getButton(page, t('account.editName')).click();
  await captureScreenshot('profile-edit-name');
  await getButton(page, t('common.close')).click();

  await page.getByRole('button', { name: t('account.defaultMapStyle') }).click();
  await captureScreenshot('profile-map-style');
  await getButton(page, t('common.close')).click();

  await context.setOffline(true);
  await getButton(page, t('account.deleteAccount')).click();
  await captureScreenshot('delete-account');
  await getButton(page, t('account.deleteConfirm')).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await captureScreenshot('delete-account-offline');
});

test('session expired', async ({ api, captureScreenshot, page, t }) => {
  const { email } = await createAccount(api);
  await signIn(page, t, email);

  await api.post('/auth/password-reset', { data: { email } });
  const code = await readResetCode(api, email);
  await api.post('/auth/password-reset/confirm', { data: { email, code, password: PASSWORD } });

  const messages = page.getByText(t('account.sessionExpired'));
  await expect(messages).toHaveCount(2);
  await expect(messages.last()).toBeInViewport({ ratio: 1 });
  await captureScreenshot('profile-session-expired');

  await expect(messages.last()).not.toBeInViewport();
  await pressButton(page, t('tours.mine.title'));
  await waitForText(page, t('tours.mine.empty.own'));
  await captureScreenshot('my-tours-session-expired');
});

test('about', async ({ captureScreenshot, page, t }) => {
  await openProfile(page, t);
  await pressButton(page, t('about.title'));
  await waitForText(page, t('about.contact'));
  await captureScreenshot('about');
  await scrollToEnd(page);
  await captureScreenshot('about-end');

  await pressButton(page, t('about.libraries'));
  await waitForText(page, 'Comfortaa');
  await captureScreenshot('about-licenses');
  await pressButton(page, '@babel/runtime');
  await waitForText(page, 'Permission is hereby granted');
  await captureScreenshot('about-license-text');
});

test('offline', async ({ captureScreenshot, context, page, t }) => {
  await page.route(/\/(config|region)$/, route => route.abort());
  await openProfile(page, t);
  await context.setOffline(true);
  await waitForText(page, t('common.offlineNotice'));
  await captureScreenshot('profile-offline');

  await pressButton(page, t('about.title'));
  await waitForText(page, t('errors.network_error'));
  await captureScreenshot('about-offline');
});
