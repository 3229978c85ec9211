import { EMPTY_PLAN } from '@spokeway/core/planner/plan';
import { createMapPoint } from '@spokeway/core/planner/planPoints';

import { decodePlan, encodePlan, getEditKey } from './planFragment';

const MODES = 'plan=door&routing=shortest';
const POSITION = { lat: 51.5, lon: -7.25 };

function buildPlan(...waypoints) {
  return { ...EMPTY_PLAN, waypoints };
}

test('a plan keeps its modes in a link', () => {
  const modes = { planMode: 'node', routingMode: 'convenient', roundTrip: true };

  const fragment = encodePlan({ ...buildPlan(createMapPoint(POSITION)), ...modes });

  expect(decodePlan(fragment)).toMatchObject(modes);
});

test.each([
  createMapPoint(POSITION),
  createMapPoint(POSITION, 'Süd, 4 & 5 #1 + 100% <b>🚲'),
  { ...createMapPoint(POSITION, 'Essen'), nodeId: 'n-12', nodeNumber: 0 },
  { ...createMapPoint(POSITION, 'Mill'), placeId: 'way/7' },
])('the waypoint labelled $label survives in a URL', point => {
  const { hash } = new URL(`https://spokeway.test/${encodePlan(buildPlan(point))}`);

  expect(decodePlan(hash).points).toEqual([point]);
});

test('every truncation of a link is invalid', () => {
  const fragment = encodePlan(buildPlan(createMapPoint(POSITION, 'A'), createMapPoint(POSITION)));

  const prefixes = Array.from(fragment, (_, length) => fragment.slice(0, length));

  expect(prefixes.filter(decodePlan)).toEqual([]);
});

test.each([
  `#${MODES}`,
  `#w=91,7&${MODES}`,
  `#w=51,181&${MODES}`,
  `#w=51,7&w=NaN,7&${MODES}`,
  `#w=,&${MODES}`,
  '#w=51,7&plan=car&routing=shortest',
  '#%E0%A4%A',
])('%s is invalid', fragment => {
  expect(decodePlan(fragment)).toBeNull();
});

test.each([
  { waypointCount: 25, isValid: true },
  { waypointCount: 26, isValid: false },
])('a link with $waypointCount waypoints is valid: $isValid', ({ waypointCount, isValid }) => {
  expect(decodePlan(`#${'w=51,7&'.repeat(waypointCount)}${MODES}`) !== null).toBe(isValid);
});

test('a label that arrives later is no edit', () => {
  expect(getEditKey(buildPlan(createMapPoint(POSITION, 'Main Street')))).toBe(
    getEditKey(buildPlan(createMapPoint(POSITION))),
  );
});
