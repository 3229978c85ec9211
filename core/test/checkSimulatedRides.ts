/**
 * Rides each route of a JSON array on standard input with GPS noise, and prints the faults as JSON.
 * server/tests/routing/test_simulated_rides.py runs it on routes of a real region.
 */
import { readFileSync } from 'node:fs';

import type { Route } from '../src/api/generated';
import { createTrack } from '../src/guidance/track';
import { replayFixes, simulateFixes } from './rideSimulation';

const MAX_EARLY_ARRIVAL_M = 60;
const MAX_PROGRESS_ERROR_M = 100;
const MAX_TRAVELED_ERROR = 0.03;
/** The rider stops at the destination, where the receiver keeps reporting. */
const FINAL_FIX_COUNT = 10;

function listFaults(route: Route, seed: number): string[] {
  const track = createTrack(route);
  const { lengthM } = track.line;
  const fixes = simulateFixes(track.line, {
    seed,
    speedMps: 3 + (seed % 5),
    noiseM: 10,
    noiseCorrelation: seed % 2 === 0 ? 0.9 : 0,
  });
  const lastFix = fixes.at(-1)!;
  for (let count = 1; count <= FINAL_FIX_COUNT; count++) {
    const timestampMs = lastFix.timestampMs + count * 1000;
    fixes.push({ ...lastFix, ...track.line.positions.at(-1), timestampMs });
  }
  const states = replayFixes(track, fixes);
  const { record, status } = states.at(-1)!;
  const spokenNumbers = states
    .flatMap(state => state.prompts)
    .flatMap(prompt => (prompt.kind === 'maneuver' && prompt.distanceM === null ? [prompt] : []))
    .flatMap(({ maneuver }) => maneuver.nodeNumber ?? []);
  const innerNumbers = track.maneuvers
    .filter(({ distM }) => distM < lengthM - MAX_EARLY_ARRIVAL_M)
    .flatMap(maneuver => maneuver.nodeNumber ?? []);

  const isFaulty = {
    falseOffRoute: states.some(state => state.status === 'offRoute'),
    falseWrongWay: states.some(state => state.isWrongWay),
    progressJump: states.some(
      (state, index) => Math.abs(state.progressM - fixes[index]!.trueDistM) > MAX_PROGRESS_ERROR_M,
    ),
    earlyArrival: states.some(
      (state, index) =>
        state.status === 'finished' && fixes[index]!.trueDistM < lengthM - MAX_EARLY_ARRIVAL_M,
    ),
    noArrival: status !== 'finished',
    uncountedNode:
      String(record.passedNodeNumbers) !== String(route.nodes.map(node => node.number)),
    unspokenNode: String(spokenNumbers.slice(0, innerNumbers.length)) !== String(innerNumbers),
    wrongDistance: Math.abs(record.traveledM / lengthM - 1) > MAX_TRAVELED_ERROR,
  };
  return Object.entries(isFaulty).flatMap(([fault, isPresent]) => (isPresent ? [fault] : []));
}

const routes: Route[] = JSON.parse(readFileSync(0, 'utf8'));
const firstSeed = Number(process.argv[2] ?? 0);
const faults = routes.flatMap((route, index) =>
  listFaults(route, firstSeed + index).map(fault => `routes[${index}]: ${fault}`),
);
console.log(JSON.stringify(faults));
