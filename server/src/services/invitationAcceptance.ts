import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../db/tables/accounts.ts';
import { invitations } from '../db/tables/memberships.ts';
import { ApiError } from '../lib/errors.ts';
import { hashToken } from '../lib/secrets.ts';
import type { Membership } from '../schemas/memberships.ts';
import type { SignedInUser } from './access.ts';
import { lockUser } from './accounts.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { findOpenInvitation, type OpenInvitation } from './invitationEmail.ts';
import { activateMembership } from './joinRequests.ts';
import { closeMembership } from './membershipEnd.ts';
import { findCurrentMembership, insertMembership } from './membershipRules.ts';

export async function getInvitationByToken(
  context: Context,
  token: string,
): Promise<OpenInvitation> {
  const invitation = await findOpenInvitation(context, eq(invitations.tokenHash, hashToken(token)));
  if (!invitation) {
    throw new ApiError(404, 'invitation_invalid', 'token is unknown, used, revoked or expired');
  }
  return invitation;
}

/** Locks the inviting company and any company that the user has asked to join, in one statement. */
async function lockAffectedCompanies(
  context: Context,
  userId: string,
  token: string,
): Promise<void> {
  const { company } = await getInvitationByToken(context, token);
  const membership = await findCurrentMembership(context, userId);
  await lockCompanies(context, membership ? [company.id, membership.companyId] : [company.id]);
}

/** Returns the id of the user's join request to `companyId`. One to another company is withdrawn. */
async function ensureJoinRequest(
  context: Context,
  userId: string,
  companyId: string,
): Promise<string> {
  const membership = await findCurrentMembership(context, userId);
  if (membership?.companyId === companyId) return membership.id;
  if (membership?.status === 'pending') await closeMembership(context, membership, userId);
  const { id } = await insertMembership(context, {
    userId,
    companyId,
    role: 'member',
    status: 'pending',
  });
  return id;
}

export async function acceptInvitation(
  context: Context,
  { userId }: SignedInUser,
  token: string,
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    await lockAffectedCompanies(context, userId, token);
    const invitation = await getInvitationByToken(context, token);
    const user = await lockUser(context, userId);
    if (user?.email !== invitation.email) {
      const detail = `invitation ${invitation.id} is for another address than that of user ${userId}`;
      throw new ApiError(403, 'invitation_email_mismatch', detail);
    }

    // The token was sent to the account's address, so holding it verifies that address.
    await context.database
      .update(users)
      .set({ emailVerifiedAt: context.clock.now() })
      .where(and(eq(users.id, userId), isNull(users.emailVerifiedAt)));
    return activateMembership(
      context,
      await ensureJoinRequest(context, userId, invitation.company.id),
    );
  });
}
