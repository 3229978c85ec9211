import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { PlanPoint } from './plan';
import { selectPlan } from './plannerSelectors';
import { removeWaypoint, reorderWaypoint } from './plannerSlice';

/** The menu of a waypoint. Each `value` is a key of the `planner.waypoint` translations. */
export function useWaypointActions(
  index: number,
  addPoint: (point: PlanPoint) => void,
  onMoveOnMap: () => void,
) {
  const dispatch = useAppDispatch();
  const { waypoints } = useAppSelector(selectPlan);
  const isLast = index === waypoints.length - 1;
  const reorderBy = (offset: number) =>
    dispatch(reorderWaypoint({ from: index, to: index + offset }));
  const actions = [
    { value: 'earlier', isShown: index > 0, run: () => reorderBy(-1) },
    { value: 'later', isShown: !isLast, run: () => reorderBy(1) },
    { value: 'move', isShown: true, run: onMoveOnMap },
    { value: 'revisit', isShown: !isLast, run: () => addPoint(waypoints[index]!) },
    { value: 'remove', isShown: true, run: () => dispatch(removeWaypoint(index)) },
  ] as const;
  return actions.filter(action => action.isShown);
}
