import { callApi } from '@/api/client';
import { getQueryKey, queryClient } from '@/api/queryClient';
import { setArticleDraft, type ArticleDraft } from '@/store/articleDrafts';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import type { Article } from './useArticles';

const FIRST_VERSION = 1;

interface SaveRequest {
  draft: ArticleDraft;
  shouldPublish: boolean;
}

async function saveArticle({ draft, shouldPublish }: SaveRequest): Promise<Article> {
  const { id, version, ...content } = draft;
  const params = { path: { articleId: id } };
  // A repeated POST returns the text of the first attempt, so a new article is also patched.
  if (version === null) await callApi('post', '/articles', { body: { id, ...content } });
  const article = await callApi('patch', '/articles/{articleId}', {
    params,
    body: { ...content, version: version ?? FIRST_VERSION },
  });
  return shouldPublish ? callApi('post', '/articles/{articleId}/publish', { params }) : article;
}

export function useSaveArticle(): ApiMutation<SaveRequest, Article> {
  return useApiMutation({
    mutationFn: saveArticle,
    onSuccess: (article) =>
      queryClient.setQueryData(
        getQueryKey('/articles/{articleId}', { path: { articleId: article.id } }),
        article,
      ),
    changes: ['articles'],
    errorMessages: {
      article_edit_conflict: 'Not saved, because another admin changed this article.',
      not_found: 'Another admin deleted this article. Copy your text to keep it.',
    },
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
