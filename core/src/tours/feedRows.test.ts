import { buildOfficialTour } from '../../test/tourBuilders';
import type { FeedItem, FeedSight } from '../api/generated';
import { type FeedCategory, getOverviewRows } from './feedRows';

const SIGHT: FeedItem = { id: 'mill', category: 'sight', tour: null, sight: {} as FeedSight };

function buildTourItem(id: string, category: FeedCategory): FeedItem {
  return { id, category, tour: buildOfficialTour({ id }), sight: null };
}

function describeRows(items: FeedItem[]) {
  return getOverviewRows(items).map(({ type, id }) => `${type} ${id}`);
}

test('leads with the first tour and lists it once', () => {
  const items = [
    buildTourItem('first', 'officialRoute'),
    buildTourItem('second', 'officialRoute'),
    SIGHT,
    buildTourItem('tip', 'communityTip'),
  ];

  expect(describeRows(items)).toEqual([
    'featuredTour first',
    'heading sight',
    'sightCarousel sights',
    'heading communityTip',
    'tour tip',
    'heading officialRoute',
    'tour second',
  ]);
});

test('omits the heading of an empty section', () => {
  expect(describeRows([buildTourItem('tip', 'communityTip')])).toEqual(['featuredTour tip']);
});
