import { and, eq } from 'drizzle-orm';
import { memberships } from '../db/tables/memberships.ts';
import { notifications } from '../db/tables/notifications.ts';
import { createNotFoundError } from '../lib/errors.ts';
import type { SignedInUser } from './access.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { unassignLeads } from './leadHandover.ts';
import {
  assertActiveAdmin,
  assertNotLastAdmin,
  deleteSentInvitations,
  lockMembership,
  type MembershipRow,
} from './membershipRules.ts';
import { createNotifications } from './notificationCreation.ts';
import { deleteUserPing } from './presence.ts';
import { refreshVerifiedDomain } from './verifiedDomains.ts';

type EndReason = NonNullable<MembershipRow['endReason']>;

function getEndReason(membership: MembershipRow, actorUserId: string): EndReason {
  const isOwn = membership.userId === actorUserId;
  if (membership.status === 'pending') return isOwn ? 'withdrawn' : 'rejected';
  return isOwn ? 'left' : 'removed';
}

/** Ends `membership` and all that depends on it. The caller must hold the company's lock. */
export async function closeMembership(
  context: Context,
  membership: MembershipRow,
  actorUserId: string,
): Promise<void> {
  const { id, userId, companyId } = membership;
  const { database } = context;
  const endReason = getEndReason(membership, actorUserId);
  await database
    .update(memberships)
    .set({ status: 'removed', endReason, isDecisionMaker: false })
    .where(eq(memberships.id, id));

  if (membership.status === 'active') {
    await deleteUserPing(context, userId);
    await database
      .delete(notifications)
      .where(and(eq(notifications.userId, userId), eq(notifications.companyId, companyId)));
    await deleteSentInvitations(context, id);
    await unassignLeads(context, membership);
    await refreshVerifiedDomain(context, companyId);
  }
  if (endReason === 'rejected') {
    await createNotifications(context, {
      type: 'join_rejected',
      subjectId: id,
      companyId,
      recipients: { userIds: [userId] },
      actor: { userId: actorUserId, companyId },
    });
  }
  emitUserChange(context, [userId], ['account']);
  await emitCompanyChange(context, [companyId], ['memberships', 'companies']);
}

/** Withdraws or leaves the caller's own membership, or, for an admin, rejects or removes another. */
export async function endMembership(
  context: Context,
  caller: SignedInUser,
  membershipId: string,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    const membership = await lockMembership(context, membershipId);
    const isOwn = membership?.userId === caller.userId;
    if (!membership || (!isOwn && membership.companyId !== caller.companyId)) {
      throw createNotFoundError('membership', membershipId);
    }
    if (!isOwn) await assertActiveAdmin(context, caller.userId, membership.companyId);
    if (membership.status === 'removed') return;

    await assertNotLastAdmin(context, membership);
    await closeMembership(context, membership, caller.userId);
  });
}
