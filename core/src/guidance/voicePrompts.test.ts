import {
  createLineRoute,
  type Point,
  replayFixes,
  simulateFixes,
  simulatePath,
} from '../../test/rideSimulation';
import { createNode, createPosition } from '../../test/routeBuilders';
import type { Maneuver, RouteSection } from '../api/generated';
import { createFormatters } from '../format/createFormatters';
import { createI18n } from '../i18n/createI18n';
import type { Language } from '../i18n/languages';
import type { GuidanceState } from './guidanceState';
import { getManeuverText, getPromptText } from './instructionTexts';
import { createManeuver, createTrack } from './track';

const POINTS: Point[] = [
  [0, 0],
  [1000, 0],
  [1000, -1000],
];

function createNodeTrack(network: RouteSection['network'] = 'tourist') {
  return createTrack(
    createLineRoute(POINTS, {
      maneuvers: [{ ...createManeuver('right', 1000), nodeNumber: 42 }],
      nodes: [
        { ...createNode(42, createPosition(1000)), distM: 1000 },
        { ...createNode(40, createPosition(1000, -1000)), distM: 2000 },
      ],
      sections: [{ startM: 0, endM: 2000, wayType: 'bikePath', surface: 'paved', network }],
    }),
  );
}

function listSpokenTexts(states: GuidanceState[], language: Language = 'en') {
  const { t } = createI18n(language);
  const formatters = createFormatters(language);
  return states.flatMap(state => state.prompts).map(prompt => getPromptText(t, formatters, prompt));
}

test('a ride by node numbers is spoken in English', () => {
  const states = replayFixes(createNodeTrack(), simulatePath(POINTS, { speedMps: 4 }));

  expect(listSpokenTexts(states)).toEqual([
    'Let’s go. Follow the signs to 42',
    'In 150 metres, at node 42 turn right',
    'At node 42 turn right, then follow 40',
    'In 150 metres, you reach your destination',
    'You have reached your destination.',
  ]);
});

test('a ride by node numbers is spoken in German', () => {
  const states = replayFixes(createNodeTrack(), simulatePath(POINTS, { speedMps: 4 }));

  expect(listSpokenTexts(states, 'de')).toEqual([
    'Los geht’s. Folge den Schildern zum Knotenpunkt 42',
    'In 150 Metern am Knotenpunkt 42 rechts abbiegen',
    'Am Knotenpunkt 42 rechts abbiegen, dann der 40 folgen',
    'In 150 Metern Ankunft am Ziel',
    'Du hast dein Ziel erreicht.',
  ]);
});

test('off the node network, the voice does not send the rider after the signs', () => {
  const states = replayFixes(createNodeTrack('none'), simulatePath(POINTS));

  expect(listSpokenTexts(states)).toContain('At node 42 turn right');
});

test.each([4, 9])('at %d m/s the prompt at the junction comes about 8 s before it', speedMps => {
  const track = createNodeTrack();

  const state = replayFixes(track, simulateFixes(track.line, { speedMps })).find(({ prompts }) =>
    prompts.some(prompt => prompt.kind === 'maneuver' && prompt.distanceM === null),
  );

  expect((1000 - state.progressM) / speedMps).toBeCloseTo(7.5, -0.2);
});

test('no turn is announced off route', () => {
  const states = replayFixes(
    createNodeTrack(),
    simulatePath([
      [0, 0],
      [500, 0],
      [500, 200],
      [1100, 200],
    ]),
  );

  expect(listSpokenTexts(states).slice(1)).toEqual(['You have left the route.']);
});

test('each passed node is recorded once', () => {
  const states = replayFixes(createNodeTrack(), simulatePath(POINTS, { noiseM: 10 }));

  expect(states.at(-1).record.passedNodeNumbers).toEqual([42, 40]);
});

test.each<[Partial<Maneuver>, string]>([
  [{ type: 'right', nodeNumber: 42, streetName: 'Mill Lane' }, 'Turn right at node\u00A042'],
  [{ type: 'left', streetName: 'Mill Lane' }, 'Turn left onto Mill Lane'],
  [{ type: 'straight', thenType: 'left' }, 'Continue straight, then turn left'],
  [{ type: 'roundabout', exitNumber: 2 }, 'Take exit 2 at the roundabout'],
  [
    { type: 'right', thenType: 'push', streetName: 'Mill Lane' },
    'Turn right, then get off and push',
  ],
  [{ type: 'arrive', streetName: 'Mill Lane' }, 'Destination'],
])('%j is written as "%s"', (values, expected) => {
  const maneuver = { ...createManeuver('straight', 0), ...values };

  expect(getManeuverText(createI18n('en').t, maneuver)).toBe(expected);
});
