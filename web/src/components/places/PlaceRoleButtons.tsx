import type { Destination } from '@spokeway/core/places/routeToPlace';
import { WAYPOINT_ROLES } from '@spokeway/core/planner/plan';
import { useTranslation } from 'react-i18next';

import { useOpenInPlanner } from '../../hooks/useOpenInPlanner';
import { Button } from '../common/Button';
import styles from './places.module.css';

/** Each button opens the Planner with the place in one role. */
export function PlaceRoleButtons({ place }: { place: Destination }) {
  const { t } = useTranslation();
  const { openPlaceAs } = useOpenInPlanner();

  return WAYPOINT_ROLES.map(role => (
    <Button
      key={role}
      variant={role === 'destination' ? 'filled' : 'tonal'}
      className={styles.wideButton}
      onClick={() => openPlaceAs(place, role)}
    >
      {t(`planner.useAs.${role}`)}
    </Button>
  ));
}
