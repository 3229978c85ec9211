import { addTagTypes, api } from '../api/generated';

export type CacheTag = (typeof addTagTypes)[number];

const PUBLIC_TAGS: string[] = [
  'closures',
  'config',
  'geocoding',
  'nodes',
  'places',
  'region',
  'routing',
  'transit',
];

/** Refetches every query whose reply can depend on the user. */
export function invalidateUserTags() {
  return api.util.invalidateTags(addTagTypes.filter(tag => !PUBLIC_TAGS.includes(tag)));
}
