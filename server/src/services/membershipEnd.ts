import { and, eq, ne, or } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { links } from '../db/tables/links.ts';
import { memberships } from '../db/tables/memberships.ts';
import { notifications } from '../db/tables/notifications.ts';
import { presencePings } from '../db/tables/presence.ts';
import { ApiError, createNotFoundError, createValidationError } from '../lib/errors.ts';
import type { SignedInUser } from './access.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { cancelObsoleteIntroductions } from './introductionCancellation.ts';
import { unassignLeads } from './leadHandover.ts';
import {
  assertActiveAdmin,
  assertNotLastAdmin,
  deleteSentInvitations,
  findCurrentMembership,
  isLastAdmin,
  lockMembership,
  type MembershipRow,
} from './membershipRules.ts';
import { createNotifications } from './notificationCreation.ts';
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
    await database.delete(presencePings).where(eq(presencePings.userId, userId));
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
    if (!membership || (!isOwn && membership.companyId !== caller.companyId))
      throw createNotFoundError('membership', membershipId);
    if (!isOwn) await assertActiveAdmin(context, caller.userId, membership.companyId);
    if (membership.status === 'removed') return;

    await assertNotLastAdmin(context, membership);
    await closeMembership(context, membership, caller.userId);
  });
}

/** Archives the company of `lastMembership` and closes the requests that nobody can answer. */
async function archiveCompany(
  context: Context,
  lastMembership: MembershipRow,
  joinRequests: MembershipRow[],
): Promise<void> {
  const { companyId, userId } = lastMembership;
  await context.database
    .update(companies)
    .set({ status: 'archived' })
    .where(and(eq(companies.id, companyId), eq(companies.status, 'active')));
  for (const joinRequest of joinRequests) await closeMembership(context, joinRequest, userId);

  // With one company in both positions, this matches every introduction in which it takes part.
  await cancelObsoleteIntroductions(context, companyId, companyId);
  const cancelledLinks = await context.database
    .update(links)
    .set({ status: 'cancelled', decidedAt: context.clock.now() })
    .where(
      and(
        eq(links.status, 'pending'),
        or(eq(links.requesterCompanyId, companyId), eq(links.targetCompanyId, companyId)),
      ),
    )
    .returning();
  const affectedCompanyIds = cancelledLinks.flatMap((link) => [
    link.requesterCompanyId,
    link.targetCompanyId,
  ]);
  await emitCompanyChange(context, affectedCompanyIds, ['links', 'companies']);
}

async function promoteSuccessor(
  context: Context,
  colleagues: MembershipRow[],
  successorMembershipId: string | undefined,
): Promise<void> {
  if (!successorMembershipId) {
    const detail =
      'successorMembershipId is required from the last admin of a company with other members';
    throw new ApiError(409, 'successor_required', detail);
  }
  const successor = colleagues.find(({ id }) => id === successorMembershipId);
  if (!successor) {
    throw createValidationError({
      field: 'successorMembershipId',
      code: 'invalid_value',
      message: `must be another active membership of the company; received ${successorMembershipId}`,
    });
  }
  await context.database
    .update(memberships)
    .set({ role: 'admin' })
    .where(eq(memberships.id, successor.id));
  emitUserChange(context, [successor.userId], ['account']);
}

/**
 * Ends the membership of a user who deletes their account; call it inside that transaction. The
 * company of a sole member is archived. The last admin of a company with other members must name
 * a successor, or this throws a 409 `successor_required`.
 */
export async function releaseMembershipForDeletion(
  context: Context,
  userId: string,
  successorMembershipId?: string,
): Promise<void> {
  const currentMembership = await findCurrentMembership(context, userId);
  const membership = currentMembership && (await lockMembership(context, currentMembership.id));
  if (!membership || membership.status === 'removed') return;

  if (await isLastAdmin(context, membership)) {
    const otherMemberships = await context.database
      .select()
      .from(memberships)
      .where(
        and(
          eq(memberships.companyId, membership.companyId),
          ne(memberships.status, 'removed'),
          ne(memberships.id, membership.id),
        ),
      );
    const colleagues = otherMemberships.filter(({ status }) => status === 'active');
    if (colleagues.length === 0) await archiveCompany(context, membership, otherMemberships);
    else await promoteSuccessor(context, colleagues, successorMembershipId);
  }
  await closeMembership(context, membership, userId);
}
