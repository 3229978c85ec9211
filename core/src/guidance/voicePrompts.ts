import type { Maneuver } from '../api/generated';
import type { GuidanceState, VoicePrompt } from './guidanceState';
import type { Track } from './track';
import { findFollowNodeNumber } from './upcoming';

export const PLANNING_SPEED_MPS = 15 / 3.6;

const EARLY_PROMPT = { leadS: 35, minM: 100, maxM: 400 };
const DUE_PROMPT = { leadS: 8, minM: 25, maxM: 90 };
/** An early prompt needs this share of its lead distance, or the two prompts would run together. */
const MIN_EARLY_SHARE = 0.6;
/** A prompt waits until the previous maneuver is at most this far ahead. */
const PREVIOUS_MANEUVER_DISTANCE_M = 5;
/** A maneuver that position noise has skipped is still announced this far behind. */
const MAX_LATE_M = 30;

type Announcement = Pick<GuidanceState, 'announced' | 'prompts'>;

function getLeadDistanceM({ leadS, minM, maxM }: typeof DUE_PROMPT, speedMps: number): number {
  return Math.min(Math.max(leadS * speedMps, minM), maxM);
}

function createPrompt(track: Track, maneuver: Maneuver, distanceM: number | null): VoicePrompt {
  const isDueAtNode = distanceM === null && maneuver.nodeNumber !== null;
  const followNodeNumber = isDueAtNode ? findFollowNodeNumber(track, maneuver.distM) : null;
  return { kind: 'maneuver', maneuver, distanceM, followNodeNumber };
}

/** Announces each maneuver once in advance, where there is time, and once at the junction. */
export function announceManeuver(track: Track, state: GuidanceState): Announcement {
  const { announced, progressM, prompts } = state;
  const afterM = Math.max(announced.dueM, progressM - MAX_LATE_M);
  const index = track.maneuvers.findIndex(({ distM }) => distM > afterM);
  const [previous, maneuver] = [track.maneuvers[index - 1], track.maneuvers[index]];
  if (!maneuver || (previous && previous.distM - progressM > PREVIOUS_MANEUVER_DISTANCE_M)) {
    return { announced, prompts };
  }
  const { distM } = maneuver;
  const distanceM = distM - progressM;
  // Android reports an unknown speed as 0.
  const speedMps = state.fix?.speedMps || PLANNING_SPEED_MPS;
  const earlyLeadM = getLeadDistanceM(EARLY_PROMPT, speedMps);

  if (distanceM <= getLeadDistanceM(DUE_PROMPT, speedMps) && maneuver.type !== 'arrive') {
    // Maneuvers can share a distance, as a stopover and the turn after it do.
    const duePrompts = track.maneuvers
      .filter(item => item.distM === distM && item.type !== 'arrive')
      .map(item => createPrompt(track, item, null));
    return { announced: { earlyM: distM, dueM: distM }, prompts: [...prompts, ...duePrompts] };
  }
  const isEarlyPromptDue = distanceM <= earlyLeadM && distanceM >= earlyLeadM * MIN_EARLY_SHARE;
  if (isEarlyPromptDue && announced.earlyM < distM) {
    return {
      announced: { ...announced, earlyM: distM },
      prompts: [...prompts, createPrompt(track, maneuver, distanceM)],
    };
  }
  return { announced, prompts };
}
