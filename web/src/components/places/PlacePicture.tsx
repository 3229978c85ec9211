import type { Place } from '@spokeway/core/api/generated';
import { PLACE_TINTS } from '@spokeway/core/design/colors';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';
import type { CSSProperties } from 'react';

import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';
import { PLACE_ICON_PATHS } from '../route/PlaceBadge';
import styles from './PlacePicture.module.css';

/** The photo, or the subcategory's icon on its tint. It fills its positioned parent. */
export function PlacePicture({ place }: { place: Pick<Place, 'subcategory' | 'imageUrl'> }) {
  const { icon, tint } = getPlaceIcon(place.subcategory);
  const { background, icon: iconColor } = PLACE_TINTS[tint];
  const colors = { '--pale-tint': background, '--deep-tint': iconColor } as CSSProperties;

  return (
    <div className={styles.picture} style={colors}>
      <Icon path={PLACE_ICON_PATHS[icon]} />
      <Photo url={place.imageUrl} />
    </div>
  );
}
