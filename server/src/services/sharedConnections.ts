import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { companies } from '../db/tables/companies.ts';
import { connections } from '../db/tables/links.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { SharedConnectionCandidate, SharedConnectionQuery } from '../schemas/suggestions.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Member } from './access.ts';
import { listTopCompanies } from './companyRanking.ts';
import type { Context } from './context.ts';
import { getLinkState, loadLinkStates } from './linkStatus.ts';
import { selectActiveConnectionIds, selectSecondDegreeIds } from './matchScore.ts';
import { companySummaryColumns } from './summaries.ts';

const MAX_NAMED_COMPANY_COUNT = 20;

function selectCandidates(ownCompanyId: string, cursor: SharedConnectionQuery['cursor']): SQL {
  const isAfterCursor = cursor
    ? sql`(-count(*), company_id) > (${-cursor[0]}::bigint, ${cursor[1]})`
    : sql`true`;
  return sql`
    SELECT company_id, count(*)::int FROM (${selectSecondDegreeIds(ownCompanyId)}) AS second_degree
    GROUP BY company_id
    HAVING company_id NOT IN (${selectActiveConnectionIds(ownCompanyId)}) AND ${isAfterCursor}`;
}

function loadSharedCompanies(
  context: Context,
  ownCompanyId: string,
  candidateIds: string[],
): Promise<{ candidateId: string; company: CompanySummary }[]> {
  return context.database
    .select({ candidateId: connections.companyId, company: companySummaryColumns })
    .from(connections)
    .innerJoin(companies, eq(companies.id, connections.connectedCompanyId))
    .where(
      and(
        inArray(connections.companyId, candidateIds),
        // `IS TRUE` keeps it a filter. As a join, it reads the company of every own connection.
        sql`(${connections.connectedCompanyId} IN (${selectActiveConnectionIds(ownCompanyId)})) IS TRUE`,
      ),
    )
    .orderBy(companies.normalizedName, companies.id);
}

/** Lists unlinked companies by their number of shared connections, highest first. */
export async function listSharedConnections(
  context: Context,
  caller: Member,
  { limit, cursor }: SharedConnectionQuery,
): Promise<Page<SharedConnectionCandidate>> {
  const candidates = await listTopCompanies(
    context,
    caller.companyId,
    selectCandidates(caller.companyId, cursor),
    limit + 1,
  );
  const page = createPage(candidates, limit, ({ rankValue, company }) => [rankValue, company.id]);
  const candidateIds = page.items.map(({ company }) => company.id);
  const [linkStates, sharedRows] = await Promise.all([
    loadLinkStates(context, caller.companyId, candidateIds),
    loadSharedCompanies(context, caller.companyId, candidateIds),
  ]);
  const sharedRowsByCandidateId = groupBy(sharedRows, ({ candidateId }) => candidateId);

  const items = page.items.map(({ company, rankValue }) => ({
    company,
    sharedConnectionCount: rankValue,
    linkState: getLinkState(linkStates, company.id),
    sharedCompanies: (sharedRowsByCandidateId[company.id] ?? [])
      .slice(0, MAX_NAMED_COMPANY_COUNT)
      .map((row) => row.company),
  }));
  return { ...page, items };
}
