import type { RouteSight } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { PlaceBadge } from './PlaceBadge';

const INITIAL_SIGHT_COUNT = 5;

interface RouteSightsProps {
  sights: RouteSight[];
  onSelect?(sight: RouteSight): void;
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
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {t('route.sightsOnRoute')}
      </Text>
      <Card hasDividers>
        {visibleSights.map(sight => (
          <ListRow
            key={`${sight.id}:${sight.distM}`}
            title={sight.name}
            subtitle={`${t(getPlaceIcon(sight.subcategory).labelKey)} · ${formatDistance(sight.distM)}`}
            leading={<PlaceBadge subcategory={sight.subcategory} />}
            onPress={onSelect && (() => onSelect(sight))}
          />
        ))}
      </Card>
      {visibleSights.length < sights.length && (
        <Button
          variant="text"
          label={t('route.showAllSights', { sightCount: sights.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
