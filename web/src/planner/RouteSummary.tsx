import type { Route } from '@spokeway/core/api/generated';
import {
  selectDisplayedRoute,
  selectPlan,
  selectRouteFailure,
  selectRouteStatus,
} from '@spokeway/core/planner/plannerSelectors';
import { createPlaceCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppSelector } from '@spokeway/core/store/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/common/Notice';
import { SkeletonList } from '../components/common/Skeleton';
import { Stack } from '../components/common/Stack';
import { Text } from '../components/common/Text';
import { ClosureNotices } from '../components/route/ClosureNotices';
import { NodeSequence } from '../components/route/NodeSequence';
import { RouteFigures } from '../components/route/RouteFigures';
import { RouteShares } from '../components/route/RouteShares';
import { RouteSights } from '../components/route/RouteSights';
import { RouteFailureNotice } from './RouteFailureNotice';
import styles from './RouteSummary.module.css';
import type { PlannerState } from './usePlanner';

export function RouteSummary({ planner, chart }: { planner: PlannerState; chart: ReactNode }) {
  const { t } = useTranslation();
  const { routingMode } = useAppSelector(selectPlan);
  const route = useAppSelector(selectDisplayedRoute);
  const status = useAppSelector(selectRouteStatus);
  const failure = useAppSelector(selectRouteFailure);
  const isUpdating = status === 'updating';

  return (
    <>
      <div aria-busy={isUpdating} className={styles.status}>
        {failure && <RouteFailureNotice failure={failure} />}
        {!route && isUpdating && <SkeletonList rowHeight={44} />}
        {route && (
          <div aria-live="polite" aria-atomic>
            <RouteFigures route={route} isStale={status !== 'ready'} />
          </div>
        )}
      </div>
      {route && (
        <Stack aria-busy={isUpdating}>
          <ClosureNotices geometry={route.geometry} />
          {routingMode === 'shortest' && <Notice>{t('route.unpavedNotice')}</Notice>}
          {chart}
          <RouteDetails route={route} />
          <RouteSights
            sights={route.sights}
            onSelect={sight => planner.showCandidate(createPlaceCandidate(t, sight))}
          />
          <Text size="caption" isMuted>
            {t('web.planner.dragHint')}
          </Text>
        </Stack>
      )}
    </>
  );
}

export function RouteDetails({ route }: { route: Route }) {
  const { t } = useTranslation();
  return (
    <>
      {route.nodes.length > 0 && (
        <Stack as="section" gap="sm">
          <h2>{t('route.followNumbers')}</h2>
          <NodeSequence nodes={route.nodes} />
        </Stack>
      )}
      <RouteShares sections={route.sections} />
    </>
  );
}
