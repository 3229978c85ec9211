import { mdiCrosshairs } from '@mdi/js';
import { useGetRegionQuery } from '@spokeway/core/api/generated';
import type { BoundingBox, Position } from '@spokeway/core/geometry/position';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { useMapStyleState } from '@spokeway/core/map/useMapStyleState';
import type { MapLibreMap } from 'maplibre-gl';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { MapControls } from '../../components/map/MapControls';
import { MapPlaceholder } from '../../components/map/MapPlaceholder';
import { MapView } from '../../components/map/MapView';
import { fromLngLat } from '../../map/gestures';
import { PlannerSearch } from '../../planner/PlannerSearch';
import styles from './EditorMap.module.css';

const STREET_ZOOM = 15.5;
/** The search field covers the top, and the buttons cover the right edge. */
const INSETS = { top: 56, right: 44, bottom: 0, left: 0 };

interface Camera {
  center: Position;
  zoom: number;
}

// The next page's map continues where the editor last looked.
let lastCamera: Camera | undefined;

interface EditorMapProps extends Pick<MapViewProps, 'content' | 'onPress' | 'onWaypointMove'> {
  /** What the map shows first. */
  focus?: BoundingBox | Position;
  /** Receives a click on the map or, for keyboard users, the map's center. */
  onPlace?(position: Position): void;
}

export function EditorMap({ focus, onPlace, onPress, ...mapProps }: EditorMapProps) {
  const { t } = useTranslation();
  const regionQuery = useGetRegionQuery();
  const region = regionQuery.data;
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [mapStyle, setMapStyle] = useMapStyleState();

  function initializeMap(createdMap: MapLibreMap) {
    setMap(createdMap);
    createdMap.on('moveend', () => {
      lastCamera = { center: fromLngLat(createdMap.getCenter()), zoom: createdMap.getZoom() };
    });
    if (!focus && lastCamera) {
      createdMap.jumpTo(lastCamera);
    } else if (focus && 'lat' in focus) {
      createdMap.jumpTo({ center: focus, zoom: STREET_ZOOM });
    }
  }

  if (!region) {
    return <MapPlaceholder query={regionQuery} />;
  }
  return (
    <>
      <div className={styles.search}>
        <PlannerSearch
          placeholder={t('backOffice.map.search')}
          getOrigin={() => (map ? fromLngLat(map.getCenter()) : undefined)}
          onSelect={({ point }) => map?.jumpTo({ center: point, zoom: STREET_ZOOM })}
        />
      </div>
      <MapView
        accessibilityLabel={t('backOffice.map.label')}
        initialBounds={focus && 'west' in focus ? focus : region.boundingBox}
        mapStyle={mapStyle}
        onMapCreated={initializeMap}
        insets={INSETS}
        onPress={onPlace ? position => onPlace(position) : onPress}
        {...mapProps}
      />
      <MapControls map={map} mapStyle={mapStyle} onMapStyleChange={setMapStyle} />
      {onPlace && (
        <div className={styles.placement}>
          <Icon path={mdiCrosshairs} size={56} className={styles.crosshair} />
          <Button
            variant="tonal"
            icon={mdiCrosshairs}
            onClick={() => map && onPlace(fromLngLat(map.getCenter()))}
          >
            {t('backOffice.map.placeAtCenter')}
          </Button>
        </div>
      )}
    </>
  );
}
