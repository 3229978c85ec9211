import type { Position } from '@spokeway/core/geometry/position';
import type { OverlayId } from '@spokeway/core/map/overlay/overlayData';
import type { OverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import type { MapLibreMap, MapMouseEvent } from 'maplibre-gl';

import {
  findFeature,
  fromLngLat,
  MOVE_TOLERANCE_PX,
  PRIMARY_BUTTON,
  queryAround,
} from './gestures';
import type { WebMapViewProps } from './webMapViewProps';

const ROUTE_OVERLAY_ID: OverlayId = 'route';
const ROUTE_HIT_RADIUS_PX = 3;

type GetProps = () => WebMapViewProps;

export function handleContextMenu(map: MapLibreMap, getProps: GetProps): void {
  map.on('contextmenu', event =>
    getProps().onContextMenu?.(fromLngLat(event.lngLat), findFeature(map, event)),
  );
  map.getCanvas().addEventListener('keydown', event => {
    if (event.key === 'Enter') {
      // Otherwise the same key press would activate the button that receives the focus.
      event.preventDefault();
      const lngLat = map.getCenter();
      const feature = findFeature(map, { lngLat, point: map.project(lngLat) });
      getProps().onContextMenu?.(fromLngLat(lngLat), feature);
    }
  });
}

/** Sets the cursor over markers and the route line, and reports a drag of the line. */
export function handleMouse(map: MapLibreMap, store: OverlayStore, getProps: GetProps): void {
  let dragStart: MapMouseEvent | null = null;
  let hasHandle = false;

  function isOverRoute(event: MapMouseEvent): boolean {
    return (
      getProps().onRouteDrag !== undefined &&
      !findFeature(map, event) &&
      queryAround(map, event.point, ROUTE_HIT_RADIUS_PX, [ROUTE_OVERLAY_ID]).length > 0
    );
  }

  function showHandle(position: Position | null) {
    if (position || hasHandle) {
      hasHandle = position !== null;
      store.updateLiveContent({ highlight: position });
    }
  }

  function cancelDrag() {
    dragStart = null;
    showHandle(null);
  }

  map.on('mousedown', event => {
    if (event.originalEvent.button === PRIMARY_BUTTON && isOverRoute(event)) {
      // Keeps the map from panning.
      event.preventDefault();
      dragStart = event;
    }
  });
  map.on('mousemove', event => {
    if (!map.isMoving()) {
      const isOnLine = dragStart !== null || isOverRoute(event);
      showHandle(isOnLine ? fromLngLat(event.lngLat) : null);
      map.getCanvas().style.cursor = isOnLine ? 'move' : findFeature(map, event) ? 'pointer' : '';
    }
  });
  map.on('mouseup', event => {
    if (dragStart && event.point.dist(dragStart.point) >= MOVE_TOLERANCE_PX) {
      getProps().onRouteDrag?.(fromLngLat(dragStart.lngLat), fromLngLat(event.lngLat));
    }
    cancelDrag();
  });
  map.on('mouseout', cancelDrag);
}
