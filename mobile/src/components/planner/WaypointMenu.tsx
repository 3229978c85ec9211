import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import { useWaypointActions } from '@spokeway/core/planner/useWaypointActions';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../common/OptionSheet';
import { usePlanEdits } from './usePlanEdits';

const ACTION_ICONS = {
  earlier: 'arrow-up',
  later: 'arrow-down',
  move: 'cursor-move',
  revisit: 'flag-checkered',
  remove: 'delete-outline',
} as const;

interface WaypointMenuProps {
  index: number;
  onMoveOnMap(): void;
  onClose(): void;
}

/** Everything that dragging does to a waypoint, without dragging. */
export function WaypointMenu({ index, onMoveOnMap, onClose }: WaypointMenuProps) {
  const { t } = useTranslation();
  const actions = useWaypointActions(index, usePlanEdits().addPoint, onMoveOnMap);
  const { waypoints } = useAppSelector(selectPlan);
  const waypoint = waypoints[index];
  if (!waypoint) {
    return null;
  }

  return (
    <OptionSheet
      isVisible
      title={getPointName(t, waypoint)}
      options={actions.map(({ value }) => ({
        value,
        icon: ACTION_ICONS[value],
        label: t(`planner.waypoint.${value}`),
        isDestructive: value === 'remove',
      }))}
      onSelect={value => actions.find(action => action.value === value)?.run()}
      onClose={onClose}
    />
  );
}
