import { useWaypointItems } from '@spokeway/core/planner/useWaypointItems';
import { useTranslation } from 'react-i18next';

import { IconBadge } from './CandidateBadge';
import { MapCard, type MapCardFrameProps } from './MapCard';

/** The alternative to dragging a marker: the next press on the map moves the waypoint. */
export function MoveWaypointCard(props: MapCardFrameProps & { waypointIndex: number }) {
  const { waypointIndex, ...frameProps } = props;
  const { t } = useTranslation();
  const item = useWaypointItems()[waypointIndex];

  return (
    <MapCard
      title={item?.name ?? ''}
      subtitle={t('planner.waypoint.moveHint')}
      leading={<IconBadge icon="cursor-move" />}
      {...frameProps}
    />
  );
}
