import type { Place } from '@spokeway/core/api/generated';

import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';
import { usePlaceAppearance } from '../route/usePlaceAppearance';
import styles from './PlacePicture.module.css';

/** The photo, or the subcategory's icon on its tint. It fills its positioned parent. */
export function PlacePicture({ place }: { place: Pick<Place, 'subcategory' | 'imageUrl'> }) {
  const { iconPath, colors } = usePlaceAppearance(place.subcategory);
  return (
    <div className={styles.picture} style={colors}>
      <Icon path={iconPath} />
      <Photo url={place.imageUrl} />
    </div>
  );
}
