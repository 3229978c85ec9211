import { SPACING } from '@spokeway/core/design/dimensions';
import {
  selectDisplayedRoute,
  selectPlan,
  selectRouteFailure,
  selectRouteStatus,
} from '@spokeway/core/planner/plannerSelectors';
import { retryRoute } from '@spokeway/core/planner/plannerSlice';
import { getFailureText, getPlanPrompt } from '@spokeway/core/planner/plannerTexts';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ClosureNotices } from '../route/ClosureNotices';
import { ElevationChart } from '../route/ElevationChart';
import { RouteFigures } from '../route/RouteFigures';

/** The top of the sheet, which is always visible: what to do next, or the route's figures. */
export function PlanHeadline({ onScrub }: { onScrub(distM: number | null): void }) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const route = useAppSelector(selectDisplayedRoute);
  const status = useAppSelector(selectRouteStatus);

  if (status === 'incomplete') {
    return <PlanPrompt />;
  }
  return (
    <View style={styles.summary}>
      {status === 'failed' && <RouteFailureNotice />}
      {!route && status === 'updating' && <SummarySkeleton />}
      {route && <RouteFigures route={route} isStale={status !== 'ready'} />}
      {route && <ClosureNotices geometry={route.geometry} />}
      {/* A small screen has no room for both the failure notice and the chart. */}
      {route && status !== 'failed' && (
        <ElevationChart elevation={route.elevation} onScrub={onScrub} />
      )}
      {route && plan.routingMode === 'shortest' && (
        <View aria-live="polite" style={styles.unpavedNotice}>
          <Icon name="alert-outline" size={18} color="warning" />
          <Text variant="labelStrong" color="warning" style={styles.unpavedText}>
            {t('route.unpavedNotice')}
          </Text>
        </View>
      )}
    </View>
  );
}

function PlanPrompt() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, hint } = getPlanPrompt(t, useAppSelector(selectPlan));

  return (
    <View aria-live="polite" style={styles.prompt}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {isOnline ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : (
        <Notice icon="cloud-off-outline" message={t('planner.offline')} />
      )}
    </View>
  );
}

function RouteFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const plan = useAppSelector(selectPlan);
  const failure = useAppSelector(selectRouteFailure);
  if (!failure) {
    return null;
  }

  const { message, detail, canRetry } = getFailureText(t, plan, failure);
  const retryAction = { label: t('common.retry'), onPress: () => dispatch(retryRoute()) };
  const explanation = isOnline ? detail : t('planner.offline');
  return (
    <View style={styles.prompt}>
      <Notice
        tone={isOnline ? 'error' : 'warning'}
        icon={isOnline ? undefined : 'cloud-off-outline'}
        message={message}
        action={canRetry && isOnline ? retryAction : undefined}
      />
      {!!explanation && (
        <Text variant="label" color="textSecondary">
          {explanation}
        </Text>
      )}
    </View>
  );
}

/** As tall as the figures and the chart, so that the sheet keeps its height when they arrive. */
function SummarySkeleton() {
  return (
    <>
      <View style={styles.skeletonFigures}>
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} width="21%" height={44} />
        ))}
      </View>
      <Skeleton height={72} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  prompt: { gap: SPACING.xs },
  skeletonFigures: { flexDirection: 'row', justifyContent: 'space-between' },
  unpavedNotice: { alignItems: 'center', flexDirection: 'row', gap: 6, marginTop: -SPACING.xs },
  unpavedText: { flex: 1 },
});
