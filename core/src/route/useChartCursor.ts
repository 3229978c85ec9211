import { useCallback, useEffect, useState } from 'react';

import {
  type ChartPoint,
  type ChartScale,
  type ElevationProfile,
  findChartPoint,
} from './elevationChart';

interface ChartCursor {
  cursor: ChartPoint | null;
  /** `x` is a pixel offset in the plot. Null hides the cursor. */
  moveCursor(x: number | null): void;
}

/** The scrubbed point of a chart. It disappears when `profile` changes. */
export function useChartCursor(
  profile: ElevationProfile,
  scale: ChartScale,
  onScrub?: (distM: number | null) => void,
): ChartCursor {
  const [offset, setOffset] = useState<{ x: number; profile: ElevationProfile } | null>(null);
  const cursor = offset?.profile === profile ? findChartPoint(profile, scale, offset.x) : null;
  const distM = cursor?.distM ?? null;

  useEffect(() => void onScrub?.(distM), [distM, onScrub]);
  useEffect(() => () => onScrub?.(null), [onScrub]);

  const moveCursor = useCallback(
    (x: number | null) => setOffset(x === null ? null : { x, profile }),
    [profile],
  );
  return { cursor, moveCursor };
}
