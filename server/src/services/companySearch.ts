import { and, desc, eq, inArray, like, not, or, sql, type SQL } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import {
  createPrefixPattern,
  createSearchPattern,
  isSubstringQuery,
} from '../lib/searchPattern.ts';
import { normalizeText } from '../lib/text.ts';
import type { CompanySearchQuery, CompanySearchResult } from '../schemas/companySearch.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { SignedInUser } from './access.ts';
import { runInTransaction, type Context } from './context.ts';
import { isCompanyReachable } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

/** Low enough for one wrong, missing or transposed letter in a word of six. */
const MIN_WORD_SIMILARITY = '0.35';

const searchColumns = {
  ...companySummaryColumns,
  normalizedName: companies.normalizedName,
  offerings: companies.offerings,
  needs: companies.needs,
};

type SearchRow = CompanySummary & { normalizedName: string; offerings: string[]; needs: string[] };
type RankedRow = SearchRow & { rank: number };

/** `query` is normalized, and `filter` holds every condition that does not depend on it. */
type Search = CompanySearchQuery & { filter: SQL | undefined };

/** Returns disjoint conditions, best rank first: name prefix, name substring, then tag. */
function listRankConditions({ query, scope }: Search): (SQL | undefined)[] {
  const pattern = createSearchPattern(query);
  const hasNamePrefix = like(companies.normalizedName, createPrefixPattern(query));
  const hasName = like(companies.normalizedName, pattern);
  const selectTaggedIds = sql`SELECT company_id FROM company_tags WHERE normalized_tag LIKE ${pattern}`;

  if (query === '') return [hasNamePrefix];
  if (scope === 'offering' || scope === 'need') {
    return [sql`${companies.id} IN (${selectTaggedIds} AND kind = ${scope})`];
  }
  const nameConditions = isSubstringQuery(query)
    ? [hasNamePrefix, and(hasName, not(hasNamePrefix))]
    : [hasNamePrefix];
  if (scope === 'name') return nameConditions;
  return [...nameConditions, and(sql`${companies.id} IN (${selectTaggedIds})`, not(hasName))];
}

// `~<~` and its relatives are the comparison operators of `companies_name_prefix_index`.
function isAfterCompany(normalizedName: string, companyId: string): SQL | undefined {
  return and(
    sql`${companies.normalizedName} ~>=~ ${normalizedName}`,
    or(sql`${companies.normalizedName} <> ${normalizedName}`, sql`${companies.id} > ${companyId}`),
  );
}

/** The subquery selects only ids, so that it can skip names in the index without reading their rows. */
function findSortedCompanies(
  context: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<SearchRow[]> {
  const order = [sql`${companies.normalizedName} USING ~<~`, companies.id];
  const companyIds = context.database
    .select({ id: companies.id })
    .from(companies)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  return context.database
    .select(searchColumns)
    .from(companies)
    .where(inArray(companies.id, companyIds))
    .orderBy(...order);
}

/** Queries one rank after another, and stops once there are `limit + 1` rows. */
async function findExactMatches(context: Context, search: Search): Promise<RankedRow[]> {
  const { cursor, limit, filter } = search;
  const rankedRows: RankedRow[] = [];
  for (const [rank, condition] of listRankConditions(search).entries()) {
    if (cursor && rank < cursor[0]) continue;
    const isAfterCursor = cursor?.[0] === rank ? isAfterCompany(cursor[1], cursor[2]) : undefined;
    const rows = await findSortedCompanies(
      context,
      and(condition, filter, isAfterCursor),
      limit + 1 - rankedRows.length,
    );
    rankedRows.push(...rows.map((row) => ({ ...row, rank })));
    if (rankedRows.length > limit) break;
  }
  return rankedRows;
}

function findSimilarNames(
  context: Context,
  { query, filter, limit }: Search,
): Promise<SearchRow[]> {
  return runInTransaction(context, async (context) => {
    await context.database.execute(
      sql`SELECT set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
    );
    return context.database
      .select(searchColumns)
      .from(companies)
      .where(and(sql`${query} <% ${companies.normalizedName}`, filter))
      .orderBy(desc(sql`similarity(${query}, ${companies.normalizedName})`), companies.id)
      .limit(limit);
  });
}

function toSearchResult(
  row: SearchRow,
  { query, scope }: Search,
  isApproximate: boolean,
): CompanySearchResult {
  const filterTags = (tags: string[], kind: 'offering' | 'need'): string[] =>
    query !== '' && (scope === 'all' || scope === kind)
      ? tags.filter((tag) => normalizeText(tag).includes(query))
      : [];
  return {
    ...row,
    matchingOfferings: filterTags(row.offerings, 'offering'),
    matchingNeeds: filterTags(row.needs, 'need'),
    isApproximate,
  };
}

/** Falls back to one page of similar names when no name or tag contains the query. */
export async function searchCompanies(
  context: Context,
  caller: SignedInUser,
  request: CompanySearchQuery,
): Promise<Page<CompanySearchResult>> {
  const { industry, country, scope, cursor, limit } = request;
  const filter = and(
    caller.companyId ? isCompanyReachable(caller.companyId) : eq(companies.status, 'active'),
    industry && eq(companies.industry, industry),
    country ? eq(companies.country, country) : undefined,
  );
  const search = { ...request, query: normalizeText(request.query), filter };

  const rows = await findExactMatches(context, search);
  const isNameSearch = (scope === 'all' || scope === 'name') && isSubstringQuery(search.query);
  if (rows.length === 0 && !cursor && isNameSearch) {
    const similarRows = await findSimilarNames(context, search);
    return { items: similarRows.map((row) => toSearchResult(row, search, true)), nextCursor: null };
  }
  const page = createPage(rows, limit, (row) => [row.rank, row.normalizedName, row.id]);
  return { ...page, items: page.items.map((row) => toSearchResult(row, search, false)) };
}
