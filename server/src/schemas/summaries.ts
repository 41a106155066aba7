import { z } from 'zod';
import { companyStatus, industry, sizeBand } from '../db/tables/companies.ts';
import { idOutputSchema, idSchema } from './primitives.ts';

export const industrySchema = z.enum(industry.enumValues).meta({ id: 'Industry' });
export const sizeBandSchema = z.enum(sizeBand.enumValues).meta({ id: 'SizeBand' });

export const companyParamsSchema = z.object({ companyId: idSchema });

/** A company as list rows show it. */
export const companySummarySchema = z
  .object({
    id: idOutputSchema,
    name: z.string(),
    industry: industrySchema,
    sizeBand: sizeBandSchema,
    country: z.string(),
    city: z.string(),
    logoUrl: z.string().nullable().meta({ description: 'A path on this server.' }),
    verifiedDomain: z.string().nullable(),
    status: z.enum(companyStatus.enumValues),
  })
  .meta({ id: 'CompanySummary' });
export type CompanySummary = z.infer<typeof companySummarySchema>;

/** A user as other companies see them: without the email address. */
export const userSummarySchema = z
  .object({ id: idOutputSchema, displayName: z.string(), title: z.string() })
  .meta({ id: 'UserSummary' });
