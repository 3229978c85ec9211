import type { Departure, DepartureBoard, PlaceDetail, PlaceListItem } from '../src/api/generated';
import { createPosition } from './routeBuilders';

type TestPlace = PlaceDetail & PlaceListItem;

export function buildPlace(overrides: Partial<TestPlace> = {}): TestPlace {
  return {
    id: 'castle-1',
    name: 'Moat Castle',
    category: 'sight',
    subcategory: 'castle',
    rank: 70,
    ...createPosition(3000),
    city: 'Testville',
    description: 'A castle behind a moat.',
    openingNotes: null,
    imageUrl: null,
    imageCredit: null,
    isFeatured: false,
    stopId: null,
    vehicleTypes: [],
    nearestNode: null,
    distanceM: null,
    ...overrides,
  };
}

export const STATION = {
  ...buildPlace({
    id: 'station-1',
    name: 'Central',
    category: 'transitStop',
    subcategory: 'trainStation',
  }),
  stopId: 'stop-1',
};

export function buildDeparture(overrides: Partial<Departure> = {}): Departure {
  return {
    stopId: STATION.stopId,
    line: 'RE 6',
    direction: 'Northtown',
    plannedAt: '2027-01-11T13:26:00Z',
    delayMin: 0,
    platform: '1',
    cancelled: false,
    vehicleType: 'train',
    ...overrides,
  };
}

/** Updated at 14:21 local time. */
export const BOARD_CLOCK = { timezone: 'Europe/Berlin', updatedAt: '2027-01-11T13:21:00Z' };

export function buildBoard(items = [buildDeparture()]): DepartureBoard {
  return { ...BOARD_CLOCK, items, nextCursor: null, stop: STATION };
}
