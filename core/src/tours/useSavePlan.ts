import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '../account/useRequireSignIn';
import type { Tour } from '../api/generated';
import { loadTour } from '../planner/planEdits';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectPlanDraft } from './planDraft';
import type { TourDraft } from './saveTour';

/** Signs the user in and opens the save form for the Planner's plan. */
export function useSavePlan(showTour: (tour: Tour) => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const requireSignIn = useRequireSignIn();
  const [draft, setDraft] = useState<TourDraft | null>(null);

  return {
    canSave: useAppSelector(state => selectPlanDraft(state) !== null),
    startSaving: () => requireSignIn('save', () => setDraft(selectPlanDraft(store.getState()))),
    /** Null while the form is closed. */
    formProps: draft && {
      title: t('tours.save.title'),
      draft,
      onSaved(tour: Tour) {
        // The next Save then updates this tour.
        store.dispatch(loadTour(tour));
        showTour(tour);
      },
      onClose: () => setDraft(null),
    },
  };
}
