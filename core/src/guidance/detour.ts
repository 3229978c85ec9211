import { lruMemoize } from '@reduxjs/toolkit';

import type { Maneuver } from '../api/generated';
import { measureLine, sliceLine, type Stretch } from '../geometry/line';
import type { RideRoute } from './ridePlan';
import { createManeuver, createTrack, getJointTurnType, type Track } from './track';

/** A maneuver this close to the rejoin point was computed for another approach. */
const JOINT_RADIUS_M = 10;

/** A reroute that replaces the planned route from `leaveM` to `rejoinM`. */
export interface Detour {
  route: RideRoute;
  /** The part of `route` after this distance is unused. */
  lengthM: number;
  leaveM: number;
  rejoinM: number;
}

function shiftItems<Item extends { distM: number }>(items: Item[], shiftM: number): Item[] {
  return items.map(item => ({ ...item, distM: item.distM + shiftM }));
}

/** The turn from the detour onto the planned route, which neither route contains. */
function listJointManeuvers(planned: Track, inserted: Track, detour: Detour): Maneuver[] {
  const { rejoinM, lengthM } = detour;
  const original = planned.maneuvers.find(
    ({ distM }) => Math.abs(distM - rejoinM) <= JOINT_RADIUS_M,
  );
  if (original?.type === 'stopover' || original?.type === 'arrive') {
    return [original];
  }
  const type = getJointTurnType(inserted.line, lengthM, planned.line, rejoinM);
  if (original) {
    return [{ ...original, type }];
  }
  return type === 'straight' ? [] : [createManeuver(type, rejoinM)];
}

/** The ridden part, a gap to where the detour starts, the detour, and the rest of the route. */
function insertDetour(planned: Track, detour: Detour): Track {
  const { leaveM, rejoinM, lengthM } = detour;
  const inserted = createTrack(detour.route);
  const before = sliceLine(planned.line, 0, leaveM);
  const middle = sliceLine(inserted.line, 0, lengthM);
  const coordinates = [...before, ...middle, ...sliceLine(planned.line, rejoinM, Infinity)];
  const line = measureLine(coordinates);
  const startM = line.distancesM[before.length]!;
  const endM = line.distancesM[before.length + middle.length]!;
  const shiftM = endM - rejoinM;
  const joinItems = <Item extends { distM: number }>(own: Item[], added: Item[], rest: Item[]) => [
    ...own.filter(({ distM }) => distM < leaveM),
    ...shiftItems(added, startM).filter(({ distM }) => distM < endM - JOINT_RADIUS_M),
    ...shiftItems(rest, shiftM).filter(({ distM }) => distM >= endM - JOINT_RADIUS_M),
  ];
  const maneuversAhead = [
    ...listJointManeuvers(planned, inserted, detour),
    ...planned.maneuvers.filter(({ distM }) => distM > rejoinM + JOINT_RADIUS_M),
  ];
  const nodesAhead = planned.nodes.map(node => ({
    ...node,
    signedLengthM: Math.min(node.signedLengthM, node.distM - rejoinM),
  }));

  return {
    coordinates,
    line,
    gaps: listGaps(planned.gaps, detour, { startM, endM }),
    maneuvers: joinItems(planned.maneuvers, inserted.maneuvers.slice(0, -1), maneuversAhead),
    nodes: joinItems(planned.nodes, inserted.nodes, nodesAhead),
    waypoints: joinItems(planned.waypoints, [], planned.waypoints),
    detourStretch: { startM, endM },
  };
}

function listGaps(plannedGaps: Stretch[], { leaveM, rejoinM }: Detour, inserted: Stretch) {
  const shiftM = inserted.endM - rejoinM;
  return [
    ...plannedGaps.filter(gap => gap.endM <= leaveM),
    { startM: leaveM, endM: inserted.startM },
    ...plannedGaps
      .filter(gap => gap.startM >= rejoinM)
      .map(gap => ({ startM: gap.startM + shiftM, endM: gap.endM + shiftM })),
  ];
}

/** The track that the rider follows. Memoized, since each fix needs it. */
export const getActiveTrack = lruMemoize((planned: Track, detour: Detour | null): Track =>
  detour ? insertDetour(planned, detour) : planned,
);

/** Converts a distance along the active track to one along the planned route. */
export function toPlannedM(planned: Track, detour: Detour | null, distM: number): number {
  const { detourStretch } = getActiveTrack(planned, detour);
  if (!detour || !detourStretch) {
    return distM;
  }
  return distM < detourStretch.endM
    ? Math.min(distM, detour.leaveM)
    : distM - detourStretch.endM + detour.rejoinM;
}
