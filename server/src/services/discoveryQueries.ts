import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { CURSOR_PLACEHOLDERS, isAfterCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { presencePings } from '../db/tables/presence.ts';
import { EARTH_RADIUS_KM } from '../lib/geography.ts';
import { isCompanyUnblocked } from './reachability.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

const originLat = sql`${sql.placeholder('lat')}::float8`;
const ownUserId = sql.placeholder('ownUserId');
const ownCompanyId = sql.placeholder('ownCompanyId');

/** The spherical law of cosines. Its rounding error is about 0.1 m. Each subquery runs once. */
const centralAngle = sql`acos(least(1,
  (SELECT sin(radians(${originLat}))) * sin(radians(lat))
  + (SELECT cos(radians(${originLat}))) * cos(radians(lat)) * cos(radians(lng - ${sql.placeholder('lng')}))
))`;

/**
 * The fresh pings in the latitude band that the caller may see; a block hides both sides.
 * `OFFSET 0` prevents inlining, which would compute the distance once for each use of it.
 */
const visiblePings = sql`(
  SELECT user_id, company_id, round(${centralAngle} * ${EARTH_RADIUS_KM} * 10) / 10 AS distance_km
  FROM presence_pings
  WHERE lat BETWEEN ${sql.placeholder('minLat')} AND ${sql.placeholder('maxLat')}
    AND updated_at >= ${sql.placeholder('pingCutoff')}
    AND company_id <> ${ownCompanyId}
    AND ${isCompanyUnblocked(ownCompanyId, presencePings.companyId)}
    AND user_id NOT IN (
      SELECT blocked_user_id FROM user_blocks WHERE user_blocks.user_id = ${ownUserId}
      UNION ALL
      SELECT user_blocks.user_id FROM user_blocks WHERE blocked_user_id = ${ownUserId}
    )
  OFFSET 0
) AS visible_pings`;

const isInRange = sql`distance_km <= ${sql.placeholder('radiusKm')}`;
const distanceKm = sql<number>`page.distance_km`;

/** Ends a query with the page after the cursor, so that only those rows are joined. */
function selectPage(idColumn: SQL): SQL {
  return sql`
    ${isAfterCursor([sql`distance_km`, idColumn], CURSOR_PLACEHOLDERS)}
    ORDER BY distance_km, ${idColumn} LIMIT ${sql.placeholder('rowLimit')}`;
}

const companyPage = sql`(
  WITH nearby AS (
    SELECT company_id, min(distance_km) AS distance_km, count(*)::int AS member_count
    FROM ${visiblePings} WHERE ${isInRange} GROUP BY company_id
  )
  SELECT *, (SELECT count(*)::int FROM nearby) AS company_count,
    (SELECT sum(member_count)::int FROM nearby) AS person_count
  FROM nearby WHERE ${selectPage(sql`company_id`)}
) AS page`;

const personPage = sql`(
  SELECT * FROM ${visiblePings} WHERE ${isInRange} AND ${selectPage(sql`user_id`)}
) AS page`;

/** Suspension and archiving delete pings. This covers a ping that was in flight at that time. */
const isPageCompany = and(eq(companies.id, sql`page.company_id`), eq(companies.status, 'active'));

export const getNearbyCompaniesQuery = definePreparedQuery((database) =>
  database
    .select({
      company: companySummaryColumns,
      distanceKm,
      memberCount: sql<number>`page.member_count`,
      companyCount: sql<number>`page.company_count`,
      personCount: sql<number>`page.person_count`,
    })
    .from(companies)
    .innerJoin(companyPage, isPageCompany)
    .orderBy(distanceKm, companies.id)
    .prepare('list_nearby_companies'),
);

export const getNearbyPeopleQuery = definePreparedQuery((database) =>
  database
    .select({
      user: userSummaryColumns,
      isDecisionMaker: memberships.isDecisionMaker,
      company: companySummaryColumns,
      distanceKm,
    })
    .from(companies)
    .innerJoin(personPage, isPageCompany)
    .innerJoin(users, and(eq(users.id, sql`page.user_id`), isNull(users.suspendedAt)))
    .innerJoin(
      memberships,
      and(eq(memberships.userId, users.id), sql`${memberships.status} = 'active'`),
    )
    .orderBy(distanceKm, users.id)
    .prepare('list_nearby_people'),
);
