import { mdiPlus } from '@mdi/js';
import {
  getMissingPointCount,
  getSearchOrigin,
  isAppendedAtOnce,
  PLAN_MODES,
  ROUTING_MODES,
} from '@spokeway/core/planner/plan';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { focusPlan, setRoundTrip, setRoutingMode } from '@spokeway/core/planner/plannerSlice';
import { usePlanModeSwitch } from '@spokeway/core/planner/usePlanModeSwitch';
import type { WaypointCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { Row, Stack } from '../components/common/Stack';
import { Switch } from '../components/common/Switch';
import { Text } from '../components/common/Text';
import { WaypointList } from './lazyPlanViews';
import { PlannerSearch } from './PlannerSearch';
import { PlanPrompt } from './PlanPrompt';
import type { PlannerState } from './usePlanner';

export function PlanEditor({ planner }: { planner: PlannerState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const searchRef = useRef<HTMLInputElement>(null);
  const [isAddingStopover, setIsAddingStopover] = useState(false);
  const isIncomplete = getMissingPointCount(plan) > 0;

  function selectSearchResult(candidate: WaypointCandidate) {
    if (!isIncomplete && !isAddingStopover && !isAppendedAtOnce(plan, candidate.point)) {
      planner.showCandidate(candidate);
    } else if (planner.addPoint(candidate.point, isAddingStopover ? 'stop' : undefined)) {
      dispatch(focusPlan());
      setIsAddingStopover(false);
    }
  }

  function searchStopover() {
    searchRef.current?.focus();
    setIsAddingStopover(true);
  }

  return (
    <Stack gap="md">
      <PlanModeControl />
      <PlannerSearch
        ref={searchRef}
        placeholder={isAddingStopover ? t('web.planner.searchStopover') : undefined}
        getOrigin={() => getSearchOrigin(plan, planner.camera.getCenter())}
        onSelect={selectSearchResult}
        onBlur={() => setIsAddingStopover(false)}
      />
      <div>
        {plan.waypoints.length > 0 && <WaypointList planner={planner} />}
        {isIncomplete && <PlanPrompt planner={planner} />}
        <Row justify={isIncomplete ? 'end' : 'space-between'}>
          {!isIncomplete && (
            <Button variant="text" icon={mdiPlus} onClick={searchStopover}>
              {t('planner.choose.stop')}
            </Button>
          )}
          <Switch
            label={t('planner.roundTrip')}
            isOn={plan.roundTrip}
            onChange={isOn => dispatch(setRoundTrip(isOn))}
          />
        </Row>
      </div>
      <SegmentedControl
        label={t('planner.routingModeLabel')}
        options={ROUTING_MODES.map(value => ({
          value,
          label: t(`route.routingMode.${value}`),
          description: t(`planner.routingModeHint.${value}`),
        }))}
        value={plan.routingMode}
        onChange={routingMode => dispatch(setRoutingMode(routingMode))}
      />
      {isIncomplete && (
        <Text size="label" isMuted>
          {t(`planner.routingModeHint.${plan.routingMode}`)}
        </Text>
      )}
    </Stack>
  );
}

function PlanModeControl() {
  const { t } = useTranslation();
  const { planMode, requestPlanMode, confirmation } = usePlanModeSwitch();

  return (
    <>
      <SegmentedControl
        label={t('planner.planModeLabel')}
        options={PLAN_MODES.map(value => ({ value, label: t(`planner.planMode.${value}`) }))}
        value={planMode}
        onChange={requestPlanMode}
      />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}
