import { createAction, createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { clearUserData } from '../account/accountSlice';
import { api, type Tour } from '../api/generated';
import { loadTour } from '../planner/planEdits';
import { selectRequestKey } from '../planner/plannerSelectors';
import type { AppDispatch, AppThunk, RootState } from '../store/createStore';
import {
  discardStoredTour,
  discardStoredTours,
  loadStoredCards,
  syncStoredTours,
} from './savedToursSync';

type StartListening = ReturnType<
  typeof createListenerMiddleware<RootState, AppDispatch>
>['startListening'];

/** Dispatched once, after rehydration. */
export const openTourStorage = createAction('savedTours/openTourStorage');

const { deleteTour, listSavedTourVersions, publishTour, unpublishTour, updateTour } = api.endpoints;

function keepToursStored(startListening: StartListening): void {
  let lastTask = Promise.resolve();
  let syncController = new AbortController();

  // One task runs at a time, so that a write cannot follow the removal of the user's data.
  // A task fails without a connection or free space, and the next version list repeats it.
  function enqueueTask(dispatch: AppDispatch, task: AppThunk<Promise<void>>) {
    lastTask = lastTask.then(() => dispatch(task)).catch(() => undefined);
  }

  function abortSync() {
    syncController.abort();
    syncController = new AbortController();
  }

  startListening({
    actionCreator: openTourStorage,
    effect: (_, { dispatch }) => enqueueTask(dispatch, loadStoredCards()),
  });
  startListening({
    matcher: listSavedTourVersions.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      abortSync();
      enqueueTask(dispatch, syncStoredTours(payload.items, syncController.signal));
    },
  });
  startListening({
    matcher: deleteTour.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      enqueueTask(dispatch, discardStoredTour(meta.arg.originalArgs)),
  });
  startListening({
    actionCreator: clearUserData,
    effect: (_, { dispatch }) => {
      abortSync();
      enqueueTask(dispatch, discardStoredTours());
    },
  });
}

/** Spreads a change made on this device, so that the next edit is based on its version. */
function followOwnChanges(startListening: StartListening): void {
  const isChangedTour = isAnyOf(
    updateTour.matchFulfilled,
    publishTour.matchFulfilled,
    unpublishTour.matchFulfilled,
  );
  startListening({
    matcher: isChangedTour,
    effect: (action, { dispatch, getState }) => {
      const tour = action.payload as Tour;
      const { sourceTour } = getState().planner;
      dispatch(api.util.updateQueryData('getTour', tour.id, () => tour));
      if (sourceTour?.id === tour.id && sourceTour.requestKey === selectRequestKey(getState())) {
        dispatch(loadTour(tour));
      }
    },
  });
}

export function createTourMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  keepToursStored(startListening);
  followOwnChanges(startListening);
  return middleware;
}
