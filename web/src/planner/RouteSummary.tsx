import { mdiCloudOffOutline } from '@mdi/js';
import type { Route } from '@spokeway/core/api/generated';
import {
  selectDisplayedRoute,
  selectPlan,
  selectRouteFailure,
  selectRouteStatus,
} from '@spokeway/core/planner/plannerSelectors';
import { retryRoute, type RouteFailure } from '@spokeway/core/planner/plannerSlice';
import { getFailureText } from '@spokeway/core/planner/plannerTexts';
import { createPlaceCandidate } from '@spokeway/core/planner/waypointCandidates';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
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
import { useIsOnline } from '../hooks/useIsOnline';
import type { PlannerState } from './usePlanner';

export function RouteSummary({ planner, chart }: { planner: PlannerState; chart: ReactNode }) {
  const { t } = useTranslation();
  const { routingMode } = useAppSelector(selectPlan);
  const route = useAppSelector(selectDisplayedRoute);
  const status = useAppSelector(selectRouteStatus);
  const failure = useAppSelector(selectRouteFailure);

  return (
    <Stack aria-busy={status === 'updating'}>
      {failure && <RouteFailureNotice failure={failure} />}
      {!route && status === 'updating' && <SkeletonList rowHeight={48} />}
      {route && (
        <>
          <div aria-live="polite" aria-atomic>
            <RouteFigures route={route} isStale={status !== 'ready'} />
          </div>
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
        </>
      )}
    </Stack>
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

export function RouteFailureNotice({ failure }: { failure: RouteFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { message, detail, canRetry } = getFailureText(t, useAppSelector(selectPlan), failure);
  const retryAction = { label: t('common.retry'), onPress: () => dispatch(retryRoute()) };

  return (
    <Notice
      tone={isOnline ? 'error' : 'warning'}
      icon={isOnline ? undefined : mdiCloudOffOutline}
      action={canRetry && isOnline ? retryAction : undefined}
    >
      <p>{message}</p>
      <Text size="caption">{isOnline ? detail : t('planner.offline')}</Text>
    </Notice>
  );
}
