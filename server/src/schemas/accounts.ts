import { z } from 'zod';
import { membershipEndReason, membershipRole, membershipStatus } from '../db/tables/memberships.ts';
import {
  createSingleLineSchema,
  emailSchema,
  emailTokenSchema,
  idOutputSchema,
  idSchema,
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

export const verifyEmailRequestSchema = z
  .object({ token: emailTokenSchema })
  .meta({ id: 'VerifyEmailRequest' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const confirmPasswordResetRequestSchema = z
  .object({ token: emailTokenSchema, password: newPasswordSchema })
  .meta({ id: 'ConfirmPasswordResetRequest' });
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetRequestSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const changeEmailRequestSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'ChangeEmailRequest' });
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;

export const updateProfileRequestSchema = z
  .object({ displayName: displayNameSchema, title: createSingleLineSchema(0, 80) })
  .partial()
  .meta({ id: 'UpdateProfileRequest' });
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export const deleteAccountRequestSchema = z
  .object({ password: currentPasswordSchema, successorMembershipId: idSchema.optional() })
  .meta({ id: 'DeleteAccountRequest' });
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

export const deletionPreviewSchema = z
  .object({
    companyEffect: z.enum(['none', 'successor_required', 'archived']),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const supportLinksSchema = z
  .object({
    webUrl: z.string(),
    termsUrl: z.string().nullable(),
    privacyUrl: z.string().nullable(),
    supportEmail: z.string().nullable(),
  })
  .meta({ id: 'SupportLinks' });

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
