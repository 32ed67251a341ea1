import {
  experimental_createQueryPersister,
  PERSISTER_KEY_PREFIX,
} from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';

import { memoizePerServices } from '@/platform/services';
import { createBoundedCache } from '@/storage/boundedCache';

import { isClientError } from './errors';

/** Change it when a persisted response changes shape; older files are then ignored. */
const RESPONSE_FORMAT_VERSION = '1';
const MAX_RESPONSE_CACHE_BYTES = 12_000_000;

/** The `meta` of a query whose last data must be available offline after a restart. */
export const PERSISTED_QUERY_META = { isPersisted: true } as const;

/** The queries of the map and of saved spots always have an observer, so browsing evicts neither. */
function listObservedKeys(queryCache: QueryCache): string[] {
  return queryCache
    .findAll({ predicate: (query) => query.getObserversCount() > 0 })
    .map((query) => `${PERSISTER_KEY_PREFIX}-${query.queryHash}`);
}

export const getQueryClient = memoizePerServices((services) => {
  const queryCache = new QueryCache();
  const { persisterFn } = experimental_createQueryPersister({
    storage: createBoundedCache(
      services.openCacheDirectory('responses'),
      MAX_RESPONSE_CACHE_BYTES,
      () => listObservedKeys(queryCache),
    ),
    buster: RESPONSE_FORMAT_VERSION,
    maxAge: Infinity,
    filters: { predicate: (query) => query.meta?.isPersisted === true },
  });

  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        persister: persisterFn,
        // Offline, a query must still read its file and then fail, instead of pausing.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
});
