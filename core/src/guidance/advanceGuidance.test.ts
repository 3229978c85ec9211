import {
  createFix,
  createLineRoute,
  createLineTrack,
  replayFixes,
  simulateFixes,
  simulatePath,
} from '../../test/rideSimulation';
import { createGuidanceState } from './guidanceState';
import { getRideOverview } from './rideOverview';
import { createTrack } from './track';

const createSquareLoop = (sideM: number) =>
  createLineTrack([0, 0], [sideM, 0], [sideM, sideM], [0, sideM], [0, 0]);
const STRAIGHT = createLineTrack([0, 0], [5000, 0]);
const OUT_AND_BACK = createLineTrack([0, 0], [1000, 0], [0, 0], [0, 500]);

describe('off route', () => {
  test.each([
    { offsetM: 39.9, durationMs: 60_000, expected: 'active' },
    { offsetM: 40.1, durationMs: 9_999, expected: 'active' },
    { offsetM: 40.1, durationMs: 10_000, expected: 'offRoute' },
  ])('$offsetM m away for $durationMs ms is $expected', ({ offsetM, durationMs, expected }) => {
    const states = replayFixes(STRAIGHT, [
      createFix([0, 0], 0),
      createFix([20, offsetM], 1000),
      createFix([20, offsetM], 1000 + durationMs),
    ]);

    expect(states.at(-1).status).toBe(expected);
  });

  test('a fix on the route restarts the 10 s', () => {
    const states = replayFixes(STRAIGHT, [
      createFix([0, 60], 0),
      createFix([0, 0], 9000),
      createFix([0, 60], 10_000),
      createFix([0, 60], 19_000),
    ]);

    expect(states.at(-1).status).toBe('active');
  });

  test('200 m beside the route shows the bearing and the distance to it', () => {
    const state = replayFixes(
      STRAIGHT,
      simulatePath([
        [0, 0],
        [500, 0],
        [500, 200],
      ]),
    ).at(-1);

    expect(getRideOverview(STRAIGHT, state).instruction).toMatchObject({
      kind: 'bearing',
      bearingDeg: expect.closeTo(180, 0),
      distanceM: expect.closeTo(200, 0),
    });
  });

  test('leaving a 100 km loop at km 20 and rejoining at km 25 leaves 75 km', () => {
    const loop = createSquareLoop(25_000);
    const fixes = simulatePath(
      [
        [0, 0],
        [20_000, 0],
        [20_000, -900],
        [25_000, -900],
        [25_000, 0],
      ],
      { speedMps: 10 },
    );

    const state = replayFixes(loop, fixes).at(-1);

    expect(state.status).toBe('active');
    expect(getRideOverview(loop, state).remainingM / 1000).toBeCloseTo(75, 0);
  });

  test('a shortcut across a long bend resumes once the rider follows the line', () => {
    const bend = createLineTrack([0, 0], [5000, 0], [5000, 200], [0, 200]);

    const state = replayFixes(
      bend,
      simulatePath([
        [0, 0],
        [1000, 0],
        [1000, 200],
        [800, 200],
      ]),
    ).at(-1);

    expect(state).toMatchObject({ status: 'active', progressM: expect.closeTo(9400, -1) });
    expect(state.record.traveledM).toBeCloseTo(1400, -2);
  });
});

describe('progress', () => {
  test('a loop starts at its start when the first fix is nearer its end', () => {
    const loop = createSquareLoop(2500);

    const [state] = replayFixes(loop, [createFix([-3, 30], 0)]);

    expect(state.status).toBe('active');
    expect(getRideOverview(loop, state).remainingM).toBeCloseTo(10_000, -1);
  });

  describe.each([true, false])('with 10 m of noise and hasHeading=%s', hasHeading => {
    test.each([
      ['a figure eight', createLineTrack([0, 0], [600, 600], [600, 0], [0, 600], [0, 0])],
      ['an out-and-back section', OUT_AND_BACK],
    ])('never jumps on %s', (_name, track) => {
      const errorsM = [1, 2, 3, 4, 5].flatMap(seed => {
        const fixes = simulateFixes(track.line, { noiseM: 10, hasHeading, seed });
        return replayFixes(track, fixes).map((state, index) =>
          Math.abs(state.progressM - fixes[index].trueDistM),
        );
      });

      expect(Math.max(...errorsM)).toBeLessThan(60);
    });
  });

  test.each([
    { pass: 'first', progressM: 380, expectedM: 400 },
    { pass: 'second', progressM: 1580, expectedM: 1600 },
  ])('a restart resumes on the $pass pass of a section', ({ progressM, expectedM }) => {
    const resumed = { ...createGuidanceState(), status: 'active', progressM };

    const [state] = replayFixes(OUT_AND_BACK, [createFix([400, 0], 0)], resumed);

    expect(state.progressM).toBeCloseTo(expectedM, 0);
  });

  test('riding 100 m backwards prompts once to turn around', () => {
    const states = replayFixes(
      STRAIGHT,
      simulatePath([
        [0, 0],
        [500, 0],
        [400, 0],
      ]),
    );

    expect(states.flatMap(state => state.prompts).slice(1)).toEqual([{ kind: 'wrongWay' }]);
  });

  test('turning around ends the wrong-way state', () => {
    const states = replayFixes(
      STRAIGHT,
      simulatePath([
        [0, 0],
        [500, 0],
        [400, 0],
        [450, 0],
      ]),
    );

    expect(states.at(-1).isWrongWay).toBe(false);
  });

  test('turning early on an out-and-back section continues on the way back', () => {
    const states = replayFixes(
      OUT_AND_BACK,
      simulatePath([
        [0, 0],
        [600, 0],
        [300, 0],
      ]),
    );

    expect(states.at(-1)).toMatchObject({ isWrongWay: false, progressM: expect.closeTo(1700, 0) });
  });

  test('the end of the line finishes the ride', () => {
    const state = replayFixes(STRAIGHT, simulateFixes(STRAIGHT.line)).at(-1);

    expect(state.status).toBe('finished');
  });

  test('a gap between segments is not remaining distance', () => {
    const route = createLineRoute([
      [0, 0],
      [1000, 0],
      [4000, 0],
      [5000, 0],
    ]);
    const track = createTrack(route, [{ startM: 1000, endM: 4000 }]);

    expect(getRideOverview(track, createGuidanceState()).remainingM).toBeCloseTo(2000, 0);
  });

  test('in a gap the bearing points to the next segment', () => {
    const route = createLineRoute([
      [0, 0],
      [1000, 0],
      [4000, 0],
      [5000, 0],
    ]);
    const track = createTrack(route, [{ startM: 1000, endM: 4000 }]);

    const state = replayFixes(
      track,
      simulatePath([
        [0, 0],
        [1200, 0],
      ]),
    ).at(-1);

    expect(getRideOverview(track, state).instruction).toMatchObject({
      kind: 'bearing',
      distanceM: expect.closeTo(2800, 0),
    });
  });
});

describe('away from the start', () => {
  test('3 km before the tour offers only the way to the start', () => {
    const [state] = replayFixes(STRAIGHT, [createFix([-3000, 0], 0)]);

    expect(getRideOverview(STRAIGHT, state).instruction).toEqual({
      kind: 'chooseStart',
      distanceToStartM: expect.closeTo(3000, 0),
      joinPoint: null,
      isRoundTrip: false,
    });
  });

  test('beside the middle of the tour also offers to join there', () => {
    const [state] = replayFixes(STRAIGHT, [createFix([2500, 20], 0)]);

    expect(getRideOverview(STRAIGHT, state).instruction).toMatchObject({
      kind: 'chooseStart',
      joinPoint: { distM: expect.closeTo(2500, 0), offsetM: expect.closeTo(20, 0) },
    });
  });

  test('riding along the tour joins it without a choice', () => {
    const state = replayFixes(
      STRAIGHT,
      simulatePath([
        [1000, 0],
        [1200, 0],
      ]),
    ).at(-1);

    expect(state).toMatchObject({ status: 'active', progressM: expect.closeTo(1200, 0) });
  });

  test('riding to the start of a loop along its last part does not finish it', () => {
    const state = replayFixes(
      createSquareLoop(2500),
      simulatePath([
        [0, 1000],
        [0, 0],
        [50, 0],
      ]),
    ).at(-1);

    expect(state).toMatchObject({ status: 'active', progressM: expect.closeTo(50, 0) });
  });
});
