import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

/** Loads the next page of a list of articles that is not a `PagedList`. */
export function MoreArticlesButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  return (
    <Button
      label={query.isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Show more articles'}
      variant="ghost"
      // The negative offset keeps the focus ring inside a card, which clips its content.
      style={{ outlineOffset: -2 }}
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
