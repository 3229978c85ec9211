import { mdiMagnify, mdiMapMarkerOutline } from '@mdi/js';
import type { PlaceSearch } from '@spokeway/core/places/usePlaceSearch';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { CardListSkeleton } from '../common/LinkCard';
import { PagedList } from '../common/PagedList';
import { PlaceRows } from './PlaceCards';

interface PlaceListProps {
  search: PlaceSearch;
  isFiltered: boolean;
  onReset(): void;
  onHighlight(placeId: string | null): void;
}

export function PlaceList({ search, isFiltered, onReset, onHighlight }: PlaceListProps) {
  const { t } = useTranslation();
  const emptyState = isFiltered ? (
    <EmptyState
      icon={mdiMagnify}
      title={t('places.noMatchTitle')}
      message={t('places.noMatchMessage')}
    >
      <Button variant="tonal" onClick={onReset}>
        {t('places.resetFilters')}
      </Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={mdiMapMarkerOutline}
      title={t('places.emptyTitle')}
      message={t('places.emptyMessage')}
    />
  );

  return (
    <PagedList source={search} skeleton={<CardListSkeleton layout="row" />} emptyState={emptyState}>
      {places => <PlaceRows places={places} onHighlight={onHighlight} />}
    </PagedList>
  );
}
