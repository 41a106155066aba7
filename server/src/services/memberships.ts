import { and, eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { isAfterCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { memberships } from '../db/tables/memberships.ts';
import { ApiError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { includesEveryWord } from '../lib/text.ts';
import type {
  Membership,
  MembershipsQuery,
  UpdateMembershipRequest,
} from '../schemas/memberships.ts';
import type { Member } from './access.ts';
import { userColumns } from './accounts.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import {
  assertNotLastAdmin,
  deleteSentInvitations,
  lockManagedMembership,
} from './membershipRules.ts';
import { refreshVerifiedDomain } from './verifiedDomains.ts';

const membershipColumns = { ...getTableColumns(memberships), user: userColumns };

export async function getMembership(context: Context, membershipId: string): Promise<Membership> {
  return getOnlyRow(
    await context.database
      .select(membershipColumns)
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.id, membershipId)),
  );
}

/**
 * Lists the members or the join requests of the caller's company by name. Each word of
 * `query` must occur in the name, the title or the email address.
 */
export async function listMemberships(
  context: Context,
  caller: Member,
  { status, query, limit, cursor }: MembershipsQuery,
): Promise<Page<Membership>> {
  const selectMemberships = context.database
    .select(membershipColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.companyId, caller.companyId),
        eq(memberships.status, status),
        isAfterCursor([users.displayName, memberships.id], cursor),
      ),
    )
    .orderBy(users.displayName, memberships.id);
  // People have no normalized columns, so a search filters the company's rows after loading them.
  const rows = query
    ? (await selectMemberships).filter(({ user }) =>
        includesEveryWord([user.displayName, user.title, user.email], query),
      )
    : await selectMemberships.limit(limit + 1);
  return createPage(rows, limit, ({ user, id }) => [user.displayName, id]);
}

export async function updateMembership(
  context: Context,
  caller: Member,
  membershipId: string,
  request: UpdateMembershipRequest,
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const membership = await lockManagedMembership(context, caller, membershipId);
    if (membership.status !== 'active') {
      const detail = `membership status must be active; received ${membership.status}`;
      throw new ApiError(409, 'membership_not_active', detail);
    }

    const { role, isDecisionMaker } = { ...membership, ...request };
    if (role === 'member') {
      await assertNotLastAdmin(context, membership);
      await deleteSentInvitations(context, membershipId);
    }
    await context.database
      .update(memberships)
      .set({ role, isDecisionMaker })
      .where(eq(memberships.id, membershipId));
    await refreshVerifiedDomain(context, caller.companyId);
    emitUserChange(context, [membership.userId], ['account']);
    await emitCompanyChange(context, [caller.companyId], ['memberships', 'companies']);
    return getMembership(context, membershipId);
  });
}
