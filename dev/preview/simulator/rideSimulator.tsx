import { getDistanceM } from '@spokeway/core/geometry/position';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { type ComponentType, useEffect } from 'react';

import type {
  LocationSource,
  RawPosition,
} from '../../../mobile/src/platform/location/createLocationService';
import { assignRoute, type Movement, moveRider, type SimulatedRider } from './simulatedRider';

const FIX_INTERVAL_MS = 1000;

/** What the panel beside the phone posts to the phone's window. */
export interface SimulatorSettings {
  /** Null uses the browser's location. */
  movement: Movement | null;
  speedKmh: number;
  hasSignal: boolean;
}

export const INITIAL_SETTINGS: SimulatorSettings = {
  movement: null,
  speedKmh: 18,
  hasSignal: true,
};

let settings = INITIAL_SETTINGS;
let rider: SimulatedRider | null = null;

const simulationStart = new Promise<'granted'>(resolve =>
  window.addEventListener('message', ({ data, origin }) => {
    if (origin === window.location.origin && data?.simulatorSettings) {
      settings = data.simulatorSettings;
      if (settings.movement) {
        resolve('granted');
      }
    }
  }),
);

function getNextPosition(current: SimulatedRider, movement: Movement): RawPosition {
  rider = moveRider(current, movement, settings.speedKmh / 3.6);
  const { position, headingDeg: heading } = rider;
  const speed = getDistanceM(current.position, position);
  const coords = { latitude: position.lat, longitude: position.lon, accuracy: 5, heading, speed };
  return { coords, timestamp: Date.now() };
}

/** Replaces the positions of `source` while the panel has selected a movement. */
export function withSimulatedRide(source: LocationSource): LocationSource {
  return {
    ...source,
    hasPermission: async () => settings.movement !== null || source.hasPermission(),
    requestPermission: () => Promise.race([simulationStart, source.requestPermission()]),
    watchPosition(onPosition, onError) {
      const publishPosition = (position: RawPosition) => settings.hasSignal && onPosition(position);
      const stopWatch = source.watchPosition(
        position => settings.movement === null && publishPosition(position),
        error => settings.movement === null && onError(error),
      );
      const interval = window.setInterval(() => {
        if (rider && settings.movement) {
          publishPosition(getNextPosition(rider, settings.movement));
        }
      }, FIX_INTERVAL_MS);
      return () => {
        window.clearInterval(interval);
        stopWatch();
      };
    },
  };
}

/** Hands the simulator the line of the navigation map, the only interactive map with `routeGaps`. */
export function withRouteObserver(MapView: ComponentType<MapViewProps>) {
  return function ObservedMapView(props: MapViewProps) {
    const { routeLine, routeGaps } = props.content;
    const isRideMap = props.isInteractive !== false && routeGaps !== undefined;
    useEffect(() => {
      if (isRideMap && routeLine) {
        rider = assignRoute(rider, routeLine, routeGaps);
      }
    }, [isRideMap, routeLine, routeGaps]);
    useEffect(() => (isRideMap ? () => void (rider = null) : undefined), [isRideMap]);
    return <MapView {...props} />;
  };
}
