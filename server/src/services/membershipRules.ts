import { and, eq, ne } from 'drizzle-orm';
import { invitations, memberships } from '../db/tables/memberships.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import type { SignedInUser } from './access.ts';
import { lockCompanies } from './companyLocks.ts';
import type { Context } from './context.ts';

export type MembershipRow = typeof memberships.$inferSelect;

/** Locks the membership's company, then returns the row as it is under that lock. */
export async function lockMembership(
  context: Context,
  membershipId: string,
): Promise<MembershipRow | undefined> {
  const loadMembership = (): Promise<MembershipRow[]> =>
    context.database.select().from(memberships).where(eq(memberships.id, membershipId));

  const [unlockedMembership] = await loadMembership();
  if (!unlockedMembership) return undefined;
  await lockCompanies(context, [unlockedMembership.companyId]);
  return (await loadMembership())[0];
}

/** Returns the user's pending or active membership. */
export async function findCurrentMembership(
  context: Context,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [membership] = await context.database
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')));
  return membership;
}

/** Checks the role again under the company's lock, since a concurrent request can revoke it. */
export async function assertActiveAdmin(
  context: Context,
  userId: string,
  companyId: string,
): Promise<void> {
  const membership = await findCurrentMembership(context, userId);
  if (membership?.companyId !== companyId || membership.role !== 'admin') {
    throw new ApiError(
      403,
      'admin_required',
      `user ${userId} is not an admin of company ${companyId}`,
    );
  }
}

/** Locks and returns a membership of the company of which `caller` is an admin. */
export async function lockManagedMembership(
  context: Context,
  caller: SignedInUser,
  membershipId: string,
): Promise<MembershipRow> {
  const membership = await lockMembership(context, membershipId);
  if (membership?.companyId !== caller.companyId) {
    throw createNotFoundError('membership', membershipId);
  }
  await assertActiveAdmin(context, caller.userId, membership.companyId);
  return membership;
}

/** Throws a 409 if the user already has a pending or active membership. */
export async function insertMembership(
  context: Context,
  values: Pick<MembershipRow, 'userId' | 'companyId' | 'role' | 'status'>,
): Promise<MembershipRow> {
  const [membership] = await context.database
    .insert(memberships)
    .values({ ...values, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!membership) {
    const detail = `user ${values.userId} already has a pending or active membership`;
    throw new ApiError(409, 'membership_exists', detail);
  }
  return membership;
}

/** The caller must hold the company's lock. */
export async function isLastAdmin(context: Context, membership: MembershipRow): Promise<boolean> {
  if (membership.status !== 'active' || membership.role !== 'admin') return false;
  const adminCount = await context.database.$count(
    memberships,
    and(
      eq(memberships.companyId, membership.companyId),
      eq(memberships.status, 'active'),
      eq(memberships.role, 'admin'),
    ),
  );
  return adminCount === 1;
}

/** The caller must hold the company's lock. */
export async function assertNotLastAdmin(
  context: Context,
  membership: MembershipRow,
): Promise<void> {
  if (await isLastAdmin(context, membership)) {
    const detail = `membership ${membership.id} is the last admin of company ${membership.companyId}`;
    throw new ApiError(409, 'last_admin', detail);
  }
}

/** An invitation lapses when its sender stops being an admin. */
export async function deleteSentInvitations(context: Context, membershipId: string): Promise<void> {
  await context.database
    .delete(invitations)
    .where(eq(invitations.senderMembershipId, membershipId));
}
