import type { Maneuver, RouteNode, RouteSection, RouteWaypoint } from '../api/generated';
import { getPositionAt, type MeasuredLine, measureLine, type Stretch } from '../geometry/line';
import { type Coordinates, getBearingDeg } from '../geometry/position';
import type { RideRoute } from './ridePlan';

/** A shorter interruption of the node network, such as a crossing, does not end a signed leg. */
const MAX_UNSIGNED_M = 150;
const BEARING_SPAN_M = 20;
const MAX_STRAIGHT_DEG = 35;
export const MIN_U_TURN_DEG = 135;

export interface TrackNode extends RouteNode {
  /** For how many metres before this node the route follows the node network. */
  signedLengthM: number;
}

/** A route prepared for guidance. Every `distM` is measured along `line`, gaps included. */
export interface Track {
  coordinates: Coordinates;
  line: MeasuredLine;
  gaps: Stretch[];
  /** Ends with `arrive` and has no `depart`. */
  maneuvers: Maneuver[];
  nodes: TrackNode[];
  waypoints: RouteWaypoint[];
  /** The part of `line` that a reroute has inserted. */
  detourStretch: Stretch | null;
}

export function createManeuver(type: Maneuver['type'], distM: number): Maneuver {
  const details = { streetName: null, exitNumber: null, nodeNumber: null, waypointIndex: null };
  return { type, distM, thenType: null, ...details };
}

function getSignedLengthM(networkSections: RouteSection[], nodeM: number): number {
  const sectionsBefore = networkSections.filter(section => section.startM < nodeM);
  const signedFromM = sectionsBefore.reduceRight(
    (fromM, section) => (fromM - section.endM <= MAX_UNSIGNED_M ? section.startM : fromM),
    nodeM,
  );
  return nodeM - signedFromM;
}

export function createTrack(route: RideRoute, gaps: Stretch[] = []): Track {
  const { geometry, maneuvers = [], nodes = [], sections = [], waypoints = [] } = route;
  const line = measureLine(geometry.coordinates);
  const networkSections = sections.filter(section => section.network === 'tourist');
  const arrival = maneuvers.find(({ type }) => type === 'arrive') ?? createManeuver('arrive', 0);
  return {
    coordinates: geometry.coordinates,
    line,
    gaps,
    maneuvers: [
      ...maneuvers.filter(({ type }) => type !== 'depart' && type !== 'arrive'),
      { ...arrival, distM: line.lengthM },
    ],
    nodes: nodes.map((node, index) => ({
      ...node,
      // No sign leads from a node back to itself.
      signedLengthM:
        node.id === nodes[index - 1]?.id ? 0 : getSignedLengthM(networkSections, node.distM),
    })),
    waypoints,
    detourStretch: null,
  };
}

/** Removes the stopovers up to `untilM` from the maneuvers, and keeps the turns that follow them. */
export function removeStopovers(track: Track, untilM: number): Track {
  const maneuvers = track.maneuvers.flatMap((maneuver): Maneuver[] => {
    if (maneuver.type !== 'stopover' || maneuver.distM > untilM) {
      return [maneuver];
    }
    return maneuver.thenType ? [{ ...maneuver, type: maneuver.thenType, thenType: null }] : [];
  });
  return { ...track, maneuvers };
}

/** The length of `stretch` without the track's gaps. */
export function getRoadLengthM({ gaps }: Pick<Track, 'gaps'>, { startM, endM }: Stretch): number {
  return gaps.reduce(
    (lengthM, gap) =>
      lengthM - Math.max(Math.min(gap.endM, endM) - Math.max(gap.startM, startM), 0),
    endM - startM,
  );
}

/** Distances of a route are rounded to metres, so the outermost metre of a gap does not count. */
export function findGap({ gaps }: Track, distM: number): Stretch | undefined {
  return gaps.find(gap => gap.startM + 1 < distM && distM < gap.endM - 1);
}

export function getBearingAfter(line: MeasuredLine, distM: number): number {
  const fromM = Math.min(distM, line.lengthM - BEARING_SPAN_M);
  return getBearingDeg(getPositionAt(line, fromM), getPositionAt(line, fromM + BEARING_SPAN_M));
}

/** The turn from one bearing to another in [-180, 180). Right is positive. */
export function getTurnAngleDeg(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

/** The turn from `fromLine` at `fromM` onto `toLine` at `toM`. */
export function getJointTurnType(
  fromLine: MeasuredLine,
  fromM: number,
  toLine: MeasuredLine,
  toM: number,
): Maneuver['type'] {
  const arrivalDeg = getBearingAfter(fromLine, Math.max(fromM - BEARING_SPAN_M, 0));
  const angleDeg = getTurnAngleDeg(arrivalDeg, getBearingAfter(toLine, toM));
  if (Math.abs(angleDeg) <= MAX_STRAIGHT_DEG) {
    return 'straight';
  }
  if (Math.abs(angleDeg) >= MIN_U_TURN_DEG) {
    return 'uTurn';
  }
  return angleDeg > 0 ? 'right' : 'left';
}
