import { and, eq, isNull } from 'drizzle-orm';
import pg from 'pg';
import { users } from '../db/tables/accounts.ts';
import { ApiError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { DAY_MS } from '../lib/time.ts';
import type { ChangeEmailRequest } from '../schemas/accounts.ts';
import type { SignedInUser } from './access.ts';
import { deleteAccountTokens } from './accountTokens.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { enqueueVerificationEmail } from './emailVerification.ts';
import { findCurrentMembership } from './membershipRules.ts';
import { assertPasswordCorrect } from './passwords.ts';

const EMAIL_CHANGE_LIMIT: RateLimit = { name: 'email_changes', maxCount: 5, windowMs: DAY_MS };
const UNIQUE_VIOLATION_CODE = '23505';

function isUniqueViolation(error: unknown): boolean {
  const cause = error instanceof Error && error.cause;
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION_CODE;
}

async function replaceUnverifiedEmail(
  context: Context,
  userId: string,
  email: string,
): Promise<void> {
  const [user] = await context.database
    .update(users)
    .set({ email })
    .where(and(eq(users.id, userId), isNull(users.emailVerifiedAt)))
    .returning({ id: users.id })
    .catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
      throw new ApiError(409, 'email_taken', 'email belongs to an existing account');
    });
  if (!user) throw new ApiError(409, 'email_verified', `user ${userId} has a verified address`);
}

/** Corrects an unverified address. The links that were sent to the former one stop working. */
export async function changeEmail(
  context: Context,
  { userId }: SignedInUser,
  { email, password }: ChangeEmailRequest,
): Promise<void> {
  await assertPasswordCorrect(context, userId, password);
  await context.rateLimiter.consume(EMAIL_CHANGE_LIMIT, userId);

  await runInTransaction(context, async (context) => {
    await replaceUnverifiedEmail(context, userId, email);
    await deleteAccountTokens(context, userId, 'email_verification');
    await deleteAccountTokens(context, userId, 'password_reset');
    await enqueueVerificationEmail(context, userId);
    emitUserChange(context, [userId], ['account']);
    const membership = await findCurrentMembership(context, userId);
    if (membership) await emitCompanyChange(context, [membership.companyId], ['memberships']);
  });
}
