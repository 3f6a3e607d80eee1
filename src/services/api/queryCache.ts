import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient, type InfiniteData} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {getUserStorageKey} from '../../store/persistedStore';

const STALE_TIME_MS = 30_000;
/** A pending mutation without observers is polled at this interval, so 0 would be a busy loop. */
const MUTATION_GC_TIME_MS = 1000;
/** Keeps the stored cache far below AsyncStorage's row limit of about 2 MB on Android. */
const MAX_PERSISTED_PAGE_COUNT = 5;

function omitLatePages(data: Partial<InfiniteData<unknown>> | null) {
  return data?.pages && data.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
}

export function createQueryClient(): QueryClient {
  // networkMode 'always' makes offline calls fail at once instead of queueing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: MUTATION_GC_TIME_MS},
    },
  });
}

export interface QueryCache {
  client: QueryClient;
  purge(): Promise<void>;
}

/** Opens a user's query cache. Queries with `meta: {isPersisted: true}` survive a restart. */
export async function openQueryCache(userId: string): Promise<QueryCache> {
  const client = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getUserStorageKey(userId, 'queries'),
    throttleTime: 0,
  });
  // A failed restore removes the stored copy, and the queries fetch again.
  await persistQueryClientRestore({
    queryClient: client,
    persister,
    maxAge: Infinity,
  }).catch(() => undefined);
  const stopPersisting = persistQueryClientSubscribe({
    queryClient: client,
    persister,
    dehydrateOptions: {
      serializeData: omitLatePages,
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
  return {
    client,
    async purge() {
      stopPersisting();
      client.clear();
      await persister.removeClient();
    },
  };
}
