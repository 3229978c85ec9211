import type { BoundingBox, Position } from '@spokeway/core/geometry/position';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { useMapStyleState } from '@spokeway/core/map/useMapStyleState';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import { MapStyleButton } from './MapStyleButton';
import { MyLocationButton } from './MyLocationButton';
import { PlannerTopBar } from './PlannerTopBar';
import type { PlannerMapState } from './usePlannerMap';
import type { PanelState } from './usePlannerPanel';

interface PlannerMapProps {
  mapRef: RefObject<MapViewHandle | null>;
  map: PlannerMapState;
  initialBounds: BoundingBox;
  handlers: PanelState['mapHandlers'];
  addedNode: PanelState['addedNode'];
  onSearch(): void;
}

/** The map and the controls that float over its top. */
export function PlannerMap(props: PlannerMapProps) {
  const { mapRef, map, initialBounds, handlers, addedNode, onSearch } = props;
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const [mapStyle, setMapStyle] = useMapStyleState();

  function showRider(position: Position) {
    mapRef.current?.updateLiveContent({ rider: { ...position, headingDeg: null } });
    map.camera.showPosition(position);
  }

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('planner.map')}
        mapStyle={mapStyle}
        colorScheme={colorScheme}
        initialBounds={initialBounds}
        insets={map.insets}
        content={map.content}
        onCameraGesture={map.camera.onCameraGesture}
        onCameraIdle={map.camera.onCameraIdle}
        {...handlers}
      />
      {map.hasTopBar && (
        <PlannerTopBar
          mapStyleButton={<MapStyleButton mapStyle={mapStyle} onChange={setMapStyle} />}
          locationButton={<MyLocationButton onLocated={showRider} />}
          addedNode={addedNode}
          onSearch={onSearch}
        />
      )}
    </>
  );
}
