import type { TFunction } from 'i18next';

import type { GeocodeResult, NetworkNode } from '../api/generated';
import { getPlaceIcon } from '../places/placeIcons';
import type { PlanPoint } from './plan';
import { createMapPoint, createNodePoint, createPlacePoint, type NamedPlace } from './planPoints';

/** A map feature or search result that the rider can turn into a waypoint. */
export interface WaypointCandidate {
  point: PlanPoint;
  /** The line beneath the name. */
  detail: string;
  /** Null unless the point is a place. */
  subcategory: string | null;
}

export function createNodeCandidate(node: NetworkNode): WaypointCandidate {
  return { point: createNodePoint(node), detail: node.city ?? '', subcategory: null };
}

export function createPlaceCandidate(
  t: TFunction,
  place: NamedPlace & { subcategory: string },
  city = '',
): WaypointCandidate {
  const typeName = t(getPlaceIcon(place.subcategory).labelKey);
  return {
    point: createPlacePoint({ ...place, name: place.name || typeName }),
    detail: [place.name && typeName, city].filter(Boolean).join(' · '),
    subcategory: place.subcategory,
  };
}

export function createSearchCandidate(t: TFunction, result: GeocodeResult): WaypointCandidate {
  const { label, detail, placeId, subcategory, nodeId, nodeNumber } = result;
  if (placeId !== null && subcategory !== null) {
    return createPlaceCandidate(t, { ...result, id: placeId, name: label, subcategory }, detail);
  }
  const point = { ...createMapPoint(result, nodeId === null ? label : detail), nodeId, nodeNumber };
  return { point, detail, subcategory: null };
}
