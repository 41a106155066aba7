import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { isRefusal } from '@/api/errors';
import { SPACING } from '@/constants/theme';
import type { ApiList } from '@/hooks/useApiQuery';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { useContentStyle } from './ScreenContext';
import { RowSkeletons } from './Skeleton';
import { Spinner } from './Spinner';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  ref?: RefObject<FlashListRef<Item> | null>;
  list: ApiList<Item, unknown>;
  renderItem(item: Item, index: number): ReactElement;
  keyExtractor(item: Item): string;
  /** Scrolls with the items, and stays in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

function ItemGap(): ReactNode {
  return <View style={{ height: SPACING.md }} />;
}

/** A virtualized list with infinite scroll, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  ref,
  list,
  renderItem,
  header,
  emptyState,
  skeleton = <RowSkeletons />,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { items, query } = list;
  const contentStyle = useContentStyle();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl(query.refetch);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A query runs one fetch at a time, so a running refetch has to end first.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const footer = query.hasNextPage && (
    <View style={{ paddingTop: SPACING.lg }}>
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Button
          label={query.isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Load more'}
          variant="ghost"
          onPress={loadNextPage}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={isRefusal(query.error) ? [] : items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={
        header ? <View style={{ gap: SPACING.md, paddingBottom: SPACING.md }}>{header}</View> : null
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={footer || null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}
