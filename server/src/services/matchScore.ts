import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { companies, type tagKind } from '../db/tables/companies.ts';

// The terms of the match score. Each compares a `companies` row with an `ownCompany` row.

export const ownCompany = alias(companies, 'own_company');

export const SAME_INDUSTRY_POINTS = sql`20`;
export const SAME_CITY_POINTS = sql`10`;

export const isSameIndustry = sql<boolean>`(${companies.industry} = ${ownCompany.industry})`;

export const isSameCity = sql<boolean>`(
  ${companies.country} = ${ownCompany.country}
  AND ${companies.normalizedCity} = ${ownCompany.normalizedCity}
)`;

interface TagCounts {
  /** The other company's needs that `ownCompany` offers, and all of its needs. */
  customerTagCount: SQL;
  needCount: SQL;
  /** The other company's offerings that `ownCompany` needs, and all of its offerings. */
  supplierTagCount: SQL;
  offeringCount: SQL;
}

function selectMatchRatio(matchCount: SQL, tagCount: SQL, ownTags: SQLWrapper): SQL {
  return sql`${matchCount}::float / greatest(1, least(${tagCount}, cardinality(${ownTags})))`;
}

/** Up to 40 points for the needs of either company that the other one offers. */
export function selectTagPoints(counts: TagCounts): SQL {
  const { customerTagCount, needCount, supplierTagCount, offeringCount } = counts;
  const customerRatio = selectMatchRatio(customerTagCount, needCount, ownCompany.offerings);
  const supplierRatio = selectMatchRatio(supplierTagCount, offeringCount, ownCompany.needs);
  return sql`round(40 * least(1, ${customerRatio} + ${supplierRatio}))::int`;
}

export function selectSharedConnectionPoints(sharedConnectionCount: SQLWrapper): SQL {
  return sql`least(30, 10 * ${sharedConnectionCount})::int`;
}

/** True for the `company_tags` rows of `kind` that `ownCompanyId` lists under the opposite kind. */
export function isMatchingTag(
  ownCompanyId: string | SQLWrapper,
  kind: (typeof tagKind.enumValues)[number],
): SQL {
  const kindLiteral = kind === 'need' ? sql`'need'` : sql`'offering'`;
  return sql`(company_tags.kind = ${kindLiteral} AND company_tags.normalized_tag = ANY(ARRAY(
    SELECT own_tags.normalized_tag FROM company_tags AS own_tags
    WHERE own_tags.company_id = ${ownCompanyId} AND own_tags.kind <> ${kindLiteral}
  )))`;
}

/** The connections of `ownCompanyId` that can be shared ones: neither archived nor suspended. */
export function selectActiveConnectionIds(ownCompanyId: string | SQLWrapper): SQL {
  return sql`
    SELECT connected_company_id FROM connections AS own_connections
    WHERE own_connections.company_id = ${ownCompanyId} AND NOT EXISTS (
      SELECT FROM companies AS inactive_companies
      WHERE inactive_companies.id = own_connections.connected_company_id
        AND inactive_companies.status <> 'active'
    )`;
}

/** Each company once for every connection that it shares with `ownCompanyId`, that one included. */
export function selectSecondDegreeIds(ownCompanyId: string): SQL {
  return sql`
    SELECT connected_company_id AS company_id FROM connections
    WHERE connections.company_id = ANY(ARRAY(${selectActiveConnectionIds(ownCompanyId)}))`;
}
