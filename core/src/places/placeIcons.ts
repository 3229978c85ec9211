import type { PlaceMarker } from '../api/generated';
import type { PLACE_TINTS } from '../design/colors';

export type PlaceSubcategory = PlaceMarker['subcategory'];

/** `icon` is a Material Design Icons name. */
const PLACE_ICONS = {
  attraction: { icon: 'star', tint: 'sand' },
  museum: { icon: 'bank', tint: 'sand' },
  castle: { icon: 'castle', tint: 'sand' },
  industrialHeritage: { icon: 'factory', tint: 'sand' },
  viewpoint: { icon: 'binoculars', tint: 'green' },
  church: { icon: 'church', tint: 'sand' },
  mill: { icon: 'wind-turbine', tint: 'sand' },
  monument: { icon: 'pillar', tint: 'sand' },
  historicSite: { icon: 'shield-outline', tint: 'sand' },
  park: { icon: 'tree', tint: 'green' },
  nature: { icon: 'forest', tint: 'green' },
  zoo: { icon: 'paw', tint: 'green' },
  artwork: { icon: 'palette', tint: 'sand' },
  trainStation: { icon: 'train', tint: 'blue' },
  tramStop: { icon: 'tram', tint: 'blue' },
  busStop: { icon: 'bus', tint: 'blue' },
  ferryTerminal: { icon: 'ferry', tint: 'blue' },
  drinkingWater: { icon: 'water', tint: 'blue' },
  toilets: { icon: 'human-male-female', tint: 'blue' },
  bikeRepair: { icon: 'wrench', tint: 'blue' },
  cafe: { icon: 'coffee', tint: 'sand' },
  shelter: { icon: 'home-roof', tint: 'green' },
} as const satisfies Record<PlaceSubcategory, { icon: string; tint: keyof typeof PLACE_TINTS }>;

export type PlaceIcon = (typeof PLACE_ICONS)[PlaceSubcategory] & {
  /** The translation key of the subcategory's name. */
  labelKey: `route.subcategory.${PlaceSubcategory}`;
};

/** A subcategory that a newer server has added appears as an attraction. */
export function getPlaceIcon(subcategory: string): PlaceIcon {
  const known = subcategory in PLACE_ICONS ? (subcategory as PlaceSubcategory) : 'attraction';
  return { ...PLACE_ICONS[known], labelKey: `route.subcategory.${known}` };
}
