import { mdiMapMarkerOutline } from '@mdi/js';
import type { WaypointItem } from '@spokeway/core/planner/useWaypointItems';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';

import { Icon } from '../components/common/Icon';
import styles from '../components/route/Badge.module.css';
import { NodeBadge } from '../components/route/NodeBadge';
import { PlaceBadge } from '../components/route/PlaceBadge';

export function CandidateBadge({ candidate }: { candidate: WaypointCandidate }) {
  const { point, subcategory } = candidate;
  if (point.nodeNumber !== null) {
    return <NodeBadge number={point.nodeNumber} size="36px" />;
  }
  return subcategory === null ? (
    <span className={styles.position}>
      <Icon path={mdiMapMarkerOutline} />
    </span>
  ) : (
    <PlaceBadge subcategory={subcategory} />
  );
}

/** The waypoint's marker, as the map draws it. */
export function WaypointBadge({ item }: { item: WaypointItem }) {
  return (
    <span aria-hidden className={item.nodeNumber === null ? styles.waypoint : styles.nodeWaypoint}>
      {item.nodeNumber ?? item.markerText}
    </span>
  );
}
