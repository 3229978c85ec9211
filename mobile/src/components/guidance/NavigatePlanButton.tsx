import { selectCurrentRoute, selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../common/Button';
import { useStartRide } from './useStartRide';

/** Starts a ride along the Planner's route. It is disabled while that route is out of date. */
export function NavigatePlanButton() {
  const { t } = useTranslation();
  const startRide = useStartRide();
  const route = useAppSelector(selectCurrentRoute);
  const { routingMode } = useAppSelector(selectPlan);

  return (
    <Button
      icon="navigation-variant"
      label={t('guidance.navigate')}
      isDisabled={!route}
      onPress={() => route && startRide({ title: t('guidance.plannedRoute'), route, routingMode })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
