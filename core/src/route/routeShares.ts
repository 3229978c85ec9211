import type { Route } from '../api/generated';
import { SURFACE_COLORS, WAY_TYPE_COLORS } from '../design/colors';
import type { Formatters } from '../format/createFormatters';

type Section = Route['sections'][number];

const WAY_TYPES = ['bikePath', 'quietRoad', 'busyRoad', 'pushing', 'steps', 'ferry'] as const;
const SURFACES = ['paved', 'cobbles', 'unpaved', 'unknown'] as const;

export type ShareKind = Section['wayType'] | Section['surface'];

export const SHARE_COLORS: Record<ShareKind, string> = { ...WAY_TYPE_COLORS, ...SURFACE_COLORS };

export interface Share {
  kind: ShareKind;
  lengthM: number;
  /** Of the route's length, from 0 to 1. */
  fraction: number;
}

function sumLengthM(sections: Section[]): number {
  return sections.reduce((lengthM, { startM, endM }) => lengthM + endM - startM, 0);
}

function getShares<Attribute extends 'wayType' | 'surface'>(
  sections: Section[],
  attribute: Attribute,
  kinds: readonly Section[Attribute][],
): Share[] {
  const totalM = sumLengthM(sections);
  return kinds
    .map(kind => {
      const lengthM = sumLengthM(sections.filter(section => section[attribute] === kind));
      return { kind, lengthM, fraction: lengthM / totalM };
    })
    .filter(share => share.lengthM > 0);
}

export function getWayTypeShares(sections: Section[]): Share[] {
  return getShares(sections, 'wayType', WAY_TYPES);
}

export function getSurfaceShares(sections: Section[]): Share[] {
  return getShares(sections, 'surface', SURFACES);
}

/** The tourist network is signposted too. */
export function getSignpostedFraction(sections: Section[]): number {
  const signpostedM = sumLengthM(sections.filter(section => section.network !== 'none'));
  return signpostedM === 0 ? 0 : signpostedM / sumLengthM(sections);
}

/** A share under 1 % appears as its length, since 30 m of steps matter and "0 %" would hide them. */
export function formatShare(formatters: Formatters, { fraction, lengthM }: Share): string {
  return fraction < 0.01
    ? formatters.formatDistance(Math.max(lengthM, 10))
    : formatters.formatPercent(fraction);
}
