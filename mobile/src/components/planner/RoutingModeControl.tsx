import { ROUTING_MODES } from '@spokeway/core/planner/plan';
import { setRoutingMode } from '@spokeway/core/planner/plannerSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../common/SegmentedControl';

export function RoutingModeControl() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const routingMode = useAppSelector(state => state.planner.plan.routingMode);

  return (
    <SegmentedControl
      label={t('planner.routingModeLabel')}
      options={ROUTING_MODES.map(value => ({ value, label: t(`route.routingMode.${value}`) }))}
      value={routingMode}
      onChange={value => dispatch(setRoutingMode(value))}
    />
  );
}
