import { z } from 'zod';
import { leadStage } from '../db/tables/leads.ts';
import { meetingStatus } from '../db/tables/messages.ts';
import {
  createCursorSchema,
  createPageSchema,
  limitSchema,
  timePageQuerySchema,
} from './pagination.ts';
import {
  createMultilineSchema,
  createSingleLineSchema,
  idOutputSchema,
  idSchema,
  storableStringSchema,
  timestampInputSchema,
  timestampSchema,
} from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const leadStageSchema = z.enum(leadStage.enumValues).meta({ id: 'LeadStage' });

const companyNameSchema = createSingleLineSchema(2, 80);

export const leadParamsSchema = z.object({ leadId: idSchema });
export const leadNoteParamsSchema = leadParamsSchema.extend({ noteId: idSchema });

export const createLeadRequestSchema = z
  .object({
    id: idSchema.optional(),
    companyId: idSchema.optional(),
    companyName: companyNameSchema.optional(),
    stage: leadStageSchema.optional(),
  })
  .meta({ id: 'CreateLeadRequest', description: 'Takes `companyId` or `companyName`.' });
export type CreateLeadRequest = z.infer<typeof createLeadRequestSchema>;

const followUpSchema = z.object({
  date: z.iso.date().refine((date) => date >= '2000', 'must be in the year 2000 or later'),
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
});

export const updateLeadRequestSchema = z
  .object({
    stage: leadStageSchema,
    ownerUserId: idSchema.nullable(),
    followUp: followUpSchema.nullable(),
    companyId: idSchema,
    companyName: companyNameSchema,
  })
  .partial()
  .meta({
    id: 'UpdateLeadRequest',
    description: '`companyId` and `companyName` can change only while the lead has no `company`.',
  });
export type UpdateLeadRequest = z.infer<typeof updateLeadRequestSchema>;

export const leadSchema = z
  .object({
    id: idOutputSchema,
    /** Null for a company that is not on Firmkin. */
    company: companySummarySchema.nullable(),
    companyName: z.string(),
    stage: leadStageSchema,
    owner: userSummarySchema.nullable(),
    followUpOn: z.string().meta({ format: 'date' }).nullable(),
    noteCount: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Lead' });
export type Lead = z.infer<typeof leadSchema>;

export const leadListQuerySchema = timePageQuerySchema.extend({
  stage: leadStageSchema.optional(),
  owner: z.enum(['anyone', 'me', 'nobody']).meta({ id: 'LeadOwnerFilter' }).default('anyone'),
  query: createSingleLineSchema(0, 80)
    .optional()
    .meta({ description: 'Each word must occur in the name or the city of the company.' }),
});
export type LeadListQuery = z.infer<typeof leadListQuerySchema>;

export const leadPageSchema = createPageSchema(leadSchema).extend({
  stageCounts: z.array(z.object({ stage: leadStageSchema, leadCount: z.int() })),
});
export type LeadPage = z.infer<typeof leadPageSchema>;

export const savedCompanyQuerySchema = timePageQuerySchema.extend({
  companyId: idSchema.optional(),
});
export type SavedCompanyQuery = z.infer<typeof savedCompanyQuerySchema>;

export const savedCompanySchema = z.object({ companyId: idOutputSchema, leadId: idOutputSchema });
export type SavedCompany = z.infer<typeof savedCompanySchema>;

export const createLeadNoteRequestSchema = z
  .object({ id: idSchema.optional(), body: createMultilineSchema(1, 2000) })
  .meta({ id: 'CreateLeadNoteRequest' });
export type CreateLeadNoteRequest = z.infer<typeof createLeadNoteRequestSchema>;

export const leadTimelineQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([timestampInputSchema, storableStringSchema])),
});
export type LeadTimelineQuery = z.infer<typeof leadTimelineQuerySchema>;

export const leadTimelineEntrySchema = z
  .object({
    id: z.string().meta({ description: 'For a note, the id of the note.' }),
    type: z.enum([
      'saved',
      'stage_changed',
      'note',
      'comment',
      'meeting',
      'link_requested',
      'link_accepted',
      'link_declined',
      'link_cancelled',
      'link_ended',
    ]),
    occurredAt: timestampSchema,
    actor: userSummarySchema.nullable(),
    text: z.string().nullable(),
    stage: leadStageSchema.nullable(),
    article: z.object({ id: idOutputSchema, title: z.string() }).nullable(),
    meeting: z
      .object({
        conversationId: z.string(),
        startsAt: timestampSchema.nullable(),
        place: z.string().nullable(),
        status: z.enum(meetingStatus.enumValues).nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'LeadTimelineEntry' });
export type LeadTimelineEntry = z.infer<typeof leadTimelineEntrySchema>;

export const interestedCompanySchema = z
  .object({
    company: companySummarySchema,
    lastActivityAt: timestampSchema,
    reasons: z
      .array(
        z.object({
          type: z.enum(['message', 'comment', 'like', 'profile_view']),
          articleTitle: z.string().nullable(),
        }),
      )
      .meta({ description: 'The latest activity of each type, newest first.' }),
  })
  .meta({ id: 'InterestedCompany' });
export type InterestedCompany = z.infer<typeof interestedCompanySchema>;
