import { useGetRegionQuery } from '@spokeway/core/api/generated';
import type { Position } from '@spokeway/core/geometry/position';
import type { PlaceFilter } from '@spokeway/core/places/placeFilter';
import { getInitialBounds } from '@spokeway/core/places/placesCamera';
import type { PlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import type { usePlacesCamera } from '@spokeway/core/places/usePlacesCamera';
import { usePlacesMapContent } from '@spokeway/core/places/usePlacesMapContent';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';
import { BrowseMap } from '../map/BrowseMap';
import { MapPlaceholder } from '../map/MapPlaceholder';
import { PlacePopup } from './PlacePopup';
import styles from './places.module.css';

interface PlacesMapProps {
  filter: PlaceFilter;
  search: PlaceSearch;
  camera: ReturnType<typeof usePlacesCamera>;
  riderPosition: Position | null;
  highlightedId: string | null;
}

export function PlacesMap(props: PlacesMapProps) {
  const { filter, search, camera, riderPosition, highlightedId } = props;
  const { t } = useTranslation();
  const region = useGetRegionQuery();
  const regionBox = region.data?.boundingBox;
  const markers = usePlacesMapContent(filter, search);
  const { places } = markers;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPlace = places?.find(place => place.id === selectedId);
  const selection = search.items?.find(place => place.id === highlightedId) ?? selectedPlace;
  const content = useMemo(() => ({ places, selection }), [places, selection]);

  if (!regionBox) {
    return <MapPlaceholder query={region} />;
  }
  return (
    <>
      <BrowseMap
        mapRef={camera.mapRef}
        accessibilityLabel={t('places.map')}
        initialBounds={camera.resultBounds ?? getInitialBounds(regionBox, riderPosition)}
        content={content}
        onPress={(_position, feature) =>
          setSelectedId(feature?.kind === 'place' ? feature.id : null)
        }
        renderPopup={map =>
          selectedPlace && (
            <PlacePopup map={map} place={selectedPlace} onClose={() => setSelectedId(null)} />
          )
        }
      />
      {!!markers.error && (
        <div className={styles.mapNotice}>
          <Notice action={{ label: t('common.retry'), onPress: () => markers.refetch() }}>
            {t('web.map.failed')}
          </Notice>
        </div>
      )}
    </>
  );
}
