import { z } from 'zod';
import { introductionStatus } from '../db/tables/links.ts';
import { linkNoteSchema, requestListQuerySchema } from './links.ts';
import { createMultilineSchema, idOutputSchema, idSchema, timestampSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

export const introductionParamsSchema = z.object({ introductionId: idSchema });

export const introductionListQuerySchema = requestListQuerySchema.extend({
  targetCompanyId: idSchema.optional(),
});
export type IntroductionListQuery = z.infer<typeof introductionListQuerySchema>;

export const createIntroductionRequestSchema = z
  .object({
    introducerCompanyId: idSchema,
    targetCompanyId: idSchema,
    note: createMultilineSchema(1, 300).meta({ description: 'Only the introducer reads it.' }),
  })
  .meta({ id: 'CreateIntroductionRequest' });
export type CreateIntroductionRequest = z.infer<typeof createIntroductionRequestSchema>;

export const acceptIntroductionRequestSchema = z
  .object({ note: linkNoteSchema.default('').meta({ description: 'Shown to the target.' }) })
  .meta({ id: 'AcceptIntroductionRequest' });

export const introductionSchema = z
  .object({
    id: idOutputSchema,
    status: z.enum(introductionStatus.enumValues).meta({ id: 'IntroductionStatus' }),
    note: z.string(),
    createdAt: timestampSchema,
    requester: companySummarySchema,
    introducer: companySummarySchema,
    target: companySummarySchema,
    requestedBy: userSummarySchema.nullable(),
  })
  .meta({ id: 'Introduction' });
export type Introduction = z.infer<typeof introductionSchema>;
