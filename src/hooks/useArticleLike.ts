import { useMutationState, type InfiniteData, type QueryFilters } from '@tanstack/react-query';
import { callApi } from '@/api/client';
import { getQueryKey, queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { useApiMutation } from './useApiMutation';
import type { ArticleSummary } from './useArticles';

interface ArticleLike {
  isLiked: boolean;
  likeCount: number;
  toggleLike(): void;
}

const LIST_PATHS: unknown[] = ['/feed', '/articles', '/companies/{companyId}/articles'];

function applyLike(article: ArticleSummary, isLiked: boolean): ArticleSummary {
  if (article.isLiked === isLiked) return article;
  return { ...article, isLiked, likeCount: article.likeCount + (isLiked ? 1 : -1) };
}

function updateQueries<Data>(filters: QueryFilters, updateData: (data: Data) => Data): void {
  queryClient.setQueriesData<Data>(filters, (data) => data && updateData(data));
  // A fetch that started before the update would overwrite it, so that fetch is restarted.
  void queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' });
}

/** Updates each cached copy of one article. The other articles keep their identity. */
function cacheLike(articleId: string, isLiked: boolean): void {
  const updateArticle = (article: ArticleSummary): ArticleSummary =>
    article.id === articleId ? applyLike(article, isLiked) : article;

  updateQueries(
    { queryKey: getQueryKey('/articles/{articleId}', { path: { articleId } }) },
    updateArticle,
  );
  updateQueries<InfiniteData<Schemas['ArticlePage']>>(
    { predicate: ({ queryKey }) => LIST_PATHS.includes(queryKey[0]) },
    (list) => ({
      ...list,
      pages: list.pages.map((page) => ({ ...page, items: page.items.map(updateArticle) })),
    }),
  );
}

/**
 * Shows a like while its request is pending and caches it only on success, so a failure needs no
 * rollback. The requests of one article run in order. Key the calling component by `article.id`.
 */
export function useArticleLike(article: ArticleSummary): ArticleLike {
  const scopeId = `like:${article.id}`;
  const { run } = useApiMutation({
    scope: { id: scopeId },
    mutationFn: (isLiked: boolean) =>
      callApi(isLiked ? 'put' : 'delete', '/articles/{articleId}/like', {
        params: { path: { articleId: article.id } },
      }),
    onSuccess: (_result, isLiked) => cacheLike(article.id, isLiked),
    changes: [],
  });
  const pendingValues = useMutationState({
    filters: { status: 'pending', predicate: ({ options }) => options.scope?.id === scopeId },
    select: ({ state }) => state.variables === true,
  });

  const { isLiked, likeCount } = applyLike(article, pendingValues.at(-1) ?? article.isLiked);
  return { isLiked, likeCount, toggleLike: () => run(!isLiked) };
}
