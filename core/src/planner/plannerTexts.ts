import type { TFunction } from 'i18next';

import { NETWORK_ERROR_CODE } from '../api/apiError';
import type { Route } from '../api/generated';
import type { Formatters } from '../format/createFormatters';
import { getMissingPointCount, type Plan, type PlanPoint } from './plan';
import type { RouteFailure } from './plannerSlice';

export function getPointName(t: TFunction, { nodeNumber, label }: PlanPoint): string {
  return nodeNumber === null
    ? label || t('planner.mapPoint')
    : t('common.node', { number: nodeNumber });
}

/** What to do next in a plan that has too few points. */
export function getPlanPrompt(t: TFunction, plan: Plan): { title: string; hint: string } {
  const hint = t(`planner.prompt.${plan.planMode}`);
  if (plan.waypoints.length === 0) {
    return { title: t('planner.prompt.empty'), hint };
  }
  if (plan.roundTrip) {
    return { title: t('planner.prompt.roundTrip', { count: getMissingPointCount(plan) }), hint };
  }
  return { title: t(`planner.prompt.${plan.isStartMissing ? 'start' : 'destination'}`), hint };
}

export interface FailureText {
  message: string;
  detail?: string;
  canRetry: boolean;
}

const WAYPOINT_FAILURE_KEYS = {
  outside_planning_area: 'planner.rejection.outsideArea',
  no_node_nearby: 'planner.rejection.noNodeNearby',
  place_required: 'planner.rejection.placeRequired',
  no_way_nearby: 'errors.no_way_nearby',
} as const;

export function getFailureText(t: TFunction, plan: Plan, failure: RouteFailure): FailureText {
  const { code, waypointIndex } = failure;
  if (code === 'no_route') {
    return {
      message: t('errors.no_route'),
      detail: t('planner.failure.noRouteHint'),
      canRetry: false,
    };
  }
  const message = t('planner.failure.notUpdated');
  const waypoint = waypointIndex === undefined ? undefined : plan.waypoints[waypointIndex];
  if (waypoint && code in WAYPOINT_FAILURE_KEYS) {
    const cause = t(WAYPOINT_FAILURE_KEYS[code as keyof typeof WAYPOINT_FAILURE_KEYS]);
    return { message, detail: `${getPointName(t, waypoint)}: ${cause}`, canRetry: false };
  }
  const detail = code === NETWORK_ERROR_CODE ? t('planner.failure.connection') : undefined;
  return { message, detail, canRetry: true };
}

/** What tells suggested loops of a similar length apart. */
export function getLoopFacts(t: TFunction, formatters: Formatters, loop: Route): string[] {
  const { formatDuration, formatElevation } = formatters;
  return [
    loop.ascentM === null ? formatDuration(loop.durationS) : `↑ ${formatElevation(loop.ascentM)}`,
    t('planner.loop.sights', { count: loop.sights.length }),
  ];
}
