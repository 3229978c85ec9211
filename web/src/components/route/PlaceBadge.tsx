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

import { Icon } from '../common/Icon';
import styles from './Badge.module.css';

export const PLACE_ICON_PATHS: Record<PlaceIcon['icon'], string> = {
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

/** A subcategory's icon on its tint. */
export function PlaceBadge({ subcategory, size = 36 }: { subcategory: string; size?: number }) {
  const { icon, tint } = getPlaceIcon(subcategory);
  const { background, icon: color } = PLACE_TINTS[tint];

  return (
    <span className={styles.place} style={{ width: size, height: size, background, color }}>
      <Icon path={PLACE_ICON_PATHS[icon]} size={Math.round(size * 0.56)} />
    </span>
  );
}
