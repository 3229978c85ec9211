import type { APIRequestContext, Locator, Page } from '@playwright/test';
import type { ListPlacesApiArg, PlaceListItem } from '@spokeway/core/api/generated';
import type { Position } from '@spokeway/core/geometry/position';
import type { TFunction } from 'i18next';

/** The highest ranked place that matches `filter`. */
export async function findPlace(
  api: APIRequestContext,
  filter: Pick<ListPlacesApiArg, 'category' | 'subcategory'>,
): Promise<PlaceListItem> {
  const reply = await api.get('/places', { params: { ...filter, limit: 1 } });
  return (await reply.json()).items[0];
}

export async function openPlaces(page: Page, t: TFunction): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name: t('common.tabs.places') }).click();
}

export function getPlaceCards(page: Page): Locator {
  return page.getByTestId('place').filter({ visible: true });
}

/** Searches the open Places tab for `place` and presses its card. */
export async function openPlace(page: Page, t: TFunction, place: PlaceListItem): Promise<void> {
  const typeName = t(`route.subcategory.${place.subcategory}`);
  const reply = page.waitForResponse(/\/places\?.*q=/);
  await page.getByRole('searchbox', { name: t('places.search') }).fill(place.name);
  await reply;
  await getPlaceCards(page)
    .filter({ has: page.getByText(place.name, { exact: true }), hasText: typeName })
    .first()
    .click();
}

export function getDepartureRows(page: Page): Locator {
  return page.getByTestId('departure').filter({ visible: true });
}

export async function allowLocation(page: Page, { lat, lon }: Position): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
}
