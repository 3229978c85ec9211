import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { focusPlan } from '@spokeway/core/planner/plannerSlice';
import { createMapPoint } from '@spokeway/core/planner/planPoints';
import { useAppStore } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../common/Button';
import { useCurrentLocation } from './useCurrentLocation';
import { usePlanEdits } from './usePlanEdits';

/** Completes a plan that has only a destination. */
export function StartAtLocationButton({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { addPoint } = usePlanEdits();
  const { findLocation, isLocating } = useCurrentLocation();

  async function addStart() {
    const position = await findLocation();
    // A fix can take seconds, by which time the rider may have chosen another start.
    const { isStartMissing } = selectPlan(store.getState());
    if (position && isStartMissing && addPoint(createMapPoint(position), 'start')) {
      store.dispatch(focusPlan());
    }
  }

  return (
    <Button
      icon="crosshairs-gps"
      label={t('planner.startAtMyLocation')}
      isLoading={isLocating}
      onPress={addStart}
      style={style}
    />
  );
}
