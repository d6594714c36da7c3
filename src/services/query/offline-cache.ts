import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { Platform } from '../../platform/platform';

export type OfflineCacheOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/**
 * Query options that save the query's data for offline use. Of the queries that share an
 * `offlineKey`, only the most recently fetched is saved, which bounds the size of the cache.
 */
export function saveForOffline(offlineKey: string): {
  gcTime: number;
  meta: { offlineKey: string };
} {
  return { gcTime: Infinity, meta: { offlineKey } };
}

export function createOfflineCacheOptions(platform: Platform): OfflineCacheOptions {
  return {
    persister: createAsyncStoragePersister({
      key: 'query-cache',
      storage: platform.keyValueStore,
      serialize: serializeLatestQueries,
    }),
    // Another app version may expect another response shape.
    buster: platform.config.appVersion,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: query =>
        query.meta?.offlineKey !== undefined && query.state.data !== undefined,
    },
  };
}

function serializeLatestQueries(client: PersistedClient): string {
  const oldestFirst = [...client.clientState.queries].sort(
    (first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt,
  );
  const latestByKey = new Map(oldestFirst.map(query => [query.meta?.offlineKey, query]));
  const queries = [...latestByKey.values()].map(query => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
