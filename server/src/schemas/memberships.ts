import { z } from 'zod';
import { membershipRole, membershipStatus } from '../db/tables/memberships.ts';
import { timePageQuerySchema } from './pagination.ts';
import { idOutputSchema, idSchema, timestampSchema } from './primitives.ts';
import { userSummarySchema } from './summaries.ts';

const membershipRoleSchema = z.enum(membershipRole.enumValues).meta({ id: 'MembershipRole' });

export const membershipParamsSchema = z.object({ membershipId: idSchema });

export const membershipsQuerySchema = timePageQuerySchema.extend({
  status: z.enum(['pending', 'active']).default('active'),
});
export type MembershipsQuery = z.infer<typeof membershipsQuerySchema>;

export const updateMembershipRequestSchema = z
  .object({ role: membershipRoleSchema, isDecisionMaker: z.boolean() })
  .partial()
  .meta({ id: 'UpdateMembershipRequest' });
export type UpdateMembershipRequest = z.infer<typeof updateMembershipRequestSchema>;

/** Holds the email address, so only the user and their company's admins receive it. */
export const membershipSchema = z
  .object({
    id: idOutputSchema,
    companyId: idOutputSchema,
    role: membershipRoleSchema,
    status: z.enum(membershipStatus.enumValues),
    isDecisionMaker: z.boolean(),
    createdAt: timestampSchema,
    user: userSummarySchema.extend({ email: z.string(), isEmailVerified: z.boolean() }),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;
