import { eq, sql } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { ApiError } from '../lib/errors.ts';
import { emitCompanyChange, emitUserChange } from './changeEvents.ts';
import { getCompany } from './companies.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { refreshVerifiedDomain } from './verifiedDomains.ts';

/**
 * Makes the user an active admin of the company, whether they are its member, wait for its approval
 * or have no company. An archived company becomes active again.
 */
export async function appointAdmin(
  context: Context,
  companyId: string,
  userId: string,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    const { database } = context;
    await lockCompanies(context, [companyId]);
    const company = await getCompany(context, companyId);

    const adminValues = { role: 'admin', status: 'active' } as const;
    const appointedRows = await database
      .insert(memberships)
      .values({ ...adminValues, userId, companyId, createdAt: context.clock.now() })
      .onConflictDoUpdate({
        target: memberships.userId,
        targetWhere: sql`status <> 'removed'`,
        set: adminValues,
        setWhere: eq(memberships.companyId, companyId),
      })
      .returning({ id: memberships.id });
    if (appointedRows.length === 0) {
      const detail = `user ${userId} has a pending or active membership of another company`;
      throw new ApiError(409, 'membership_exists', detail);
    }

    if (company.status === 'archived') {
      await database.update(companies).set({ status: 'active' }).where(eq(companies.id, companyId));
    }
    await refreshVerifiedDomain(context, companyId);
    emitUserChange(context, [userId], ['account']);
    await emitCompanyChange(context, [companyId], ['memberships', 'companies']);
  });
}
