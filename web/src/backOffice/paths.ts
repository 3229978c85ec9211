import { PATHS } from '../app/paths';

export const SECTIONS = ['tours', 'sights', 'nodes', 'closures', 'reports'] as const;
export const NEW_ITEM_ID = 'new';

export type Section = (typeof SECTIONS)[number];

export function getSectionPath(section: Section): string {
  return `${PATHS.backOffice}/${section}`;
}

export function getItemPath(section: Section, itemId = NEW_ITEM_ID): string {
  return `${getSectionPath(section)}/${encodeURIComponent(itemId)}`;
}
