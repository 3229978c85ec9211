import { MAP_COLORS } from '@spokeway/core/design/mapColors';
import { MAPBOX_CREDIT, type MapCredit } from '@spokeway/core/map/base/useBaseMap';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './MapView.module.css';

const MAPBOX_FEEDBACK_URL = 'https://apps.mapbox.com/feedback/';

const MapboxLogo = lazy(() => import('./MapboxLogo'));

interface MapAttributionProps extends Pick<MapViewProps, 'colorScheme' | 'insets'> {
  credits: MapCredit[];
}

export function MapAttribution({ credits, colorScheme, insets }: MapAttributionProps) {
  const { t } = useTranslation();
  const { minorLabel: color, labelHalo: background } = MAP_COLORS[colorScheme];
  const isMapbox = credits.includes(MAPBOX_CREDIT);
  const feedbackLinks = isMapbox ? [{ text: t('map.improveMap'), url: MAPBOX_FEEDBACK_URL }] : [];

  return (
    <>
      <Suspense>{isMapbox && <MapboxLogo insets={insets} />}</Suspense>
      <div
        className={styles.attribution}
        style={{ right: insets.right, bottom: insets.bottom, color, background }}
      >
        {[...credits, ...feedbackLinks].map(({ text, url }) => (
          <a key={text} href={url} target="_blank" rel="noreferrer">
            {text}
          </a>
        ))}
      </div>
    </>
  );
}
