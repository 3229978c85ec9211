import type { FeatureCollection } from 'geojson';

import * as markers from './markerFeatures';
import { findPressedFeature } from './pressedFeature';

const POSITION = { lat: 51.5, lon: 7 };
const NEARBY = { lat: 51.5001, lon: 7.0001 };
const PLACE = {
  ...POSITION,
  id: 'p',
  name: '',
  category: 'sight',
  subcategory: 'castle',
  rank: 90,
};

function getValues(collection: FeatureCollection, property: string) {
  return collection.features.flatMap(feature => feature.properties?.[property] ?? []);
}

test('a node badge is a background followed by its digits', () => {
  const features = markers.buildNodeFeatures([{ ...POSITION, id: 'a', number: 41 }]);

  expect(getValues(features, 'image')).toEqual(['node', 'character-red-4', 'character-red-1']);
});

test('a node on the route has no plain badge', () => {
  const nodes = [
    { ...POSITION, id: 'a', number: 41 },
    { ...NEARBY, id: 'b', number: 42 },
  ];

  expect(getValues(markers.buildNodeFeatures(nodes, [nodes[0]]), 'id')).toEqual(['b']);
});

test('waypoints read A, 1, B, and a node waypoint reads its number', () => {
  const features = markers.buildWaypointFeatures([
    { ...POSITION, role: 'start', nodeNumber: null },
    { ...POSITION, role: 'stop', nodeNumber: null },
    { ...POSITION, role: 'stop', nodeNumber: 85 },
    { ...POSITION, role: 'destination', nodeNumber: null },
  ]);

  expect(getValues(features, 'text')).toEqual(['A', '1', '85', 'B']);
});

test('a stopover at a node beside another waypoint appears only when zoomed in', () => {
  const { features } = markers.buildWaypointFeatures([
    { ...POSITION, role: 'start', nodeNumber: 4 },
    { ...NEARBY, role: 'stop', nodeNumber: 5 },
  ]);

  expect(features.at(-1).properties.minZoom).toBe(14);
});

test.each([
  [41, 1],
  [null, 0],
])('a start with nodeNumber %s has %d start marks', (nodeNumber, expectedCount) => {
  const { features } = markers.buildStartNodeFeatures([{ ...POSITION, role: 'start', nodeNumber }]);

  expect(features).toHaveLength(expectedCount);
});

test('of two neighbouring places, the one with the lower rank appears only when zoomed in', () => {
  const places = [{ ...PLACE, ...NEARBY, id: 'minor', rank: 10 }, PLACE];

  const features = markers.buildPlaceFeatures(places, false);

  expect(getValues(features, 'id')).toEqual(['p', 'minor']);
  expect(getValues(features, 'minZoom')).toEqual([6, 16]);
});

test('beside nodes, a minor place appears late even when it has no neighbour', () => {
  const features = markers.buildPlaceFeatures([{ ...PLACE, rank: 20 }], true);

  expect(getValues(features, 'minZoom')).toEqual([15]);
});

describe('a press', () => {
  const nodeFeatures = markers.buildNodeFeatures([
    { ...POSITION, id: 'a', number: 1 },
    { ...NEARBY, id: 'b', number: 2 },
  ]).features;

  test('selects the nearest marker', () => {
    expect(findPressedFeature(nodeFeatures, NEARBY)).toEqual({ kind: 'node', id: 'b' });
  });

  test('prefers a waypoint, which is drawn on top', () => {
    const { features } = markers.buildWaypointFeatures([
      { ...POSITION, role: 'start', nodeNumber: null },
    ]);

    expect(findPressedFeature([...nodeFeatures, ...features], NEARBY)).toEqual({
      kind: 'waypoint',
      index: 0,
    });
  });

  test('selects nothing on the bare map', () => {
    expect(findPressedFeature([], POSITION)).toBeNull();
  });
});

test('route nodes that are 500 m apart both have a badge at zoom 11', () => {
  const nodes = [
    { ...POSITION, id: 'a', number: 41 },
    { lat: POSITION.lat + 0.0045, lon: POSITION.lon, id: 'b', number: 42 },
  ];

  const minZooms = getValues(markers.buildRouteNodeFeatures(nodes), 'minZoom');

  expect(Math.max(...minZooms)).toBe(11);
});

test('a route node beside a waypoint has a badge only when zoomed in', () => {
  const { features } = markers.buildRouteNodeFeatures(
    [{ ...NEARBY, id: 'a', number: 41 }],
    [{ ...POSITION, role: 'stop', nodeNumber: null }],
  );

  expect(features[0].properties.minZoom).toBe(14);
});

test('a stopover 500 m from another waypoint has a badge from zoom 12', () => {
  const { features } = markers.buildWaypointFeatures([
    { ...POSITION, role: 'start', nodeNumber: 4 },
    { lat: POSITION.lat + 0.0045, lon: POSITION.lon, role: 'stop', nodeNumber: 5 },
  ]);

  expect(features.at(-1).properties.minZoom).toBe(12);
});
