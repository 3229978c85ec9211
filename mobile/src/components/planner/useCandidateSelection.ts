import type { Position } from '@spokeway/core/geometry/position';
import {
  getNextRole,
  getSearchOrigin,
  isAppendedAtOnce,
  type PlanPoint,
  type WaypointRole,
} from '@spokeway/core/planner/plan';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { focusPlan } from '@spokeway/core/planner/plannerSlice';
import type { PlanCamera } from '@spokeway/core/planner/usePlanCamera';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';

import { usePlanEdits } from './usePlanEdits';
import type { PanelState } from './usePlannerPanel';

interface Search {
  /** Without a role, the result appears on the map first. */
  role: WaypointRole | undefined;
  origin: Position | undefined;
}

export type CandidateSelection = ReturnType<typeof useCandidateSelection>;

/** The way from a search or a list, through a card on the map, to a waypoint. */
export function useCandidateSelection({ panel, openPanel }: PanelState, camera: PlanCamera) {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const { addPoint } = usePlanEdits();
  const [search, setSearch] = useState<Search | null>(null);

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
    if (panel.kind === 'loop') {
      openPanel({ kind: 'loop', start: candidate.point });
    } else if (search?.role) {
      addAndShowPoint(candidate.point, search.role);
    } else if (isAppendedAtOnce(plan, candidate.point)) {
      addAndShowPoint(candidate.point, getNextRole(plan));
    } else {
      showCandidate(candidate);
    }
  }

  return {
    search,
    openSearch: (role?: WaypointRole) =>
      setSearch({ role, origin: getSearchOrigin(plan, camera.getCenter()) }),
    closeSearch: () => setSearch(null),
    selectSearchResult,
    showCandidate,
    addAndShowPoint,
  };
}
