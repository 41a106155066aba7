import { useEffect } from 'react';
import type { ApiList } from './useApiQuery';

/** Loads every page of `list`, for a picker that searches its options on the device. */
export function useAllPages<Item>(list: ApiList<Item>): ApiList<Item> {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = list.query;
  // `data` is a dependency because a fast page can arrive without a render in which `isFetching` is true.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return list;
}
