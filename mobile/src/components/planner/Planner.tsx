import type { BoundingBox, Position } from '@spokeway/core/geometry/position';
import type { MapSize } from '@spokeway/core/map/camera';
import type { MapStyle, MapViewHandle } from '@spokeway/core/map/mapViewProps';
import type { PlanPoint, WaypointRole } from '@spokeway/core/planner/plan';
import { focusPlan } from '@spokeway/core/planner/plannerSlice';
import { usePlanCamera } from '@spokeway/core/planner/usePlanCamera';
import { usePlannerMapContent } from '@spokeway/core/planner/usePlannerMapContent';
import {
  createPlaceCandidate,
  type WaypointCandidate,
} from '@spokeway/core/planner/waypointCandidates';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import { CandidateCard } from './CandidateCard';
import { MapStyleButton } from './MapStyleButton';
import { MoveWaypointCard } from './MoveWaypointCard';
import { MyLocationButton } from './MyLocationButton';
import { PlanMapButtons } from './PlanMapButtons';
import { PlannerSearch } from './PlannerSearch';
import { PlannerTopBar } from './PlannerTopBar';
import { PlanSheet } from './PlanSheet';
import { usePlanEdits } from './usePlanEdits';
import { usePlannerPanel } from './usePlannerPanel';
import { usePlannerViewport } from './usePlannerViewport';
import { WaypointMenu } from './WaypointMenu';

interface Search {
  /** Undefined shows the result on the map first. */
  role: WaypointRole | undefined;
  origin: Position | undefined;
}

export function Planner({ size, initialBounds }: { size: MapSize; initialBounds: BoundingBox }) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const dispatch = useAppDispatch();
  const mapRef = useRef<MapViewHandle>(null);
  const defaultMapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const focusCount = useAppSelector(state => state.planner.focusCount);
  const [mapStyle = defaultMapStyle, setMapStyle] = useState<MapStyle>();
  const [search, setSearch] = useState<Search | null>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);

  const { content: planContent, findCandidate } = usePlannerMapContent();
  const { panel, openPanel, closePanel, mapHandlers } = usePlannerPanel(
    findCandidate,
    setMenuIndex,
  );
  const isExpanded = panel.kind === 'plan' && panel.isExpanded;
  const selection = panel.kind === 'candidate' ? panel.candidate.point : null;
  const content = useMemo(() => ({ ...planContent, selection }), [planContent, selection]);
  const { viewport, setPanelHeight } = usePlannerViewport(size, !isExpanded);
  const camera = usePlanCamera(mapRef, content, viewport, `${focusCount} ${isExpanded}`);
  const highlightDistance = useRouteHighlight(mapRef, content.routeLine);
  const { addPoint } = usePlanEdits();
  const cardProps = { onClose: closePanel, onHeightChange: setPanelHeight };

  const openSearch = (role?: WaypointRole) => setSearch({ role, origin: camera.getCenter() });

  function addAndShowPoint(point: PlanPoint, role: WaypointRole) {
    if (addPoint(point, role)) {
      dispatch(focusPlan());
    }
  }

  function showCandidate(candidate: WaypointCandidate) {
    openPanel({ kind: 'candidate', candidate });
    camera.showPosition(candidate.point);
  }

  function selectSearchResult(candidate: WaypointCandidate) {
    setSearch(null);
    if (search?.role) {
      addAndShowPoint(candidate.point, search.role);
    } else {
      showCandidate(candidate);
    }
  }

  function showRider(position: Position) {
    mapRef.current?.updateLiveContent({ rider: { ...position, headingDeg: null } });
    camera.showPosition(position);
  }

  return (
    <>
      <View aria-hidden={search !== null} style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          accessibilityLabel={t('planner.map')}
          mapStyle={mapStyle}
          colorScheme={colorScheme}
          initialBounds={initialBounds}
          insets={viewport.insets}
          content={content}
          onCameraGesture={camera.onCameraGesture}
          onCameraIdle={camera.onCameraIdle}
          {...mapHandlers}
        />
        {!isExpanded && (
          <PlannerTopBar onSearch={() => openSearch()}>
            <MapStyleButton mapStyle={mapStyle} onChange={setMapStyle} />
            <MyLocationButton onLocated={showRider} />
          </PlannerTopBar>
        )}
        {panel.kind === 'plan' && !isExpanded && (
          <PlanMapButtons sheetHeight={viewport.insets.bottom} onFitPlan={camera.fitPlan} />
        )}
        {panel.kind === 'plan' && (
          <PlanSheet
            screenHeight={size.height}
            isExpanded={isExpanded}
            onExpandedChange={value => openPanel({ kind: 'plan', isExpanded: value })}
            onHeightChange={setPanelHeight}
            onScrub={highlightDistance}
            onPressWaypoint={setMenuIndex}
            onSearchWaypoint={openSearch}
            onSelectSight={sight => showCandidate(createPlaceCandidate(t, sight))}
          />
        )}
        {panel.kind === 'candidate' && (
          <CandidateCard
            candidate={panel.candidate}
            onSelectRole={role => addAndShowPoint(panel.candidate.point, role)}
            {...cardProps}
          />
        )}
        {panel.kind === 'move' && (
          <MoveWaypointCard waypointIndex={panel.waypointIndex} {...cardProps} />
        )}
      </View>
      {menuIndex !== null && (
        <WaypointMenu
          index={menuIndex}
          onMoveOnMap={() => openPanel({ kind: 'move', waypointIndex: menuIndex })}
          onClose={() => setMenuIndex(null)}
        />
      )}
      {search && (
        <PlannerSearch
          title={t(search.role ? `planner.choose.${search.role}` : 'planner.prompt.empty')}
          origin={search.origin}
          onSelect={selectSearchResult}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}
