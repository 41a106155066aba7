import { z } from 'zod';
import { createMultilineSchema, idOutputSchema, idSchema, timestampSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

export const commentParamsSchema = z.object({ commentId: idSchema });

export const createCommentRequestSchema = z
  .object({ id: idSchema.optional(), body: createMultilineSchema(1, 1000) })
  .meta({ id: 'CreateCommentRequest' });
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;

export const commentSchema = z
  .object({
    id: idOutputSchema,
    articleId: idOutputSchema,
    body: z.string(),
    createdAt: timestampSchema,
    user: userSummarySchema.nullable().meta({ description: 'Null for a deleted account.' }),
    company: companySummarySchema,
    canDelete: z.boolean(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;
