import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { clearPlan, replacePlan, undoEdit } from '@spokeway/core/planner/plannerSlice';
import type { AppThunk } from '@spokeway/core/store/createStore';
import { useAppStore } from '@spokeway/core/store/hooks';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationType, useLocation, useNavigate, useNavigationType } from 'react-router';

import { useBanner } from '../hooks/useBanner';
import { decodePlan, encodePlan, getEditKey } from './planFragment';
import { readSourceTourId, storeSourceTourId } from './sourceTourIds';

/**
 * `sourceTourId` is the saved tour that was being edited when `fragment` was written, if any.
 * Returns false, and keeps the plan, when `fragment` is malformed.
 */
function applyFragment(fragment: string, sourceTourId: string | undefined): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { plan, sourceTour, undoStack } = getState().planner;
    const previousPlan = undoStack.at(-1)?.plan;
    const replacement = decodePlan(fragment);
    if (fragment === encodePlan(plan)) {
      return true;
    }
    if (previousPlan && fragment === encodePlan(previousPlan)) {
      dispatch(undoEdit());
    } else if (replacement) {
      dispatch(replacePlan({ ...replacement, keepsSourceTour: sourceTourId === sourceTour?.id }));
    } else if (fragment === '') {
      dispatch(clearPlan());
    } else {
      return false;
    }
    return true;
  };
}

/** Keeps the plan and the URL fragment equal. Each edit is an entry of the browser's history. */
export function usePlanInUrl(): void {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const store = useAppStore();
  const navigate = useNavigate();
  const location = useLocation();
  const navigationType = useNavigationType();
  const isApplyingFragment = useRef(false);

  const writeFragment = useEffectEvent((replace: boolean) => {
    const { plan, sourceTour } = store.getState().planner;
    const hash = encodePlan(plan);
    storeSourceTourId(hash, sourceTour?.id);
    if (hash !== window.location.hash) {
      void navigate({ hash }, { replace, preventScrollReset: true });
    }
  });

  const readFragment = useEffectEvent(() => {
    if (window.location.pathname !== location.pathname) {
      return;
    }
    const { hash } = window.location;
    isApplyingFragment.current = true;
    if (!store.dispatch(applyFragment(hash, readSourceTourId(hash)))) {
      showBanner(t('web.planner.invalidLink'), { tone: 'warning' });
    }
    isApplyingFragment.current = false;
    writeFragment(true);
  });

  // A page that opens without a fragment continues the stored plan. `popstate` is used because
  // the router's location renders late, and skips an entry that the user leaves at once.
  useEffect(() => {
    const listener = () => readFragment();
    if (window.location.hash) {
      readFragment();
    } else {
      writeFragment(true);
    }
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  }, []);

  // The header's link to this page has no fragment. The browser may have gone back since then.
  useEffect(() => {
    if (navigationType !== NavigationType.Pop && !location.hash && !window.location.hash) {
      writeFragment(true);
    }
  }, [location, navigationType]);

  useEffect(() => {
    let plan = selectPlan(store.getState());
    return store.subscribe(() => {
      const previousPlan = plan;
      plan = selectPlan(store.getState());
      if (plan !== previousPlan && !isApplyingFragment.current) {
        writeFragment(getEditKey(plan) === getEditKey(previousPlan));
      }
    });
  }, [store]);
}
