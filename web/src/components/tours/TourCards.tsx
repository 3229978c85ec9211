import type { TourCard } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getCourseLine, getFiguresLine, getKindLine } from '@spokeway/core/tours/tourTexts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTourPath } from '../../app/links';
import { type CardLayout, CardList, LinkCard } from '../common/LinkCard';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { NodeSequence } from '../route/NodeSequence';
import { RouteFigures } from '../route/RouteFigures';
import { FavoriteButton } from './FavoriteButton';
import { AverageRating } from './Rating';
import { TourCover } from './TourCover';

const NODE_SLOT_COUNT = 7;
const LINE_WIDTHS = { lead: 1.5, tile: 2, row: 4 };

interface TourCardOptions {
  layout?: Exclude<CardLayout, 'smallTile'>;
  /** For a list that mixes kinds of tours. */
  showsKind?: boolean;
}

export function TourCards({ tours, ...options }: TourCardOptions & { tours: TourCard[] }) {
  return (
    <CardList layout={options.layout ?? 'tile'}>
      {tours.map(tour => (
        <TourLinkCard key={tour.id} tour={tour} {...options} />
      ))}
    </CardList>
  );
}

const TourLinkCard = memo(function TourLinkCard(props: TourCardOptions & { tour: TourCard }) {
  const { tour, layout = 'tile', showsKind } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isRow = layout === 'row';

  return (
    <LinkCard
      to={getTourPath(tour.id)}
      title={tour.title}
      overline={showsKind ? getKindLine(t, tour) : getCourseLine(t, tour)}
      layout={layout}
      picture={<TourCover tour={tour} lineWidth={LINE_WIDTHS[layout]} />}
      action={<FavoriteButton tour={tour} variant={isRow ? 'plain' : 'floating'} />}
    >
      <Row>
        {layout !== 'lead' && (
          <Text size="label" isMuted>
            {getFiguresLine(formatters, tour)}
          </Text>
        )}
        <AverageRating rating={tour.rating} />
      </Row>
      {layout === 'lead' && <RouteFigures route={tour} />}
      {!isRow && (
        <NodeSequence
          nodes={tour.firstNodeNumbers.map(number => ({ number }))}
          slotCount={NODE_SLOT_COUNT}
          totalCount={tour.nodeCount}
        />
      )}
      {!isRow && tour.coverImageCredit && (
        <Text size="caption" isMuted>
          {t('tours.photoCredit', { credit: tour.coverImageCredit })}
        </Text>
      )}
    </LinkCard>
  );
});
