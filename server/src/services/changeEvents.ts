import { and, eq, inArray } from 'drizzle-orm';
import { memberships } from '../db/tables/memberships.ts';
import type { Resource } from '../schemas/realtime.ts';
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

/** Tells the open apps of `userIds` to refetch `resources`. */
export function emitUserChange(context: Context, userIds: string[], resources: Resource[]): void {
  context.realtime.emitToUsers(userIds, 'resource:changed', { resources });
}

/** Tells the open apps of the active members of `companyIds` to refetch `resources`. */
export async function emitCompanyChange(
  context: Context,
  companyIds: string[],
  resources: Resource[],
): Promise<void> {
  emitUserChange(context, await listActiveUserIds(context, companyIds), resources);
}
