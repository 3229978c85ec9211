import type { RouteSection } from '../api/generated';
import { getSignpostedFraction, getSurfaceShares, getWayTypeShares } from './routeShares';

const SECTIONS: RouteSection[] = [
  { startM: 0, endM: 100, wayType: 'busyRoad', surface: 'paved', network: 'none' },
  { startM: 100, endM: 600, wayType: 'bikePath', surface: 'paved', network: 'tourist' },
  { startM: 600, endM: 1000, wayType: 'bikePath', surface: 'unpaved', network: 'signposted' },
];

test('way types are summed and listed in a fixed order', () => {
  expect(getWayTypeShares(SECTIONS)).toEqual([
    { kind: 'bikePath', lengthM: 900, fraction: 0.9 },
    { kind: 'busyRoad', lengthM: 100, fraction: 0.1 },
  ]);
});

test('surfaces are summed across way types', () => {
  expect(getSurfaceShares(SECTIONS).map(share => share.fraction)).toEqual([0.6, 0.4]);
});

test('the tourist network counts as signposted', () => {
  expect(getSignpostedFraction(SECTIONS)).toBe(0.9);
});
