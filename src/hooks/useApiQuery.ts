import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { callApi, type ApiInit, type ApiPath, type ApiResult } from '@/api/client';
import { getQueryKey, queryClient } from '@/api/queryClient';
import { CACHE_MAX_AGE_MS } from '@/api/queryPersistence';
import type { Resource } from '@/api/types';

type GetPath = ApiPath<'get'>;

export interface QueryOptions<Path extends GetPath> {
  params?: NonNullable<ApiInit<'get', Path>>['params'];
  /** The query is refetched when a mutation or the server reports a change to one of these. */
  dependsOn: Resource[];
  /** Stores the response on the device, for a cold start and for use offline. */
  isPersisted?: boolean;
  /** Shows the previous response while that of new `params` loads, as a search does. */
  keepsPreviousData?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<Path extends GetPath> = ApiResult<'get', Path> extends Page<infer Item> ? Item : never;

type PageOf<Path extends GetPath> = ApiResult<'get', Path> & Page<ItemOf<Path>>;

export interface ApiList<Item, ItemPage = Page<Item>> {
  /** The items of every loaded page. */
  items: Item[];
  query: UseInfiniteQueryResult<InfiniteData<ItemPage>>;
}

interface SharedQueryOptions {
  queryKey: QueryKey;
  meta: QueryMeta;
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
}

interface ListOptions extends SharedQueryOptions {
  queryFn(context: { pageParam: string | null }): Promise<Page>;
  initialPageParam: string | null;
  getNextPageParam(page: Page): string | null;
}

// The public signatures check `params` against `path`; a generic path cannot be narrowed again here.
const getResponse = callApi as (method: 'get', path: GetPath, init: object) => Promise<unknown>;

function getSharedOptions<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): SharedQueryOptions {
  const { params, dependsOn, isPersisted, keepsPreviousData, ...timingOptions } = options;
  return {
    ...timingOptions,
    ...(isPersisted && { gcTime: CACHE_MAX_AGE_MS }),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
    queryKey: getQueryKey(path, params),
    meta: { dependsOn, isPersisted },
  };
}

function getQueryOptions<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): SharedQueryOptions & { queryFn(): Promise<unknown> } {
  return {
    ...getSharedOptions(path, options),
    queryFn: () => getResponse('get', path, { params: options.params }),
  };
}

function getListOptions<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): ListOptions {
  const params: { query?: object } = options.params ?? {};
  return {
    ...getSharedOptions(path, options),
    queryFn: ({ pageParam }) =>
      getResponse('get', path, {
        params: { ...params, query: { ...params.query, cursor: pageParam } },
      }) as Promise<Page>,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** A covered screen does not refetch. It catches up when it is focused again. */
export function useApiQuery<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): UseQueryResult<ApiResult<'get', Path>> {
  return useQuery({
    ...getQueryOptions(path, options),
    subscribed: useIsFocused(),
  }) as UseQueryResult<ApiResult<'get', Path>>;
}

/** Loads a paginated list. Pass the result to `PagedList`. */
export function useApiList<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): ApiList<ItemOf<Path>, PageOf<Path>> {
  const query = useInfiniteQuery({
    ...getListOptions(path, options),
    subscribed: useIsFocused(),
  }) as UseInfiniteQueryResult<InfiniteData<PageOf<Path>>>;
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { items, query };
}

export function prefetchApiQuery<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): void {
  void queryClient.prefetchQuery(getQueryOptions(path, options));
}

export function prefetchApiList<Path extends GetPath>(
  path: Path,
  options: QueryOptions<Path>,
): void {
  void queryClient.prefetchInfiniteQuery(getListOptions(path, options));
}
