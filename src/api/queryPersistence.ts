import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from '@/store/accountStorage';
import { queryClient } from './queryClient';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Increment when a persisted response changes shape. The cache is then refetched. */
const CACHE_VERSION = 1;
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** At three UTF-8 bytes per character this stays below Android's 2 MB limit for one value. */
export const MAX_CACHE_CHARACTER_COUNT = 600_000;
const MAX_PAGE_COUNT = 2;

function hasPages(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps the last good data of a query, and of a list only the first pages. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = hasPages(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function isAccountQuery(query: PersistedQuery): boolean {
  return query.queryKey[0] === '/me';
}

/** Serializes the account and then the most recently fetched queries that fit the size bound. */
export function serializeCache(client: PersistedClient): string {
  const queriesByPriority = client.clientState.queries
    .map(trimQuery)
    .sort(
      (a, b) =>
        Number(isAccountQuery(b)) - Number(isAccountQuery(a)) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );

  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_CHARACTER_COUNT;
  for (const query of queriesByPriority) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: accountStorage,
  key: 'queries',
  serialize: serializeCache,
});

let stopPersisting: (() => void) | undefined;

/** Replaces the queries in memory with those stored for `userId`, and stores later changes. */
export async function loadQueryCache(userId: string | null): Promise<void> {
  stopPersisting?.();
  queryClient.clear();
  if (!userId) return;

  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${userId}` };
  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_MAX_AGE_MS } } },
    // The library deletes a cache that it cannot read, and the queries are fetched again.
  }).catch(() => undefined);
  stopPersisting = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
}

export async function deleteStoredQueries(): Promise<void> {
  await persister.removeClient();
}
