import type { FeedSight, PlaceListItem } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getPlaceLine, getPlaceName, getSightLine } from '@spokeway/core/places/placeTexts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlacePath } from '../../app/links';
import { CardList, LinkCard } from '../common/LinkCard';
import { Text } from '../common/Text';
import styles from './places.module.css';
import { PlacePicture } from './PlacePicture';

export function SightCards({ sights }: { sights: FeedSight[] }) {
  const { t } = useTranslation();
  return (
    <CardList layout="smallTile">
      {sights.map(sight => (
        <LinkCard
          key={sight.id}
          layout="smallTile"
          to={getPlacePath(sight.id)}
          title={getPlaceName(t, sight)}
          picture={<PlacePicture place={sight} />}
        >
          <Text size="caption" isMuted>
            {getSightLine(t, sight)}
          </Text>
        </LinkCard>
      ))}
    </CardList>
  );
}

interface PlaceRowsProps {
  places: PlaceListItem[];
  /** Receives the id of the place under the pointer or with the focus, or null. */
  onHighlight(placeId: string | null): void;
}

export const PlaceRows = memo(function PlaceRows({ places, onHighlight }: PlaceRowsProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <CardList layout="row">
      {places.map(place => (
        <LinkCard
          key={place.id}
          layout="row"
          to={getPlacePath(place.id)}
          title={getPlaceName(t, place)}
          overline={getPlaceLine(t, place, place.city)}
          picture={<PlacePicture place={place} />}
          onPointerEnter={() => onHighlight(place.id)}
          onPointerLeave={() => onHighlight(null)}
          onFocus={() => onHighlight(place.id)}
          onBlur={() => onHighlight(null)}
        >
          <Text size="label" isMuted className={styles.summary}>
            {place.distanceM === null
              ? place.description
              : t('places.fromYou', { distance: formatDistance(place.distanceM) })}
          </Text>
        </LinkCard>
      ))}
    </CardList>
  );
});
