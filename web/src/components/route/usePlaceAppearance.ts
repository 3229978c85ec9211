import {
  mdiBank,
  mdiBinoculars,
  mdiBus,
  mdiCastle,
  mdiChurch,
  mdiCoffee,
  mdiFactory,
  mdiFerry,
  mdiForest,
  mdiHomeRoof,
  mdiHumanMaleFemale,
  mdiPalette,
  mdiPaw,
  mdiPillar,
  mdiShieldOutline,
  mdiStar,
  mdiTrain,
  mdiTram,
  mdiTree,
  mdiWater,
  mdiWindTurbine,
  mdiWrench,
} from '@mdi/js';
import { PLACE_TINTS } from '@spokeway/core/design/colors';
import { getPlaceIcon, type PlaceIcon } from '@spokeway/core/places/placeIcons';

import { useColorScheme } from '../../hooks/useColorScheme';

const PLACE_ICON_PATHS: Record<PlaceIcon['icon'], string> = {
  bank: mdiBank,
  binoculars: mdiBinoculars,
  bus: mdiBus,
  castle: mdiCastle,
  church: mdiChurch,
  coffee: mdiCoffee,
  factory: mdiFactory,
  ferry: mdiFerry,
  forest: mdiForest,
  'home-roof': mdiHomeRoof,
  'human-male-female': mdiHumanMaleFemale,
  palette: mdiPalette,
  paw: mdiPaw,
  pillar: mdiPillar,
  'shield-outline': mdiShieldOutline,
  star: mdiStar,
  train: mdiTrain,
  tram: mdiTram,
  tree: mdiTree,
  water: mdiWater,
  'wind-turbine': mdiWindTurbine,
  wrench: mdiWrench,
};

/** A subcategory's icon, and its colors as a style. Dark mode swaps and dims them. */
export function usePlaceAppearance(subcategory: string) {
  const { icon, tint } = getPlaceIcon(subcategory);
  const { background: lightColor, icon: darkColor } = PLACE_TINTS[tint];
  const dimmedColor = `color-mix(in srgb, ${darkColor} 45%, var(--color-surface))`;
  const colors =
    useColorScheme() === 'dark'
      ? { backgroundColor: dimmedColor, color: lightColor }
      : { backgroundColor: lightColor, color: darkColor };
  return { iconPath: PLACE_ICON_PATHS[icon], colors };
}
