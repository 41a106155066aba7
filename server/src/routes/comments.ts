import { defineRoute, type Route } from '../http/defineRoute.ts';
import { articleParamsSchema } from '../schemas/articles.ts';
import {
  commentParamsSchema,
  commentSchema,
  createCommentRequestSchema,
} from '../schemas/comments.ts';
import { createPageSchema, timePageQuerySchema } from '../schemas/pagination.ts';
import { createComment, deleteComment, listComments } from '../services/comments.ts';

export const commentRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/articles/{articleId}/comments',
      operationId: 'listComments',
      summary: "List an article's comments, newest first",
      access: 'member',
      params: articleParamsSchema,
      query: timePageQuerySchema,
      response: createPageSchema(commentSchema),
    },
    ({ context, caller, params, query }) => listComments(context, caller, params.articleId, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/articles/{articleId}/comments',
      operationId: 'createComment',
      summary: 'Comment on an article',
      access: 'member',
      params: articleParamsSchema,
      body: createCommentRequestSchema,
      response: commentSchema,
      status: 201,
      errors: { company_unavailable: 409, id_taken: 409, rate_limited: 429 },
    },
    ({ context, caller, params, body }) => createComment(context, caller, params.articleId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/comments/{commentId}',
      operationId: 'deleteComment',
      summary: "Delete a comment, as its author or an admin of the article's company",
      access: 'member',
      params: commentParamsSchema,
      response: commentSchema,
      errors: { admin_required: 403 },
    },
    ({ context, caller, params }) => deleteComment(context, caller, params.commentId),
  ),
];
