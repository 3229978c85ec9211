import { useSearchQuery } from '@spokeway/core/hooks/useSearchQuery';

import { useUrlFilters } from '../../hooks/useUrlFilters';

/** A list's view and search text, kept in the URL. The first view is the default. */
export function useListFilters<View extends string>(views: readonly View[]) {
  const { getChoice, getText, updateFilters } = useUrlFilters<'view' | 'q'>();
  const searchText = getText('q');
  return {
    view: getChoice('view', views) ?? views[0]!,
    setView: (view: View) => updateFilters({ view }),
    searchText,
    setSearchText: (q: string) => updateFilters({ q }),
    q: useSearchQuery(searchText),
  };
}
