import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LineString, useListClosuresQuery } from '../api/generated';
import { useFormatters } from '../format/useFormatters';
import { useAppSelector } from '../store/hooks';
import { selectClosures } from './closuresSlice';
import { getClosureWarning } from './closureWarnings';
import { findRouteClosures } from './routeClosures';

/** Keeps the last known closures current. A client calls it once, at its root. */
export function useClosureSync(): void {
  useListClosuresQuery(undefined, { refetchOnFocus: true });
}

/** The closures on a route: a warning text for each, and their lines for the map. */
export function useRouteClosures(geometry: LineString | undefined) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const closures = useAppSelector(selectClosures);
  const [mountedAtMs] = useState(Date.now);
  const { fulfilledTimeStamp = 0 } = useListClosuresQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const nowMs = Math.max(mountedAtMs, fulfilledTimeStamp);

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
