import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LineString, useListClosuresQuery } from '../api/generated';
import { useFormatters } from '../format/useFormatters';
import type { Coordinates } from '../geometry/position';
import { useAppSelector } from '../store/hooks';
import { getClosureStatus } from './closurePeriod';
import { selectClosures } from './closuresSlice';
import { getClosureWarning } from './closureWarnings';
import { findRouteClosures } from './routeClosures';

/** Keeps the last known closures current. A client calls it once, at its root. */
export function useClosureSync(): void {
  useListClosuresQuery(undefined, { refetchOnFocus: true });
}

/** Fetches the closures on mount. Until then, and offline, returns the last known ones. */
function useFreshClosures() {
  const closures = useAppSelector(selectClosures);
  const [mountedAtMs] = useState(Date.now);
  const { fulfilledTimeStamp = 0 } = useListClosuresQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return { closures, nowMs: Math.max(mountedAtMs, fulfilledTimeStamp) };
}

/** The stretches that routing avoids now. */
export function useActiveClosureLines(): Coordinates[] {
  const { closures, nowMs } = useFreshClosures();
  return useMemo(
    () =>
      closures
        .filter(closure => getClosureStatus(closure, nowMs) === 'active')
        .map(closure => closure.coordinates),
    [closures, nowMs],
  );
}

/** The closures on a route: a warning text for each, and their lines for the map. */
export function useRouteClosures(geometry: LineString | undefined) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { closures, nowMs } = useFreshClosures();

  return useMemo(() => {
    const matches = geometry ? findRouteClosures({ geometry }, closures, nowMs) : [];
    return {
      warnings: matches.map(match => ({
        id: match.closure.id,
        text: getClosureWarning(t, formatters, match, nowMs),
      })),
      closureLines: matches.map(({ closure }) => closure.coordinates),
    };
  }, [geometry, closures, nowMs, t, formatters]);
}
