import {
  createAccount,
  deleteAccount,
  generateEmail,
  getButton,
  getField,
  openProfile,
  PASSWORD,
  readResetCode,
  signIn,
} from './support/account';
import { expect, test } from './support/fixtures';

test('a new account stays signed in after a restart', async ({ page, t }) => {
  await openProfile(page, t);
  await getButton(page, 'Create account').click();
  await getField(page, 'Name').fill('Kim');
  await getField(page, 'Email').fill(generateEmail());
  await getField(page, 'Password').fill(PASSWORD);
  await getField(page, 'Password').press('Enter');
  await expect(page.getByText('Kim', { exact: true })).toBeVisible();

  const profileResponse = page.waitForResponse('**/me');
  await openProfile(page, t);

  expect((await profileResponse).status()).toBe(200);
  await expect(page.getByText('Kim', { exact: true })).toBeVisible();
});

test('the emailed code resets the password and signs in', async ({ api, page, t }) => {
  const { email } = await createAccount(api);
  await openProfile(page, t);
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  await getField(page, 'New password').fill('another password');
  await getField(page, 'Code').fill(await readResetCode(api, email));
  await getButton(page, 'Save password').click();

  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('Apple login creates an account', async ({ page, t }) => {
  page.on('dialog', dialog => dialog.accept(generateEmail()));
  await openProfile(page, t);

  await getButton(page, 'Sign in with Apple').click();

  await expect(page.getByText('Signed in with Apple')).toBeVisible();
});

test('a change on another device appears without a refresh', async ({ api, page, t }) => {
  const { email, headers } = await createAccount(api);
  await signIn(page, t, email);

  await api.patch('/me', { headers, data: { displayName: 'Renamed' } });

  await expect(page.getByText('Renamed')).toBeVisible();
});

test('deleting the account signs out another device', async ({ api, browser, page, t }) => {
  const { email } = await createAccount(api);
  const otherDevice = await browser.newPage();
  await signIn(otherDevice, t, email);
  await signIn(page, t, email);

  await deleteAccount(page, t);

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(getButton(otherDevice, 'Create account')).toBeVisible();
  await expect(getButton(otherDevice, 'Sign out')).toBeHidden();
  await otherDevice.close();
});
