import {
  mdiArrowDown,
  mdiArrowUp,
  mdiAutorenew,
  mdiCursorMove,
  mdiDeleteOutline,
  mdiFlagCheckered,
  mdiMapMarkerPlusOutline,
  mdiRayStartArrow,
} from '@mdi/js';
import { WAYPOINT_ROLES } from '@spokeway/core/planner/plan';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import { useWaypointActions } from '@spokeway/core/planner/useWaypointActions';
import { useWaypointItems, type WaypointItem } from '@spokeway/core/planner/useWaypointItems';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppSelector } from '@spokeway/core/store/hooks';
import type { MapLibreMap } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';

import { MenuItem } from '../components/common/Popover';
import { MapPopup } from '../components/map/MapPopup';
import { CandidateBadge, WaypointBadge } from './PointBadges';
import type { PlannerState } from './usePlanner';

const ROLE_ICONS = {
  start: mdiRayStartArrow,
  stop: mdiMapMarkerPlusOutline,
  destination: mdiFlagCheckered,
};

const ACTION_ICONS = {
  earlier: mdiArrowUp,
  later: mdiArrowDown,
  move: mdiCursorMove,
  revisit: mdiFlagCheckered,
  remove: mdiDeleteOutline,
};

interface PopupProps {
  map: MapLibreMap;
  planner: PlannerState;
}

export function PlannerPopup(props: PopupProps) {
  const { activity } = props.planner;
  const items = useWaypointItems();
  if (activity.kind === 'candidate') {
    return <CandidatePopup {...props} candidate={activity.candidate} />;
  }
  const item =
    activity.kind === 'waypoint' && items.find(({ key }) => key === activity.waypointKey);
  return item && <WaypointPopup {...props} item={item} />;
}

function CandidatePopup({
  map,
  planner,
  candidate,
}: PopupProps & { candidate: WaypointCandidate }) {
  const { t } = useTranslation();
  const { point, detail } = candidate;

  return (
    <MapPopup
      map={map}
      position={point}
      title={getPointName(t, point)}
      subtitle={detail}
      leading={<CandidateBadge candidate={candidate} />}
      onClose={planner.endActivity}
    >
      {WAYPOINT_ROLES.map(role => (
        <MenuItem
          key={role}
          icon={ROLE_ICONS[role]}
          onClick={() => planner.addPoint(point, role) && planner.endActivity()}
        >
          {t(`planner.useAs.${role}`)}
        </MenuItem>
      ))}
      <MenuItem
        icon={mdiAutorenew}
        onClick={() => planner.startActivity({ kind: 'loop', start: point })}
      >
        {t('planner.loop.suggest')}
      </MenuItem>
    </MapPopup>
  );
}

/** Everything that dragging does to a waypoint, without dragging. */
function WaypointPopup({ map, planner, item }: PopupProps & { item: WaypointItem }) {
  const { t } = useTranslation();
  const { waypoints } = useAppSelector(selectPlan);
  const actions = useWaypointActions(item.index, planner.addPoint, () => {
    planner.startActivity({ kind: 'move', waypointKey: item.key });
    map.getCanvas().focus();
  });

  return (
    <MapPopup
      map={map}
      position={waypoints[item.index]!}
      title={item.name}
      subtitle={item.detail}
      leading={<WaypointBadge item={item} />}
      onClose={planner.endActivity}
    >
      {actions.map(({ value, run }) => (
        <MenuItem
          key={value}
          icon={ACTION_ICONS[value]}
          onClick={() => {
            planner.endActivity();
            run();
          }}
        >
          {t(`planner.waypoint.${value}`)}
        </MenuItem>
      ))}
    </MapPopup>
  );
}
