import { useMemo } from 'react';

import type { Route } from '../api/generated';
import { useRouteClosures } from '../closures/useRouteClosures';
import { type Coordinates, getBoundingBox } from '../geometry/position';
import { getRouteMapContent } from '../route/routeMapContent';

/** `wholeLine` is the line that `route` was cut from. It is drawn muted, and `bounds` holds it. */
export function useTourMapContent(route: Route, wholeLine?: Coordinates) {
  const { geometry, sections, nodes, waypoints } = route;
  const { closureLines } = useRouteClosures(geometry);
  const bounds = useMemo(
    () => getBoundingBox(wholeLine ?? geometry.coordinates),
    [geometry, wholeLine],
  );
  const content = useMemo(
    () => ({
      ...getRouteMapContent({ geometry, sections, nodes, waypoints }),
      alternativeLines: wholeLine && [wholeLine],
      closureLines,
    }),
    [geometry, sections, nodes, waypoints, wholeLine, closureLines],
  );
  return { bounds, content };
}
