import { useNavigation } from '@react-navigation/native';
import { useRequireSignIn } from '@spokeway/core/account/useRequireSignIn';
import type { Tour } from '@spokeway/core/api/generated';
import { loadTour } from '@spokeway/core/planner/planEdits';
import { useAppSelector, useAppStore } from '@spokeway/core/store/hooks';
import { selectPlanDraft } from '@spokeway/core/tours/planDraft';
import type { TourDraft } from '@spokeway/core/tours/saveTour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SecondaryAction } from '../common/SecondaryAction';
import { SaveTourSheet } from './SaveTourSheet';

/** Signs the user in, asks for a name, saves the Planner's plan and opens Tour Detail. */
export function SavePlanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const requireSignIn = useRequireSignIn();
  const canSave = useAppSelector(state => selectPlanDraft(state) !== null);
  const [draft, setDraft] = useState<TourDraft | null>(null);

  function showSavedTour(tour: Tour) {
    // The next Save then updates this tour.
    store.dispatch(loadTour(tour));
    navigation.navigate('TourDetail', { tourId: tour.id });
  }

  return (
    <>
      <SecondaryAction
        icon="content-save-outline"
        label={t('common.save')}
        isDisabled={!canSave}
        onPress={() => requireSignIn('save', () => setDraft(selectPlanDraft(store.getState())))}
      />
      {draft && (
        <SaveTourSheet
          title={t('tours.save.title')}
          draft={draft}
          onSaved={showSavedTour}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
