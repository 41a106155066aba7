import { defineRoute, type Route } from '../http/defineRoute.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import {
  articleStatsPageSchema,
  articleStatsQuerySchema,
  dailyViewsSchema,
  periodQuerySchema,
  profileViewerPageSchema,
  profileViewersQuerySchema,
} from '../schemas/statistics.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import { listArticleStats, listDailyViews } from '../services/articleStats.ts';
import { listProfileViewers, recordProfileView } from '../services/profileViews.ts';

export const statisticsRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/article-stats',
      operationId: 'listArticleStats',
      summary: 'List the views, likes and comments of each article, with totals',
      access: 'admin',
      query: articleStatsQuerySchema,
      response: articleStatsPageSchema,
    },
    ({ context, caller, query }) => listArticleStats(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/article-stats/daily-views',
      operationId: 'listDailyViews',
      summary: "List the company's article views per UTC day, all in one page",
      access: 'admin',
      query: periodQuerySchema,
      response: createPageSchema(dailyViewsSchema),
    },
    ({ context, caller, query }) => listDailyViews(context, caller, query.days),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/views',
      operationId: 'recordProfileView',
      summary: 'Count a view of a company profile',
      access: 'member',
      params: companyParamsSchema,
    },
    ({ context, caller, params }) => recordProfileView(context, caller, params.companyId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/profile-viewers',
      operationId: 'listProfileViewers',
      summary: "List the companies that viewed the caller's company profile",
      access: 'admin',
      query: profileViewersQuerySchema,
      response: profileViewerPageSchema,
    },
    ({ context, caller, query }) => listProfileViewers(context, caller, query),
  ),
];
