import { eq } from 'drizzle-orm';
import { sessions, users } from '../db/tables/accounts.ts';
import type { DeleteAccountRequest, DeletionPreview } from '../schemas/accounts.ts';
import type { SignedInUser } from './access.ts';
import { listActiveUserIds } from './activeMembers.ts';
import { runInTransaction, type Context } from './context.ts';
import { releaseMembershipForDeletion } from './membershipRelease.ts';
import { findCurrentMembership, isLastAdmin } from './membershipRules.ts';
import { assertPasswordCorrect } from './passwords.ts';
import { revokeSessions } from './sessions.ts';

export async function previewDeletion(
  context: Context,
  caller: SignedInUser,
): Promise<DeletionPreview> {
  const membership = await findCurrentMembership(context, caller.userId);
  if (!membership || !(await isLastAdmin(context, membership))) return { companyEffect: 'none' };

  const memberIds = await listActiveUserIds(context, [membership.companyId]);
  return { companyEffect: memberIds.length > 1 ? 'successor_required' : 'archived' };
}

/** The foreign keys to `users` decide the rest: personal rows cascade, company rows lose their author. */
export async function deleteAccount(
  context: Context,
  { userId }: SignedInUser,
  request: DeleteAccountRequest,
): Promise<void> {
  await assertPasswordCorrect(context, userId, request.password);
  await runInTransaction(context, async (context) => {
    await releaseMembershipForDeletion(context, userId, request.successorMembershipId);
    await revokeSessions(context, eq(sessions.userId, userId));
    await context.database.delete(users).where(eq(users.id, userId));
  });
}
