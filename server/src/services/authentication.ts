import { eq } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { sessions, users } from '../db/tables/accounts.ts';
import { ApiError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { generateToken, hashPassword, verifyPassword } from '../lib/secrets.ts';
import { HOUR_MS, MINUTE_MS } from '../lib/time.ts';
import type { Session, SignInRequest, SignUpRequest } from '../schemas/accounts.ts';
import { authorizeCaller, type SignedInUser } from './access.ts';
import { getUser, userColumns } from './accounts.ts';
import { runInTransaction, type Context } from './context.ts';
import { enqueueVerificationEmail } from './emailVerification.ts';
import { deleteUserPing } from './presence.ts';
import { createSession, revokeSessions } from './sessions.ts';

/** High because every visitor of a trade fair can share one IP address. */
const SIGN_UP_LIMIT: RateLimit = { name: 'sign_ups', maxCount: 500, windowMs: HOUR_MS };
const FAILED_SIGN_IN_LIMIT: RateLimit = {
  name: 'failed_sign_ins',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

/** Verified for unknown emails, so that the response time does not reveal which emails exist. */
const getDummyPasswordHash = once(() => hashPassword(generateToken()));

function getSignInLimitKey(email: string, ipAddress: string): string {
  return `${email} ${ipAddress}`;
}

export function resetFailedSignIns(
  context: Context,
  email: string,
  ipAddress: string,
): Promise<void> {
  return context.rateLimiter.reset(FAILED_SIGN_IN_LIMIT, getSignInLimitKey(email, ipAddress));
}

export async function signUp(
  context: Context,
  request: SignUpRequest,
  ipAddress: string,
): Promise<Session> {
  await context.rateLimiter.consume(SIGN_UP_LIMIT, ipAddress);
  const { email, displayName } = request;
  const passwordHash = await hashPassword(request.password);

  return runInTransaction(context, async (context) => {
    const [user] = await context.database
      .insert(users)
      .values({ email, displayName, passwordHash, createdAt: context.clock.now() })
      .onConflictDoNothing({ target: users.email })
      .returning(userColumns);
    if (!user) throw new ApiError(409, 'email_taken', 'email belongs to an existing account');
    await enqueueVerificationEmail(context, user.id);
    return { token: await createSession(context, user.id), user };
  });
}

export async function signIn(
  context: Context,
  request: SignInRequest,
  ipAddress: string,
): Promise<Session> {
  // Counted before the check and reset on success, so that parallel attempts cannot exceed the limit.
  await context.rateLimiter.consume(
    FAILED_SIGN_IN_LIMIT,
    getSignInLimitKey(request.email, ipAddress),
  );

  const [account] = await context.database
    .select({ user: userColumns, passwordHash: users.passwordHash, suspendedAt: users.suspendedAt })
    .from(users)
    .where(eq(users.email, request.email));
  const passwordHash = account?.passwordHash ?? (await getDummyPasswordHash());
  const isPasswordCorrect = await verifyPassword(passwordHash, request.password);
  if (!account || !isPasswordCorrect) {
    throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  }
  if (account.suspendedAt) {
    throw new ApiError(403, 'account_suspended', `user ${account.user.id} is suspended`);
  }

  await resetFailedSignIns(context, request.email, ipAddress);
  return { token: await createSession(context, account.user.id), user: account.user };
}

export async function restoreSession(context: Context, token: string): Promise<Session> {
  const { userId } = await authorizeCaller(context, token, 'user');
  return { token, user: await getUser(context, userId) };
}

export async function signOut(context: Context, caller: SignedInUser): Promise<void> {
  await runInTransaction(context, async (context) => {
    await revokeSessions(context, eq(sessions.id, caller.sessionId));
    await deleteUserPing(context, caller.userId);
  });
}
