import { callApi } from '@/api/client';
import { getQueryKey, queryClient } from '@/api/queryClient';
import { setArticleDraft, type ArticleDraft } from '@/store/articleDrafts';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import type { Article } from './useArticles';

const FIRST_VERSION = 1;

async function saveDraft({ id, version, ...content }: ArticleDraft): Promise<Article> {
  // A repeated POST returns the text of the first attempt, so a new article is also patched.
  if (version === null) await callApi('post', '/articles', { body: { id, ...content } });
  return callApi('patch', '/articles/{articleId}', {
    params: { path: { articleId: id } },
    body: { ...content, version: version ?? FIRST_VERSION },
  });
}

/** Stored as stale: a new article has no query yet, so a later change could not invalidate it. */
function cacheArticle(article: Article): void {
  queryClient.setQueryData(
    getQueryKey('/articles/{articleId}', { path: { articleId: article.id } }),
    article,
    { updatedAt: 0 },
  );
}

export function useSaveArticle(): ApiMutation<ArticleDraft, Article> {
  return useApiMutation({
    mutationFn: saveDraft,
    onSuccess: cacheArticle,
    changes: ['articles'],
    errorMessages: {
      article_edit_conflict: 'Not saved, because this article has a newer version.',
    },
  });
}

export function usePublishArticle(): ApiMutation<string, Article> {
  return useApiMutation({
    mutationFn: (articleId: string) =>
      callApi('post', '/articles/{articleId}/publish', { params: { path: { articleId } } }),
    onSuccess: cacheArticle,
    changes: ['articles'],
  });
}

export function useDeleteArticle(): ApiMutation<string, Article> {
  return useApiMutation({
    mutationFn: (articleId: string) =>
      callApi('delete', '/articles/{articleId}', { params: { path: { articleId } } }),
    onSuccess: ({ id }) => setArticleDraft(id, undefined),
    changes: ['articles'],
  });
}
