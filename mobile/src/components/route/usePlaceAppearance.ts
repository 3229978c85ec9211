import { PLACE_TINTS } from '@spokeway/core/design/colors';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';

import { useTheme } from '../../theme/theme';

/** 45% opacity, as the last two digits of a hexadecimal color. */
const DIMMED_ALPHA = '73';

/** A subcategory's icon and colors. Dark mode swaps the colors and dims the background. */
export function usePlaceAppearance(subcategory: string) {
  const { icon, tint } = getPlaceIcon(subcategory);
  const { background: lightColor, icon: darkColor } = PLACE_TINTS[tint];
  return useTheme().colorScheme === 'dark'
    ? { icon, backgroundColor: `${darkColor}${DIMMED_ALPHA}`, color: lightColor }
    : { icon, backgroundColor: lightColor, color: darkColor };
}
