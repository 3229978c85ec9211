import type { FeedItem, FeedSight, TourCard } from '../api/generated';

export type FeedCategory = FeedItem['category'];

export const FEED_CATEGORIES: FeedCategory[] = ['sight', 'officialRoute', 'communityTip'];

const OVERVIEW_TIP_COUNT = 3;

export type FeedRow = { id: string } & (
  | { type: 'heading'; category: FeedCategory }
  | { type: 'featuredTour' | 'tour'; tour: TourCard }
  | { type: 'sight'; sight: FeedSight }
  | { type: 'sightCarousel'; sights: FeedSight[] }
);

function createTourRows(type: 'featuredTour' | 'tour', tours: TourCard[]): FeedRow[] {
  return tours.map(tour => ({ id: tour.id, type, tour }));
}

function createSection(category: FeedCategory, rows: FeedRow[]): FeedRow[] {
  return rows.length > 0 ? [{ id: category, type: 'heading', category }, ...rows] : [];
}

/** The feed of one category: each tour as a large card. */
export function getCategoryRows(items: FeedItem[]): FeedRow[] {
  return items.flatMap(({ id, tour, sight }): FeedRow[] =>
    sight ? [{ id, type: 'sight', sight }] : createTourRows('featuredTour', tour ? [tour] : []),
  );
}

/** The feed of all categories: one large tour, then a section for each category that has more. */
export function getOverviewRows(items: FeedItem[]): FeedRow[] {
  const leadTour = items.find(item => item.tour)?.tour;
  const listTours = (category: FeedCategory) =>
    items.flatMap(item =>
      item.category === category && item.tour && item.tour !== leadTour ? [item.tour] : [],
    );
  const sights = items.flatMap(item => item.sight ?? []);
  const tips = listTours('communityTip').slice(0, OVERVIEW_TIP_COUNT);

  return [
    ...createTourRows('featuredTour', leadTour ? [leadTour] : []),
    ...createSection(
      'sight',
      sights.length > 0 ? [{ id: 'sights', type: 'sightCarousel', sights }] : [],
    ),
    ...createSection('communityTip', createTourRows('tour', tips)),
    ...createSection('officialRoute', createTourRows('tour', listTours('officialRoute'))),
  ];
}
