import type { MapSize } from '@spokeway/core/map/camera';
import type { MapContent, MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { useLoopSuggestions } from '@spokeway/core/planner/useLoopSuggestions';
import { usePlanCamera } from '@spokeway/core/planner/usePlanCamera';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { type RefObject, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from './PlannerTopBar';
import type { Panel } from './usePlannerPanel';

/** Keeps a marker clear of the round buttons at the sides of the map. */
const BUTTON_CLEARANCE_PX = 48;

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
    () => ({
      size,
      insets: { top, right: 0, bottom: panelHeight, left: 0 },
      sideClearancePx: hasTopBar ? BUTTON_CLEARANCE_PX : 0,
    }),
    [size, top, panelHeight, hasTopBar],
  );

  const loopSuggestions = useLoopSuggestions(panel.kind === 'loop' ? panel.start : null);
  const { loops, content: loopContent } = loopSuggestions;
  const content = useMemo(
    () => getPanelContent(panel, planContent, loopContent),
    [panel, planContent, loopContent],
  );
  const focusCount = useAppSelector(state => state.planner.focusCount);
  const camera = usePlanCamera(mapRef, content, viewport, `${focusCount} ${isExpanded}`);
  const highlightDistance = useRouteHighlight(mapRef, content.routeLine);

  const fitLoops = useEffectEvent(camera.fitPlan);
  useEffect(() => {
    if (loops.length > 0) {
      fitLoops();
    }
  }, [loops]);

  return {
    ...viewport,
    content,
    camera,
    hasTopBar,
    highlightDistance,
    loopSuggestions,
    setPanelHeight,
  };
}

function getPanelContent(
  panel: Panel,
  planContent: MapContent,
  loopContent: MapContent,
): MapContent {
  if (panel.kind === 'loop') {
    return { nodes: planContent.nodes, places: planContent.places, ...loopContent };
  }
  return panel.kind === 'candidate'
    ? { ...planContent, selection: panel.candidate.point }
    : planContent;
}
