/**
 * The saved tour that was being edited when each URL fragment was written. `sessionStorage` lasts
 * as long as the tab's history, so Back still finds the tour after a reload. It throws in a browser
 * that blocks site data, where a plan that Back restores is then saved as a new tour.
 */
const KEY_PREFIX = 'sourceTourId';

export function storeSourceTourId(fragment: string, tourId: string | undefined): void {
  try {
    if (tourId) {
      sessionStorage.setItem(KEY_PREFIX + fragment, tourId);
    } else {
      sessionStorage.removeItem(KEY_PREFIX + fragment);
    }
  } catch {
    // `readSourceTourId` returns undefined for this fragment.
  }
}

export function readSourceTourId(fragment: string): string | undefined {
  try {
    return sessionStorage.getItem(KEY_PREFIX + fragment) ?? undefined;
  } catch {
    return undefined;
  }
}
