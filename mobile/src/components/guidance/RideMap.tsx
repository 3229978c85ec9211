import { useIsFocused } from '@react-navigation/native';
import { selectIsInForeground } from '@spokeway/core/api/deviceSelectors';
import { useActiveClosureLines } from '@spokeway/core/closures/useRouteClosures';
import { getBoundingBox, toCoordinate } from '@spokeway/core/geometry/position';
import {
  selectActiveTrack,
  selectRide,
  selectRideOverview,
} from '@spokeway/core/guidance/guidanceSelectors';
import type { RideOverview } from '@spokeway/core/guidance/rideOverview';
import { getTrackMapContent } from '@spokeway/core/guidance/trackMapContent';
import type {
  MapCamera,
  MapInsets,
  MapViewHandle,
  RiderMarker,
} from '@spokeway/core/map/mapViewProps';
import { useAppSelector, useAppStore } from '@spokeway/core/store/hooks';
import { type RefObject, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';

/** `free` leaves the camera where the rider has moved it. */
export type CameraMode = 'follow' | 'overview' | 'free';

const FOLLOW_ZOOM = 16;
/** Off route, the camera zooms out by one level each time the distance doubles from this one. */
const FOLLOW_ZOOM_DISTANCE_M = 50;
const MIN_FOLLOW_ZOOM = 12;
const FIX_INTERVAL_MS = 1000;
/** Shifts the rider towards the bottom by this share of the visible map, to show the way ahead. */
const LOOK_AHEAD_SHARE = 0.4;

interface RideMapProps {
  cameraMode: CameraMode;
  /** The parts of the map beneath the controls. */
  covered: Omit<MapInsets, 'left'>;
  onCameraGesture(): void;
}

function getFollowCamera(rider: RiderMarker, { instruction }: RideOverview): MapCamera {
  const distanceM = instruction.kind === 'bearing' ? instruction.distanceM : 0;
  const zoomOut = Math.log2(Math.max(distanceM / FOLLOW_ZOOM_DISTANCE_M, 1));
  return {
    center: rider,
    zoom: Math.max(FOLLOW_ZOOM - zoomOut, MIN_FOLLOW_ZOOM),
    headingDeg: rider.headingDeg ?? 0,
    durationMs: FIX_INTERVAL_MS,
  };
}

/** A fix moves the rider and the camera through the map's handle, and renders nothing. */
export function RideMap({ cameraMode, covered, onCameraGesture }: RideMapProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const store = useAppStore();
  const mapRef = useRef<MapViewHandle>(null);
  const defaultMapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  // An offline map holds the street style only.
  const mapStyle = useIsOnline() ? defaultMapStyle : 'street';
  const track = useAppSelector(selectActiveTrack)!;
  const hasFix = useAppSelector(state => Boolean(selectRide(state)?.fix));
  const closureLines = useActiveClosureLines();
  const content = useMemo(
    () => ({ ...getTrackMapContent(track), closureLines }),
    [closureLines, track],
  );
  const routeBox = useMemo(() => getBoundingBox(track.coordinates), [track]);
  const insets = useMapInsets(cameraMode, covered);

  useLiveContent(mapRef, cameraMode === 'follow');
  useEffect(() => {
    if (cameraMode === 'overview') {
      const fix = selectRide(store.getState())?.fix;
      const coordinates = fix ? [...track.coordinates, toCoordinate(fix)] : track.coordinates;
      mapRef.current?.fitBounds(getBoundingBox(coordinates));
    }
  }, [cameraMode, hasFix, insets, store, track]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('guidance.mapLabel')}
      mapStyle={mapStyle}
      colorScheme={colorScheme}
      initialBounds={routeBox}
      insets={insets}
      content={content}
      onCameraGesture={onCameraGesture}
    />
  );
}

function useMapInsets(cameraMode: CameraMode, { top, right, bottom }: RideMapProps['covered']) {
  const visibleHeight = Math.max(useWindowDimensions().height - top - bottom, 0);

  return useMemo(
    (): MapInsets =>
      cameraMode === 'follow'
        ? { top: top + visibleHeight * LOOK_AHEAD_SHARE, right: 0, bottom, left: 0 }
        : { top, right, bottom, left: 0 },
    [bottom, cameraMode, right, top, visibleHeight],
  );
}

function useLiveContent(mapRef: RefObject<MapViewHandle | null>, isFollowing: boolean) {
  const store = useAppStore();
  const isInForeground = useAppSelector(selectIsInForeground);
  const isVisible = useIsFocused() && isInForeground;

  useEffect(() => {
    let shownOverview: RideOverview | null = null;
    function showOverview() {
      const overview = selectRideOverview(store.getState());
      if (!overview || overview === shownOverview || !isVisible) {
        return;
      }
      shownOverview = overview;
      const { rider, riddenFraction } = overview;
      mapRef.current?.updateLiveContent({ rider, riddenFraction });
      if (rider && isFollowing) {
        mapRef.current?.moveCamera(getFollowCamera(rider, overview));
      }
    }
    showOverview();
    return store.subscribe(showOverview);
  }, [isFollowing, isVisible, mapRef, store]);
}
