import type { JSHandle, Page } from '@playwright/test';
import type { Position } from '@spokeway/core/geometry/position';
import type { OverlayId } from '@spokeway/core/map/overlay/overlayData';
import type { MapLibreMap } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 800;

/** The newest visible map of the phone preview or the web client, once it is still and has drawn everything. */
export function waitForMap(page: Page): Promise<JSHandle<MapLibreMap>> {
  return page.waitForFunction(() => {
    const map = window.previewMaps?.filter(map => map.getContainer().checkVisibility()).at(-1);
    return map?.loaded() && !map.isMoving() ? map : undefined;
  }) as Promise<JSHandle<MapLibreMap>>;
}

/** Moves the camera so that `center` is in the middle of the map. */
export async function showOnMap(page: Page, center: Position, zoom: number): Promise<void> {
  const map = await waitForMap(page);
  await map.evaluate((map, camera) => void map.jumpTo(camera), { center, zoom });
  await waitForMap(page);
}

/** The page coordinates at which the map shows `position`. */
export async function projectToPage(page: Page, position: Position) {
  const map = await waitForMap(page);
  return map.evaluate((map, { lat, lon }) => {
    const { left, top } = map.getContainer().getBoundingClientRect();
    const { x, y } = map.project([lon, lat]);
    return { x: left + x, y: top + y };
  }, position);
}

export async function pressMap(page: Page, position: Position): Promise<void> {
  const { x, y } = await projectToPage(page, position);
  await page.mouse.click(x, y);
}

export async function longPressMap(page: Page, position: Position): Promise<void> {
  const { x, y } = await projectToPage(page, position);
  await page.mouse.move(x, y);
  await page.mouse.down();
  // A timer in the page fires after the map's own, however busy the page is.
  await page.evaluate(
    durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
  await page.mouse.up();
}

/** The properties of the features that an overlay draws in the viewport. Use with `expect.poll`. */
export async function getDrawnFeatures(page: Page, overlayId: OverlayId) {
  const map = await waitForMap(page);
  return map.evaluate(
    (map, source) =>
      map
        .queryRenderedFeatures()
        .filter(feature => feature.source === source)
        .map(feature => ({ ...feature.properties })),
    overlayId,
  );
}

/** The sorted texts of the badges that an overlay draws, such as `['41', 'A', 'B']`. */
export async function getDrawnBadges(page: Page, overlayId: OverlayId): Promise<string[]> {
  const features = await getDrawnFeatures(page, overlayId);
  return features.flatMap(({ text }) => text ?? []).sort();
}
