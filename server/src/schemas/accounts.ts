import { z } from 'zod';
import { membershipEndReason, membershipRole, membershipStatus } from '../db/tables/memberships.ts';
import {
  createSingleLineSchema,
  emailSchema,
  idOutputSchema,
  storableStringSchema,
  timestampSchema,
} from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

const newPasswordSchema = storableStringSchema.min(12).max(128);
const currentPasswordSchema = storableStringSchema.min(1).max(128);
const displayNameSchema = createSingleLineSchema(1, 80);

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema })
  .meta({ id: 'SignUpRequest' });
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInRequest' });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

const userSchema = userSummarySchema
  .extend({ email: z.string(), isEmailVerified: z.boolean(), createdAt: timestampSchema })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

const ownMembershipSchema = z
  .object({
    id: idOutputSchema,
    companyId: idOutputSchema,
    role: z.enum(membershipRole.enumValues),
    status: z.enum(membershipStatus.enumValues),
    isDecisionMaker: z.boolean(),
    endReason: z.enum(membershipEndReason.enumValues).nullable(),
    createdAt: timestampSchema,
    company: companySummarySchema,
  })
  .meta({ id: 'OwnMembership' });

export const accountSchema = z
  .object({
    user: userSchema,
    /** The pending or active membership. */
    membership: ownMembershipSchema.nullable(),
    /** The latest membership, when it has ended and no other has replaced it. */
    endedMembership: ownMembershipSchema.nullable(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;
