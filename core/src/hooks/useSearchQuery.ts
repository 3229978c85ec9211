import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 250;

/** The query for a list's search text: trimmed and debounced, but empty at once when cleared. */
export function useSearchQuery(searchText: string): string {
  const typedQuery = searchText.trim();
  const debouncedQuery = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);
  return typedQuery && debouncedQuery;
}
