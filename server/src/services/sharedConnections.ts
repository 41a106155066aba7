import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { companies } from '../db/tables/companies.ts';
import { connections } from '../db/tables/links.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { SharedConnectionCandidate, SharedConnectionQuery } from '../schemas/suggestions.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { getLinkState, loadLinkStates } from './linkStatus.ts';
import { selectActiveConnectionIds, selectSharedConnectionCounts } from './matchScore.ts';
import { isCompanyReachable } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

const MAX_NAMED_COMPANY_COUNT = 20;

function rankCandidates(
  context: Context,
  ownCompanyId: string,
  { limit, cursor }: SharedConnectionQuery,
): Promise<{ company: CompanySummary; sharedConnectionCount: number }[]> {
  const sharedConnectionCount = sql<number>`counts.shared_connection_count`;
  const candidateId = sql`counts.company_id`;
  // The subquery is sorted, so that the join reads `companies` rows only until the limit.
  const counts = sql`(
    ${selectSharedConnectionCounts(ownCompanyId)}
    ORDER BY shared_connection_count DESC, connected_company_id
  ) AS counts`;
  return context.database
    .select({ company: companySummaryColumns, sharedConnectionCount })
    .from(counts)
    .innerJoin(companies, eq(companies.id, candidateId))
    .where(
      and(
        ne(companies.id, ownCompanyId),
        isCompanyReachable(ownCompanyId),
        sql`${companies.id} NOT IN (${selectActiveConnectionIds(ownCompanyId)})`,
        cursor && sql`(-${sharedConnectionCount}, ${candidateId}) > (${-cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(sharedConnectionCount), candidateId)
    .limit(limit + 1);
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
        sql`${connections.connectedCompanyId} IN (${selectActiveConnectionIds(ownCompanyId)})`,
      ),
    )
    .orderBy(companies.normalizedName, companies.id);
}

/** Lists unlinked companies by their number of shared connections, highest first. */
export async function listSharedConnections(
  context: Context,
  caller: Member,
  query: SharedConnectionQuery,
): Promise<Page<SharedConnectionCandidate>> {
  const candidates = await rankCandidates(context, caller.companyId, query);
  const page = createPage(candidates, query.limit, (candidate) => [
    candidate.sharedConnectionCount,
    candidate.company.id,
  ]);
  const candidateIds = page.items.map(({ company }) => company.id);
  const linkStates = await loadLinkStates(context, caller.companyId, candidateIds);
  const sharedRowsByCandidateId = groupBy(
    await loadSharedCompanies(context, caller.companyId, candidateIds),
    ({ candidateId }) => candidateId,
  );

  const items = page.items.map((candidate) => ({
    ...candidate,
    linkState: getLinkState(linkStates, candidate.company.id),
    sharedCompanies: (sharedRowsByCandidateId[candidate.company.id] ?? [])
      .slice(0, MAX_NAMED_COMPANY_COUNT)
      .map(({ company }) => company),
  }));
  return { ...page, items };
}
