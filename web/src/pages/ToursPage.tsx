import { mdiBike, mdiMagnify } from '@mdi/js';
import { useSearchQuery } from '@spokeway/core/hooks/useSearchQuery';
import {
  LENGTH_BANDS,
  PUBLIC_KINDS,
  type TourFilters,
  useFilteredTours,
} from '@spokeway/core/tours/useTourSearch';
import { useTranslation } from 'react-i18next';

import { PATHS } from '../app/paths';
import { Button, ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { CardListSkeleton } from '../components/common/LinkCard';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Page } from '../components/common/Page';
import { PagedList } from '../components/common/PagedList';
import { TourCards } from '../components/tours/TourCards';
import { TourFilterBar, type TourParameter } from '../components/tours/TourFilterBar';
import { useUrlFilters } from '../hooks/useUrlFilters';

export default function ToursPage() {
  const { t } = useTranslation();
  const { getChoice, getText, updateFilters } = useUrlFilters<TourParameter>();
  const filters: TourFilters = {
    kind: getChoice('kind', PUBLIC_KINDS) ?? 'official',
    searchText: getText('q'),
    length: getChoice('length', LENGTH_BANDS),
    city: getText('city') || undefined,
  };
  const searchText = useSearchQuery(filters.searchText);
  const { source, cities, isFiltered } = useFilteredTours({ ...filters, searchText });

  const emptyState = isFiltered ? (
    <EmptyState
      icon={mdiMagnify}
      title={t('tours.list.noMatch')}
      message={t('tours.list.noMatchMessage')}
    >
      <Button variant="tonal" onClick={() => updateFilters({ q: '', length: '', city: '' })}>
        {t('tours.list.resetFilters')}
      </Button>
    </EmptyState>
  ) : (
    <EmptyState icon={mdiBike} title={t('tours.list.empty')} message={t('tours.list.emptyMessage')}>
      <ButtonLink to={PATHS.planner}>{t('tours.planTour')}</ButtonLink>
    </EmptyState>
  );

  return (
    <Page title={t('common.tabs.tours')} subtitle={t('webBrowsing.toursSubtitle')}>
      <TourFilterBar filters={filters} cities={cities} onChange={updateFilters} />
      {source.items && <OfflineNotice />}
      <PagedList
        source={source}
        skeleton={<CardListSkeleton layout="tile" />}
        emptyState={emptyState}
      >
        {tours => <TourCards tours={tours} />}
      </PagedList>
    </Page>
  );
}
