/**
 * Each guard checks the fields of a stored slice that rendering dereferences. Despite its type, any
 * field can hold any JSON value.
 */
import type { AccountState } from '../account/accountSlice';
import type { Closure } from '../api/generated';
import type { Position } from '../geometry/position';
import type { NavSession } from '../guidance/navSession';
import type { RidePlan } from '../guidance/ridePlan';
import { MAP_STYLES } from '../map/mapStyles';
import { PLAN_MODES, ROUTING_MODES } from '../planner/plan';
import type { PlannerState } from '../planner/plannerSlice';
import { LANGUAGE_SETTINGS, type Settings, THEME_SETTINGS } from '../settings/settingsSlice';
import { isLine, isRoute } from '../tours/tourGuards';

function isListOf<Item>(list: Item[] | undefined, isItem: (item: Item) => boolean): boolean {
  return Array.isArray(list) && list.every(isItem);
}

function isPosition(position: Position | null): boolean {
  return Number.isFinite(position?.lat) && Number.isFinite(position?.lon);
}

export function isValidAccount({ user }: AccountState): boolean {
  return user === null || [user.id, user.displayName].every(text => typeof text === 'string');
}

export function isValidClosures({ items }: { items: Closure[] }): boolean {
  return isListOf(items, closure => isListOf(closure?.coordinates, Array.isArray));
}

export function isValidGuidance({ session }: { session: NavSession | null }): boolean {
  return (
    session === null ||
    (Number.isFinite(session.progressM) && Array.isArray(session.passedNodeNumbers))
  );
}

export function isValidPlanner({ plan, lastRoute, sourceTour }: PlannerState): boolean {
  return (
    isListOf(plan?.waypoints, isPosition) &&
    PLAN_MODES.includes(plan.planMode) &&
    ROUTING_MODES.includes(plan.routingMode) &&
    [lastRoute, sourceTour].every(keyedRoute => keyedRoute === null || isRoute(keyedRoute.route))
  );
}

export function isValidRidePlan({ plan }: { plan: RidePlan | null }): boolean {
  return plan === null || isLine(plan.route?.geometry);
}

export function isValidSettings({ theme, language, defaultMapStyle }: Settings): boolean {
  return (
    THEME_SETTINGS.includes(theme) &&
    LANGUAGE_SETTINGS.includes(language) &&
    MAP_STYLES.includes(defaultMapStyle)
  );
}
