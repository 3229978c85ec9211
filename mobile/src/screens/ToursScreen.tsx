import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { TourCard } from '@spokeway/core/api/generated';
import { useTourSearch } from '@spokeway/core/tours/useTourSearch';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { MyToursButton, OfflineToursNotice } from '../components/tours/OfflineToursNotice';
import { TourFilterBar } from '../components/tours/TourFilterBar';
import { TourRowCard } from '../components/tours/TourRowCard';
import { useTabListRef } from '../hooks/useTabListRef';
import type { TabParamList } from '../navigation/paramLists';

export function ToursScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Tours'>) {
  const { t } = useTranslation();
  const search = useTourSearch();
  const listRef = useTabListRef<TourCard>();
  const requestedKind = route.params?.kind;
  const showKind = useEffectEvent(search.resetFilters);

  // Clearing the parameter lets the same "See all" apply again.
  useEffect(() => {
    if (requestedKind) {
      showKind(requestedKind);
      navigation.setParams({ kind: undefined });
    }
  }, [navigation, requestedKind]);

  const emptyState = search.isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('tours.list.noMatch')}
      message={t('tours.list.noMatchMessage')}
    >
      <Button variant="tonal" label={t('tours.list.resetFilters')} onPress={search.resetFilters} />
    </EmptyState>
  ) : (
    <EmptyState title={t('tours.list.empty')} message={t('tours.list.emptyMessage')}>
      <Button label={t('tours.planTour')} onPress={() => navigation.navigate('Planner')} />
    </EmptyState>
  );

  return (
    <Screen title={t('common.tabs.tours')} isScrollable={false}>
      <TourFilterBar search={search} />
      <PagedList
        key={search.listKey}
        ref={listRef}
        source={search.source}
        keyExtractor={tour => tour.id}
        renderItem={({ item }) => <TourRowCard tour={item} />}
        ListHeaderComponent={search.source.items && <OfflineToursNotice />}
        errorAction={<MyToursButton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
