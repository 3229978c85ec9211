import { ON_TOUR_GRADIENT, TOUR_GRADIENTS } from '@spokeway/core/design/colors';
import { useTranslation } from 'react-i18next';

import styles from './SignInArtwork.module.css';

const ROUTE_PATH =
  'M27 27 38 24 43 12 57 9 64 19 79 22 84 35 73 43 62 41 55 50 68 60 66 76 54 88 42 80 27 82 18 68 24 55 19 42Z';
const SIDE_WAYS_PATH =
  'M27 27 14 20 6 2-30-20M57 9 61-6 54-60M84 35 98 40 160 22M66 76 84 80 96 98 150 130M18 68 2 72-60 60M27 82 12 92-50 150M24 55 40 47 55 50';
const NODES = [
  { number: 41, x: 27, y: 27 },
  { number: 44, x: 57, y: 9 },
  { number: 43, x: 84, y: 35 },
  { number: 39, x: 55, y: 50 },
  { number: 2, x: 66, y: 76 },
  { number: 98, x: 18, y: 68 },
];

/** A round trip through numbered nodes, beside the form in a wide window. */
export function SignInArtwork() {
  const { t } = useTranslation();
  const background = `linear-gradient(20deg, ${TOUR_GRADIENTS[0][0]} 25%, ${TOUR_GRADIENTS[0][1]})`;

  return (
    <div className={styles.artwork} style={{ background, color: ON_TOUR_GRADIENT }}>
      <svg aria-hidden viewBox="0 0 100 100">
        <path d={SIDE_WAYS_PATH} strokeWidth={0.5} opacity={0.25} />
        <path d={ROUTE_PATH} strokeWidth={1.5} />
        {NODES.map(({ number, x, y }) => (
          <g key={number} transform={`translate(${x} ${y})`}>
            <circle r={5} />
            <text>{number}</text>
          </g>
        ))}
      </svg>
      <p>{t('about.tagline')}</p>
    </div>
  );
}
