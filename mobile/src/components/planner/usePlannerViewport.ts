import type { MapSize } from '@spokeway/core/map/camera';
import type { MapViewport } from '@spokeway/core/planner/planCamera';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from './PlannerTopBar';

/** The part of the map that neither the top bar nor the panel covers. */
export function usePlannerViewport(size: MapSize, hasTopBar: boolean) {
  const top = useSafeAreaInsets().top + (hasTopBar ? TOP_BAR_HEIGHT : 0);
  const [panelHeight, setPanelHeight] = useState(size.height / 4);
  const viewport: MapViewport = useMemo(
    () => ({ size, insets: { top, right: 0, bottom: panelHeight, left: 0 } }),
    [size, top, panelHeight],
  );
  return { viewport, setPanelHeight };
}
