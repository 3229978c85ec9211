import {
  createAccount,
  generateEmail,
  getButton,
  getField,
  PASSWORD,
  readResetCode,
  signIn,
} from './support/account';
import { API_URL, PREVIEW_URL, WEB_OPTIONS } from './support/environment';
import { expect, test } from './support/fixtures';
import { startNavigation } from './support/guidance';
import { findCentralNodes } from './support/planner';
import { listOwnTours, openMyTours, openTour, submitTourName } from './support/tours';
import { listSeriousAxeFindings, openPlan, openSignedIn, submitWebSignIn } from './support/web';

test.use({ ...WEB_OPTIONS, viewport: { width: 1000, height: 700 } });

test('a tour saved on the web appears in the open phone app, which navigates it', async ({
  api,
  browser,
  page,
  t,
}) => {
  test.slow();
  const account = await createAccount(api);
  const viewport = { width: 390, height: 844 };
  const phone = await browser.newPage({ baseURL: PREVIEW_URL, viewport });
  await signIn(phone, t, account.email);
  await openMyTours(phone, t);
  await expect(phone.getByText(t('tours.mine.empty.own'))).toBeVisible();

  await openPlan(page, await findCentralNodes(api, 2));
  await getButton(page, t('common.save')).click();
  await submitWebSignIn(page, t, account.email);
  await submitTourName(page, t, 'Planned at the desk');
  await expect(page).toHaveURL(/\/tours\//);
  await page.close();

  await openTour(phone, 'Planned at the desk');
  const [{ id }] = await listOwnTours(api, account);
  const tour = await (await api.get(`/tours/${id}`, { headers: account.headers })).json();
  await startNavigation(phone, t, tour);
  await phone.close();
});

test('a session survives a reload, with no token that a script can read', async ({
  api,
  context,
  page,
  t,
}) => {
  await openSignedIn(page, t, (await createAccount(api)).email, '/account');

  const profileReply = page.waitForResponse(`${API_URL}/me`);
  const refreshReply = page.waitForResponse(`${API_URL}/auth/refresh`);
  await page.reload();

  expect(await (await refreshReply).json()).toMatchObject({ refreshToken: null });
  expect((await profileReply).status()).toBe(200);
  const { cookies, origins } = await context.storageState({ indexedDB: true });
  expect(cookies).toMatchObject([{ name: 'spokeway_refresh', httpOnly: true }]);
  // Every JWT starts with these characters.
  expect(JSON.stringify(origins)).not.toContain('eyJ');
});

test('the Content-Security-Policy blocks an inline script', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(page.addScriptTag({ content: 'document.title = "ran"' })).rejects.toThrow(
    /Content Security Policy/,
  );
});

test('a provider signs a new user in', async ({ page, t }) => {
  page.on('dialog', dialog => dialog.accept(generateEmail()));
  await page.goto('/account');

  await getButton(page, t('account.signIn')).first().click();
  await getButton(page, t('account.continueWith', { provider: 'Google' })).click();

  await expect(page.getByText(t('account.signedInWith', { provider: 'Google' }))).toBeVisible();
});

test('the mailed code resets the password', async ({ api, page, t }) => {
  const { email } = await createAccount(api);
  await page.goto('/reset-password');

  await getField(page, t('account.fields.email')).fill(email);
  await getButton(page, t('account.sendCode')).click();
  await getField(page, t('account.fields.newPassword')).fill('another long password');
  await getField(page, t('account.fields.code')).fill(await readResetCode(api, email));
  await page.keyboard.press('Enter');

  await expect(getButton(page, t('web.accountMenu', { name: 'Alex Winter' }))).toBeVisible();
});

test('the deletion page deletes the account', async ({ api, page, t }) => {
  const { email } = await createAccount(api);
  await openSignedIn(page, t, email, '/account/delete');

  await getButton(page, t('account.deleteAccount')).click();
  await getButton(page, t('account.deleteConfirm')).click();

  await expect(page.getByText(t('account.deleted'))).toBeVisible();
  const reply = await api.post('/auth/login', { data: { email, password: PASSWORD } });
  expect(reply.status()).toBe(401);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} account pages have no serious axe finding`, async ({ api, page, t }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/account');
    await getButton(page, t('account.signIn')).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await listSeriousAxeFindings(page)).toEqual([]);

    await submitWebSignIn(page, t, (await createAccount(api)).email);
    expect(await listSeriousAxeFindings(page)).toEqual([]);
  });
}
