import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../db/tables/accounts.ts';
import { renderEmail } from '../lib/emailLayout.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { HOUR_MS } from '../lib/time.ts';
import type { SignedInUser } from './access.ts';
import { getAccount, lockUser } from './accounts.ts';
import { consumeAccountToken, createTokenForEmail, deleteAccountTokens } from './accountTokens.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { enqueueJob, type JobType } from './jobQueue.ts';
import { refreshVerifiedDomain } from './verifiedDomains.ts';

const RESEND_LIMIT: RateLimit = { name: 'verification_emails', maxCount: 3, windowMs: HOUR_MS };

export const verificationEmailJobType: JobType<{ userId: string }> = {
  name: 'verification_email',
  payloadSchema: z.object({ userId: z.uuid() }),
};

export function enqueueVerificationEmail(context: Context, userId: string): Promise<void> {
  return enqueueJob(context, verificationEmailJobType, { userId });
}

export async function resendVerificationEmail(
  context: Context,
  caller: SignedInUser,
): Promise<void> {
  await context.rateLimiter.consume(RESEND_LIMIT, caller.userId);
  await enqueueVerificationEmail(context, caller.userId);
}

export async function sendVerificationEmail(context: Context, userId: string): Promise<void> {
  const recipient = await createTokenForEmail(context, userId, 'email_verification');
  if (!recipient) return;

  // The display name is left out: anyone can sign up with any name and another person's address.
  const content = renderEmail({
    subject: 'Verify your email address',
    paragraphs: [
      'Welcome to Firmkin. Verify this address so that your colleagues know it’s you, and so that we can email you about messages and requests you’ve missed.',
      'The link works for 7 days. If you didn’t create an account, you can ignore this email.',
    ],
    action: {
      label: 'Verify email address',
      url: `${context.config.webUrl}/verify-email?token=${recipient.token}`,
    },
  });
  await context.mailer.send({ to: recipient.email, ...content });
}

/** Succeeds without a change when the address is verified already, so that a retry is safe. */
export async function verifyEmail(
  context: Context,
  { userId }: SignedInUser,
  token: string,
): Promise<void> {
  const { user, membership } = await getAccount(context, userId);
  if (user.isEmailVerified) return;

  await runInTransaction(context, async (context) => {
    // An address change locks the user and then the tokens. The same order prevents a deadlock.
    await lockUser(context, userId);
    await consumeAccountToken(context, token, 'email_verification', userId);
    await deleteAccountTokens(context, userId, 'email_verification');
    await context.database
      .update(users)
      .set({ emailVerifiedAt: context.clock.now() })
      .where(eq(users.id, userId));
    emitUserChange(context, [userId], ['account']);
    if (membership) {
      await refreshVerifiedDomain(context, membership.companyId);
      await emitCompanyChange(context, [membership.companyId], ['companies', 'memberships']);
    }
  });
}
