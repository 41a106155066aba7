import type { Resource } from '../schemas/realtime.ts';
import { listActiveUserIds } from './activeMembers.ts';
import type { Context } from './context.ts';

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
