import { mdiFitToScreenOutline } from '@mdi/js';
import { useGetRegionQuery } from '@spokeway/core/api/generated';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { useMapStyleState } from '@spokeway/core/map/useMapStyleState';
import { getContentBox, getOverviewBox } from '@spokeway/core/planner/planCamera';
import { selectCanUndo, selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import type { MapLibreMap } from 'maplibre-gl';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';
import { MapControls } from '../components/map/MapControls';
import { MapPlaceholder } from '../components/map/MapPlaceholder';
import { MapView } from '../components/map/MapView';
import { PlannerPopup, PlanTools } from './lazyPlanViews';
import { MyLocationButton } from './MyLocationButton';
import styles from './PlannerMap.module.css';
import { useMapHandlers } from './useMapHandlers';
import type { PlannerState } from './usePlanner';

interface PlannerMapProps {
  mapRef: Ref<MapViewHandle>;
  planner: PlannerState;
}

export default function PlannerMap({ mapRef, planner }: PlannerMapProps) {
  const { activity, camera, content, insets } = planner;
  const { t } = useTranslation();
  const regionQuery = useGetRegionQuery();
  const region = regionQuery.data;
  const [mapStyle, setMapStyle] = useMapStyleState();
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const isPlanEdited = useAppSelector(
    state => selectCanUndo(state) || selectPlan(state).waypoints.length > 0,
  );
  const handlers = useMapHandlers(planner);
  // A stored plan opens without the server.
  const [storedPlanBox] = useState(() => getContentBox(content));
  const initialBounds = storedPlanBox ?? (region && getOverviewBox(region.boundingBox));

  if (!initialBounds) {
    return <MapPlaceholder query={regionQuery} />;
  }
  return (
    <div className={styles.frame}>
      <MapView
        ref={mapRef}
        accessibilityLabel={`${t('planner.map')}. ${t('web.planner.keyboardHint')}`}
        {...{ mapStyle, initialBounds, insets, content, ...handlers }}
        onCameraGesture={camera.onCameraGesture}
        onCameraIdle={camera.onCameraIdle}
        onMapCreated={createdMap => setMap(restrictGestures(createdMap))}
      />
      <div aria-hidden className={styles.keyboardTarget}>
        <span>{t('web.planner.keyboardHint')}</span>
      </div>
      <MapControls map={map} mapStyle={mapStyle} onMapStyleChange={setMapStyle}>
        <MyLocationButton planner={planner} />
        {Boolean(content.waypoints?.length) && (
          <IconButton
            variant="floating"
            icon={mdiFitToScreenOutline}
            label={t('planner.showRoute')}
            onClick={camera.fitPlan}
          />
        )}
      </MapControls>
      {isPlanEdited && activity.kind !== 'move' && activity.kind !== 'loop' && (
        <PlanTools planner={planner} />
      )}
      {activity.kind === 'move' && (
        <div className={styles.hint}>
          <Notice tone="info" action={{ label: t('common.cancel'), onPress: planner.endActivity }}>
            {t('web.planner.moveHint')}
          </Notice>
        </div>
      )}
      {map && activity.kind !== 'plan' && <PlannerPopup map={map} planner={planner} />}
    </div>
  );
}

/** The Planner's camera assumes north. A double click would zoom and add a waypoint at once. */
function restrictGestures(map: MapLibreMap): MapLibreMap {
  map.doubleClickZoom.disable();
  map.dragRotate.disable();
  map.touchPitch.disable();
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
