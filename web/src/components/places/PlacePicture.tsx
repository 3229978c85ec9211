import type { Place } from '@spokeway/core/api/generated';
import { PLACE_TINTS } from '@spokeway/core/design/colors';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';

import { useColorScheme } from '../../hooks/useColorScheme';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';
import { PLACE_ICON_PATHS } from '../route/PlaceBadge';
import styles from './PlacePicture.module.css';

/** The photo, or the subcategory's icon on its tint. It fills its positioned parent. */
export function PlacePicture({ place }: { place: Pick<Place, 'subcategory' | 'imageUrl'> }) {
  const { icon, tint } = getPlaceIcon(place.subcategory);
  const { background: lightColor, icon: darkColor } = PLACE_TINTS[tint];
  const dimmedColor = `color-mix(in srgb, ${darkColor} 45%, var(--color-surface))`;
  const colors =
    useColorScheme() === 'dark'
      ? { backgroundColor: dimmedColor, color: lightColor }
      : { backgroundColor: lightColor, color: darkColor };

  return (
    <div className={styles.picture} style={colors}>
      <Icon path={PLACE_ICON_PATHS[icon]} />
      <Photo url={place.imageUrl} />
    </div>
  );
}
