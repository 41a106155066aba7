import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  articlePageSchema,
  articleParamsSchema,
  articleSchema,
  createArticleRequestSchema,
  ownArticlesQuerySchema,
  updateArticleRequestSchema,
} from '../schemas/articles.ts';
import { timePageQuerySchema } from '../schemas/pagination.ts';
import { companyParamsSchema } from '../schemas/summaries.ts';
import {
  createArticle,
  deleteArticle,
  publishArticle,
  updateArticle,
} from '../services/articleEditing.ts';
import { likeArticle, recordArticleView, unlikeArticle } from '../services/articleEngagement.ts';
import { getArticle, listOwnArticles } from '../services/articles.ts';
import { listCompanyArticles, listFeed } from '../services/feed.ts';

export const articleRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/feed',
      operationId: 'listFeed',
      summary: "List the published articles of the caller's company and its connections",
      access: 'member',
      query: timePageQuerySchema,
      response: articlePageSchema,
    },
    ({ context, caller, query }) => listFeed(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/companies/{companyId}/articles',
      operationId: 'listCompanyArticles',
      summary: "List a company's published articles",
      access: 'member',
      params: companyParamsSchema,
      query: timePageQuerySchema,
      response: articlePageSchema,
    },
    ({ context, caller, params, query }) =>
      listCompanyArticles(context, caller, params.companyId, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/articles',
      operationId: 'listOwnArticles',
      summary: "List the drafts and published articles of the caller's company",
      access: 'admin',
      query: ownArticlesQuerySchema,
      response: articlePageSchema,
    },
    ({ context, caller, query }) => listOwnArticles(context, caller, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/articles',
      operationId: 'createArticle',
      summary: 'Create a draft',
      access: 'admin',
      body: createArticleRequestSchema,
      response: articleSchema,
      status: 201,
      errors: { id_taken: 409 },
    },
    ({ context, caller, body }) => createArticle(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/articles/{articleId}',
      operationId: 'getArticle',
      summary: 'Get an article with its body',
      access: 'member',
      params: articleParamsSchema,
      response: articleSchema,
    },
    ({ context, caller, params }) => getArticle(context, caller, params.articleId),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/articles/{articleId}',
      operationId: 'updateArticle',
      summary: 'Edit an article',
      access: 'admin',
      params: articleParamsSchema,
      body: updateArticleRequestSchema,
      response: articleSchema,
      errors: { article_edit_conflict: 409 },
    },
    ({ context, caller, params, body }) => updateArticle(context, caller, params.articleId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/articles/{articleId}',
      operationId: 'deleteArticle',
      summary: 'Delete an article and keep its statistics',
      access: 'admin',
      params: articleParamsSchema,
      response: articleSchema,
    },
    ({ context, caller, params }) => deleteArticle(context, caller, params.articleId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/articles/{articleId}/publish',
      operationId: 'publishArticle',
      summary: 'Publish a draft',
      access: 'admin',
      params: articleParamsSchema,
      response: articleSchema,
    },
    ({ context, caller, params }) => publishArticle(context, caller, params.articleId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/articles/{articleId}/views',
      operationId: 'recordArticleView',
      summary: 'Count a view of an article',
      access: 'member',
      params: articleParamsSchema,
    },
    ({ context, caller, params }) => recordArticleView(context, caller, params.articleId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/articles/{articleId}/like',
      operationId: 'likeArticle',
      summary: 'Like an article',
      access: 'member',
      params: articleParamsSchema,
      errors: { company_unavailable: 409 },
    },
    ({ context, caller, params }) => likeArticle(context, caller, params.articleId),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/articles/{articleId}/like',
      operationId: 'unlikeArticle',
      summary: "Remove the caller's like",
      access: 'member',
      params: articleParamsSchema,
    },
    ({ context, caller, params }) => unlikeArticle(context, caller, params.articleId),
  ),
];
