import { and, eq, sql, type SQL } from 'drizzle-orm';
import { suggestionDismissals } from '../db/tables/links.ts';
import type { SuggestionFilter, SuggestionPage } from '../schemas/suggestions.ts';
import type { Member } from './access.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { getCompany } from './companies.ts';
import { listTopCompanies } from './companyRanking.ts';
import type { Context } from './context.ts';
import { getLinkState, loadLinkStates } from './linkStatus.ts';
import { loadMatches } from './matchReasons.ts';
import {
  isMatchingTag,
  isSameCity,
  isSameIndustry,
  SAME_CITY_POINTS,
  SAME_INDUSTRY_POINTS,
  selectSecondDegreeIds,
  selectSharedConnectionPoints,
  selectTagPoints,
} from './matchScore.ts';
import { assertCompanyReachable } from './reachability.ts';

const MAX_SUGGESTION_COUNT = 50;
const MIN_SUGGESTION_SCORE = 10;

const tagPoints = selectTagPoints({
  customerTagCount: sql`customer_tag_count`,
  needCount: sql`need_count`,
  supplierTagCount: sql`supplier_tag_count`,
  offeringCount: sql`offering_count`,
});

function selectMatchingTagCounts(ownCompanyId: string): SQL {
  return sql`
    SELECT company_id,
      count(*) FILTER (WHERE kind = 'need') AS customer_tag_count,
      max(list_length) FILTER (WHERE kind = 'need') AS need_count,
      count(*) FILTER (WHERE kind = 'offering') AS supplier_tag_count,
      max(list_length) FILTER (WHERE kind = 'offering') AS offering_count
    FROM (
      SELECT company_id, kind, list_length FROM company_tags WHERE ${isMatchingTag(ownCompanyId, 'need')}
      UNION ALL
      SELECT company_id, kind, list_length FROM company_tags WHERE ${isMatchingTag(ownCompanyId, 'offering')}
    ) AS matching_tags
    GROUP BY company_id`;
}

/** The rows that add up to each company's score. Each term reads an index, never every company. */
function selectScoreTerms(ownCompanyId: string): SQL {
  const joinOwnCompany = sql`JOIN companies AS own_company ON own_company.id = ${ownCompanyId}`;
  return sql`
    SELECT company_id, ${tagPoints} AS points, 0 AS shared_connection_count
    FROM (${selectMatchingTagCounts(ownCompanyId)}) AS matching_tag_counts ${joinOwnCompany}
    UNION ALL
    SELECT companies.id, ${SAME_INDUSTRY_POINTS}, 0 FROM companies ${joinOwnCompany} WHERE ${isSameIndustry}
    UNION ALL
    SELECT company_id, 0, 1 FROM (${selectSecondDegreeIds(ownCompanyId)}) AS second_degree
    UNION ALL
    SELECT companies.id, ${SAME_CITY_POINTS}, 0 FROM companies ${joinOwnCompany} WHERE ${isSameCity}`;
}

function selectExcludedIds(ownCompanyId: string): SQL {
  return sql`
    SELECT target_company_id FROM links
    WHERE requester_company_id = ${ownCompanyId} AND links.status IN ('pending', 'accepted')
    UNION ALL
    SELECT requester_company_id FROM links
    WHERE target_company_id = ${ownCompanyId} AND links.status IN ('pending', 'accepted')
    UNION ALL
    SELECT dismissed_company_id FROM suggestion_dismissals
    WHERE suggestion_dismissals.company_id = ${ownCompanyId}`;
}

function isInFilter(ownCompanyId: string, filter: SuggestionFilter): SQL {
  if (filter === 'all') return sql`true`;
  const isMatching = isMatchingTag(ownCompanyId, filter === 'customers' ? 'need' : 'offering');
  return sql`company_id IN (SELECT company_id FROM company_tags WHERE ${isMatching})`;
}

function selectScores(ownCompanyId: string, filter: SuggestionFilter): SQL {
  const score = sql`sum(points)::int + ${selectSharedConnectionPoints(sql`sum(shared_connection_count)`)}`;
  return sql`
    SELECT company_id, ${score} FROM (${selectScoreTerms(ownCompanyId)}) AS terms
    GROUP BY company_id
    HAVING ${score} >= ${MIN_SUGGESTION_SCORE}
      AND company_id NOT IN (${selectExcludedIds(ownCompanyId)})
      AND ${isInFilter(ownCompanyId, filter)}`;
}

export async function listSuggestions(
  context: Context,
  caller: Member,
  filter: SuggestionFilter,
): Promise<SuggestionPage> {
  const rankedCompanies = await listTopCompanies(
    context,
    caller.companyId,
    selectScores(caller.companyId, filter),
    MAX_SUGGESTION_COUNT,
  );
  const companyIds = rankedCompanies.map(({ company }) => company.id);
  const [matches, linkStates, { offerings, needs }] = await Promise.all([
    loadMatches(context, caller.companyId, companyIds),
    loadLinkStates(context, caller.companyId, companyIds),
    getCompany(context, caller.companyId),
  ]);

  return {
    items: rankedCompanies.flatMap(({ company }) => {
      const match = matches.get(company.id);
      return match ? { ...match, company, linkState: getLinkState(linkStates, company.id) } : [];
    }),
    nextCursor: null,
    hasOwnOfferings: offerings.length > 0,
    hasOwnNeeds: needs.length > 0,
  };
}

export async function dismissSuggestion(
  context: Context,
  { companyId }: Member,
  dismissedCompanyId: string,
): Promise<void> {
  await assertCompanyReachable(context, companyId, dismissedCompanyId);
  await context.database
    .insert(suggestionDismissals)
    .values({ companyId, dismissedCompanyId, dismissedAt: context.clock.now() })
    .onConflictDoNothing();
  await emitCompanyChange(context, [companyId], ['companies']);
}

export async function restoreSuggestion(
  context: Context,
  { companyId }: Member,
  dismissedCompanyId: string,
): Promise<void> {
  await context.database
    .delete(suggestionDismissals)
    .where(
      and(
        eq(suggestionDismissals.companyId, companyId),
        eq(suggestionDismissals.dismissedCompanyId, dismissedCompanyId),
      ),
    );
  await emitCompanyChange(context, [companyId], ['companies']);
}
