import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {getUserStorageKey} from '../../store/persistedStore';

const STALE_TIME_MS = 30_000;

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
      mutations: {networkMode: 'always', gcTime: 0},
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
