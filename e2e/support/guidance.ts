import type { Page } from '@playwright/test';
import type { Route } from '@spokeway/core/api/generated';
import { getPositionAt, measureLine } from '@spokeway/core/geometry/line';
import type { Position } from '@spokeway/core/geometry/position';
import { listProjections } from '@spokeway/core/guidance/projection';
import { createTrack, getBearingAfter } from '@spokeway/core/guidance/track';
import type { TFunction } from 'i18next';

import { offsetPosition } from '../../core/test/offsetPosition';
import { expect } from './fixtures';

type Line = Pick<Route, 'geometry'>;

const SEARCH_STEP_M = 25;
const OFFSET_TOLERANCE_M = 3;

/** Grants the location permission and moves the phone. The preview repeats the fix each second. */
export async function moveRiderTo(page: Page, { lat, lon }: Position, accuracyM = 5) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });
}

/** Guidance accepts a long jump with the second fix, so wait for its result on the screen. */
export function moveRiderAlong(page: Page, { geometry }: Line, distM: number): Promise<void> {
  return moveRiderTo(page, getPositionAt(measureLine(geometry.coordinates), distM));
}

/** The first position after `fromM` that is `offsetM` from every part of the route. */
export function findPositionBeside({ geometry }: Line, fromM: number, offsetM: number): Position {
  const track = createTrack({ geometry });
  const { line } = track;
  for (let distM = fromM; distM < line.lengthM; distM += SEARCH_STEP_M) {
    const radians = ((getBearingAfter(line, distM) + 90) * Math.PI) / 180;
    const position = offsetPosition(
      getPositionAt(line, distM),
      Math.sin(radians) * offsetM,
      Math.cos(radians) * offsetM,
    );
    const stretch = { startM: 0, endM: line.lengthM };
    if (listProjections(track, position, stretch, offsetM - OFFSET_TOLERANCE_M).length === 0) {
      return position;
    }
  }
  throw new Error(`No position after fromM=${fromM} is offsetM=${offsetM} from the route`);
}

/** Presses Navigate with the phone at the start of `route`, and waits until guidance tracks it. */
export async function startNavigation(page: Page, t: TFunction, route: Line): Promise<void> {
  await moveRiderAlong(page, route, 0);
  await page.getByRole('button', { name: t('guidance.navigate') }).click();
  await waitForTracking(page, t);
}

export async function waitForTracking(page: Page, t: TFunction): Promise<void> {
  const name = new RegExp(`${t('guidance.mute')}|${t('guidance.unmute')}`);
  await expect(page.getByRole('button', { name })).toBeVisible();
}

/** The completed share of the ride in percent. Use with `expect.poll`. */
export async function getRideProgress(page: Page, t: TFunction): Promise<number> {
  const bar = page.getByRole('progressbar', { name: t('guidance.progress') });
  return Number(await bar.getAttribute('aria-valuenow'));
}

export async function endRide(page: Page, t: TFunction): Promise<void> {
  const name = t('guidance.end.action');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
