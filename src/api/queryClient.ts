import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type { Resource } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn: Resource[]; isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 15_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client tracks connectivity itself, and failures offer a retry to the user.
    queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Every query's key is its path and parameters. The path alone matches all of its queries. */
export function getQueryKey(path: string, params?: object): QueryKey {
  return params ? [path, params] : [path];
}

/** Refetches `query` if it is visible, and marks it stale otherwise. */
async function invalidateQuery(query: Query, waitsForResponse: boolean): Promise<void> {
  // A running request can have read the old state, so its response must not end the invalidation.
  if (waitsForResponse && query.state.fetchStatus === 'fetching')
    await query.promise?.catch(() => undefined);
  await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
}

/** Invalidates the queries that depend on any of `resources`. */
export async function invalidateResources(resources: Resource[]): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    predicate: (query) =>
      query.meta?.dependsOn.some((resource) => resources.includes(resource)) ?? false,
  });
  // React Query restarts a running refetch by itself, but not a query's first request.
  await Promise.all(queries.map((query) => invalidateQuery(query, query.state.data === undefined)));
}

/** Invalidates what came from the server, after a time in which its changes were not reported. */
export function invalidateServerQueries(): void {
  // Queries of the device, such as its position, have no `meta`.
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta !== undefined });
  for (const query of queries) void invalidateQuery(query, true);
}
