import type { TFunction } from 'i18next';

import type { FeedSight } from '../api/generated';
import type { Formatters } from '../format/createFormatters';
import { getErrorText } from '../format/getErrorText';
import { joinFacts } from '../format/joinFacts';
import { getPlaceIcon } from './placeIcons';
import type { RideToPlace } from './useRouteToPlace';

interface DescribedPlace {
  name: string;
  subcategory: string;
}

/** An unnamed amenity is called by its subcategory. */
export function getPlaceName(t: TFunction, { name, subcategory }: DescribedPlace): string {
  return name || t(getPlaceIcon(subcategory).labelKey);
}

/** "Castle · Bunnik". It omits the subcategory where that serves as the name. */
export function getPlaceLine(t: TFunction, place: DescribedPlace, detail?: string | null): string {
  const typeName = place.name && t(getPlaceIcon(place.subcategory).labelKey);
  return joinFacts([typeName, detail]);
}

/** "Castle · node 41" */
export function getSightLine(t: TFunction, sight: FeedSight): string {
  const number = sight.nearestNodeNumber;
  return getPlaceLine(t, sight, number === null ? sight.city : t('places.nodeNumber', { number }));
}

/** The figures of the ride from a known position, or the reason why there are none. */
export function getRideText(
  t: TFunction,
  { formatDistance, formatDuration }: Formatters,
  { route, error, isAtPlace }: RideToPlace,
): string {
  if (route) {
    const distance = formatDistance(route.distanceM);
    return t('places.rideFigures', { distance, duration: formatDuration(route.durationS) });
  }
  if (isAtPlace) {
    return t('places.youAreHere');
  }
  return error ? getErrorText(t, error) : t('places.findingRoute');
}
