import { useNavigation } from '@react-navigation/native';
import { useSavePlan } from '@spokeway/core/tours/useSavePlan';
import { useTranslation } from 'react-i18next';

import { SecondaryAction } from '../common/SecondaryAction';
import { SaveTourSheet } from './SaveTourSheet';

/** Signs the user in, asks for a name, saves the Planner's plan and opens Tour Detail. */
export function SavePlanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canSave, startSaving, formProps } = useSavePlan(tour =>
    navigation.navigate('TourDetail', { tourId: tour.id }),
  );

  return (
    <>
      <SecondaryAction
        icon="content-save-outline"
        label={t('common.save')}
        isDisabled={!canSave}
        onPress={startSaving}
      />
      {formProps && <SaveTourSheet {...formProps} />}
    </>
  );
}
