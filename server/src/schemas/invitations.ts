import { z } from 'zod';
import {
  emailSchema,
  emailTokenSchema,
  idOutputSchema,
  idSchema,
  timestampSchema,
} from './primitives.ts';
import { companySummarySchema } from './summaries.ts';

export const invitationParamsSchema = z.object({ invitationId: idSchema });

export const createInvitationRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CreateInvitationRequest' });

export const invitationTokenRequestSchema = z
  .object({ token: emailTokenSchema })
  .meta({ id: 'InvitationTokenRequest' });

export const invitationSchema = z
  .object({
    id: idOutputSchema,
    email: z.string(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

/** An invitation as the holder of its token sees it. */
export const invitationPreviewSchema = z
  .object({
    email: z.string(),
    senderName: z.string(),
    company: companySummarySchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'InvitationPreview' });
