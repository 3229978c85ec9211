import { mdiAutorenew, mdiDeleteOutline, mdiSwapVertical, mdiUndo } from '@mdi/js';
import { getMissingPointCount } from '@spokeway/core/planner/plan';
import { selectCanUndo, selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { clearPlan, reversePlan, undoEdit } from '@spokeway/core/planner/plannerSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/common/IconButton';
import styles from './PlanTools.module.css';
import type { PlannerState } from './usePlanner';

/** The edits that apply to the whole plan, in a corner of the map. */
export function PlanTools({ planner }: { planner: PlannerState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const plan = useAppSelector(selectPlan);
  const [start = null] = plan.waypoints;

  return (
    <div className={styles.tools}>
      <IconButton
        icon={mdiUndo}
        label={t('planner.undo')}
        aria-keyshortcuts="Control+Z Meta+Z"
        disabled={!canUndo}
        onClick={() => dispatch(undoEdit())}
      />
      <IconButton
        icon={mdiSwapVertical}
        label={t('planner.reverse')}
        disabled={plan.waypoints.length < 2}
        onClick={() => dispatch(reversePlan())}
      />
      {getMissingPointCount(plan) === 0 && (
        <IconButton
          icon={mdiAutorenew}
          label={t('planner.loop.suggest')}
          onClick={() => planner.startActivity({ kind: 'loop', start })}
        />
      )}
      <IconButton
        icon={mdiDeleteOutline}
        label={t('planner.clear')}
        disabled={!start}
        onClick={() => dispatch(clearPlan())}
      />
    </div>
  );
}
