import type { TFunction } from 'i18next';

import { joinFacts } from '../tours/tourTexts';
import { getPlaceIcon } from './placeIcons';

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

/** OpenStreetMap separates the rules of `opening_hours` with semicolons. */
export function formatOpeningNotes(openingNotes: string): string {
  return openingNotes.replace(/\s*;\s*/g, '\n').trim();
}
