import { and, desc, eq } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { companies } from '../db/tables/companies.ts';
import { companyBlocks } from '../db/tables/safety.ts';
import { ApiError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { CompanyBlock } from '../schemas/safety.ts';
import type { Member } from './access.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { getCompany } from './companies.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { closeOpenLink } from './linkDecisions.ts';
import { companySummaryColumns } from './summaries.ts';

/** Also ends the pair's link, and cancels its pending link request and introductions. */
export async function blockCompany(
  context: Context,
  caller: Member,
  blockedCompanyId: string,
): Promise<void> {
  if (blockedCompanyId === caller.companyId) {
    throw new ApiError(409, 'own_company', 'companyId must not be the company of the caller');
  }
  const blockedCompany = await getCompany(context, blockedCompanyId);

  await runInTransaction(context, async (context) => {
    const companyIds = [caller.companyId, blockedCompany.id];
    await lockCompanies(context, companyIds);
    await context.database
      .insert(companyBlocks)
      .values({ companyId: caller.companyId, blockedCompanyId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    await closeOpenLink(context, caller.companyId, blockedCompanyId);
    await emitCompanyChange(context, companyIds, ['blocks', 'links']);
  });
}

/** Does not restore the link that the block ended. */
export async function unblockCompany(
  context: Context,
  caller: Member,
  blockedCompanyId: string,
): Promise<void> {
  const deletedRows = await context.database
    .delete(companyBlocks)
    .where(
      and(
        eq(companyBlocks.companyId, caller.companyId),
        eq(companyBlocks.blockedCompanyId, blockedCompanyId),
      ),
    )
    .returning();
  if (deletedRows.length === 0) return;
  await emitCompanyChange(context, [caller.companyId, blockedCompanyId], ['blocks']);
}

export async function listCompanyBlocks(
  context: Context,
  caller: Member,
  { cursor, limit }: PageQuery<TimeCursor>,
): Promise<Page<CompanyBlock>> {
  const { createdAt } = companyBlocks;
  const rows = await context.database
    .select({ company: companySummaryColumns, createdAt })
    .from(companyBlocks)
    .innerJoin(companies, eq(companies.id, companyBlocks.blockedCompanyId))
    .where(
      and(
        eq(companyBlocks.companyId, caller.companyId),
        isBeforeCursor([createdAt, companies.id], cursor),
      ),
    )
    .orderBy(desc(createdAt), desc(companies.id))
    .limit(limit + 1);
  return createPage(rows, limit, (block) => [block.createdAt, block.company.id]);
}
