import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useTourSearch } from '@spokeway/core/tours/useTourSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { TourFilterBar } from '../components/tours/TourFilterBar';
import { TourRowCard } from '../components/tours/TourRowCard';

export function ToursScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useTourSearch();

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
      <Button
        label={t('tours.planTour')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Planner' })}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('common.tabs.tours')} isScrollable={false}>
      <TourFilterBar search={search} />
      <PagedList
        key={search.listKey}
        source={search.source}
        keyExtractor={tour => tour.id}
        renderItem={({ item }) => <TourRowCard tour={item} />}
        ListHeaderComponent={search.source.items && <OfflineNotice style={styles.notice} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md } });
