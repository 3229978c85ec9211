import type { Maneuver } from '../api/generated';
import type { Track, TrackNode } from './track';

/** A maneuver stays current until it is this far behind; longer if it includes a second turn. */
const PASSED_DISTANCE_M = 5;
const COMBINED_PASSED_DISTANCE_M = 25;
/** A node and its maneuver can be this far apart. */
const NODE_MANEUVER_DISTANCE_M = 40;

export function findNextManeuver({ maneuvers }: Track, progressM: number): Maneuver {
  const maneuver = maneuvers.find(
    ({ distM, thenType }) =>
      distM + (thenType ? COMBINED_PASSED_DISTANCE_M : PASSED_DISTANCE_M) > progressM,
  );
  return maneuver ?? maneuvers.at(-1)!;
}

export interface NextNode {
  node: TrackNode;
  /** Whether the signs lead to it, which they do only on the node network. */
  isSigned: boolean;
}

/** The first node after the junction at `distM`. */
export function findNextNode({ nodes }: Track, distM: number): NextNode | null {
  const node = nodes.find(item => item.distM > distM + NODE_MANEUVER_DISTANCE_M);
  if (!node) {
    return null;
  }
  return { node, isSigned: node.distM - distM <= node.signedLengthM + NODE_MANEUVER_DISTANCE_M };
}

/** The number on the signs to follow from the junction at `distM`. */
export function findFollowNodeNumber(track: Track, distM: number): number | null {
  const nextNode = findNextNode(track, distM);
  return nextNode?.isSigned ? nextNode.node.number : null;
}
