import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { PlanMode } from './plan';
import { switchPlanMode } from './planEdits';

interface PlanModeSwitch {
  planMode: PlanMode;
  requestPlanMode(planMode: PlanMode): void;
  /** The dialog to show when the requested mode cannot keep every waypoint. */
  confirmation: {
    title: string;
    message: string;
    confirmLabel: string;
    onConfirm(): void;
    onCancel(): void;
  } | null;
}

export function usePlanModeSwitch(): PlanModeSwitch {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const planMode = useAppSelector(state => state.planner.plan.planMode);
  const [pending, setPending] = useState<{ planMode: PlanMode; lostCount: number } | null>(null);

  return {
    planMode,
    requestPlanMode(requestedMode) {
      const lostCount = dispatch(switchPlanMode(requestedMode));
      setPending(lostCount > 0 ? { planMode: requestedMode, lostCount } : null);
    },
    confirmation: pending && {
      title: t('planner.switchMode.title', { count: pending.lostCount }),
      message: t(`planner.switchMode.${pending.planMode === 'node' ? 'node' : 'sight'}`),
      confirmLabel: t('planner.switchMode.confirm'),
      onConfirm() {
        dispatch(switchPlanMode(pending.planMode, { isLossConfirmed: true }));
        setPending(null);
      },
      onCancel: () => setPending(null),
    },
  };
}
