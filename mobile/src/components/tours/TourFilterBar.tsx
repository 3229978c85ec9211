import { SPACING } from '@spokeway/core/design/dimensions';
import { LENGTH_BANDS, PUBLIC_KINDS, type TourSearch } from '@spokeway/core/tours/useTourSearch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ListSearchField } from '../common/ListSearchField';
import { OptionSheet } from '../common/OptionSheet';
import { SegmentedControl } from '../common/SegmentedControl';

export function TourFilterBar({ search }: { search: TourSearch }) {
  const { t } = useTranslation();
  const { filters, cities, updateFilters } = search;
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  return (
    <>
      <View style={styles.controls}>
        <ListSearchField
          placeholder={t('tours.list.search')}
          query={filters.searchText}
          onQueryChange={searchText => updateFilters({ searchText })}
        />
        <SegmentedControl
          label={t('tours.list.kinds')}
          options={PUBLIC_KINDS.map(value => ({ value, label: t(`tours.list.kind.${value}`) }))}
          value={filters.kind}
          onChange={kind => updateFilters({ kind })}
        />
      </View>
      <ChipRow>
        {LENGTH_BANDS.map(band => (
          <Chip
            key={band}
            label={t(`tours.list.length.${band}`)}
            isSelected={band === filters.length}
            onPress={() => updateFilters({ length: band === filters.length ? undefined : band })}
          />
        ))}
        <Chip
          label={filters.city ?? t('tours.list.city')}
          trailingIcon="menu-down"
          isSelected={filters.city ? true : undefined}
          onPress={() => setIsChoosingCity(true)}
        />
      </ChipRow>
      <OptionSheet
        title={t('tours.list.city')}
        isVisible={isChoosingCity}
        options={[
          { value: null, label: t('tours.list.allCities') },
          ...cities.map(city => ({ value: city, label: city })),
        ]}
        selectedValue={filters.city ?? null}
        onSelect={city => updateFilters({ city: city ?? undefined })}
        onClose={() => setIsChoosingCity(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
