import type { TourCard } from '@spokeway/core/api/generated';
import { ON_TOUR_GRADIENT } from '@spokeway/core/design/colors';
import { getTourGradient, projectShape, SHAPE_BOX_SIZE } from '@spokeway/core/tours/tourShape';

import { Photo } from '../common/Photo';
import styles from './TourCover.module.css';

interface TourCoverProps {
  tour: Pick<TourCard, 'id' | 'shape' | 'coverImageUrl'>;
  /** In hundredths of the cover's shorter side. */
  lineWidth?: number;
}

/** The cover photo, or the tour's shape on a gradient. It fills its positioned parent. */
export function TourCover({ tour, lineWidth = 2 }: TourCoverProps) {
  const points = projectShape(tour.shape.coordinates);
  return (
    <>
      <svg
        aria-hidden
        viewBox={`0 0 ${SHAPE_BOX_SIZE} ${SHAPE_BOX_SIZE}`}
        className={styles.shape}
        style={{ background: `linear-gradient(135deg, ${getTourGradient(tour.id).join()})` }}
      >
        <polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          stroke={ON_TOUR_GRADIENT}
          strokeWidth={lineWidth}
        />
        <circle
          cx={points[0]?.x}
          cy={points[0]?.y}
          r={lineWidth * 1.7}
          strokeWidth={lineWidth / 2}
        />
      </svg>
      <Photo url={tour.coverImageUrl} />
    </>
  );
}
