import { z } from 'zod';
import { linkStatus } from '../db/tables/links.ts';
import { timePageQuerySchema } from './pagination.ts';
import { createMultilineSchema, idOutputSchema, idSchema, timestampSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

/** How the caller's company stands with another company. */
export const linkStateSchema = z
  .object({
    linkStatus: z
      .enum(['own', 'none', 'outgoing', 'incoming', 'linked', 'cooldown'])
      .meta({ id: 'LinkStatus' }),
    linkId: idOutputSchema.nullable().meta({ description: 'The pending or accepted link.' }),
    canRequestAt: timestampSchema.nullable().meta({ description: 'The end of the cooldown.' }),
  })
  .meta({ id: 'LinkState' });
export type LinkState = z.infer<typeof linkStateSchema>;

export const linkNoteSchema = createMultilineSchema(0, 300);

export const linkParamsSchema = z.object({ linkId: idSchema });

export const createLinkRequestSchema = z
  .object({ targetCompanyId: idSchema, note: linkNoteSchema.optional() })
  .meta({ id: 'CreateLinkRequest' });
export type CreateLinkRequest = z.infer<typeof createLinkRequestSchema>;

const directionSchema = z.enum(['incoming', 'outgoing']).meta({ id: 'RequestDirection' });

export const requestListQuerySchema = timePageQuerySchema.extend({
  direction: directionSchema.default('incoming'),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

export const linkSchema = z
  .object({
    id: idOutputSchema,
    requesterCompanyId: idOutputSchema,
    targetCompanyId: idOutputSchema,
    status: z.enum(linkStatus.enumValues),
    note: z.string(),
    createdAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
    /** The company on the other side from the caller's. */
    company: companySummarySchema,
    requestedBy: userSummarySchema.nullable(),
    introducer: z.object({ id: idOutputSchema, name: z.string() }).nullable(),
    introducerNote: z.string().nullable(),
  })
  .meta({ id: 'Link' });
export type Link = z.infer<typeof linkSchema>;

export const networkCountsSchema = z
  .object({
    incomingRequestCount: z.int(),
    outgoingRequestCount: z.int(),
    incomingIntroductionCount: z.int(),
    connectionCount: z.int(),
  })
  .meta({ id: 'NetworkCounts' });
export type NetworkCounts = z.infer<typeof networkCountsSchema>;
