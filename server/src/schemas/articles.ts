import { z } from 'zod';
import { articleStatus } from '../db/tables/articles.ts';
import { createPageSchema, timePageQuerySchema } from './pagination.ts';
import {
  createMultilineSchema,
  createSingleLineSchema,
  idOutputSchema,
  idSchema,
  timestampSchema,
} from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

export const articleParamsSchema = z.object({ articleId: idSchema });

export const articleStatusSchema = z.enum(articleStatus.enumValues).meta({ id: 'ArticleStatus' });

const articleContentSchema = z.object({
  title: createSingleLineSchema(5, 150),
  bodyMd: createMultilineSchema(0, 20_000),
  coverImageId: idSchema.nullable().optional(),
});

export const createArticleRequestSchema = articleContentSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateArticleRequest' });
export type CreateArticleRequest = z.infer<typeof createArticleRequestSchema>;

export const updateArticleRequestSchema = articleContentSchema
  .partial()
  .extend({
    version: z
      .int32()
      .min(1)
      .meta({ description: 'The version that was edited. A stale one is refused.' }),
  })
  .meta({ id: 'UpdateArticleRequest' });
export type UpdateArticleRequest = z.infer<typeof updateArticleRequestSchema>;

export const ownArticlesQuerySchema = timePageQuerySchema.extend({
  status: z.enum(['draft', 'published']).optional(),
});
export type OwnArticlesQuery = z.infer<typeof ownArticlesQuerySchema>;

/** An article as lists show it: without the body. */
const articleSummarySchema = z
  .object({
    id: idOutputSchema,
    title: z.string(),
    excerpt: z.string(),
    coverUrl: z.string().nullable().meta({ description: 'A path on this server.' }),
    status: articleStatusSchema,
    publishedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
    company: companySummarySchema,
    author: userSummarySchema.nullable().meta({ description: 'Null for a deleted account.' }),
    likeCount: z.number(),
    commentCount: z.number(),
    isLiked: z.boolean(),
  })
  .meta({ id: 'ArticleSummary' });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articlePageSchema = createPageSchema(articleSummarySchema).meta({ id: 'ArticlePage' });

export const articleSchema = articleSummarySchema
  .extend({
    bodyMd: z.string(),
    coverImageId: idOutputSchema.nullable(),
    version: z.number(),
    canInteract: z.boolean().meta({ description: 'Whether the caller can like and comment.' }),
  })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;
