import { z } from 'zod';
import { linkStateSchema } from './links.ts';
import { matchSchema } from './matching.ts';
import { createCursorSchema, createPageSchema, limitSchema } from './pagination.ts';
import { idSchema } from './primitives.ts';
import { companySummarySchema } from './summaries.ts';

const suggestionFilterSchema = z
  .enum(['all', 'customers', 'suppliers'])
  .meta({ id: 'SuggestionFilter' });
export type SuggestionFilter = z.infer<typeof suggestionFilterSchema>;

export const suggestionQuerySchema = z.object({ filter: suggestionFilterSchema.default('all') });

const suggestionSchema = matchSchema
  .extend({ company: companySummarySchema, linkState: linkStateSchema })
  .meta({ id: 'Suggestion' });

export const suggestionPageSchema = createPageSchema(suggestionSchema).extend({
  hasOwnOfferings: z.boolean(),
  hasOwnNeeds: z.boolean(),
});
export type SuggestionPage = z.infer<typeof suggestionPageSchema>;

export const sharedConnectionQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([z.int32(), idSchema])),
});
export type SharedConnectionQuery = z.infer<typeof sharedConnectionQuerySchema>;

export const sharedConnectionCandidateSchema = z
  .object({
    company: companySummarySchema,
    sharedConnectionCount: z.int(),
    sharedCompanies: z.array(companySummarySchema).meta({ description: 'The first 20 by name.' }),
    linkState: linkStateSchema,
  })
  .meta({ id: 'SharedConnectionCandidate' });
export type SharedConnectionCandidate = z.infer<typeof sharedConnectionCandidateSchema>;

export const nextStepsSchema = z
  .object({
    hasLogo: z.boolean(),
    hasDescription: z.boolean(),
    hasTags: z.boolean(),
    hasLinked: z.boolean(),
    hasPublished: z.boolean(),
  })
  .meta({ id: 'NextSteps' });
export type NextSteps = z.infer<typeof nextStepsSchema>;
