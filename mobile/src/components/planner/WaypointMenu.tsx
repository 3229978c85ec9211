import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { removeWaypoint, reorderWaypoint } from '@spokeway/core/planner/plannerSlice';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../common/OptionSheet';
import { usePlanEdits } from './usePlanEdits';

interface WaypointMenuProps {
  index: number;
  onMoveOnMap(): void;
  onClose(): void;
}

/** Everything that dragging does to a waypoint, without dragging. */
export function WaypointMenu({ index, onMoveOnMap, onClose }: WaypointMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { addPoint } = usePlanEdits();
  const { waypoints } = useAppSelector(selectPlan);
  const waypoint = waypoints[index];
  if (!waypoint) {
    return null;
  }

  const isLast = index === waypoints.length - 1;
  const reorderBy = (offset: number) =>
    dispatch(reorderWaypoint({ from: index, to: index + offset }));
  const actions = [
    { value: 'earlier', icon: 'arrow-up', isShown: index > 0, run: () => reorderBy(-1) },
    { value: 'later', icon: 'arrow-down', isShown: !isLast, run: () => reorderBy(1) },
    { value: 'move', icon: 'cursor-move', isShown: true, run: onMoveOnMap },
    { value: 'revisit', icon: 'flag-checkered', isShown: !isLast, run: () => addPoint(waypoint) },
    {
      value: 'remove',
      icon: 'delete-outline',
      isShown: true,
      run: () => dispatch(removeWaypoint(index)),
    },
  ] as const;

  return (
    <OptionSheet
      isVisible
      title={getPointName(t, waypoint)}
      options={actions
        .filter(action => action.isShown)
        .map(({ value, icon }) => ({
          value,
          icon,
          label: t(`planner.waypoint.${value}`),
          isDestructive: value === 'remove',
        }))}
      onSelect={value => actions.find(action => action.value === value)?.run()}
      onClose={onClose}
    />
  );
}
