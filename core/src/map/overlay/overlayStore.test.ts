import type { FeatureCollection, LineString } from 'geojson';

import type { OverlayData, OverlayId } from './overlayData';
import { createOverlayStore } from './overlayStore';

const RIDER = { lat: 0, lon: 0, headingDeg: 90 };
// 1,000 segments of equal length along the equator, from longitude 0 to 1.
const routeLine = Array.from({ length: 1001 }, (_, index) => [index / 1000, 0]);

function getLongitudes({ features }: FeatureCollection): number[] {
  return features.flatMap(({ geometry }) =>
    (geometry as LineString).coordinates.map(([lon]) => lon),
  );
}

function getChangedOverlayIds(before: OverlayData, after: OverlayData): OverlayId[] {
  return (Object.keys(after) as OverlayId[]).filter(id => after[id] !== before[id]);
}

test('a route that has not been started is ahead in full', () => {
  const { routeTail } = createOverlayStore({ routeLine }).getData();

  expect(getLongitudes(routeTail)).toHaveLength(routeLine.length);
});

test('the part ahead runs from the ridden fraction to the end without a gap', () => {
  const store = createOverlayStore({ routeLine });

  store.updateLiveContent({ riddenFraction: 0.2505 });

  const [head, tail] = [store.getData().routeHead, store.getData().routeTail].map(getLongitudes);
  expect(head[0]).toBeCloseTo(0.2505, 6);
  expect([head.at(-1), tail[0], tail.at(-1)]).toEqual([0.3, 0.3, 1]);
});

test('nothing is ahead at the end of the route', () => {
  const store = createOverlayStore({ routeLine });

  store.updateLiveContent({ riddenFraction: 1 });

  const { routeHead, routeTail } = store.getData();
  expect(new Set([...getLongitudes(routeHead), ...getLongitudes(routeTail)])).toEqual(new Set([1]));
});

test('a location fix changes only the rider and the head of the route', () => {
  const store = createOverlayStore({ routeLine, nodes: [{ id: 'a', number: 1, lat: 0, lon: 0 }] });
  store.updateLiveContent({ rider: RIDER, riddenFraction: 0.25 });
  const before = store.getData();

  store.updateLiveContent({ rider: { ...RIDER, lon: 0.26 }, riddenFraction: 0.26 });

  expect(getChangedOverlayIds(before, store.getData())).toEqual(['routeHead', 'rider']);
});

test('new content keeps the live content', () => {
  const store = createOverlayStore({});
  store.updateLiveContent({ rider: RIDER });

  store.setContent({ routeLine });

  expect(store.getData().rider.features).toHaveLength(1);
});

test.each(['route', 'routeHead'] as const)('%s leaves out a gap', overlayId => {
  // The segment from longitude 0.050 to 0.051.
  const store = createOverlayStore({ routeLine, routeGaps: [{ startM: 5560, endM: 5671 }] });

  store.updateLiveContent({ riddenFraction: 0.01 });

  const { features } = store.getData()[overlayId];
  const [before, after] = features.map(({ geometry }) => (geometry as LineString).coordinates);
  expect([before.at(-1)[0], after[0][0]]).toEqual([0.05, 0.051]);
});
