import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import type { Services } from '@/platform/services';

import { LOGBOOK_QUERY_KEY } from './database';
import {
  findEntry,
  listEntryPage,
  listMonthCounts,
  PAGE_SIZE,
  type PageCursor,
} from './readEntries';

// Every write invalidates these queries, so they never go stale with time. They are dropped when
// unused, so that a screen never opens with old rows or with every page that was once scrolled to.
const DATABASE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** Null when the Logbook has no entry with this id. */
export function getEntryQuery(services: Services, id: string) {
  return queryOptions({
    queryKey: [...LOGBOOK_QUERY_KEY, 'entry', id],
    queryFn: () => findEntry(services, id),
    ...DATABASE_QUERY_OPTIONS,
  });
}

export function getMonthCountsQuery(services: Services) {
  return queryOptions({
    queryKey: [...LOGBOOK_QUERY_KEY, 'monthCounts'],
    queryFn: () => listMonthCounts(services),
    ...DATABASE_QUERY_OPTIONS,
  });
}

export function getEntryPagesQuery(services: Services, month: string | null) {
  return infiniteQueryOptions({
    queryKey: [...LOGBOOK_QUERY_KEY, 'pages', month],
    queryFn: ({ pageParam }) => listEntryPage(services, month, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    ...DATABASE_QUERY_OPTIONS,
  });
}
