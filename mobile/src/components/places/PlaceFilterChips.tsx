import {
  PLACE_CATEGORIES,
  type PlaceCategory,
  type PlaceFilter,
  SUBCATEGORIES,
} from '@spokeway/core/places/placeFilter';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';
import { useTranslation } from 'react-i18next';

import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import type { IconName } from '../common/Icon';

const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  sight: 'castle',
  transitStop: 'train',
  other: 'coffee',
};

interface PlaceFilterChipsProps {
  filter: PlaceFilter;
  onChange(filter: PlaceFilter): void;
}

/** The categories, or the selected one followed by its subcategories. */
export function PlaceFilterChips({ filter, onChange }: PlaceFilterChipsProps) {
  const { t } = useTranslation();
  const { category } = filter;

  if (!category) {
    return (
      <ChipRow>
        {PLACE_CATEGORIES.map(value => (
          <Chip
            key={value}
            icon={CATEGORY_ICONS[value]}
            label={t(`places.category.${value}`)}
            isSelected={false}
            onPress={() => onChange({ category: value })}
          />
        ))}
      </ChipRow>
    );
  }
  // The key scrolls the row back to its start.
  return (
    <ChipRow key={category}>
      <Chip
        label={t(`places.category.${category}`)}
        trailingIcon="close"
        isSelected
        onPress={() => onChange({})}
      />
      {SUBCATEGORIES[category].map(subcategory => {
        const { icon, labelKey } = getPlaceIcon(subcategory);
        const isSelected = subcategory === filter.subcategory;
        return (
          <Chip
            key={subcategory}
            icon={icon}
            label={t(labelKey)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? { category } : { category, subcategory })}
          />
        );
      })}
    </ChipRow>
  );
}
