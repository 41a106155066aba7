import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import {
  prefetchApiList,
  useApiList,
  useApiQuery,
  type ApiList,
  type QueryOptions,
} from './useApiQuery';

export type Article = Schemas['Article'];
export type ArticleSummary = Schemas['ArticleSummary'];

const COMPANY_ARTICLES_PAGE_SIZE = 3;

const FEED_OPTIONS: QueryOptions<'/feed'> = {
  dependsOn: ['articles', 'links', 'blocks', 'companies'],
  isPersisted: true,
};

export function useFeed(): ApiList<ArticleSummary> {
  return useApiList('/feed', FEED_OPTIONS);
}

export function prefetchFeed(): void {
  prefetchApiList('/feed', FEED_OPTIONS);
}

export function useCompanyArticles(companyId: string): ApiList<ArticleSummary> {
  return useApiList('/companies/{companyId}/articles', {
    params: { path: { companyId }, query: { limit: COMPANY_ARTICLES_PAGE_SIZE } },
    dependsOn: ['articles'],
    isPersisted: true,
  });
}

export function useOwnArticles(status?: 'draft' | 'published'): ApiList<ArticleSummary> {
  return useApiList('/articles', { params: { query: { status } }, dependsOn: ['articles'] });
}

export function useArticle(articleId: string): UseQueryResult<Article> {
  return useApiQuery('/articles/{articleId}', {
    params: { path: { articleId } },
    dependsOn: ['articles', 'blocks'],
    isPersisted: true,
  });
}

/** Counts a view. A failure is not reported, because the reader did not ask for this request. */
export function useRecordArticleView(articleId: string): void {
  useEffect(() => {
    callApi('post', '/articles/{articleId}/views', { params: { path: { articleId } } }).catch(
      () => undefined,
    );
  }, [articleId]);
}
