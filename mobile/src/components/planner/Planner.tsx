import type { BoundingBox } from '@spokeway/core/geometry/position';
import type { MapSize } from '@spokeway/core/map/camera';
import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { usePlannerMapContent } from '@spokeway/core/planner/usePlannerMapContent';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlannerMap } from './PlannerMap';
import { PlannerPanel } from './PlannerPanel';
import { PlannerSearch } from './PlannerSearch';
import { useCandidateSelection } from './useCandidateSelection';
import { usePlannerMap } from './usePlannerMap';
import { usePlannerPanel } from './usePlannerPanel';
import { WaypointMenu } from './WaypointMenu';

export function Planner({ size, initialBounds }: { size: MapSize; initialBounds: BoundingBox }) {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const { content, findCandidate } = usePlannerMapContent();
  const panelState = usePlannerPanel(findCandidate, setMenuIndex);
  const map = usePlannerMap(mapRef, size, panelState.panel, content);
  const selection = useCandidateSelection(panelState, map.camera);
  const { search } = selection;

  return (
    <>
      {/* In a flattened view, a change of `aria-hidden` would detach the native map. */}
      <View collapsable={false} aria-hidden={search !== null} style={StyleSheet.absoluteFill}>
        <PlannerMap
          {...{ mapRef, map, initialBounds }}
          addedNode={panelState.addedNode}
          handlers={panelState.mapHandlers}
          onSearch={() => selection.openSearch()}
        />
        <PlannerPanel {...{ panelState, map, selection }} onPressWaypoint={setMenuIndex} />
      </View>
      {menuIndex !== null && (
        <WaypointMenu
          index={menuIndex}
          onMoveOnMap={() => panelState.openPanel({ kind: 'move', waypointIndex: menuIndex })}
          onClose={() => setMenuIndex(null)}
        />
      )}
      {search && (
        <PlannerSearch
          title={t(search.role ? `planner.choose.${search.role}` : 'planner.prompt.empty')}
          origin={search.origin}
          onSelect={selection.selectSearchResult}
          onClose={selection.closeSearch}
        />
      )}
    </>
  );
}
