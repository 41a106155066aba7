import { and, eq } from 'drizzle-orm';
import { invitations, memberships } from '../db/tables/memberships.ts';
import { ApiError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { DAY_MS } from '../lib/time.ts';
import type { Membership } from '../schemas/memberships.ts';
import type { Member, SignedInUser } from './access.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { getCompany } from './companies.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import {
  findCurrentMembership,
  insertMembership,
  lockManagedMembership,
} from './membershipRules.ts';
import { getMembership } from './memberships.ts';
import { createNotifications } from './notificationCreation.ts';
import { createCompanyUnavailableError } from './reachability.ts';

/** Each request notifies admins, so requesting and withdrawing in a loop must end. */
const JOIN_REQUEST_LIMIT: RateLimit = { name: 'join_requests', maxCount: 20, windowMs: DAY_MS };

/** A repeated request for the same company returns the existing membership. */
export async function requestToJoin(
  context: Context,
  { userId }: SignedInUser,
  companyId: string,
): Promise<Membership> {
  await context.rateLimiter.consume(JOIN_REQUEST_LIMIT, userId);

  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [companyId]);
    const company = await getCompany(context, companyId);
    if (company.status !== 'active') throw createCompanyUnavailableError(companyId);
    const currentMembership = await findCurrentMembership(context, userId);
    if (currentMembership?.companyId === companyId) {
      return getMembership(context, currentMembership.id);
    }

    const { id } = await insertMembership(context, {
      userId,
      companyId,
      role: 'member',
      status: 'pending',
    });
    await createNotifications(context, {
      type: 'join_requested',
      subjectId: id,
      companyId,
      recipients: 'admins',
      actor: { userId, companyId: null },
    });
    emitUserChange(context, [userId], ['account']);
    await emitCompanyChange(context, [companyId], ['memberships']);
    return getMembership(context, id);
  });
}

/** Makes a pending membership active and deletes any invitation of its user to that company. */
export async function activateMembership(
  context: Context,
  membershipId: string,
): Promise<Membership> {
  await context.database
    .update(memberships)
    .set({ status: 'active' })
    .where(eq(memberships.id, membershipId));
  const membership = await getMembership(context, membershipId);
  const { companyId, user } = membership;
  await context.database
    .delete(invitations)
    .where(and(eq(invitations.companyId, companyId), eq(invitations.email, user.email)));
  emitUserChange(context, [user.id], ['account']);
  await emitCompanyChange(context, [companyId], ['memberships', 'companies']);
  return membership;
}

/** Approving an active membership returns it unchanged. */
export async function approveJoinRequest(
  context: Context,
  caller: Member,
  membershipId: string,
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const { status, userId } = await lockManagedMembership(context, caller, membershipId);
    if (status === 'active') return getMembership(context, membershipId);
    if (status === 'removed') {
      throw new ApiError(
        409,
        'join_request_closed',
        `membership ${membershipId} is no longer pending`,
      );
    }

    const membership = await activateMembership(context, membershipId);
    await createNotifications(context, {
      type: 'join_approved',
      subjectId: membershipId,
      companyId: caller.companyId,
      recipients: { userIds: [userId] },
      actor: caller,
    });
    return membership;
  });
}
