import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { sessions, users } from '../db/tables/accounts.ts';
import { renderEmail } from '../lib/emailLayout.ts';
import { ApiError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { hashPassword } from '../lib/secrets.ts';
import { HOUR_MS } from '../lib/time.ts';
import type { ConfirmPasswordResetRequest } from '../schemas/accounts.ts';
import { getUser } from './accounts.ts';
import { consumeAccountToken, createTokenForEmail } from './accountTokens.ts';
import { resetFailedSignIns } from './authentication.ts';
import { runInTransaction, type Context } from './context.ts';
import { enqueueJob, type JobType } from './jobQueue.ts';
import { replacePassword } from './passwords.ts';
import { deleteUserPing } from './presence.ts';
import { revokeSessions } from './sessions.ts';

const RESET_EMAIL_LIMIT: RateLimit = { name: 'reset_emails', maxCount: 3, windowMs: HOUR_MS };

export const passwordResetEmailJobType: JobType<{ userId: string }> = {
  name: 'password_reset_email',
  payloadSchema: z.object({ userId: z.uuid() }),
};

/** Resolves alike for a known, an unknown and a rate-limited `email`. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  try {
    await context.rateLimiter.consume(RESET_EMAIL_LIMIT, email);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'rate_limited') return;
    throw error;
  }
  const [user] = await context.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  if (user) await enqueueJob(context, passwordResetEmailJobType, { userId: user.id });
}

export async function sendPasswordResetEmail(context: Context, userId: string): Promise<void> {
  const recipient = await createTokenForEmail(context, userId, 'password_reset');
  if (!recipient) return;

  const content = renderEmail({
    subject: 'Reset your password',
    paragraphs: [
      'Someone asked to reset the password of your Firmkin account. The link works once, for one hour.',
      'If it wasn’t you, you can ignore this email. Your password stays the same.',
    ],
    action: {
      label: 'Set a new password',
      url: `${context.config.webUrl}/reset-password?token=${recipient.token}`,
    },
  });
  await context.mailer.send({ to: recipient.email, ...content });
}

export async function confirmPasswordReset(
  context: Context,
  request: ConfirmPasswordResetRequest,
  ipAddress: string,
): Promise<void> {
  const { email } = await runInTransaction(context, async (context) => {
    // The token is checked first, so that an anonymous caller cannot make the server compute hashes.
    const userId = await consumeAccountToken(context, request.token, 'password_reset');
    await replacePassword(context, userId, await hashPassword(request.password));
    await revokeSessions(context, eq(sessions.userId, userId));
    await deleteUserPing(context, userId);
    return getUser(context, userId);
  });
  // Failed sign-ins usually precede a reset, and must not lock out the new password.
  await resetFailedSignIns(context, email, ipAddress);
}
