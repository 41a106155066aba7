import { z } from 'zod';
import { membershipRole, membershipStatus } from '../db/tables/memberships.ts';
import { profileMemberSchema } from './companyProfiles.ts';
import { createCursorSchema, limitSchema } from './pagination.ts';
import {
  createSingleLineSchema,
  idOutputSchema,
  idSchema,
  storableStringSchema,
  timestampSchema,
} from './primitives.ts';
import { userSummarySchema } from './summaries.ts';

const membershipRoleSchema = z.enum(membershipRole.enumValues).meta({ id: 'MembershipRole' });
const searchQuerySchema = createSingleLineSchema(0, 80).default('');

export const membershipParamsSchema = z.object({ membershipId: idSchema });

export const membershipsQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([storableStringSchema, idSchema])),
  status: z.enum(['pending', 'active']).default('active'),
  query: searchQuerySchema,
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

export const companyMembersQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.tuple([z.literal([0, 1]), storableStringSchema, idSchema])),
  query: searchQuerySchema,
});
export type CompanyMembersQuery = z.infer<typeof companyMembersQuerySchema>;

export const companyMemberSchema = profileMemberSchema
  .extend({
    role: z
      .enum(membershipRole.enumValues)
      .nullable()
      .meta({ description: "Null unless the company is the caller's." }),
  })
  .meta({ id: 'CompanyMember', description: '`id` is the id of the user.' });
export type CompanyMember = z.infer<typeof companyMemberSchema>;
