import { and, eq, ne, or } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { links } from '../db/tables/links.ts';
import { memberships } from '../db/tables/memberships.ts';
import { ApiError, createValidationError } from '../lib/errors.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { cancelObsoleteIntroductions } from './introductionCancellation.ts';
import { closeMembership } from './membershipEnd.ts';
import {
  findCurrentMembership,
  isLastAdmin,
  lockMembership,
  type MembershipRow,
} from './membershipRules.ts';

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

  await cancelObsoleteIntroductions(context, [companyId]);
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
