import type { MapSize } from '@spokeway/core/map/camera';
import type { MapContent, MapViewHandle } from '@spokeway/core/map/mapViewProps';
import type { PlanPoint } from '@spokeway/core/planner/plan';
import { useCheckedPlanEdits } from '@spokeway/core/planner/useCheckedPlanEdits';
import { useLoopSuggestions } from '@spokeway/core/planner/useLoopSuggestions';
import { usePlanCamera } from '@spokeway/core/planner/usePlanCamera';
import { usePlannerMapContent } from '@spokeway/core/planner/usePlannerMapContent';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useRouteHighlight } from '@spokeway/core/route/useRouteHighlight';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { type RefObject, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useBanner } from '../hooks/useBanner';

/** What the map's buttons cover along its top and right edges. */
const CONTROLS_SIZE_PX = 44;

/** What the user is doing. It decides what a click on the map means. */
type Activity =
  | { kind: 'plan' }
  | { kind: 'candidate'; candidate: WaypointCandidate }
  | { kind: 'waypoint' | 'move'; waypointKey: string }
  | { kind: 'loop'; start: PlanPoint | null };

const PLANNING: Activity = { kind: 'plan' };

export type PlannerState = ReturnType<typeof usePlanner>;

/** The state that the sidebar and the map share. `coveredHeight` is that of the chart on the map. */
export function usePlanner(
  mapRef: RefObject<MapViewHandle | null>,
  size: MapSize,
  coveredHeight: number,
) {
  const focusCount = useAppSelector(state => state.planner.focusCount);
  // A plan that was replaced since then, as by adopting a loop, ends the activity.
  const [started, setStarted] = useState({ activity: PLANNING, focusCount });
  const activity = started.focusCount === focusCount ? started.activity : PLANNING;
  const startActivity = (next: Activity) => setStarted({ activity: next, focusCount });

  const { content: planContent, findCandidate } = usePlannerMapContent();
  const loopSuggestions = useLoopSuggestions(activity.kind === 'loop' ? activity.start : null);
  const { loops, content: loopContent } = loopSuggestions;
  const content = useMemo(
    () => getActivityContent(activity, planContent, loopContent),
    [activity, planContent, loopContent],
  );
  const viewport = useMemo(
    () => ({
      size,
      insets: { top: CONTROLS_SIZE_PX, right: CONTROLS_SIZE_PX, bottom: coveredHeight, left: 0 },
    }),
    [size, coveredHeight],
  );
  const camera = usePlanCamera(mapRef, content, viewport, String(focusCount));

  const fitLoops = useEffectEvent(camera.fitPlan);
  useEffect(() => {
    if (loops.length > 0) {
      fitLoops();
    }
  }, [loops]);

  return {
    ...useCheckedPlanEdits(useBanner()),
    activity,
    startActivity,
    endActivity: () => startActivity(PLANNING),
    showCandidate(candidate: WaypointCandidate) {
      startActivity({ kind: 'candidate', candidate });
      camera.showPosition(candidate.point);
    },
    camera,
    content,
    findCandidate,
    highlightDistance: useRouteHighlight(mapRef, content.routeLine),
    insets: viewport.insets,
    loopSuggestions,
  };
}

function getActivityContent(activity: Activity, plan: MapContent, loop: MapContent): MapContent {
  if (activity.kind === 'loop') {
    return { nodes: plan.nodes, places: plan.places, ...loop };
  }
  return activity.kind === 'candidate' ? { ...plan, selection: activity.candidate.point } : plan;
}
