import { and, eq } from 'drizzle-orm';
import { sessions, users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { presencePings } from '../db/tables/presence.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { listActiveUserIds } from './activeMembers.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { findCurrentMembership } from './membershipRules.ts';
import { resolveReportsOfSubject } from './moderation.ts';
import { deleteUserPing } from './presence.ts';
import { revokeSessions } from './sessions.ts';
import { refreshVerifiedDomain } from './verifiedDomains.ts';

async function updateSuspendedAt(
  context: Context,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  const updatedRows = await context.database
    .update(users)
    .set({ suspendedAt })
    .where(eq(users.id, userId))
    .returning({ id: users.id });
  if (updatedRows.length === 0) throw createNotFoundError('user', userId);

  const membership = await findCurrentMembership(context, userId);
  if (membership) await refreshVerifiedDomain(context, membership.companyId);
}

/** Signs the user out everywhere, refuses their sign-ins and resolves the reports about them. */
export async function suspendUser(context: Context, userId: string): Promise<void> {
  await runInTransaction(context, async (context) => {
    await updateSuspendedAt(context, userId, context.clock.now());
    await revokeSessions(context, eq(sessions.userId, userId));
    await deleteUserPing(context, userId);
    await resolveReportsOfSubject(context, userId);
  });
}

export async function restoreUser(context: Context, userId: string): Promise<void> {
  await runInTransaction(context, (context) => updateSuspendedAt(context, userId, null));
}

/** Hides the company and its content, locks its members out of it and resolves its reports. */
export async function suspendCompany(context: Context, companyId: string): Promise<void> {
  await runInTransaction(context, async (context) => {
    const updatedRows = await context.database
      .update(companies)
      .set({ status: 'suspended' })
      .where(eq(companies.id, companyId))
      .returning({ id: companies.id });
    if (updatedRows.length === 0) throw createNotFoundError('company', companyId);

    await context.database.delete(presencePings).where(eq(presencePings.companyId, companyId));
    await resolveReportsOfSubject(context, companyId);
    await emitCompanyChange(context, [companyId], ['account']);
  });
}

/** A company that has no member left becomes archived instead of active. */
export async function restoreCompany(context: Context, companyId: string): Promise<void> {
  const memberIds = await listActiveUserIds(context, [companyId]);
  const updatedRows = await context.database
    .update(companies)
    .set({ status: memberIds.length > 0 ? 'active' : 'archived' })
    .where(and(eq(companies.id, companyId), eq(companies.status, 'suspended')))
    .returning({ id: companies.id });
  if (updatedRows.length === 0) throw createNotFoundError('suspended company', companyId);
  await emitCompanyChange(context, [companyId], ['account']);
}
