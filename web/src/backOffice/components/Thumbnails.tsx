import type { EditorSight, TourCard } from '@spokeway/core/api/generated';

import { Photo } from '../../components/common/Photo';
import { PlaceBadge } from '../../components/route/PlaceBadge';
import { TourCover } from '../../components/tours/TourCover';
import styles from './Pictures.module.css';

export function SightThumbnail({ sight }: { sight: EditorSight }) {
  return (
    <span className={styles.thumbnail}>
      <PlaceBadge subcategory={sight.subcategory} size={48} />
      <Photo url={sight.imageUrl} />
    </span>
  );
}

export function TourThumbnail({ tour }: { tour: TourCard }) {
  return (
    <span className={styles.thumbnail}>
      <TourCover tour={tour} lineWidth={4} />
    </span>
  );
}
