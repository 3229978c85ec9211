import { mdiCrosshairsGps } from '@mdi/js';
import { useSearchQuery } from '@spokeway/core/hooks/useSearchQuery';
import { PLACE_CATEGORIES, SUBCATEGORIES } from '@spokeway/core/places/placeFilter';
import { usePlacesCamera } from '@spokeway/core/places/usePlacesCamera';
import { usePlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Row, Stack } from '../components/common/Stack';
import { Text } from '../components/common/Text';
import { MapPage } from '../components/map/MapPage';
import { PlaceFilterBar, type PlaceParameter } from '../components/places/PlaceFilterBar';
import { PlaceList } from '../components/places/PlaceList';
import { PlacesMap } from '../components/places/PlacesMap';
import { PositionNotice } from '../components/places/PositionNotice';
import { useBrowserPosition } from '../hooks/useBrowserPosition';
import { useUrlFilters } from '../hooks/useUrlFilters';

export default function PlacesPage() {
  const { t } = useTranslation();
  const { getChoice, getText, updateFilters } = useUrlFilters<PlaceParameter>();
  const category = getChoice('category', PLACE_CATEGORIES);
  const subcategory = category && getChoice('subcategory', SUBCATEGORIES[category]);
  const filter = { category, subcategory };
  const { position, failure, isLocating, locateRider } = useBrowserPosition();
  const search = usePlaceSearch(filter, useSearchQuery(getText('q')), position);
  const camera = usePlacesCamera(search, position);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const title = t('common.tabs.places');

  const showRider = useEffectEvent(camera.showRider);
  useEffect(() => {
    if (position) {
      showRider(position);
    }
  }, [position]);

  return (
    <MapPage
      title={title}
      map={<PlacesMap {...{ filter, search, camera, highlightedId }} riderPosition={position} />}
    >
      <Stack>
        <Row justify="space-between">
          <h1>{title}</h1>
          <Button
            variant="text"
            icon={mdiCrosshairsGps}
            isLoading={isLocating}
            onClick={() => locateRider()}
          >
            {t('places.nearMe')}
          </Button>
        </Row>
        <PlaceFilterBar filter={filter} searchText={getText('q')} onChange={updateFilters} />
        <PositionNotice failure={failure} />
        {search.items && <OfflineNotice />}
        {!!search.items?.length && (
          <Text size="label" isMuted>
            {t(position ? 'places.nearestFirst' : 'places.bestFirst')}
          </Text>
        )}
        <PlaceList
          search={search}
          isFiltered={search.hasSearchText || category !== undefined}
          onReset={() => updateFilters({ q: '', category: '', subcategory: '' })}
          onHighlight={setHighlightedId}
        />
      </Stack>
    </MapPage>
  );
}
