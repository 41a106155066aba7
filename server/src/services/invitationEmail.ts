import { and, eq, gt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { invitations, memberships } from '../db/tables/memberships.ts';
import { renderEmail } from '../lib/emailLayout.ts';
import { generateToken, hashToken } from '../lib/secrets.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Context } from './context.ts';
import type { JobType } from './jobQueue.ts';
import { companySummaryColumns } from './summaries.ts';

export const INVITATION_LIFETIME_DAYS = 7;

export const invitationEmailJobType: JobType<{ invitationId: string }> = {
  name: 'invitation_email',
  payloadSchema: z.object({ invitationId: z.uuid() }),
};

export interface OpenInvitation {
  id: string;
  email: string;
  expiresAt: Date;
  senderName: string;
  company: CompanySummary;
}

/** Returns the invitation that matches `condition`, if it is unexpired and its company is active. */
export async function findOpenInvitation(
  context: Context,
  condition: SQL,
): Promise<OpenInvitation | undefined> {
  const [invitation] = await context.database
    .select({
      id: invitations.id,
      email: invitations.email,
      expiresAt: invitations.expiresAt,
      senderName: users.displayName,
      company: companySummaryColumns,
    })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .innerJoin(memberships, eq(memberships.id, invitations.senderMembershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        condition,
        gt(invitations.expiresAt, context.clock.now()),
        eq(companies.status, 'active'),
      ),
    );
  return invitation;
}

export async function sendInvitationEmail(context: Context, invitationId: string): Promise<void> {
  const invitation = await findOpenInvitation(context, eq(invitations.id, invitationId));
  if (!invitation) return;

  const token = generateToken();
  await context.database
    .update(invitations)
    .set({ tokenHash: hashToken(token) })
    .where(eq(invitations.id, invitationId));

  const { email, senderName, company } = invitation;
  await context.mailer.send({
    to: email,
    ...renderEmail({
      subject: `Join ${company.name} on Firmkin`,
      paragraphs: [
        `${senderName} has invited you to join ${company.name} on Firmkin, where companies find customers and partners.`,
        `The invitation is for ${email} and expires in ${INVITATION_LIFETIME_DAYS} days. If you didn't expect it, you can ignore this email.`,
      ],
      action: {
        label: 'View invitation',
        url: `${context.config.webUrl}/invitation?token=${token}`,
      },
    }),
  });
}
