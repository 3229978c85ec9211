import type { Position } from '@spokeway/core/geometry/position';
import type { MapFeatureRef, MapViewProps } from '@spokeway/core/map/mapViewProps';
import type { OverlayId } from '@spokeway/core/map/overlay/overlayData';
import type { OverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import {
  findPressedFeature,
  HIT_BOX_PX,
  PRESSABLE_OVERLAY_IDS,
} from '@spokeway/core/map/overlay/pressedFeature';
import type { LngLat, MapLibreMap, MapMouseEvent, MapTouchEvent, Point } from 'maplibre-gl';

const LONG_PRESS_MS = 500;
export const MOVE_TOLERANCE_PX = 6;
export const PRIMARY_BUTTON = 0;

type PressEvent = MapMouseEvent | MapTouchEvent;

interface Press {
  start: PressEvent;
  /** Set when the press began on a draggable waypoint. */
  waypointIndex: number | null;
  draggedTo: Position | null;
  longPressTimer?: ReturnType<typeof setTimeout>;
}

export function fromLngLat({ lat, lng }: LngLat): Position {
  return { lat, lon: lng };
}

/** The features that `overlayIds` draw in a square around `point`. */
export function queryAround(
  map: MapLibreMap,
  { x, y }: Point,
  radiusPx: number,
  overlayIds: OverlayId[],
) {
  const layers = map
    .getLayersOrder()
    .filter(id => overlayIds.some(source => source === map.getLayer(id)?.source));
  return map.queryRenderedFeatures(
    [
      [x - radiusPx, y - radiusPx],
      [x + radiusPx, y + radiusPx],
    ],
    { layers },
  );
}

export function findFeature(
  map: MapLibreMap,
  { point, lngLat }: Pick<PressEvent, 'point' | 'lngLat'>,
): MapFeatureRef | null {
  const features = queryAround(map, point, HIT_BOX_PX / 2, PRESSABLE_OVERLAY_IDS);
  return findPressedFeature(features, fromLngLat(lngLat));
}

function getDurationMs(start: PressEvent, end: PressEvent): number {
  return end.originalEvent.timeStamp - start.originalEvent.timeStamp;
}

/** Reports presses, long presses and waypoint drags, from a mouse or a finger. */
export function handlePresses(
  map: MapLibreMap,
  store: OverlayStore,
  getProps: () => MapViewProps,
): void {
  let press: Press | null = null;
  let shouldIgnoreClick = false;

  function startPress(event: PressEvent) {
    cancelPress();
    shouldIgnoreClick = false;
    const feature = getProps().onWaypointMove ? findFeature(map, event) : null;
    const waypointIndex = feature?.kind === 'waypoint' ? feature.index : null;
    press = { start: event, waypointIndex, draggedTo: null };
    if (waypointIndex !== null) {
      // Keeps the map from panning.
      event.preventDefault();
    } else if (getProps().onLongPress) {
      press.longPressTimer = setTimeout(reportLongPress, LONG_PRESS_MS, event);
    }
  }

  function reportLongPress(start: PressEvent) {
    cancelPress();
    shouldIgnoreClick = true;
    getProps().onLongPress?.(fromLngLat(start.lngLat));
  }

  function movePress(event: PressEvent) {
    if (!press || (!press.draggedTo && event.point.dist(press.start.point) < MOVE_TOLERANCE_PX)) {
      return;
    }
    if (press.waypointIndex === null) {
      cancelPress();
      return;
    }
    press.draggedTo = fromLngLat(event.lngLat);
    store.updateLiveContent({
      draggedWaypoint: { index: press.waypointIndex, position: press.draggedTo },
    });
  }

  function endPress(event: PressEvent) {
    if (press?.draggedTo && press.waypointIndex !== null) {
      shouldIgnoreClick = true;
      getProps().onWaypointMove?.(press.waypointIndex, press.draggedTo);
    } else if (press?.longPressTimer && getDurationMs(press.start, event) >= LONG_PRESS_MS) {
      // A busy page handles the release before the overdue timer.
      reportLongPress(press.start);
    }
    cancelPress();
  }

  function cancelPress() {
    clearTimeout(press?.longPressTimer);
    if (press?.draggedTo) {
      store.updateLiveContent({ draggedWaypoint: null });
    }
    press = null;
  }

  map.on('mousedown', event => event.originalEvent.button === PRIMARY_BUTTON && startPress(event));
  map.on('touchstart', event => (event.points.length === 1 ? startPress(event) : cancelPress()));
  map.on('mousemove', movePress);
  map.on('touchmove', movePress);
  map.on('mouseup', endPress);
  map.on('touchend', event => {
    endPress(event);
    if (shouldIgnoreClick && event.originalEvent.cancelable) {
      // Otherwise the browser emulates a mouse press, which would count as a second press.
      event.originalEvent.preventDefault();
    }
  });
  map.on('mouseout', cancelPress);
  map.on('touchcancel', cancelPress);
  map.on('dragstart', cancelPress);
  map.on('remove', cancelPress);
  map.on('click', event => {
    if (!shouldIgnoreClick) {
      getProps().onPress?.(fromLngLat(event.lngLat), findFeature(map, event));
    }
  });
}
