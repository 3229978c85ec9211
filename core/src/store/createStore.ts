import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createAccountMiddleware } from '../account/accountListeners';
import { accountSlice, PERSISTED_ACCOUNT_KEYS } from '../account/accountSlice';
import { authenticateRequests } from '../account/authenticateRequests';
import { api } from '../api/generated';
import { closuresSlice } from '../closures/closuresSlice';
import { downloadsSlice } from '../downloads/downloadsSlice';
import { guidanceSlice, PERSISTED_GUIDANCE_KEYS } from '../guidance/guidanceSlice';
import { PERSISTED_RIDE_PLAN_KEYS, ridePlanSlice } from '../guidance/ridePlanSlice';
import { PERSISTED_RIDER_POSITION_KEYS, riderPositionSlice } from '../places/riderPositionSlice';
import { createPlannerMiddleware } from '../planner/plannerListeners';
import { PERSISTED_PLANNER_KEYS, plannerSlice } from '../planner/plannerSlice';
import { settingsSlice } from '../settings/settingsSlice';
import { PERSISTED_SAVED_TOURS_KEYS, savedToursSlice } from '../tours/savedToursSlice';
import { createTourMiddleware } from '../tours/tourListeners';
import type { CoreServices, KeyValueStorage } from './coreServices';
import { persistSlice } from './persistSlice';
import {
  isValidAccount,
  isValidClosures,
  isValidGuidance,
  isValidPlanner,
  isValidRidePlan,
  isValidSettings,
} from './storedStateGuards';
import { GUIDANCE_MIGRATIONS } from './storedStateMigrations';

function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    account: persistSlice(accountSlice, storage, {
      whitelist: PERSISTED_ACCOUNT_KEYS,
      isValid: isValidAccount,
    }),
    closures: persistSlice(closuresSlice, storage, { isValid: isValidClosures }),
    downloads: downloadsSlice.reducer,
    guidance: persistSlice(guidanceSlice, storage, {
      whitelist: PERSISTED_GUIDANCE_KEYS,
      migrations: GUIDANCE_MIGRATIONS,
      isValid: isValidGuidance,
    }),
    planner: persistSlice(plannerSlice, storage, {
      whitelist: PERSISTED_PLANNER_KEYS,
      isValid: isValidPlanner,
    }),
    ridePlan: persistSlice(ridePlanSlice, storage, {
      whitelist: PERSISTED_RIDE_PLAN_KEYS,
      isValid: isValidRidePlan,
    }),
    savedTours: persistSlice(savedToursSlice, storage, { whitelist: PERSISTED_SAVED_TOURS_KEYS }),
    riderPosition: persistSlice(riderPositionSlice, storage, {
      whitelist: PERSISTED_RIDER_POSITION_KEYS,
    }),
    settings: persistSlice(settingsSlice, storage, { isValid: isValidSettings }),
  });
}

/** The caller starts rehydration with redux-persist's `persistStore`. */
export function createStore(services: CoreServices) {
  const store = configureStore({
    reducer: createRootReducer(services.keyValueStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse every route coordinate on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createAccountMiddleware(), createPlannerMiddleware(), createTourMiddleware())
        .concat(api.middleware),
  });
  store.dispatch(authenticateRequests());
  return store;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, CoreServices, UnknownAction>;
