import { useMemo } from 'react';
import { useNetworkStore } from '@/store/network';
import type { ApiList } from './useApiQuery';

/**
 * Returns `filteredList`. Offline and without a response for it, returns the items of the stored
 * `unfilteredList` that pass `isMatch`, whose identity must be stable.
 */
export function useOfflineFilter<Item, Page>(
  filteredList: ApiList<Item, Page>,
  unfilteredList: ApiList<Item, Page>,
  isMatch: (item: Item) => boolean,
): ApiList<Item, Page> {
  const isOffline = useNetworkStore((state) => state.isOffline);
  const matchingItems = useMemo(
    () => unfilteredList.items.filter(isMatch),
    [unfilteredList.items, isMatch],
  );
  const { data, isPlaceholderData } = filteredList.query;
  const hasResponse = data !== undefined && !isPlaceholderData;
  return isOffline && !hasResponse
    ? { items: matchingItems, query: unfilteredList.query }
    : filteredList;
}
