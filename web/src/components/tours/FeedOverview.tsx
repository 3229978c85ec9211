import type { FeedCategory, FeedRow } from '@spokeway/core/tours/feedRows';
import { useTranslation } from 'react-i18next';

import { PATHS } from '../../app/paths';
import { ButtonLink } from '../common/Button';
import { Row, Stack } from '../common/Stack';
import { SightCards } from '../places/PlaceCards';
import { TourCards } from './TourCards';

const OVERVIEW_SIGHT_COUNT = 6;

const FULL_LIST_PATHS: Record<FeedCategory, string> = {
  sight: `${PATHS.places}?category=sight`,
  officialRoute: `${PATHS.tours}?kind=official`,
  communityTip: `${PATHS.tours}?kind=tip`,
};

interface FeedSection {
  category?: FeedCategory;
  rows: FeedRow[];
}

/** The first section holds the rows that precede every heading. */
function splitAtHeadings(rows: FeedRow[]): FeedSection[] {
  const sections: FeedSection[] = [{ rows: [] }];
  for (const row of rows) {
    if (row.type === 'heading') {
      sections.push({ category: row.category, rows: [] });
    } else {
      sections.at(-1)!.rows.push(row);
    }
  }
  return sections;
}

/** One large tour, then a section for each category. */
export function FeedOverview({ rows }: { rows: FeedRow[] }) {
  const { t } = useTranslation();

  return splitAtHeadings(rows).map(({ category, rows }) => {
    if (!category) {
      return <FeedCards key="lead" rows={rows} tourLayout="lead" />;
    }
    const heading = t(`tours.discover.heading.${category}`);
    return (
      <Stack key={category} as="section" gap="sm">
        <Row justify="space-between">
          <h2>{heading}</h2>
          <ButtonLink
            variant="text"
            to={FULL_LIST_PATHS[category]}
            aria-label={t('webBrowsing.seeAllOf', { name: heading })}
          >
            {t('tours.discover.seeAll')}
          </ButtonLink>
        </Row>
        <FeedCards rows={rows} />
      </Stack>
    );
  });
}

export function FeedCards({ rows, tourLayout }: { rows: FeedRow[]; tourLayout?: 'lead' }) {
  const tours = rows.flatMap(row => ('tour' in row ? row.tour : []));
  const sights = rows.flatMap(row => {
    if (row.type === 'sightCarousel') {
      return row.sights.slice(0, OVERVIEW_SIGHT_COUNT);
    }
    return row.type === 'sight' ? row.sight : [];
  });

  return (
    <>
      {tours.length > 0 && <TourCards tours={tours} layout={tourLayout} showsKind />}
      {sights.length > 0 && <SightCards sights={sights} />}
    </>
  );
}
