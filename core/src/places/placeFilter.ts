import type { Place } from '../api/generated';
import type { PlaceSubcategory } from './placeIcons';

export type PlaceCategory = Place['category'];

export interface PlaceFilter {
  category?: PlaceCategory;
  subcategory?: PlaceSubcategory;
}

export const PLACE_CATEGORIES = ['sight', 'transitStop', 'other'] as const;

export const SUBCATEGORIES: Record<PlaceCategory, PlaceSubcategory[]> = {
  sight: [
    'attraction',
    'museum',
    'castle',
    'industrialHeritage',
    'viewpoint',
    'park',
    'nature',
    'zoo',
    'church',
    'mill',
    'historicSite',
    'monument',
    'artwork',
  ],
  transitStop: ['trainStation', 'tramStop', 'busStop', 'ferryTerminal'],
  other: ['cafe', 'drinkingWater', 'toilets', 'bikeRepair', 'shelter'],
};

export function matchesFilter(place: Required<PlaceFilter>, filter: PlaceFilter): boolean {
  const { category = place.category, subcategory = place.subcategory } = filter;
  return place.category === category && place.subcategory === subcategory;
}
