import { mdiCastle, mdiCoffee, mdiTrain } from '@mdi/js';
import {
  PLACE_CATEGORIES,
  type PlaceFilter,
  SUBCATEGORIES,
} from '@spokeway/core/places/placeFilter';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../common/ChoiceChips';
import { SearchField } from '../common/SearchField';
import { SelectChip } from '../common/SelectChip';
import { Stack } from '../common/Stack';

const CATEGORY_ICONS = { sight: mdiCastle, transitStop: mdiTrain, other: mdiCoffee };

export type PlaceParameter = 'q' | 'category' | 'subcategory';

interface PlaceFilterBarProps {
  filter: PlaceFilter;
  searchText: string;
  onChange(changes: Partial<Record<PlaceParameter, string>>): void;
}

export function PlaceFilterBar({ filter, searchText, onChange }: PlaceFilterBarProps) {
  const { t } = useTranslation();
  return (
    <Stack role="search" gap="md">
      <SearchField label={t('places.search')} value={searchText} onChange={q => onChange({ q })} />
      <ChoiceChips
        label={t('webBrowsing.category')}
        options={PLACE_CATEGORIES.map(value => ({
          value,
          label: t(`places.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={filter.category}
        onChange={category => onChange({ category, subcategory: undefined })}
      >
        {filter.category && (
          <SelectChip
            label={t('webBrowsing.subcategory')}
            placeholder={t('webBrowsing.allSubcategories')}
            options={SUBCATEGORIES[filter.category].map(value => ({
              value,
              label: t(getPlaceIcon(value).labelKey),
            }))}
            value={filter.subcategory ?? ''}
            onChange={subcategory => onChange({ subcategory })}
          />
        )}
      </ChoiceChips>
    </Stack>
  );
}
