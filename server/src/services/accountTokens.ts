import { and, eq, gt } from 'drizzle-orm';
import { accountTokens, type accountTokenPurpose } from '../db/tables/accounts.ts';
import { ApiError } from '../lib/errors.ts';
import { generateToken, hashToken } from '../lib/secrets.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../lib/time.ts';
import { lockUser } from './accounts.ts';
import { runInTransaction, type Context } from './context.ts';

type TokenPurpose = (typeof accountTokenPurpose.enumValues)[number];

const LIFETIME_MS_BY_PURPOSE: Record<TokenPurpose, number> = {
  email_verification: 7 * DAY_MS,
  password_reset: HOUR_MS,
};

/** Returns the new token. Only its hash is stored. */
export async function createAccountToken(
  context: Context,
  userId: string,
  purpose: TokenPurpose,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(context.clock.now(), LIFETIME_MS_BY_PURPOSE[purpose]);
  await context.database
    .insert(accountTokens)
    .values({ tokenHash: hashToken(token), userId, purpose, expiresAt });
  return token;
}

/**
 * Returns a new token and the address to send it to, or null when the user is deleted or the token
 * is of no use. Under the user's lock, an address change either precedes the token or deletes it.
 */
export function createTokenForEmail(
  context: Context,
  userId: string,
  purpose: TokenPurpose,
): Promise<{ email: string; token: string } | null> {
  return runInTransaction(context, async (context) => {
    const user = await lockUser(context, userId);
    if (!user || (purpose === 'email_verification' && user.isEmailVerified)) return null;
    return { email: user.email, token: await createAccountToken(context, userId, purpose) };
  });
}

/** Deletes `token` and returns its user's id. With `expectedUserId`, another user's token is invalid. */
export async function consumeAccountToken(
  context: Context,
  token: string,
  purpose: TokenPurpose,
  expectedUserId?: string,
): Promise<string> {
  const [accountToken] = await context.database
    .delete(accountTokens)
    .where(
      and(
        eq(accountTokens.tokenHash, hashToken(token)),
        eq(accountTokens.purpose, purpose),
        gt(accountTokens.expiresAt, context.clock.now()),
        expectedUserId ? eq(accountTokens.userId, expectedUserId) : undefined,
      ),
    )
    .returning({ userId: accountTokens.userId });
  if (!accountToken) throw new ApiError(410, 'invalid_token', 'token is unknown, used or expired');
  return accountToken.userId;
}

export async function deleteAccountTokens(
  context: Context,
  userId: string,
  purpose: TokenPurpose,
): Promise<void> {
  await context.database
    .delete(accountTokens)
    .where(and(eq(accountTokens.userId, userId), eq(accountTokens.purpose, purpose)));
}
