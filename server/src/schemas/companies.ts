import { countries } from 'countries-list';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { normalizeText } from '../lib/text.ts';
import { timePageQuerySchema } from './pagination.ts';
import {
  createMultilineSchema,
  createSingleLineSchema,
  idSchema,
  timestampSchema,
} from './primitives.ts';
import { companySummarySchema, industrySchema, sizeBandSchema } from './summaries.ts';

const companyNameSchema = createSingleLineSchema(2, 80);

const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => Object.hasOwn(countries, code), {
    message: 'must be an ISO 3166-1 alpha-2 code',
    params: { code: 'invalid_value' },
  });

/** Tags that differ only in case, accents or spacing collapse into the first spelling. */
const tagsSchema = z
  .array(createSingleLineSchema(1, 40))
  .overwrite((tags) => uniqBy(tags, normalizeText))
  .max(10);

const companyFieldsSchema = z.object({
  name: companyNameSchema,
  industry: industrySchema,
  sizeBand: sizeBandSchema,
  country: countrySchema,
  city: createSingleLineSchema(1, 80),
  description: createMultilineSchema(0, 2000),
  offerings: tagsSchema,
  needs: tagsSchema,
  logoImageId: idSchema.nullable().optional(),
});

export const createCompanyRequestSchema = companyFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateCompanyRequest' });
export type CreateCompanyRequest = z.infer<typeof createCompanyRequestSchema>;

export const updateCompanyRequestSchema = companyFieldsSchema
  .partial()
  .meta({ id: 'UpdateCompanyRequest' });
export type UpdateCompanyRequest = z.infer<typeof updateCompanyRequestSchema>;

export const sameNameQuerySchema = timePageQuerySchema.extend({
  name: companyNameSchema,
  country: countrySchema,
});
export type SameNameQuery = z.infer<typeof sameNameQuerySchema>;

export const companySchema = companySummarySchema
  .extend({
    description: z.string(),
    offerings: z.array(z.string()),
    needs: z.array(z.string()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Company' });
export type Company = z.infer<typeof companySchema>;
