import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Context } from './context.ts';
import { isCompanyUnblocked } from './reachability.ts';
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
  const topCandidates = sql`(
    SELECT * FROM (${selectCandidates}) AS candidates (candidate_id, rank_value)
    WHERE candidate_id <> ${ownCompanyId}
      AND candidate_id NOT IN (SELECT id FROM companies WHERE status <> 'active')
      AND ${isCompanyUnblocked(ownCompanyId, sql`candidate_id`)}
    ORDER BY rank_value DESC, candidate_id LIMIT ${limit}
  ) AS top_candidates`;
  const rankValue = sql<number>`rank_value`;
  return context.database
    .select({ company: companySummaryColumns, rankValue })
    .from(topCandidates)
    .innerJoin(companies, eq(companies.id, sql`candidate_id`))
    .orderBy(desc(rankValue), companies.id);
}
