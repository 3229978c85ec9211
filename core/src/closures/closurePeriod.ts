import type { Closure } from '../api/generated';

export type ClosureStatus = 'planned' | 'active' | 'ended';

export function getClosureStatus(
  { startsAt, endsAt }: Pick<Closure, 'startsAt' | 'endsAt'>,
  nowMs: number,
): ClosureStatus {
  if (nowMs < Date.parse(startsAt)) {
    return 'planned';
  }
  return nowMs < Date.parse(endsAt) ? 'active' : 'ended';
}
