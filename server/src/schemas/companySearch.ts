import { z } from 'zod';
import { createCursorSchema, limitSchema } from './pagination.ts';
import { createSingleLineSchema, idSchema, storableStringSchema } from './primitives.ts';
import { companySummarySchema, industrySchema } from './summaries.ts';

const searchTextSchema = createSingleLineSchema(0, 80).default('');

export const companySearchQuerySchema = z.object({
  query: searchTextSchema,
  scope: z.enum(['all', 'name', 'offering', 'need']).meta({ id: 'SearchScope' }).default('all'),
  industry: industrySchema.optional(),
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/)
    .optional(),
  limit: limitSchema,
  /** The rank, normalized name and id of the previous page's last company. */
  cursor: createCursorSchema(z.tuple([z.int().min(0), storableStringSchema, idSchema])),
});
export type CompanySearchQuery = z.infer<typeof companySearchQuerySchema>;

export const companySearchResultSchema = companySummarySchema
  .extend({
    matchingOfferings: z.array(z.string()),
    matchingNeeds: z.array(z.string()),
    isApproximate: z.boolean().meta({ description: 'Its name only resembles the query.' }),
  })
  .meta({ id: 'CompanySearchResult' });
export type CompanySearchResult = z.infer<typeof companySearchResultSchema>;

export const tagQuerySchema = z.object({ query: searchTextSchema, limit: limitSchema });
export type TagQuery = z.infer<typeof tagQuerySchema>;

export const tagSuggestionSchema = z.object({ label: z.string() }).meta({ id: 'TagSuggestion' });
export type TagSuggestion = z.infer<typeof tagSuggestionSchema>;
