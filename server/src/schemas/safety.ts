import { z } from 'zod';
import { reportReason, reportSubjectType } from '../db/tables/safety.ts';
import { createMultilineSchema, idSchema, timestampSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

export const userBlockParamsSchema = z.object({ userId: idSchema });

export const companyBlockSchema = z
  .object({ company: companySummarySchema, createdAt: timestampSchema })
  .meta({ id: 'CompanyBlock' });
export type CompanyBlock = z.infer<typeof companyBlockSchema>;

export const userBlockSchema = z
  .object({ user: userSummarySchema, createdAt: timestampSchema })
  .meta({ id: 'UserBlock' });
export type UserBlock = z.infer<typeof userBlockSchema>;

export const createReportRequestSchema = z
  .object({
    subjectType: z.enum(reportSubjectType.enumValues).meta({ id: 'ReportSubjectType' }),
    subjectId: idSchema,
    reason: z.enum(reportReason.enumValues).meta({ id: 'ReportReason' }),
    details: createMultilineSchema(0, 1000).optional(),
  })
  .meta({ id: 'CreateReportRequest' });
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;
