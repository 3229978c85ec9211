import type { Position } from '@spokeway/core/geometry/position';
import type { MapFeatureRef } from '@spokeway/core/map/mapViewProps';
import type { PlanPoint } from '@spokeway/core/planner/plan';
import { createMapPoint } from '@spokeway/core/planner/planPoints';
import type { PlannerMapContent } from '@spokeway/core/planner/usePlannerMapContent';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';

import { useBackButton } from '../../hooks/useBackButton';
import { useAddedNode } from './useAddedNode';
import { usePlanEdits } from './usePlanEdits';

/** What covers the bottom of the map. It also decides what a press on the map means. */
export type Panel =
  | { kind: 'plan'; isExpanded: boolean }
  | { kind: 'candidate'; candidate: WaypointCandidate }
  | { kind: 'move'; waypointIndex: number }
  | { kind: 'loop'; start: PlanPoint | null };

const COLLAPSED_PLAN: Panel = { kind: 'plan', isExpanded: false };

export type PanelState = ReturnType<typeof usePlannerPanel>;

export function usePlannerPanel(
  findCandidate: PlannerMapContent['findCandidate'],
  onWaypointPress: (index: number) => void,
) {
  const { planMode } = useAppSelector(state => state.planner.plan);
  const focusCount = useAppSelector(state => state.planner.focusCount);
  // A panel that was opened before another screen changed the plan no longer applies.
  const [opened, setOpened] = useState({ panel: COLLAPSED_PLAN, focusCount });
  const panel = opened.focusCount === focusCount ? opened.panel : COLLAPSED_PLAN;
  const { addPoint, movePoint } = usePlanEdits();
  const { addedNode, trackAddedNode } = useAddedNode();

  const openPanel = (nextPanel: Panel) => setOpened({ panel: nextPanel, focusCount });
  const closePanel = () => openPanel(COLLAPSED_PLAN);
  useBackButton(closePanel, panel.kind !== 'plan' || panel.isExpanded);

  function placePoint(point: PlanPoint) {
    if (panel.kind === 'loop') {
      openPanel({ kind: 'loop', start: point });
    } else if (panel.kind === 'move' ? movePoint(panel.waypointIndex, point) : addPoint(point)) {
      closePanel();
    }
  }

  function pressMap(position: Position, feature: MapFeatureRef | null) {
    const candidate = findCandidate(feature);
    const point = candidate?.point ?? createMapPoint(position);
    const isCollapsedPlan = panel.kind === 'plan' && !panel.isExpanded;
    if (panel.kind === 'move' || (panel.kind === 'loop' && !panel.start)) {
      placePoint(point);
    } else if (panel.kind === 'loop') {
      return;
    } else if (feature?.kind === 'waypoint') {
      onWaypointPress(feature.index);
    } else if (planMode === 'node' && (feature ? feature.kind === 'node' : isCollapsedPlan)) {
      placePoint(point);
      trackAddedNode();
    } else if (candidate) {
      openPanel({ kind: 'candidate', candidate });
    } else if (!isCollapsedPlan) {
      closePanel();
    }
  }

  return {
    panel,
    openPanel,
    closePanel,
    addedNode: panel.kind === 'plan' ? addedNode : null,
    mapHandlers: {
      onPress: pressMap,
      onLongPress: (position: Position) => placePoint(createMapPoint(position)),
      onWaypointMove:
        panel.kind === 'loop'
          ? undefined
          : (index: number, position: Position) => void movePoint(index, createMapPoint(position)),
    },
  };
}
