import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Locator, Page } from '@playwright/test';
import type { Session } from '@spokeway/core/api/generated';
import type { TFunction } from 'i18next';

import { expect } from './fixtures';

export const PASSWORD = 'a long test password';

export interface TestAccount {
  email: string;
  /** Authenticates `api` calls as this user, from another device. */
  headers: { Authorization: string };
}

export function generateEmail(): string {
  return `alex.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(
  api: APIRequestContext,
  displayName = 'Alex Winter',
): Promise<TestAccount> {
  const email = generateEmail();
  const response = await api.post('/auth/register', {
    data: { email, password: PASSWORD, displayName },
  });
  const session: Session = await response.json();
  return { email, headers: { Authorization: `Bearer ${session.accessToken}` } };
}

export async function readResetCode(api: APIRequestContext, email: string): Promise<string> {
  const [message] = await (await api.get('/dev/mail', { params: { to: email } })).json();
  return message.body.match(/\d{6}/)[0];
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openProfile(page: Page, t: TFunction): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
}

/** Completes the sign-in screen, which must be open. */
export async function submitSignIn(page: Page, t: TFunction, email: string, password = PASSWORD) {
  await getField(page, t('account.fields.email')).fill(email);
  await getField(page, t('account.fields.password')).fill(password);
  await getButton(page, t('account.signIn')).click();
}

/** Loads the app, signs in and stays on Profile. */
export async function signIn(page: Page, t: TFunction, email: string): Promise<void> {
  await openProfile(page, t);
  await getButton(page, t('account.signIn')).click();
  await submitSignIn(page, t, email);
  await expect(getButton(page, t('account.editName'))).toBeVisible();
}

/** Starts on Profile. */
export async function deleteAccount(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('account.deleteAccount')).click();
  await getButton(page, t('account.deleteConfirm')).click();
}
