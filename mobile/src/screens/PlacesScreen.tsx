import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { SPACING } from '@spokeway/core/design/dimensions';
import type { PlaceFilter } from '@spokeway/core/places/placeFilter';
import { usePlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../components/common/Chip';
import { ListSearchField } from '../components/common/ListSearchField';
import { Screen } from '../components/common/Screen';
import { PlaceFilterChips } from '../components/places/PlaceFilterChips';
import { PlaceList } from '../components/places/PlaceList';
import { PlacesMap } from '../components/places/PlacesMap';
import { useLocatedRider } from '../hooks/useLocatedRider';
import type { TabParamList } from '../navigation/paramLists';

/** The filter lives in the route's params, so that another screen can link to a category. */
export function PlacesScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Places'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const rider = useLocatedRider();
  const filter: PlaceFilter = route.params ?? {};
  const search = usePlaceSearch(filter, query, rider.position);
  const isFiltered = search.hasSearchText || filter.category !== undefined;

  function setFilter({ category, subcategory }: PlaceFilter) {
    navigation.setParams({ category, subcategory });
  }

  function resetSearch() {
    setFilter({});
    setQuery('');
  }

  const viewToggle = (
    <View style={styles.viewToggle}>
      <Chip
        icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
        label={t(isMapShown ? 'places.showList' : 'places.showMap')}
        onPress={() => setIsMapShown(!isMapShown)}
      />
    </View>
  );

  return (
    <Screen title={t('common.tabs.places')} headerActions={viewToggle} isScrollable={false}>
      <ListSearchField
        placeholder={t('places.search')}
        query={query}
        onQueryChange={setQuery}
        style={styles.search}
      />
      <PlaceFilterChips filter={filter} onChange={setFilter} />
      {isMapShown ? (
        <PlacesMap filter={filter} search={search} position={rider.position} />
      ) : (
        <PlaceList
          key={filter.subcategory ?? filter.category}
          search={search}
          rider={rider}
          offersTrain={!isFiltered || (filter.category === 'transitStop' && !search.hasSearchText)}
          onReset={isFiltered ? resetSearch : undefined}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewToggle: { marginRight: SPACING.md },
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
