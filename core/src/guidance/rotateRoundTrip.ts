import type { Maneuver, RouteWaypoint } from '../api/generated';
import { getPositionAt, measureLine, sliceLine, type Stretch } from '../geometry/line';
import { getDistanceM } from '../geometry/position';
import type { RidePlan } from './ridePlan';
import { createManeuver, createTrack, getJointTurnType, type Track } from './track';

/** A recorded track seldom ends exactly where it began. */
const MAX_END_DISTANCE_M = 50;

export function isRoundTrip({ line: { positions } }: Track): boolean {
  return getDistanceM(positions[0]!, positions.at(-1)!) <= MAX_END_DISTANCE_M;
}

/** The turn from the end of the line onto its start, which the route does not contain. */
function listClosingManeuvers({ line, maneuvers }: Track): Maneuver[] {
  const { nodeNumber } = maneuvers.at(-1)!;
  const type = getJointTurnType(line, line.lengthM, line, 0);
  const isSilent = type === 'straight' && nodeNumber === null;
  return isSilent ? [] : [{ ...createManeuver(type, line.lengthM), nodeNumber }];
}

function createStart({ line }: Track, distM: number): RouteWaypoint {
  const identity = { label: '', nodeId: null, nodeNumber: null, placeId: null };
  return { role: 'start', distM: 0, ...getPositionAt(line, distM), ...identity };
}

/** The same round trip, starting and ending `startM` along its line. */
export function rotateRoundTrip(plan: RidePlan, startM: number): RidePlan {
  const { nodes = [], sections = [], waypoints = [] } = plan.route;
  const track = createTrack(plan.route);
  const { line } = track;
  const coordinates = [...sliceLine(line, startM, line.lengthM), ...sliceLine(line, 0, startM)];
  const wrappedShiftM = measureLine(coordinates).lengthM - startM;

  const rotateItems = <Item extends { distM: number }>(items: Item[]): Item[] =>
    items
      .map(item => {
        const shiftM = item.distM > startM ? -startM : wrappedShiftM;
        return { ...item, distM: item.distM + shiftM };
      })
      .sort((first, second) => first.distM - second.distM);
  const rotateStretches = <Item extends Stretch>(items: Item[]): Item[] => [
    ...items
      .filter(item => item.endM > startM)
      .map(item => ({
        ...item,
        startM: Math.max(item.startM - startM, 0),
        endM: item.endM - startM,
      })),
    ...items
      .filter(item => item.startM < startM)
      .map(item => ({
        ...item,
        startM: item.startM + wrappedShiftM,
        endM: Math.min(item.endM, startM) + wrappedShiftM,
      })),
  ];

  const turns = [...track.maneuvers.slice(0, -1), ...listClosingManeuvers(track)];
  const endsAtFirstNode = nodes.length > 1 && nodes[0]!.id === nodes.at(-1)!.id;
  const stopovers = waypoints.filter(({ role }) => role === 'stop');
  return {
    ...plan,
    gaps: rotateStretches(plan.gaps ?? []),
    route: {
      geometry: { type: 'LineString', coordinates },
      // A bare line stays one, or the ride would promise turn directions.
      maneuvers: plan.route.maneuvers?.length ? rotateItems(turns) : [],
      nodes: rotateItems(endsAtFirstNode ? nodes.slice(0, -1) : nodes),
      sections: rotateStretches(sections),
      waypoints: [createStart(track, startM), ...rotateItems(stopovers)],
    },
  };
}
