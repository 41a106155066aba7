import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { sessions, users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { generateToken, hashToken } from '../lib/secrets.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../lib/time.ts';
import type { Context } from './context.ts';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** `lastUsedAt` is updated at most this often, so that reads rarely write. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      createdAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      membership: {
        membershipId: memberships.id,
        companyId: memberships.companyId,
        role: memberships.role,
      },
      companyStatus: companies.status,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.suspendedAt)))
    .leftJoin(
      memberships,
      and(eq(memberships.userId, users.id), sql`${memberships.status} = 'active'`),
    )
    .leftJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

type ActiveSession = Awaited<ReturnType<ReturnType<typeof getSessionQuery>['execute']>>[number];

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  context: Pick<Context, 'database' | 'clock'>,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const now = context.clock.now();
  await context.database
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export async function findActiveSession(
  context: Context,
  token: string,
): Promise<ActiveSession | undefined> {
  const [session] = await getSessionQuery(context.database).execute({
    tokenHash: hashToken(token),
  });
  if (!session) return undefined;

  const now = context.clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  const ageMs = now.getTime() - session.createdAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_MS || ageMs > SESSION_LIFETIME_MS) return undefined;

  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await context.database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, session.sessionId));
  }
  return session;
}

/** True for the `sessions` rows that `findActiveSession` refuses at `now` because of their age. */
export function isSessionExpired(now: Date): SQL {
  const isIdle = lt(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS));
  const isTooOld = lt(sessions.createdAt, addMilliseconds(now, -SESSION_LIFETIME_MS));
  return sql`(${isIdle} OR ${isTooOld})`;
}

/** Deletes the sessions that match `condition`, with their push tokens, and closes their sockets. */
export async function revokeSessions(context: Context, condition: SQL): Promise<void> {
  const revokedSessions = await context.database
    .delete(sessions)
    .where(condition)
    .returning({ id: sessions.id });
  context.realtime.disconnectSessions(revokedSessions.map(({ id }) => id));
}
