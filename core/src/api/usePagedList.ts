import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { CacheTag } from '../account/userTags';
import type { ApiError } from './apiError';
import { api } from './generated';

const PAGE_SIZE = 40;

/** The endpoints that take a `cursor`, each with the cache tag that its replies provide. */
const PAGED_ENDPOINT_TAGS = {
  listBlockedUsers: 'tours',
  listEditorClosures: 'closures',
  listEditorSights: 'places',
  listEditorTours: 'tours',
  listExperiences: 'tours',
  listFeed: 'tours',
  listMyTours: 'tours',
  listPlaces: 'places',
  listReportCases: 'tours',
  listSuspendedUsers: 'tours',
  listTours: 'tours',
} as const satisfies Partial<Record<keyof typeof api.endpoints, CacheTag>>;

type PagedEndpointName = keyof typeof PAGED_ENDPOINT_TAGS;
type EndpointTypes<Name extends PagedEndpointName> = (typeof api.endpoints)[Name]['Types'];

interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

interface ListRequest {
  endpointName: PagedEndpointName;
  filters: object;
}

const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listPages: build.infiniteQuery<Page, ListRequest, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      async queryFn({ queryArg: { endpointName, filters }, pageParam: cursor }, { dispatch }) {
        // Every paged endpoint has this signature, apart from its filters and item type.
        const endpoint = api.endpoints[endpointName] as typeof api.endpoints.listBlockedUsers;
        const options = { subscribe: false, forceRefetch: true };
        const { data, error } = await dispatch(
          endpoint.initiate({ limit: PAGE_SIZE, ...filters, cursor }, options),
        );
        return data && !error ? { data } : { error: error as ApiError };
      },
      providesTags: (_pages, _error, { endpointName }) => [getListTag(endpointName)],
    }),
  }),
});

/** The tag that invalidates the lists of one endpoint only. */
export function getListTag(endpointName: PagedEndpointName) {
  return { type: PAGED_ENDPOINT_TAGS[endpointName], id: endpointName };
}

/** An item whose sort key changed between two requests can be on both pages. */
function mergePages(pages: Page[]): Page['items'] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

/** Loads a list page by page: `usePagedList('listTours', { kind })`. Null `filters` load nothing. */
export function usePagedList<Name extends PagedEndpointName>(
  endpointName: Name,
  filters: Omit<EndpointTypes<Name>['QueryArg'], 'cursor'> | null,
) {
  const query = useListPagesInfiniteQuery(filters ? { endpointName, filters } : skipToken);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages && mergePages(pages), [pages]);

  return {
    /** Undefined until the first page for these `filters` has arrived. */
    items: items as EndpointTypes<Name>['ResultType']['items'] | undefined,
    error: query.isFetching && pages ? undefined : (query.error as ApiError | undefined),
    hasNextPage: query.hasNextPage,
    fetchNextPage: query.fetchNextPage,
    /** Starts again at the first page. A live update, in contrast, reloads every loaded page. */
    refetch: () => query.refetch({ refetchCachedPages: false }),
  };
}
