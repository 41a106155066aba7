import { z } from 'zod';
import { messageSchema } from './messages.ts';
import { idSchema } from './primitives.ts';
import { companySummarySchema } from './summaries.ts';

/** A meeting's id is that of the message that proposes it. */
export const meetingParamsSchema = z.object({ meetingId: idSchema });

export const upcomingMeetingSchema = z
  .object({
    message: messageSchema,
    company: companySummarySchema,
    hasOverlap: z.boolean().meta({ description: 'Whether another upcoming meeting overlaps it.' }),
  })
  .meta({ id: 'UpcomingMeeting' });
export type UpcomingMeeting = z.infer<typeof upcomingMeetingSchema>;
