import type { Route } from '../api/generated';

type Section = Route['sections'][number];

const WAY_TYPES = ['bikePath', 'quietRoad', 'busyRoad', 'pushing', 'steps', 'ferry'] as const;
const SURFACES = ['paved', 'cobbles', 'unpaved', 'unknown'] as const;

export type ShareKind = Section['wayType'] | Section['surface'];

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
