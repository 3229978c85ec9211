import { createSlice, nanoid, original, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '../account/accountSlice';
import type { Route } from '../api/generated';
import {
  EMPTY_PLAN,
  getRequestKey,
  type Plan,
  type PlanMode,
  type PlanPoint,
  type PlanWaypoint,
  type RoutingMode,
} from './plan';

const MAX_UNDO_COUNT = 50;

export interface KeyedRoute {
  /** The `getRequestKey` of the plan that the route belongs to. */
  requestKey: string | null;
  route: Route;
}

/** The saved tour that the plan was loaded from, with its stored route. */
export interface SourceTour extends KeyedRoute {
  id: string;
  version: number;
  isOwn: boolean;
}

export interface RouteFailure {
  code: string;
  waypointIndex?: number;
}

export interface PlannerState {
  plan: Plan;
  sourceTour: SourceTour | null;
  undoStack: Pick<PlannerState, 'plan' | 'sourceTour'>[];
  lastRoute: KeyedRoute | null;
  failure: RouteFailure | null;
  /** Increments when the plan changes by other means than the map, so that the camera follows. */
  focusCount: number;
}

export interface PlanReplacement extends Pick<Plan, 'planMode' | 'routingMode' | 'roundTrip'> {
  points: PlanPoint[];
  /** The route of these points, when it is known already. */
  route?: Route;
  sourceTour?: Pick<SourceTour, 'id' | 'version' | 'isOwn'>;
  /** The replacement is an edit of the current source tour, so that Save still updates it. */
  keepsSourceTour?: boolean;
}

export const PERSISTED_PLANNER_KEYS: (keyof PlannerState)[] = ['plan', 'sourceTour', 'lastRoute'];

const initialState: PlannerState = {
  plan: EMPTY_PLAN,
  sourceTour: null,
  undoStack: [],
  lastRoute: null,
  failure: null,
  focusCount: 0,
};

export function createWaypoint(point: PlanPoint): PlanWaypoint {
  return { ...point, key: nanoid() };
}

function setPlan(state: PlannerState, plan: Plan): void {
  state.plan = { ...plan, isStartMissing: plan.isStartMissing && plan.waypoints.length === 1 };
  state.failure = null;
  if (getRequestKey(plan) === null) {
    state.lastRoute = null;
  }
}

/** Applies `changes` as one undoable step. */
function editPlan(state: PlannerState, changes: Partial<Plan>): void {
  const { plan, sourceTour, undoStack } = original(state)!;
  state.undoStack = [...undoStack, { plan, sourceTour }].slice(-MAX_UNDO_COUNT);
  setPlan(state, { ...plan, ...changes });
  if (state.plan.waypoints.length === 0) {
    state.sourceTour = null;
  }
}

/** The actions that take a waypoint do not check it: `planEdits.ts` holds the checked ones. */
export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    setWaypoints(
      state,
      action: PayloadAction<{
        waypoints: PlanWaypoint[];
        planMode?: PlanMode;
        isStartMissing?: boolean;
      }>,
    ) {
      editPlan(state, action.payload);
    },
    removeWaypoint(state, { payload: removedIndex }: PayloadAction<number>) {
      const { waypoints, roundTrip } = state.plan;
      editPlan(state, {
        waypoints: waypoints.filter((_, index) => index !== removedIndex),
        isStartMissing: removedIndex === 0 && !roundTrip,
      });
    },
    reorderWaypoint(state, { payload: { from, to } }: PayloadAction<{ from: number; to: number }>) {
      const waypoints = [...state.plan.waypoints];
      if (from !== to && waypoints[from] && waypoints[to]) {
        waypoints.splice(to, 0, ...waypoints.splice(from, 1));
        editPlan(state, { waypoints });
      }
    },
    reversePlan(state) {
      const { waypoints, roundTrip } = state.plan;
      const fixedCount = roundTrip ? 1 : 0;
      editPlan(state, {
        waypoints: [...waypoints.slice(0, fixedCount), ...waypoints.slice(fixedCount).reverse()],
      });
    },
    clearPlan(state) {
      editPlan(state, { waypoints: [], roundTrip: false });
    },
    setRoundTrip(state, { payload: roundTrip }: PayloadAction<boolean>) {
      editPlan(state, { roundTrip });
    },
    setRoutingMode(state, { payload: routingMode }: PayloadAction<RoutingMode>) {
      if (routingMode !== state.plan.routingMode) {
        editPlan(state, { routingMode });
      }
    },
    replacePlan: {
      prepare: ({ points, ...replacement }: PlanReplacement) => ({
        payload: { ...replacement, waypoints: points.map(createWaypoint) },
      }),
      reducer(
        state,
        action: PayloadAction<Omit<PlanReplacement, 'points'> & Pick<Plan, 'waypoints'>>,
      ) {
        const { route, sourceTour, keepsSourceTour, ...plan } = action.payload;
        editPlan(state, { ...plan, isStartMissing: false });
        const keyedRoute = route ? { route, requestKey: getRequestKey(state.plan) } : null;
        state.lastRoute = keyedRoute;
        if (!keepsSourceTour) {
          state.sourceTour = sourceTour && keyedRoute ? { ...sourceTour, ...keyedRoute } : null;
        }
        state.focusCount += 1;
      },
    },
    undoEdit(state) {
      const previous = state.undoStack.pop();
      if (previous) {
        state.sourceTour = previous.sourceTour;
        setPlan(state, previous.plan);
      }
    },
    focusPlan(state) {
      state.focusCount += 1;
    },
    labelWaypoint(state, { payload }: PayloadAction<{ key: string; label: string }>) {
      const waypoint = state.plan.waypoints.find(({ key }) => key === payload.key);
      if (waypoint) {
        waypoint.label = payload.label;
      }
    },
    receiveRoute(state, action: PayloadAction<KeyedRoute>) {
      state.lastRoute = action.payload;
      state.failure = null;
    },
    receiveRouteFailure(state, { payload: failure }: PayloadAction<RouteFailure>) {
      state.failure = failure;
      // The previous line would contradict the message that no route exists.
      if (failure.code === 'no_route') {
        state.lastRoute = null;
      }
    },
    retryRoute(state) {
      state.failure = null;
    },
  },
  // A plan that came from the user's own tour is that user's data. Any other plan stays.
  extraReducers: builder =>
    builder.addCase(clearUserData, state =>
      state.sourceTour?.isOwn ? initialState : { ...state, undoStack: [] },
    ),
});

export const {
  setWaypoints,
  removeWaypoint,
  reorderWaypoint,
  reversePlan,
  clearPlan,
  setRoundTrip,
  setRoutingMode,
  replacePlan,
  undoEdit,
  focusPlan,
  labelWaypoint,
  receiveRoute,
  receiveRouteFailure,
  retryRoute,
} = plannerSlice.actions;
