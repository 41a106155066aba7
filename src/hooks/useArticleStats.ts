import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiResult } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApiList, useApiQuery, type ApiList } from './useApiQuery';

/** The server reports no change for a view or a like, so every visit refetches. */
const STALE_TIME_MS = 0;

export type DailyViews = Schemas['DailyViews'];

export interface StatsOrder {
  sort: Schemas['ArticleStatsSort'];
  order: 'asc' | 'desc';
}

export function useArticleStats(
  statsOrder: StatsOrder,
): ApiList<Schemas['ArticleStats'], ApiResult<'get', '/article-stats'>> {
  return useApiList('/article-stats', {
    params: { query: statsOrder },
    dependsOn: ['articles'],
    keepsPreviousData: true,
    staleTime: STALE_TIME_MS,
  });
}

export function useDailyViews(
  days: Schemas['PeriodDays'],
): UseQueryResult<{ items: DailyViews[] }> {
  return useApiQuery('/article-stats/daily-views', {
    params: { query: { days } },
    dependsOn: ['articles'],
    keepsPreviousData: true,
    staleTime: STALE_TIME_MS,
  });
}
