import type { TFunction } from 'i18next';

import type { Maneuver } from '../api/generated';
import type { Formatters } from '../format/createFormatters';
import type { VoicePrompt } from './guidanceState';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const SPOKEN_DISTANCE_STEP_M = 50;
const TYPES_WITHOUT_STREET: Maneuver['type'][] = ['ferry', 'steps', 'push', 'stopover', 'arrive'];

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getDirectionText(t: TFunction, bearingDeg: number): string {
  const index = Math.round(bearingDeg / 45) % COMPASS_POINTS.length;
  return t(`guidance.direction.${COMPASS_POINTS[index]!}`);
}

/** At a node the number replaces the street name, since the number is what the sign shows. */
function describeManeuver(
  t: TFunction,
  { type, thenType, exitNumber, nodeNumber, streetName }: Maneuver,
  atNodeKey: 'guidance.phrase.atNode' | 'guidance.voice.atNode',
): string {
  const action = t(`guidance.action.${type}`, { exitNumber });
  const first = nodeNumber === null ? action : t(atNodeKey, { action, number: nodeNumber });
  const text = thenType
    ? t('guidance.phrase.then', { first, second: t(`guidance.action.${thenType}`, { exitNumber }) })
    : first;
  const hasStreet =
    streetName && nodeNumber === null && !TYPES_WITHOUT_STREET.includes(thenType ?? type);
  return hasStreet ? t('guidance.phrase.onto', { action: text, street: streetName }) : text;
}

/** The written instruction, such as "Turn right at node 42". */
export function getManeuverText(t: TFunction, maneuver: Maneuver): string {
  const { type, thenType } = maneuver;
  if (type === 'arrive' || (type === 'stopover' && !thenType)) {
    return t(`guidance.goal.${type}`);
  }
  return capitalizeText(describeManeuver(t, maneuver, 'guidance.phrase.atNode'));
}

function getSpokenDistance(t: TFunction, formatters: Formatters, distanceM: number): string {
  const roundedM =
    Math.max(Math.round(distanceM / SPOKEN_DISTANCE_STEP_M), 1) * SPOKEN_DISTANCE_STEP_M;
  return roundedM < 1000
    ? t('guidance.voice.meters', { value: roundedM })
    : t('guidance.voice.kilometers', { value: formatters.formatDecimal(distanceM / 1000) });
}

function getSpokenManeuver(
  t: TFunction,
  formatters: Formatters,
  { maneuver, distanceM, followNodeNumber }: Extract<VoicePrompt, { kind: 'maneuver' }>,
): string {
  const instruction = describeManeuver(t, maneuver, 'guidance.voice.atNode');
  if (distanceM !== null) {
    const distance = getSpokenDistance(t, formatters, distanceM);
    return t('guidance.voice.inDistance', { distance, instruction });
  }
  if (followNodeNumber === null) {
    return instruction;
  }
  const key = maneuver.thenType ? 'guidance.voice.andFollow' : 'guidance.voice.thenFollow';
  return t(key, { instruction, number: followNodeNumber });
}

export function getPromptText(t: TFunction, formatters: Formatters, prompt: VoicePrompt): string {
  switch (prompt.kind) {
    case 'maneuver':
      // No full stop: after a number, a German voice would read it as an ordinal.
      return capitalizeText(getSpokenManeuver(t, formatters, prompt));
    case 'start':
      return prompt.followNodeNumber === null
        ? t('guidance.voice.start')
        : t('guidance.voice.startToNode', { number: prompt.followNodeNumber });
    case 'bearing':
      return t('guidance.voice.bearing', {
        distance: getSpokenDistance(t, formatters, prompt.distanceM),
        direction: getDirectionText(t, prompt.bearingDeg),
      });
    default:
      return t(`guidance.voice.${prompt.kind}`);
  }
}
