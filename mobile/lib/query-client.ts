import { DAY_MS, SECOND_MS } from '@freguesia/core/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Saves the query on the device, for offline use and a fast cold start. */
      persist?: boolean;
    };
  }
}

const CACHE_MAX_AGE_MS = 7 * DAY_MS;
/** Android cannot read back an AsyncStorage value larger than 2 MB. */
const MAX_CACHE_CHARACTERS = 1_700_000;
const MAX_SAVED_PAGES = 3;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && !getApiError(error),
      },
      // Offline, a mutation fails at once instead of being sent later without the user's knowledge.
      mutations: { networkMode: 'always' },
    },
  });
}

/** A restored list refetches every page that it holds, one after another. */
function dropLaterPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_CHARACTERS`. */
function serializeCache(cache: PersistedClient): string {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const queries = [...cache.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A failed refetch leaves an axios error in the state, and its request headers hold the token.
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: dropLaterPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) return false;
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Restores `queryClient` from `storageKey` and keeps saving it. Returns a function that deletes both. */
export async function persistQueries(
  queryClient: QueryClient,
  storageKey: string,
): Promise<() => Promise<void>> {
  let isActive = true;
  const persister = createAsyncStoragePersister({
    key: storageKey,
    serialize: serializeCache,
    throttleTime: SECOND_MS,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can still be pending at sign-out.
      setItem: (key, value) => isActive && AsyncStorage.setItem(key, value),
    },
  });
  const options: PersistQueryClientOptions = {
    queryClient,
    persister,
    buster: Constants.expoConfig?.version,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    },
  };
  // The library discards an unreadable cache; the app then starts without one.
  await persistQueryClientRestore(options).catch(() => undefined);
  // The library's own subscription would rewrite the whole cache after every poll of any query.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.persist && (type === 'updated' || type === 'removed'))
      void persistQueryClientSave(options);
  });

  return async () => {
    isActive = false;
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  };
}
