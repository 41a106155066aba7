import { and, eq, gte, sql } from 'drizzle-orm';
import { sessions } from '../db/tables/accounts.ts';
import { presencePings } from '../db/tables/presence.ts';
import { snapToGrid, type Position } from '../lib/geography.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { addMilliseconds, MINUTE_MS } from '../lib/time.ts';
import type { PingRequest } from '../schemas/presence.ts';
import type { Member, SignedInUser } from './access.ts';
import type { Context } from './context.ts';

const PING_LIFETIME_MS = 30 * MINUTE_MS;
const PING_LIMIT: RateLimit = { name: 'pings', maxCount: 120, windowMs: MINUTE_MS };
const MAX_DELETED_PING_ID_COUNT = 20;

/** Returns the time before which a ping is expired. */
export function getPingCutoff(context: Context): Date {
  return addMilliseconds(context.clock.now(), -PING_LIFETIME_MS);
}

export async function savePing(
  context: Context,
  caller: Member,
  request: PingRequest,
): Promise<void> {
  await context.rateLimiter.consume(PING_LIMIT, caller.userId);
  const { lat, lng } = snapToGrid(request);
  // `deletePing`, sign-out and the end of a membership each write one of these rows first. With the
  // row locks, either they wait for this statement, or this statement inserts nothing.
  await context.database.execute(sql`
    INSERT INTO presence_pings (user_id, company_id, lat, lng, updated_at)
    SELECT memberships.user_id, memberships.company_id, ${lat}, ${lng}, ${context.clock.now()}
    FROM memberships, sessions
    WHERE memberships.id = ${caller.membershipId} AND memberships.status = 'active'
      AND sessions.id = ${caller.sessionId}
      AND array_position(sessions.deleted_ping_ids, ${request.id ?? null}::uuid) IS NULL
    FOR SHARE SKIP LOCKED
    ON CONFLICT (user_id) DO UPDATE SET company_id = excluded.company_id,
      lat = excluded.lat, lng = excluded.lng, updated_at = excluded.updated_at`);
}

export async function findPingPosition(
  context: Context,
  userId: string,
): Promise<Position | undefined> {
  const [position] = await context.database
    .select({ lat: presencePings.lat, lng: presencePings.lng })
    .from(presencePings)
    .where(
      and(eq(presencePings.userId, userId), gte(presencePings.updatedAt, getPingCutoff(context))),
    );
  return position;
}

export async function deleteUserPing(context: Context, userId: string): Promise<void> {
  await context.database.delete(presencePings).where(eq(presencePings.userId, userId));
}

/** Records `pingId` first, because a ping that timed out on the client can still be in transit. */
export async function deletePing(
  context: Context,
  caller: SignedInUser,
  pingId: string | undefined,
): Promise<void> {
  if (pingId) {
    const pingIds = sql`${pingId}::uuid || array_remove(${sessions.deletedPingIds}, ${pingId})`;
    await context.database
      .update(sessions)
      .set({ deletedPingIds: sql`(${pingIds})[1:${MAX_DELETED_PING_ID_COUNT}]` })
      .where(eq(sessions.id, caller.sessionId));
  }
  await deleteUserPing(context, caller.userId);
}
