import { and, desc, eq, gt } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { invitations, memberships } from '../db/tables/memberships.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { Invitation } from '../schemas/invitations.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { Member } from './access.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { INVITATION_LIFETIME_DAYS, invitationEmailJobType } from './invitationEmail.ts';
import { enqueueJob } from './jobQueue.ts';
import { assertActiveAdmin } from './membershipRules.ts';

const COMPANY_INVITATION_LIMIT: RateLimit = { name: 'invitations', maxCount: 50, windowMs: DAY_MS };
const ADDRESS_INVITATION_LIMIT: RateLimit = {
  name: 'invitations_per_address',
  maxCount: 3,
  windowMs: DAY_MS,
};

async function assertNotMember(context: Context, companyId: string, email: string): Promise<void> {
  const [member] = await context.database
    .select({ id: memberships.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(users.email, email),
        eq(memberships.companyId, companyId),
        eq(memberships.status, 'active'),
      ),
    );
  if (member) throw new ApiError(409, 'already_member', `email belongs to membership ${member.id}`);
}

/** Inviting an address again replaces its invitation, and the earlier link stops working. */
export async function createInvitation(
  context: Context,
  caller: Member,
  email: string,
): Promise<Invitation> {
  const { companyId } = caller;
  await assertNotMember(context, companyId, email);
  await context.rateLimiter.consume(ADDRESS_INVITATION_LIMIT, `${companyId} ${email}`);
  await context.rateLimiter.consume(COMPANY_INVITATION_LIMIT, companyId);

  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [companyId]);
    await assertActiveAdmin(context, caller.userId, companyId);

    const createdAt = context.clock.now();
    const values = {
      senderMembershipId: caller.membershipId,
      tokenHash: null,
      createdAt,
      expiresAt: addMilliseconds(createdAt, INVITATION_LIFETIME_DAYS * DAY_MS),
    };
    const invitation = getOnlyRow(
      await context.database
        .insert(invitations)
        .values({ ...values, companyId, email })
        .onConflictDoUpdate({ target: [invitations.companyId, invitations.email], set: values })
        .returning(),
    );
    await enqueueJob(
      context,
      invitationEmailJobType,
      { invitationId: invitation.id },
      { deduplicationKey: `invitation:${invitation.id}` },
    );
    await emitCompanyChange(context, [companyId], ['memberships']);
    return invitation;
  });
}

/** Lists the unexpired invitations of the caller's company, newest first. */
export async function listInvitations(
  context: Context,
  caller: Member,
  { limit, cursor }: PageQuery<TimeCursor>,
): Promise<Page<Invitation>> {
  const rows = await context.database
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.companyId, caller.companyId),
        gt(invitations.expiresAt, context.clock.now()),
        isBeforeCursor([invitations.createdAt, invitations.id], cursor),
      ),
    )
    .orderBy(desc(invitations.createdAt), desc(invitations.id))
    .limit(limit + 1);
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function revokeInvitation(
  context: Context,
  { companyId }: Member,
  invitationId: string,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    await lockCompanies(context, [companyId]);
    const [invitation] = await context.database
      .delete(invitations)
      .where(and(eq(invitations.id, invitationId), eq(invitations.companyId, companyId)))
      .returning({ id: invitations.id });
    if (!invitation) throw createNotFoundError('invitation', invitationId);
    await emitCompanyChange(context, [companyId], ['memberships']);
  });
}
