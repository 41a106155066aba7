import { eq, ne, sql } from 'drizzle-orm';
import { sessions, users } from '../db/tables/accounts.ts';
import { ApiError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { hashPassword, verifyPassword } from '../lib/secrets.ts';
import { MINUTE_MS } from '../lib/time.ts';
import type { ChangePasswordRequest } from '../schemas/accounts.ts';
import type { SignedInUser } from './access.ts';
import { deleteAccountTokens } from './accountTokens.ts';
import { runInTransaction, type Context } from './context.ts';
import { revokeSessions } from './sessions.ts';

const FAILED_CHECK_LIMIT: RateLimit = {
  name: 'failed_password_checks',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

/** Rechecks a signed-in user's password. It is rate-limited, so call it before a transaction. */
export async function assertPasswordCorrect(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  await context.rateLimiter.consume(FAILED_CHECK_LIMIT, userId);
  const [user] = await context.database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId));
  if (!user || !(await verifyPassword(user.passwordHash, password))) {
    throw new ApiError(403, 'incorrect_password', 'password is incorrect');
  }
  await context.rateLimiter.reset(FAILED_CHECK_LIMIT, userId);
}

/** Stores `passwordHash` and invalidates the user's reset links. */
export async function replacePassword(
  context: Context,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await context.database.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await deleteAccountTokens(context, userId, 'password_reset');
}

export async function changePassword(
  context: Context,
  { userId, sessionId }: SignedInUser,
  request: ChangePasswordRequest,
): Promise<void> {
  await assertPasswordCorrect(context, userId, request.currentPassword);
  const passwordHash = await hashPassword(request.newPassword);
  await runInTransaction(context, async (context) => {
    await replacePassword(context, userId, passwordHash);
    await revokeSessions(
      context,
      sql`${eq(sessions.userId, userId)} AND ${ne(sessions.id, sessionId)}`,
    );
  });
}
