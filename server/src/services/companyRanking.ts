import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Context } from './context.ts';
import { isCompanyReachable } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

export interface RankedCompany {
  company: CompanySummary;
  rankValue: number;
}

/**
 * Returns the `limit` other companies that `ownCompanyId` can reach with the highest values, ties
 * ordered by id. `selectCandidates` selects a company id and an integer value.
 */
export function listTopCompanies(
  context: Context,
  ownCompanyId: string,
  selectCandidates: SQL,
  limit: number,
): Promise<RankedCompany[]> {
  // OFFSET 0 keeps the reachability check above the sort, so it runs only until the limit.
  const topCandidates = sql`(
    SELECT * FROM (
      SELECT * FROM (${selectCandidates}) AS candidates (candidate_id, rank_value)
      WHERE candidate_id <> ${ownCompanyId}
      ORDER BY rank_value DESC, candidate_id OFFSET 0
    ) AS sorted_candidates
    WHERE (SELECT ${isCompanyReachable(ownCompanyId)} FROM companies WHERE id = candidate_id)
    ORDER BY rank_value DESC, candidate_id LIMIT ${limit}
  ) AS top_candidates`;
  const rankValue = sql<number>`rank_value`;
  return context.database
    .select({ company: companySummaryColumns, rankValue })
    .from(topCandidates)
    .innerJoin(companies, eq(companies.id, sql`candidate_id`))
    .orderBy(desc(rankValue), companies.id);
}
