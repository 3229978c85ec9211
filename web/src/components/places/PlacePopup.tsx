import { mdiMapMarkerPlusOutline } from '@mdi/js';
import { getPlaceLine, getPlaceName } from '@spokeway/core/places/placeTexts';
import { WAYPOINT_ROLES } from '@spokeway/core/planner/plan';
import type { NamedPlace } from '@spokeway/core/planner/planPoints';
import type { MapLibreMap } from 'maplibre-gl';
import { useTranslation } from 'react-i18next';

import { getPlacePath } from '../../app/links';
import { useOpenInPlanner } from '../../hooks/useOpenInPlanner';
import { ButtonLink } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MenuItem, Popover } from '../common/Popover';
import { Row } from '../common/Stack';
import { MapPopup } from '../map/MapPopup';
import { PlaceBadge } from '../route/PlaceBadge';
import styles from './places.module.css';

interface PlacePopupProps {
  map: MapLibreMap;
  place: NamedPlace & { subcategory: string };
  onClose(): void;
}

export function PlacePopup({ map, place, onClose }: PlacePopupProps) {
  const { t } = useTranslation();
  const { openPlaceAs } = useOpenInPlanner();

  return (
    <MapPopup
      map={map}
      position={place}
      title={getPlaceName(t, place)}
      subtitle={getPlaceLine(t, place)}
      leading={<PlaceBadge subcategory={place.subcategory} />}
      onClose={onClose}
    >
      <Row>
        <ButtonLink variant="tonal" to={getPlacePath(place.id)} className={styles.wideButton}>
          {t('places.details')}
        </ButtonLink>
        <Popover
          renderTrigger={props => (
            <IconButton
              variant="tonal"
              icon={mdiMapMarkerPlusOutline}
              label={t('places.useInPlanner')}
              {...props}
            />
          )}
        >
          {WAYPOINT_ROLES.map(role => (
            <MenuItem key={role} onClick={() => openPlaceAs(place, role)}>
              {t(`planner.useAs.${role}`)}
            </MenuItem>
          ))}
        </Popover>
      </Row>
    </MapPopup>
  );
}
