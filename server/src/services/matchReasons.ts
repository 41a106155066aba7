import { eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { companies } from '../db/tables/companies.ts';
import type { Match } from '../schemas/matching.ts';
import type { Context } from './context.ts';
import {
  isMatchingTag,
  isSameCity,
  isSameIndustry,
  ownCompany,
  SAME_CITY_POINTS,
  SAME_INDUSTRY_POINTS,
  selectActiveConnectionIds,
  selectSharedConnectionPoints,
  selectTagPoints,
} from './matchScore.ts';

const ownCompanyIdPlaceholder = sql.placeholder('ownCompanyId');

function aggregateMatchingLabels(kind: 'need' | 'offering'): SQL {
  return sql`coalesce(
    array_agg(label) FILTER (WHERE ${isMatchingTag(ownCompanyIdPlaceholder, kind)}), '{}'
  )`;
}

const tagMatches = sql`(
  SELECT ${aggregateMatchingLabels('need')} AS customer_tags,
    ${aggregateMatchingLabels('offering')} AS supplier_tags
  FROM company_tags WHERE company_tags.company_id = ${companies.id}
) AS tag_matches`;

// Inside FILTER the subquery is hashed once per statement; inside WHERE it would run per company.
const sharedConnections = sql`(
  SELECT count(*) FILTER (
    WHERE connected_company_id IN (${selectActiveConnectionIds(ownCompanyIdPlaceholder)})
  )::int AS shared_connection_count
  FROM connections WHERE connections.company_id = ${companies.id}
) AS shared_connections`;

const tagPoints = selectTagPoints({
  customerTagCount: sql`cardinality(customer_tags)`,
  needCount: sql`cardinality(${companies.needs})`,
  supplierTagCount: sql`cardinality(supplier_tags)`,
  offeringCount: sql`cardinality(${companies.offerings})`,
});

const score = sql<number>`
  ${tagPoints}
  + ${SAME_INDUSTRY_POINTS} * ${isSameIndustry}::int
  + ${selectSharedConnectionPoints(sql`shared_connection_count`)}
  + ${SAME_CITY_POINTS} * ${isSameCity}::int`;

const getMatchesQuery = definePreparedQuery((database) =>
  database
    .select({
      companyId: companies.id,
      score,
      reasons: {
        customerTags: sql<string[]>`customer_tags`,
        supplierTags: sql<string[]>`supplier_tags`,
        isSameIndustry,
        sharedConnectionCount: sql<number>`shared_connection_count`,
        isSameCity,
      },
    })
    .from(companies)
    .innerJoin(ownCompany, eq(ownCompany.id, ownCompanyIdPlaceholder))
    .crossJoinLateral(tagMatches)
    .crossJoinLateral(sharedConnections)
    // The subquery hides the array's length from the planner, which then reuses one generic plan.
    .where(sql`${companies.id} = ANY((SELECT ${sql.placeholder('companyIds')}::uuid[])::uuid[])`)
    .prepare('load_matches'),
);

/** Returns the match of `ownCompanyId` with each existing company of `companyIds`, by company id. */
export async function loadMatches(
  context: Context,
  ownCompanyId: string,
  companyIds: string[],
): Promise<Map<string, Match>> {
  if (companyIds.length === 0) return new Map();
  const rows = await getMatchesQuery(context.database).execute({ ownCompanyId, companyIds });
  return new Map(rows.map(({ companyId, ...match }) => [companyId, match]));
}
