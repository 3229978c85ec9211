/** The views that an empty plan does not show. They are not part of the first load. */
import { type ComponentProps, type ComponentType, Suspense, use } from 'react';

import type * as planViewsModule from './planViews';

type PlanViews = typeof planViewsModule;

let pendingViews: Promise<PlanViews> | undefined;
let loadedViews: PlanViews | undefined;

function loadPlanViews(): Promise<PlanViews> {
  pendingViews ??= import('./planViews').then(views => (loadedViews = views));
  return pendingViews;
}

/** Call it before the first edit. A view that fails to load reports that when it renders. */
export function preloadPlanViews(): void {
  loadPlanViews().catch(() => {});
}

/** React's `lazy` would also suspend for a preloaded module, and then wait up to 300 ms. */
function defineLazyView<Name extends keyof PlanViews>(name: Name) {
  type Props = ComponentProps<PlanViews[Name]> & object;

  function LoadedView(props: Props) {
    const View = (loadedViews ?? use(loadPlanViews()))[name] as ComponentType<Props>;
    return <View {...props} />;
  }
  return function LazyView(props: Props) {
    return (
      <Suspense>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}

export const CandidateBadge = defineLazyView('CandidateBadge');
export const ElevationChart = defineLazyView('ElevationChart');
export const LoopPanel = defineLazyView('LoopPanel');
export const PlanActions = defineLazyView('PlanActions');
export const PlannerPopup = defineLazyView('PlannerPopup');
export const PlanTools = defineLazyView('PlanTools');
export const RouteSummary = defineLazyView('RouteSummary');
export const WaypointList = defineLazyView('WaypointList');
