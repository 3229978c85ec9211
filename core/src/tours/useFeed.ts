import { useMemo } from 'react';

import { usePagedList } from '../api/usePagedList';
import { type FeedCategory, getCategoryRows, getOverviewRows } from './feedRows';

/** The rows of Discover. Without a `category`, they give an overview of all three. */
export function useFeed(category: FeedCategory | undefined) {
  const { items, ...list } = usePagedList('listFeed', { category });
  const rows = useMemo(
    () => items && (category ? getCategoryRows(items) : getOverviewRows(items)),
    [category, items],
  );
  return { ...list, items: rows };
}
