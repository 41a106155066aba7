import { and, eq, isNull, sql } from 'drizzle-orm';
import { users } from '../db/tables/accounts.ts';
import { memberships } from '../db/tables/memberships.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { includesEveryWord } from '../lib/text.ts';
import type { CompanyMember, CompanyMembersQuery } from '../schemas/memberships.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { checkCompanyReachable, isUserUnblocked } from './reachability.ts';
import { userSummaryColumns } from './summaries.ts';

const sortRank = sql<number>`CASE WHEN ${memberships.isDecisionMaker} THEN 0 ELSE 1 END`;
const sortColumns = [sortRank, users.displayName, users.id];

/**
 * Lists a company's people, decision makers first and then by name. Each word of `query` must occur
 * in the name or the title. An unreachable company has none, as in its profile.
 */
export async function listCompanyMembers(
  context: Context,
  caller: Member,
  companyId: string,
  { query, cursor, limit }: CompanyMembersQuery,
): Promise<Page<CompanyMember>> {
  const isReachable = await checkCompanyReachable(context, caller.companyId, companyId);
  if (!isReachable) return { items: [], nextCursor: null };

  const selectMembers = context.database
    .select({
      ...userSummaryColumns,
      isDecisionMaker: memberships.isDecisionMaker,
      isBlocked: sql<boolean>`NOT ${isUserUnblocked(caller.userId, users.id)}`,
      role: companyId === caller.companyId ? memberships.role : sql<null>`NULL`,
      sortRank,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.companyId, companyId),
        eq(memberships.status, 'active'),
        isNull(users.suspendedAt),
        cursor && sql`${sortColumns} > ${cursor}`,
      ),
    )
    .orderBy(...sortColumns);
  // People have no normalized columns, so a search filters the company's rows after loading them.
  const rows = query
    ? (await selectMembers).filter((row) => includesEveryWord([row.displayName, row.title], query))
    : await selectMembers.limit(limit + 1);
  return createPage(rows, limit, (row) => [row.sortRank, row.displayName, row.id]);
}
