import type { RouteSight } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';
import { PlaceBadge } from './PlaceBadge';

const INITIAL_SIGHT_COUNT = 5;

interface RouteSightsProps {
  sights: RouteSight[];
  onSelect(sight: RouteSight): void;
}

/** A section with its heading. Renders nothing for a route without sights. */
export function RouteSights({ sights, onSelect }: RouteSightsProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSights = isExpanded ? sights : sights.slice(0, INITIAL_SIGHT_COUNT);

  if (sights.length === 0) {
    return null;
  }
  return (
    <Stack as="section" gap="sm">
      <h2>{t('route.sightsOnRoute')}</h2>
      <ul>
        {visibleSights.map(sight => (
          <li key={`${sight.id}:${sight.distM}`}>
            <ListRow
              title={sight.name}
              subtitle={`${t(getPlaceIcon(sight.subcategory).labelKey)} · ${formatDistance(sight.distM)}`}
              leading={<PlaceBadge subcategory={sight.subcategory} />}
              onClick={() => onSelect(sight)}
            />
          </li>
        ))}
      </ul>
      {visibleSights.length < sights.length && (
        <Button variant="text" onClick={() => setIsExpanded(true)}>
          {t('route.showAllSights', { sightCount: sights.length })}
        </Button>
      )}
    </Stack>
  );
}
