import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { BoundingBox, Position } from '../geometry/position';
import type { MapContent, MapViewHandle, MapViewProps } from '../map/mapViewProps';
import {
  addSideClearance,
  getContentBox,
  isBoxUncovered,
  type MapViewport,
  type RestingCamera,
} from './planCamera';

const POINT_ZOOM = 13;
/** Lets the measurements of a sheet or panel that has just changed arrive before the camera moves. */
const LAYOUT_SETTLE_MS = 120;

export interface PlanCamera extends Required<
  Pick<MapViewProps, 'onCameraGesture' | 'onCameraIdle'>
> {
  /** False once the camera has left the plan, until the next `fitPlan`. */
  isFollowing: boolean;
  fitPlan(): void;
  /** Centres `position` and stops following the plan. */
  showPosition(position: Position): void;
  getCenter(): Position | undefined;
}

function isSinglePoint({ west, south, east, north }: BoundingBox): boolean {
  return west === east && south === north;
}

/**
 * Fits the plan whenever `focusKey` changes. In between it only zooms out to uncover the plan, and
 * not at all once the rider has moved the map, so that the next node to press stays in place.
 */
export function usePlanCamera(
  mapRef: RefObject<MapViewHandle | null>,
  content: MapContent,
  viewport: MapViewport,
  focusKey: string,
): PlanCamera {
  const { routeLine, alternativeLines, waypoints } = content;
  const box = useMemo(
    () => getContentBox({ routeLine, alternativeLines, waypoints }),
    [routeLine, alternativeLines, waypoints],
  );
  const hasRoute = routeLine !== undefined;
  const restingCamera = useRef<RestingCamera>(undefined);
  // `restingCamera` is out of date until the camera is idle again.
  const isFitting = useRef(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const previous = useRef({ focusKey: '', hasRoute });

  function fitPlan() {
    setIsFollowing(true);
    if (box && isSinglePoint(box)) {
      mapRef.current?.moveCamera({ center: { lat: box.north, lon: box.west }, zoom: POINT_ZOOM });
    } else if (box) {
      isFitting.current = true;
      mapRef.current?.fitBounds(addSideClearance(box, viewport));
    }
  }

  const followPlan = useEffectEvent(() => {
    const isFirstRoute = hasRoute && !previous.current.hasRoute;
    const isFocused = focusKey !== previous.current.focusKey;
    previous.current = { focusKey, hasRoute };
    const camera = isFitting.current ? undefined : restingCamera.current;
    const isCovered = box && (camera ? !isBoxUncovered(box, camera, viewport) : hasRoute);
    if (isFocused || (isCovered && (isFollowing || isFirstRoute))) {
      fitPlan();
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => followPlan(), LAYOUT_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [box, viewport, focusKey]);

  return {
    isFollowing,
    fitPlan,
    showPosition(center) {
      setIsFollowing(false);
      const zoom = Math.max(restingCamera.current?.zoom ?? 0, POINT_ZOOM);
      setTimeout(() => mapRef.current?.moveCamera({ center, zoom }), LAYOUT_SETTLE_MS);
    },
    getCenter: () => restingCamera.current?.center,
    onCameraGesture() {
      setIsFollowing(false);
    },
    onCameraIdle(camera) {
      isFitting.current = false;
      restingCamera.current = { ...camera, insets: viewport.insets };
    },
  };
}
