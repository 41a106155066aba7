import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { CURSOR_PLACEHOLDERS, isAfterCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { presencePings } from '../db/tables/presence.ts';
import {
  convertToRadians,
  EARTH_RADIUS_KM,
  getBoundingBox,
  type Position,
} from '../lib/geography.ts';
import { isCompanyUnblocked, isCompanyUnsuspended } from './reachability.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

/** Distances that exceed the radius by less than this are rounded down to it. */
const ROUNDING_MARGIN_KM = 0.05;

const ownUserId = sql.placeholder('ownUserId');
const ownCompanyId = sql.placeholder('ownCompanyId');

/** The cosine of the angle between a ping and the origin, by the spherical law of cosines. */
const cosine = sql`(
  ${sql.placeholder('originSine')} * sin(radians(lat))
  + ${sql.placeholder('originCosine')} * cos(radians(lat)) * cos(radians(lng - ${sql.placeholder('originLng')}))
)`;

function selectDistanceKm(angleCosine: SQL): SQL {
  return sql`round(acos(least(1, ${angleCosine})) * ${EARTH_RADIUS_KM} * 10) / 10`;
}

/** True for the fresh pings that the caller may see; a block hides both sides. */
const isVisible = sql`updated_at >= ${sql.placeholder('pingCutoff')}
  AND company_id <> ${ownCompanyId}
  AND ${isCompanyUnblocked(ownCompanyId, presencePings.companyId)}
  AND user_id NOT IN (
    SELECT blocked_user_id FROM user_blocks WHERE user_blocks.user_id = ${ownUserId}
    UNION ALL
    SELECT user_blocks.user_id FROM user_blocks WHERE blocked_user_id = ${ownUserId}
  )`;

/** The visible pings in the circle of `bindCircle`. Its bounding box limits the index scan. */
const pingsInCircle = sql`presence_pings
  WHERE lat BETWEEN ${sql.placeholder('minLat')} AND ${sql.placeholder('maxLat')}
    AND lng BETWEEN ${sql.placeholder('minLng')} AND ${sql.placeholder('maxLng')}
    AND ${cosine} > ${sql.placeholder('minCosine')} AND ${isVisible}`;

/** Returns the value of `cosine` above which a distance rounds to at most `radiusKm`. */
export function getMinCosine(radiusKm: number): number {
  return Math.cos((radiusKm + ROUNDING_MARGIN_KM) / EARTH_RADIUS_KM);
}

/** Returns the values of the placeholders that describe the circle in which a query looks. */
export function bindCircle(origin: Position, radiusKm: number): Record<string, number> {
  const { min, max } = getBoundingBox(origin, radiusKm + ROUNDING_MARGIN_KM);
  return {
    originSine: Math.sin(convertToRadians(origin.lat)),
    originCosine: Math.cos(convertToRadians(origin.lat)),
    originLng: origin.lng,
    minLat: min.lat,
    maxLat: max.lat,
    minLng: min.lng,
    maxLng: max.lng,
    minCosine: getMinCosine(radiusKm),
  };
}

/**
 * Limits `selectRows` to the page after the cursor, so that only those rows are joined. Suspension
 * deletes a company's pings, but one that was in flight at that time must not shorten the page.
 */
function selectPage(selectRows: SQL, idColumn: SQL): SQL {
  return sql`(
    SELECT * FROM (${selectRows}) AS nearby
    WHERE ${isAfterCursor([sql`distance_km`, idColumn], CURSOR_PLACEHOLDERS)}
      AND ${isCompanyUnsuspended(sql`company_id`)}
    ORDER BY distance_km, ${idColumn} LIMIT ${sql.placeholder('rowLimit')}
  ) AS page`;
}

const companyPage = selectPage(
  sql`SELECT company_id, ${selectDistanceKm(sql`max(${cosine})`)} AS distance_km
    FROM ${pingsInCircle} GROUP BY company_id`,
  sql`company_id`,
);

const personPage = selectPage(
  sql`SELECT user_id, company_id, ${selectDistanceKm(cosine)} AS distance_km FROM ${pingsInCircle}`,
  sql`user_id`,
);

const distanceKm = sql<number>`page.distance_km`;

/** Covers the requested radius, which can exceed that of the circle. */
const memberCount = sql<number>`(
  SELECT count(*)::int FROM presence_pings
  WHERE company_id = page.company_id
    AND ${cosine} > ${sql.placeholder('minMemberCosine')} AND ${isVisible}
)`;

const isPageCompany = and(eq(companies.id, sql`page.company_id`), eq(companies.status, 'active'));

export const getNearbyCountsQuery = definePreparedQuery((database) =>
  database
    .select({
      companyCount: sql<number>`count(DISTINCT company_id)::int`,
      personCount: sql<number>`count(*)::int`,
    })
    .from(pingsInCircle)
    .prepare('count_nearby_pings'),
);

export const getNearbyCompaniesQuery = definePreparedQuery((database) =>
  database
    .select({ company: companySummaryColumns, distanceKm, memberCount })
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
