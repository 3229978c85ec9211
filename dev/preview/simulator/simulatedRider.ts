import { getPositionAt, type Stretch } from '@spokeway/core/geometry/line';
import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  type Position,
} from '@spokeway/core/geometry/position';
import { findCheapest, listProjections } from '@spokeway/core/guidance/projection';
import { createTrack, getBearingAfter, type Track } from '@spokeway/core/guidance/track';

import { offsetPosition } from '../../../core/test/offsetPosition';

/** `leave` turns right and stops this far from the route. */
const LEAVE_DISTANCE_M = 120;
const COST_PER_METER_AHEAD = 0.001;
const BEHIND_COST = 50;

export type Movement = 'ride' | 'leave' | 'stand';

export interface SimulatedRider {
  track: Track;
  position: Position;
  headingDeg: number;
  /** The point of `track` that the rider is at or makes for. */
  distM: number;
}

/** Puts the rider at the start of a new route, and keeps them in place for a reroute. */
export function assignRoute(
  rider: SimulatedRider | null,
  coordinates: Coordinates,
  gaps: Stretch[],
): SimulatedRider {
  const track = createTrack({ geometry: { type: 'LineString', coordinates } }, gaps);
  const start = track.line.positions[0]!;
  if (!rider || getDistanceM(start, rider.track.line.positions[0]!) > 1) {
    return { track, position: start, headingDeg: getBearingAfter(track.line, 0), distM: 0 };
  }
  const nearest = findCheapest(
    listProjections(track, rider.position, { startM: 0, endM: track.line.lengthM }),
    ({ distM, offsetM }) =>
      offsetM + (distM < rider.distM ? BEHIND_COST : distM * COST_PER_METER_AHEAD),
  );
  return { ...rider, track, distM: nearest?.distM ?? 0 };
}

function moveTowards(rider: SimulatedRider, headingDeg: number, stepM: number): SimulatedRider {
  const radians = (headingDeg * Math.PI) / 180;
  const position = offsetPosition(
    rider.position,
    Math.sin(radians) * stepM,
    Math.cos(radians) * stepM,
  );
  return { ...rider, position, headingDeg };
}

export function moveRider(
  rider: SimulatedRider,
  movement: Movement,
  stepM: number,
): SimulatedRider {
  const { line } = rider.track;
  const target = getPositionAt(line, rider.distM);
  const offsetM = getDistanceM(rider.position, target);
  if (movement === 'stand' || (movement === 'leave' && offsetM >= LEAVE_DISTANCE_M)) {
    return rider;
  }
  if (movement === 'leave') {
    return moveTowards(rider, (getBearingAfter(line, rider.distM) + 90) % 360, stepM);
  }
  if (offsetM > stepM) {
    return moveTowards(rider, getBearingDeg(rider.position, target), stepM);
  }
  const distM = Math.min(rider.distM + stepM, line.lengthM);
  return {
    ...rider,
    distM,
    position: getPositionAt(line, distM),
    headingDeg: getBearingAfter(line, distM),
  };
}
