import { and, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { memberships } from '../src/db/tables/memberships.ts';
import { presencePings } from '../src/db/tables/presence.ts';
import { snapToGrid, type Position } from '../src/lib/geography.ts';
import type { Context } from '../src/services/context.ts';
import { getDestination } from './geodesy.ts';
import type { PersonKey } from './seed/content/companies.ts';
import { getRandomFraction, getUserId } from './seed/determinism.ts';

export const DEFAULT_VENUE: Position = { lat: 52.3224, lng: 9.8079 };

const REFRESH_INTERVAL_MS = 3000;

/** None has a demo login, whose visibility the refresh would override. */
const DEMO_VISITORS: [person: PersonKey, distanceKm: number][] = [
  [['hansefilter', 1], 0],
  [['muellerhoff', 0], 0.2],
  [['muellerhoff', 1], 0.2],
  [['valvetta', 0], 0.3],
  [['brauwerk', 1], 0.4],
  [['brauwerk', 2], 0.5],
  [['nordlys', 0], 0.6],
  [['rheinlauf', 1], 0.8],
  [['tidemark', 1], 1.9],
  [['calorwerk', 0], 3.4],
  [['attestia', 0], 7.5],
  [['polderveld', 0], 16],
];

const distancesByUserId = new Map(
  DEMO_VISITORS.map(([person, distanceKm]) => [getUserId(person), distanceKm]),
);
const demoUserIds = [...distancesByUserId.keys()];

/** Places the demo visitors around the latest ping of any other user, or around `DEFAULT_VENUE`. */
export async function refreshDemoPresence(
  context: Pick<Context, 'database' | 'clock'>,
): Promise<void> {
  const visitors = await context.database
    .select({ userId: memberships.userId, companyId: memberships.companyId })
    .from(memberships)
    .where(and(inArray(memberships.userId, demoUserIds), eq(memberships.status, 'active')));
  if (visitors.length === 0) return;

  const [center = DEFAULT_VENUE] = await context.database
    .select({ lat: presencePings.lat, lng: presencePings.lng })
    .from(presencePings)
    .where(notInArray(presencePings.userId, demoUserIds))
    .orderBy(desc(presencePings.updatedAt))
    .limit(1);
  const updatedAt = context.clock.now();
  const pings = visitors.map((visitor) => {
    const distanceKm = distancesByUserId.get(visitor.userId) ?? 0;
    const bearingDegrees = 360 * getRandomFraction('bearing', visitor.userId);
    return {
      ...visitor,
      ...snapToGrid(getDestination(center, distanceKm, bearingDegrees)),
      updatedAt,
    };
  });
  await context.database
    .insert(presencePings)
    .values(pings)
    .onConflictDoUpdate({
      target: presencePings.userId,
      set: { lat: sql`excluded.lat`, lng: sql`excluded.lng`, updatedAt },
    });
}

/** Keeps the demo pings fresh until the returned function is called. */
export function startDemoPresence(context: Context): () => void {
  function refreshPings(): void {
    refreshDemoPresence(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'demo presence refresh failed');
    });
  }
  refreshPings();
  const timer = setInterval(refreshPings, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}
