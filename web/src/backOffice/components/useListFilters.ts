import { useDebouncedValue } from '@spokeway/core/hooks/useDebouncedValue';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

const SEARCH_DEBOUNCE_MS = 250;

/** A list's search text, and its view, which is kept in the URL. The first view is the default. */
export function useListFilters<View extends string>(views: readonly View[]) {
  const [searchParams, setSearchParams] = useSearchParams();
  const [searchText, setSearchText] = useState('');
  return {
    view: views.find(view => view === searchParams.get('view')) ?? views[0]!,
    setView: (view: View) => setSearchParams({ view }, { replace: true }),
    searchText,
    setSearchText,
    q: useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS),
  };
}
