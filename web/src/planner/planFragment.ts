import {
  MAX_WAYPOINT_COUNT,
  type Plan,
  PLAN_MODES,
  type PlanPoint,
  ROUTING_MODES,
} from '@spokeway/core/planner/plan';
import type { PlanReplacement } from '@spokeway/core/planner/plannerSlice';

/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;
const MAX_LABEL_LENGTH = 200;
/** `lat,lon,nodeId,nodeNumber,placeId,label`, of which only the position is required. */
const POINT_PATTERN = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)(?:,([^,]*),(\d{0,4}),([^,]*),(.*))?$/s;

function encodePoint({ lat, lon, nodeId, nodeNumber, placeId, label }: PlanPoint): string {
  const position = [lat, lon].map(degrees => Number(degrees.toFixed(COORDINATE_DECIMALS)));
  const hasDetails = nodeId || placeId || label;
  return [...position, ...(hasDetails ? [nodeId, nodeNumber, placeId, label] : [])].join(',');
}

function decodePoint(text: string): PlanPoint | null {
  const [, lat, lon, nodeId, nodeNumber, placeId, label] = POINT_PATTERN.exec(text) ?? [];
  if (!(Math.abs(Number(lat)) <= 90 && Math.abs(Number(lon)) <= 180)) {
    return null;
  }
  return {
    lat: Number(lat),
    lon: Number(lon),
    nodeId: nodeId || null,
    nodeNumber: nodeId && nodeNumber ? Number(nodeNumber) : null,
    placeId: placeId || null,
    label: label?.slice(0, MAX_LABEL_LENGTH) || null,
  };
}

/**
 * The plan as `#w=…&w=…&roundTrip=0&plan=door&routing=beautiful`, or empty without waypoints.
 * A browser sends no fragment to a server. The modes come last, so a truncated link is invalid.
 */
export function encodePlan({ waypoints, roundTrip, planMode, routingMode }: Plan): string {
  if (waypoints.length === 0) {
    return '';
  }
  const parameters = new URLSearchParams([
    ...waypoints.map(waypoint => ['w', encodePoint(waypoint)]),
    ['roundTrip', roundTrip ? '1' : '0'],
    ['plan', planMode],
    ['routing', routingMode],
  ]);
  return `#${parameters.toString().replaceAll('%2C', ',')}`;
}

/** Null unless `fragment` holds a complete plan. */
export function decodePlan(fragment: string): PlanReplacement | null {
  const parameters = new URLSearchParams(fragment.slice(1));
  const texts = parameters.getAll('w');
  const points = texts.flatMap(text => decodePoint(text) ?? []);
  const planMode = PLAN_MODES.find(mode => mode === parameters.get('plan'));
  const routingMode = ROUTING_MODES.find(mode => mode === parameters.get('routing'));
  const arePointsValid =
    points.length === texts.length && points.length > 0 && points.length <= MAX_WAYPOINT_COUNT;

  return arePointsValid && planMode && routingMode
    ? { points, planMode, routingMode, roundTrip: parameters.get('roundTrip') === '1' }
    : null;
}

/** Equal for plans that differ only in labels, which arrive later and are no edit. */
export function getEditKey(plan: Plan): string {
  return encodePlan({ ...plan, waypoints: plan.waypoints.map(point => ({ ...point, label: '' })) });
}
