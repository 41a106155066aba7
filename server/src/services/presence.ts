import { and, eq, gte, sql } from 'drizzle-orm';
import { presencePings } from '../db/tables/presence.ts';
import { snapToGrid, type Position } from '../lib/geography.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { addMilliseconds, MINUTE_MS } from '../lib/time.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';

export const PING_LIFETIME_MS = 30 * MINUTE_MS;
const PING_LIMIT: RateLimit = { name: 'pings', maxCount: 120, windowMs: MINUTE_MS };

/** Returns the time before which a ping is expired. */
export function getPingCutoff(context: Context): Date {
  return addMilliseconds(context.clock.now(), -PING_LIFETIME_MS);
}

export async function savePing(
  context: Context,
  caller: Member,
  position: Position,
): Promise<void> {
  await context.rateLimiter.consume(PING_LIMIT, caller.userId);
  const { lat, lng } = snapToGrid(position);
  // Sign-out and the end of a membership delete the ping. The row locks keep a concurrent request
  // from recreating it: either they wait for this statement, or this statement inserts nothing.
  await context.database.execute(sql`
    INSERT INTO presence_pings (user_id, company_id, lat, lng, updated_at)
    SELECT memberships.user_id, memberships.company_id, ${lat}, ${lng}, ${context.clock.now()}
    FROM memberships, sessions
    WHERE memberships.id = ${caller.membershipId} AND memberships.status = 'active'
      AND sessions.id = ${caller.sessionId}
    FOR SHARE OF memberships SKIP LOCKED FOR KEY SHARE OF sessions SKIP LOCKED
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

export async function deletePing(context: Context, userId: string): Promise<void> {
  await context.database.delete(presencePings).where(eq(presencePings.userId, userId));
}
