import { LENGTH_BANDS, PUBLIC_KINDS, type TourFilters } from '@spokeway/core/tours/useTourSearch';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../common/ChoiceChips';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { SelectChip } from '../common/SelectChip';
import { Row } from '../common/Stack';
import styles from './TourFilterBar.module.css';

export type TourParameter = 'kind' | 'q' | 'length' | 'city';

interface TourFilterBarProps {
  filters: TourFilters;
  cities: string[];
  onChange(changes: Partial<Record<TourParameter, string>>): void;
}

export function TourFilterBar({ filters, cities, onChange }: TourFilterBarProps) {
  const { t } = useTranslation();
  return (
    <search className={styles.bar}>
      <SegmentedControl
        label={t('tours.list.kinds')}
        options={PUBLIC_KINDS.map(value => ({ value, label: t(`tours.list.kind.${value}`) }))}
        value={filters.kind}
        onChange={kind => onChange({ kind })}
      />
      <SearchField
        label={t('tours.list.search')}
        value={filters.searchText}
        onChange={q => onChange({ q })}
      />
      <Row className={styles.chips}>
        <ChoiceChips
          label={t('webBrowsing.length')}
          options={LENGTH_BANDS.map(value => ({ value, label: t(`tours.list.length.${value}`) }))}
          value={filters.length}
          onChange={length => onChange({ length })}
        />
        <SelectChip
          label={t('tours.list.city')}
          placeholder={t('tours.list.allCities')}
          options={cities.map(city => ({ value: city, label: city }))}
          value={filters.city ?? ''}
          onChange={city => onChange({ city })}
        />
      </Row>
    </search>
  );
}
