import type { APIRequestContext, Locator, Page } from '@playwright/test';
import type { Tour, TourCard } from '@spokeway/core/api/generated';
import type { TFunction } from 'i18next';

import { getButton, getField, type TestAccount } from './account';
import { expect } from './fixtures';
import { findCentralNodes } from './planner';

/** Saves a door-to-door tour from another device. */
export async function createTour(
  api: APIRequestContext,
  { headers }: TestAccount,
  title: string,
): Promise<Tour> {
  const waypoints = (await findCentralNodes(api, 3)).map(({ lat, lon }) => ({ lat, lon }));
  const data = { title, waypoints, planMode: 'door', routingMode: 'convenient' };
  const response = await api.post('/tours', { headers, data });
  await expect(response).toBeOK();
  return response.json();
}

/** Renames a tour from another device. */
export async function renameTour(
  api: APIRequestContext,
  { headers }: TestAccount,
  { id, description, version }: Tour,
  title: string,
): Promise<void> {
  const data = { title, description, version };
  await expect(await api.put(`/tours/${id}`, { headers, data })).toBeOK();
}

export async function listTours(api: APIRequestContext, kind: string): Promise<TourCard[]> {
  return (await (await api.get('/tours', { params: { kind } })).json()).items;
}

export async function listOwnTours(
  api: APIRequestContext,
  { headers }: TestAccount,
): Promise<TourCard[]> {
  const params = { collection: 'own' };
  return (await (await api.get('/me/tours', { headers, params })).json()).items;
}

export function openTab(
  page: Page,
  t: TFunction,
  tab: 'discover' | 'planner' | 'tours' | 'profile',
) {
  return page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
}

/** Starts on any tab. */
export async function openMyTours(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t, 'profile');
  await page.getByRole('button', { name: t('tours.mine.title') }).click();
}

export function getTourCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export async function openTour(page: Page, title: string): Promise<void> {
  await getTourCard(page, title).click();
  await expect(getHeading(page, title)).toBeVisible();
}

/** Starts on Tour Detail. */
export async function selectTourAction(page: Page, t: TFunction, label: string): Promise<void> {
  await getButton(page, t('tours.detail.more')).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** Completes the Save sheet, which must be open. */
export async function submitTourName(page: Page, t: TFunction, title: string): Promise<void> {
  await getField(page, t('tours.form.title')).fill(title);
  await getButton(page, t('tours.save.submit')).click();
}

export function selectRating(page: Page, t: TFunction, rating: number): Promise<void> {
  const stars = page.getByRole('slider', { name: t('tours.experiences.rating') });
  return stars
    .locator('[tabindex="0"]')
    .nth(rating - 1)
    .click();
}

export function waitUntilStored(page: Page, tourId: string) {
  return page.waitForFunction(key => localStorage.getItem(key), `savedTours/${tourId}/card`);
}
