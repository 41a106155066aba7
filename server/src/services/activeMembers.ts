import { and, eq, inArray } from 'drizzle-orm';
import { memberships } from '../db/tables/memberships.ts';
import type { Context } from './context.ts';

/** Returns the ids of the active members of `companyIds`, or only of those with `role`. */
export async function listActiveUserIds(
  context: Context,
  companyIds: string[],
  role?: 'admin',
): Promise<string[]> {
  const rows = await context.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        inArray(memberships.companyId, companyIds),
        eq(memberships.status, 'active'),
        role && eq(memberships.role, role),
      ),
    );
  return rows.map(({ userId }) => userId);
}

export async function isActiveMember(
  context: Context,
  companyId: string,
  userId: string,
): Promise<boolean> {
  return (await listActiveUserIds(context, [companyId])).includes(userId);
}
