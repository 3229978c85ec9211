import type { MapViewHandle } from '@spokeway/core/map/mapViewProps';
import { selectDisplayedRoute, selectRouteStatus } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { lazy, type ReactNode, Suspense, useRef } from 'react';

import { MapPlaceholder } from '../components/map/MapPlaceholder';
import { useElementSize } from '../hooks/useElementSize';
import { useMediaQuery } from '../hooks/useMediaQuery';
import { ElevationChart, LoopPanel, preloadPlanViews, RouteSummary } from './lazyPlanViews';
import { PlanEditor } from './PlanEditor';
import styles from './Planner.module.css';
import { PlannerTips } from './PlannerTips';
import { usePlanner } from './usePlanner';
import { usePlannerKeys } from './usePlannerKeys';

const PlannerMap = lazy(() => import('./PlannerMap'));

interface PlannerProps {
  /** Shown at the top of the sidebar. It holds the page's heading. */
  header: ReactNode;
  /** The buttons pinned beneath the sidebar while the plan has a route. */
  actions: ReactNode;
}

/** Edits the store's plan and fills the window beneath the header, or `--planner-height`. */
export function Planner({ header, actions }: PlannerProps) {
  const mapRef = useRef<MapViewHandle>(null);
  const [observeMap, mapSize] = useElementSize();
  const [observeChart, chartSize] = useElementSize();
  const isMapSmall = useMediaQuery('(width < 56.25em), (height < 37.5em)');
  const planner = usePlanner(mapRef, mapSize, chartSize.height);
  const { activity, loopSuggestions } = planner;
  const isComplete = useAppSelector(selectRouteStatus) !== 'incomplete';
  const planRoute = useAppSelector(selectDisplayedRoute);
  const route = activity.kind === 'loop' ? loopSuggestions.selectedLoop : planRoute;
  const chart = route && (
    <ElevationChart elevation={route.elevation} onScrub={planner.highlightDistance} />
  );
  const sidebarChart = isMapSmall && chart;
  usePlannerKeys(planner.endActivity);

  return (
    <div className={styles.planner} onPointerEnter={preloadPlanViews} onFocus={preloadPlanViews}>
      <div className={styles.sidebar}>
        <div className={styles.content}>
          {header}
          {activity.kind === 'loop' ? (
            <LoopPanel planner={planner} start={activity.start} chart={sidebarChart} />
          ) : (
            <>
              <PlanEditor planner={planner} />
              {isComplete ? (
                <RouteSummary planner={planner} chart={sidebarChart} />
              ) : (
                <PlannerTips />
              )}
            </>
          )}
        </div>
        {route && activity.kind !== 'loop' && <div className={styles.actions}>{actions}</div>}
      </div>
      <div ref={observeMap} className={styles.map}>
        <Suspense fallback={<MapPlaceholder />}>
          <PlannerMap mapRef={mapRef} planner={planner} />
        </Suspense>
        {!isMapSmall && chart && (
          <div ref={observeChart} className={styles.chartArea}>
            <div className={styles.chartCard}>{chart}</div>
          </div>
        )}
      </div>
    </div>
  );
}
