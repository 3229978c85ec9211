import type { EditorSight, TourCard } from '@spokeway/core/api/generated';
import { getTourGradient, projectShape, SHAPE_BOX_SIZE } from '@spokeway/core/tours/tourShape';

import { PlaceBadge } from '../../components/route/PlaceBadge';
import styles from './Pictures.module.css';

const THUMBNAIL_SIZE = 48;

function PhotoThumbnail({ url }: { url: string }) {
  return <img src={url} alt="" loading="lazy" className={styles.thumbnail} />;
}

export function SightThumbnail({ sight: { imageUrl, subcategory } }: { sight: EditorSight }) {
  return imageUrl ? (
    <PhotoThumbnail url={imageUrl} />
  ) : (
    <PlaceBadge subcategory={subcategory} size={THUMBNAIL_SIZE} />
  );
}

export function TourThumbnail({ tour }: { tour: TourCard }) {
  if (tour.coverImageUrl) {
    return <PhotoThumbnail url={tour.coverImageUrl} />;
  }
  const points = projectShape(tour.shape.coordinates).map(({ x, y }) => `${x},${y}`);
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${SHAPE_BOX_SIZE} ${SHAPE_BOX_SIZE}`}
      className={styles.thumbnail}
      style={{ background: `linear-gradient(135deg, ${getTourGradient(tour.id).join()})` }}
    >
      <polyline points={points.join(' ')} />
    </svg>
  );
}
