import { z } from 'zod';
import { meetingStatus } from '../db/tables/messages.ts';
import { createCursorSchema, limitSchema } from './pagination.ts';
import {
  createMultilineSchema,
  createSingleLineSchema,
  idOutputSchema,
  idSchema,
  storableStringSchema,
  timestampInputSchema,
  timestampSchema,
} from './primitives.ts';

/** The largest PostgreSQL integer. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

/** Any short string: the service answers `not_found` for an id that is not canonical. */
export const conversationIdSchema = storableStringSchema
  .max(100)
  .meta({ description: '`<smallerCompanyId>_<largerCompanyId>`' });

export const sequenceSchema = z.number().int().min(0).max(MAX_SEQUENCE);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const MEETING_DETAIL_FIELDS = ['meetingPlace', 'meetingTimeZone', 'replacedMeetingId'] as const;

export const messageRequestSchema = z
  .object({
    conversationId: conversationIdSchema,
    clientId: idSchema,
    text: createMultilineSchema(0, 4000).meta({ description: 'Empty only with `meetingAt`.' }),
    recipientUserId: idSchema.optional(),
    meetingAt: timestampInputSchema.optional(),
    meetingPlace: createSingleLineSchema(1, 200).optional(),
    meetingTimeZone: z.string().max(64).refine(isTimeZone, 'must be an IANA time zone').optional(),
    replacedMeetingId: idSchema
      .optional()
      .meta({ description: 'The proposal that this one answers with another time.' }),
  })
  .superRefine((request, context) => {
    if (request.meetingAt) return;
    if (request.text === '') {
      context.addIssue({ code: 'too_small', origin: 'string', minimum: 1, path: ['text'] });
    }
    if (MEETING_DETAIL_FIELDS.some((field) => request[field] !== undefined)) {
      const message = `is required with ${MEETING_DETAIL_FIELDS.join(', ')}`;
      context.addIssue({ code: 'custom', message, path: ['meetingAt'] });
    }
  })
  .meta({ id: 'MessageRequest' });
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const messageSchema = z
  .object({
    id: idOutputSchema,
    conversationId: z.string(),
    sequence: z.number().meta({ description: 'Gapless within the conversation, from 1.' }),
    clientId: idOutputSchema,
    senderCompanyId: idOutputSchema,
    senderUserId: idOutputSchema.nullable().meta({ description: 'Null for a deleted user.' }),
    senderName: z.string().nullable(),
    senderTitle: z.string().nullable(),
    recipientUserId: idOutputSchema.nullable(),
    recipientName: z.string().nullable(),
    text: z.string(),
    meetingAt: timestampSchema.nullable(),
    meetingPlace: z.string().nullable(),
    meetingTimeZone: z.string().nullable(),
    meetingStatus: z.enum(meetingStatus.enumValues).meta({ id: 'MeetingStatus' }).nullable(),
    hiddenReason: z
      .enum(['removed', 'sender_blocked'])
      .nullable()
      .meta({ description: 'A hidden message keeps its sequence and has no text or meeting.' }),
    sentAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const historyQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([sequenceSchema])),
  afterSequence: z.coerce
    .number()
    .pipe(sequenceSchema)
    .optional()
    .meta({ description: 'Lists the later messages, oldest first. Repeat it with `cursor`.' }),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
