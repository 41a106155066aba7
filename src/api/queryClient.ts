import { QueryClient, type QueryKey } from '@tanstack/react-query';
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

/** Refetches the visible queries that depend on any of `resources`, and marks the others stale. */
export function invalidateResources(resources: Resource[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) =>
      query.meta?.dependsOn.some((resource) => resources.includes(resource)) ?? false,
  });
}

/** Refetches what came from the server, after a time in which its changes were not reported. */
export function invalidateServerQueries(): void {
  // Queries of the device, such as its position, have no `meta`.
  void queryClient.invalidateQueries(
    { predicate: (query) => query.meta !== undefined },
    { cancelRefetch: false },
  );
}
