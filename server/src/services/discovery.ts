import { bindCursor } from '../db/cursors.ts';
import { ApiError } from '../lib/errors.ts';
import { KM_PER_LATITUDE_DEGREE, snapToGrid, type Position } from '../lib/geography.ts';
import { createPage } from '../lib/pagination.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { MINUTE_MS } from '../lib/time.ts';
import type { MatchReasons } from '../schemas/matching.ts';
import type { DiscoveryQuery, NearbyCompanyPage, NearbyPersonPage } from '../schemas/presence.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { getNearbyCompaniesQuery, getNearbyPeopleQuery } from './discoveryQueries.ts';
import { loadMatches } from './matchReasons.ts';
import { findPingPosition, getPingCutoff } from './presence.ts';

const DISCOVERY_LIMIT: RateLimit = {
  name: 'discovery_queries',
  maxCount: 120,
  windowMs: MINUTE_MS,
};
/** Distances that exceed the radius by less than this are rounded down to it. */
const ROUNDING_MARGIN_KM = 0.05;

async function getOrigin(context: Context, caller: Member, position?: Position): Promise<Position> {
  const origin = position ? snapToGrid(position) : await findPingPosition(context, caller.userId);
  if (!origin) {
    throw new ApiError(
      409,
      'position_required',
      'Geo-Position is missing and the caller has no fresh ping',
    );
  }
  return origin;
}

/** Counts the query against the rate limit and returns the values of its placeholders. */
async function prepareSearch(
  context: Context,
  caller: Member,
  query: DiscoveryQuery,
  position?: Position,
): Promise<Record<string, unknown>> {
  await context.rateLimiter.consume(DISCOVERY_LIMIT, caller.userId);
  const { lat, lng } = await getOrigin(context, caller, position);
  const latitudeSpan = (query.radius + ROUNDING_MARGIN_KM) / KM_PER_LATITUDE_DEGREE;

  return {
    lat,
    lng,
    minLat: lat - latitudeSpan,
    maxLat: lat + latitudeSpan,
    radiusKm: query.radius,
    pingCutoff: getPingCutoff(context),
    ownUserId: caller.userId,
    ownCompanyId: caller.companyId,
    ...bindCursor(query.cursor, -1),
    rowLimit: query.limit + 1,
  };
}

async function addMatchReasons<Row extends { company: { id: string } }>(
  context: Context,
  caller: Member,
  rows: Row[],
): Promise<(Row & { reasons: MatchReasons })[]> {
  const companyIds = rows.map(({ company }) => company.id);
  const matches = await loadMatches(context, caller.companyId, companyIds);
  return rows.flatMap((row) => {
    const match = matches.get(row.company.id);
    return match ? [{ ...row, reasons: match.reasons }] : [];
  });
}

/** Orders companies by the distance of their nearest visible member. */
export async function listNearbyCompanies(
  context: Context,
  caller: Member,
  query: DiscoveryQuery,
  position?: Position,
): Promise<NearbyCompanyPage> {
  const values = await prepareSearch(context, caller, query, position);
  const rows = await getNearbyCompaniesQuery(context.database).execute(values);
  const page = createPage(rows, query.limit, (row) => [row.distanceKm, row.company.id]);
  return {
    ...page,
    items: await addMatchReasons(context, caller, page.items),
    companyCount: rows[0]?.companyCount ?? 0,
    personCount: rows[0]?.personCount ?? 0,
  };
}

export async function listNearbyPeople(
  context: Context,
  caller: Member,
  query: DiscoveryQuery,
  position?: Position,
): Promise<NearbyPersonPage> {
  const values = await prepareSearch(context, caller, query, position);
  const rows = await getNearbyPeopleQuery(context.database).execute(values);
  const page = createPage(rows, query.limit, (row) => [row.distanceKm, row.user.id]);
  return { ...page, items: await addMatchReasons(context, caller, page.items) };
}
