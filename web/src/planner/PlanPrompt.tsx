import { mdiAutorenew, mdiCloudOffOutline } from '@mdi/js';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { getPlanPrompt } from '@spokeway/core/planner/plannerTexts';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Text } from '../components/common/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import styles from './PlanPrompt.module.css';
import type { PlannerState } from './usePlanner';

/** What to do next in a plan that has too few points. */
export function PlanPrompt({ planner }: { planner: PlannerState }) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const isOnline = useIsOnline();

  return (
    <div className={styles.prompt}>
      <h2 aria-live="polite">{getPlanPrompt(t, plan).title}</h2>
      {isOnline ? (
        <Text size="label" isMuted>
          {t(`web.planner.prompt.${plan.planMode}`)}
        </Text>
      ) : (
        <Notice icon={mdiCloudOffOutline}>{t('planner.offline')}</Notice>
      )}
      <Button
        variant="tonal"
        icon={mdiAutorenew}
        className={styles.loopButton}
        onClick={() => planner.startActivity({ kind: 'loop', start: plan.waypoints[0] ?? null })}
      >
        {t('planner.loop.suggest')}
      </Button>
    </div>
  );
}
