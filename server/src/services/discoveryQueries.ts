import {
  and,
  between,
  eq,
  gte,
  isNull,
  lte,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { presencePings } from '../db/tables/presence.ts';
import { EARTH_RADIUS_KM } from '../lib/geography.ts';
import { isCompanyUnblocked } from './reachability.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

const originLat = sql`${sql.placeholder('lat')}::float8`;
const originLng = sql`${sql.placeholder('lng')}::float8`;
const ownUserId = sql.placeholder('ownUserId');
const ownCompanyId = sql.placeholder('ownCompanyId');

/** The haversine formula, rounded to 0.1 km. */
const pingDistanceKm = sql<number>`round(${sql.raw(String(20 * EARTH_RADIUS_KM))}::float8 * asin(least(1, sqrt(
  sin(radians(${presencePings.lat} - ${originLat}) / 2) ^ 2
  + cos(radians(${originLat})) * cos(radians(${presencePings.lat}))
    * sin(radians(${presencePings.lng} - ${originLng}) / 2) ^ 2
)))) / 10`;

/** The fresh pings in the latitude band that the caller may see. A block hides both sides. */
const isPingCandidate = and(
  between(presencePings.lat, sql.placeholder('minLat'), sql.placeholder('maxLat')),
  gte(presencePings.updatedAt, sql`${sql.placeholder('pingCutoff')}`),
  ne(presencePings.companyId, ownCompanyId),
  isCompanyUnblocked(ownCompanyId, presencePings.companyId),
  sql`${presencePings.userId} NOT IN (
    SELECT blocked_user_id FROM user_blocks WHERE user_blocks.user_id = ${ownUserId}
    UNION ALL
    SELECT user_blocks.user_id FROM user_blocks WHERE blocked_user_id = ${ownUserId}
  )`,
);

const isPingInRange = and(isPingCandidate, lte(pingDistanceKm, sql.placeholder('radiusKm')));

function isAfterCursor(distanceKm: SQLWrapper, id: SQLWrapper): SQL {
  return sql`(${distanceKm}, ${id}) > (${sql.placeholder('cursorDistanceKm')}, ${sql.placeholder('cursorId')})`;
}

// Both queries sort the pings first, so that only the rows of one page are joined.

export const getNearbyCompaniesQuery = definePreparedQuery((database) => {
  const nearby = database
    .select({
      companyId: presencePings.companyId,
      distanceKm: sql<number>`min(${pingDistanceKm})`.as('distance_km'),
      memberCount: sql<number>`count(*)::int`.as('member_count'),
      companyCount: sql<number>`(count(*) OVER ())::int`.as('company_count'),
      personCount: sql<number>`(sum(count(*)) OVER ())::int`.as('person_count'),
    })
    .from(presencePings)
    .where(isPingInRange)
    .groupBy(presencePings.companyId)
    .orderBy(sql`distance_km`, presencePings.companyId)
    .as('nearby');

  return database
    .select({
      company: companySummaryColumns,
      distanceKm: nearby.distanceKm,
      memberCount: nearby.memberCount,
      companyCount: nearby.companyCount,
      personCount: nearby.personCount,
    })
    .from(nearby)
    .innerJoin(companies, and(eq(companies.id, nearby.companyId), eq(companies.status, 'active')))
    .where(isAfterCursor(nearby.distanceKm, nearby.companyId))
    .orderBy(nearby.distanceKm, nearby.companyId)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_nearby_companies');
});

export const getNearbyPeopleQuery = definePreparedQuery((database) => {
  const nearby = database
    .select({
      userId: presencePings.userId,
      companyId: presencePings.companyId,
      distanceKm: pingDistanceKm.as('distance_km'),
    })
    .from(presencePings)
    .where(isPingInRange)
    .orderBy(sql`distance_km`, presencePings.userId)
    .as('nearby');

  return database
    .select({
      user: userSummaryColumns,
      isDecisionMaker: memberships.isDecisionMaker,
      company: companySummaryColumns,
      distanceKm: nearby.distanceKm,
    })
    .from(nearby)
    .innerJoin(users, and(eq(users.id, nearby.userId), isNull(users.suspendedAt)))
    .innerJoin(
      memberships,
      and(eq(memberships.userId, nearby.userId), sql`${memberships.status} = 'active'`),
    )
    .innerJoin(companies, and(eq(companies.id, nearby.companyId), eq(companies.status, 'active')))
    .where(isAfterCursor(nearby.distanceKm, nearby.userId))
    .orderBy(nearby.distanceKm, nearby.userId)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_nearby_people');
});
