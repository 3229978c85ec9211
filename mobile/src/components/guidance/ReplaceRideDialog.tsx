import { useNavigation } from '@react-navigation/native';
import type { RidePlan } from '@spokeway/core/guidance/ridePlan';
import { setReplacementPlan, startRide } from '@spokeway/core/guidance/ridePlanSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before a new ride discards the progress of an unfinished one. */
export function ReplaceRideDialog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { plan, replacement } = useAppSelector(state => state.ridePlan);

  function replaceRide(nextPlan: RidePlan) {
    dispatch(startRide(nextPlan));
    navigation.navigate('Navigation', undefined, { pop: true });
  }

  if (!plan || !replacement) {
    return null;
  }
  return (
    <ConfirmDialog
      isVisible
      title={t('guidance.replace.title')}
      message={t('guidance.replace.message', { title: plan.title })}
      confirmLabel={t('guidance.replace.confirm')}
      onConfirm={() => replaceRide(replacement)}
      onCancel={() => dispatch(setReplacementPlan(null))}
    />
  );
}
