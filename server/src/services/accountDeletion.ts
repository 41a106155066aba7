import { and, eq, ne } from 'drizzle-orm';
import { sessions, users } from '../db/tables/accounts.ts';
import { memberships } from '../db/tables/memberships.ts';
import type { DeleteAccountRequest, DeletionPreview } from '../schemas/accounts.ts';
import type { SignedInUser } from './access.ts';
import { runInTransaction, type Context } from './context.ts';
import { releaseMembershipForDeletion } from './membershipRelease.ts';
import { findCurrentMembership, isLastAdmin } from './membershipRules.ts';
import { assertPasswordCorrect } from './passwords.ts';
import { revokeSessions } from './sessions.ts';
import { userSummaryColumns } from './summaries.ts';

const MAX_SUCCESSOR_COUNT = 100;

export async function previewDeletion(
  context: Context,
  caller: SignedInUser,
): Promise<DeletionPreview> {
  const membership = await findCurrentMembership(context, caller.userId);
  if (!membership || !(await isLastAdmin(context, membership)))
    return { companyEffect: 'none', successors: [] };

  const successors = await context.database
    .select({ membershipId: memberships.id, user: userSummaryColumns })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.companyId, membership.companyId),
        eq(memberships.status, 'active'),
        ne(memberships.id, membership.id),
      ),
    )
    .orderBy(memberships.createdAt, memberships.id)
    .limit(MAX_SUCCESSOR_COUNT);
  return { companyEffect: successors.length > 0 ? 'successor_required' : 'archived', successors };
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
