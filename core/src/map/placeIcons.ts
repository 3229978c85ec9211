import type { PLACE_TINTS } from '../design/colors';

export interface PlaceIcon {
  /** A Material Design Icons name. */
  name: string;
  tint: keyof typeof PLACE_TINTS;
}

/** By place subcategory. Run `npm run generate:map-images` after a change. */
export const PLACE_ICONS = {
  attraction: { name: 'star', tint: 'sand' },
  museum: { name: 'bank', tint: 'sand' },
  castle: { name: 'castle', tint: 'sand' },
  industrialHeritage: { name: 'factory', tint: 'sand' },
  viewpoint: { name: 'binoculars', tint: 'green' },
  church: { name: 'church', tint: 'sand' },
  mill: { name: 'wind-turbine', tint: 'sand' },
  monument: { name: 'pillar', tint: 'sand' },
  historicSite: { name: 'chess-rook', tint: 'sand' },
  park: { name: 'tree', tint: 'green' },
  nature: { name: 'leaf', tint: 'green' },
  zoo: { name: 'paw', tint: 'green' },
  artwork: { name: 'palette', tint: 'sand' },
  trainStation: { name: 'train', tint: 'blue' },
  tramStop: { name: 'tram', tint: 'blue' },
  busStop: { name: 'bus', tint: 'blue' },
  ferryTerminal: { name: 'ferry', tint: 'blue' },
  drinkingWater: { name: 'water', tint: 'blue' },
  toilets: { name: 'human-male-female', tint: 'blue' },
  bikeRepair: { name: 'wrench', tint: 'blue' },
  cafe: { name: 'coffee', tint: 'sand' },
  shelter: { name: 'home-roof', tint: 'green' },
} as const satisfies Record<string, PlaceIcon>;
