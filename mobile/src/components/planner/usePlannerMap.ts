import type { MapSize } from '@spokeway/core/map/camera';
import type { MapContent, MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { usePlanCamera } from '@spokeway/core/planner/usePlanCamera';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { type RefObject, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from './PlannerTopBar';
import type { Panel } from './usePlannerPanel';

export type PlannerMapState = ReturnType<typeof usePlannerMap>;

/** What the map draws for `panel`, the part of it that stays uncovered, and its camera. */
export function usePlannerMap(
  mapRef: RefObject<MapViewHandle | null>,
  size: MapSize,
  panel: Panel,
  planContent: MapContent,
) {
  const isExpanded = panel.kind === 'plan' && panel.isExpanded;
  const hasTopBar = !isExpanded && panel.kind !== 'loop';
  const top = useSafeAreaInsets().top + (hasTopBar ? TOP_BAR_HEIGHT : 0);
  const [panelHeight, setPanelHeight] = useState(size.height / 4);
  const viewport = useMemo(
    () => ({ size, insets: { top, right: 0, bottom: panelHeight, left: 0 } }),
    [size, top, panelHeight],
  );

  const selection = panel.kind === 'candidate' ? panel.candidate.point : null;
  const content = useMemo(() => ({ ...planContent, selection }), [planContent, selection]);
  const focusCount = useAppSelector(state => state.planner.focusCount);
  const camera = usePlanCamera(mapRef, content, viewport, `${focusCount} ${hasTopBar}`);
  const highlightDistance = useRouteHighlight(mapRef, content.routeLine);

  return { ...viewport, content, camera, hasTopBar, highlightDistance, setPanelHeight };
}
