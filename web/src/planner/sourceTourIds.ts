/**
 * The saved tour that was being edited when each URL fragment was written. `sessionStorage` lasts
 * as long as the tab's history, so Back still finds the tour after a reload.
 */
const KEY_PREFIX = 'sourceTourId';

export function storeSourceTourId(fragment: string, tourId: string | undefined): void {
  if (tourId) {
    sessionStorage.setItem(KEY_PREFIX + fragment, tourId);
  } else {
    sessionStorage.removeItem(KEY_PREFIX + fragment);
  }
}

export function readSourceTourId(fragment: string): string | undefined {
  return sessionStorage.getItem(KEY_PREFIX + fragment) ?? undefined;
}
