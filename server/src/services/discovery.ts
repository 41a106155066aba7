import { getOnlyRow, type PreparedQuery } from '../db/client.ts';
import { bindCursor } from '../db/cursors.ts';
import { ApiError } from '../lib/errors.ts';
import { snapToGrid, type Position } from '../lib/geography.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { MINUTE_MS } from '../lib/time.ts';
import type { MatchReasons } from '../schemas/matching.ts';
import type { DiscoveryQuery, NearbyCompanyPage, NearbyPersonPage } from '../schemas/presence.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import {
  bindCircle,
  getMinCosine,
  getNearbyCompaniesQuery,
  getNearbyCountsQuery,
  getNearbyPeopleQuery,
} from './discoveryQueries.ts';
import { loadMatches } from './matchReasons.ts';
import { findPingPosition, getPingCutoff } from './presence.ts';

const DISCOVERY_LIMIT: RateLimit = {
  name: 'discovery_queries',
  maxCount: 120,
  windowMs: MINUTE_MS,
};
/** How far beyond the cursor to look for a full page, in turn, before the whole radius is read. */
const SEARCH_STEPS_KM = [0, 0.2, 1, 5];

interface NearbySearch extends DiscoveryQuery {
  /** Returns the values of the placeholders of a query that looks within `radiusKm`. */
  bindValues(radiusKm: number): Record<string, unknown>;
}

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

/** Also counts the query against the rate limit. */
async function createSearch(
  context: Context,
  caller: Member,
  query: DiscoveryQuery,
  position?: Position,
): Promise<NearbySearch> {
  await context.rateLimiter.consume(DISCOVERY_LIMIT, caller.userId);
  const origin = await getOrigin(context, caller, position);
  const values = {
    pingCutoff: getPingCutoff(context),
    ownUserId: caller.userId,
    ownCompanyId: caller.companyId,
    minMemberCosine: getMinCosine(query.radius),
    ...bindCursor(query.cursor, -1),
    rowLimit: query.limit + 1,
  };
  return { ...query, bindValues: (radiusKm) => ({ ...values, ...bindCircle(origin, radiusKm) }) };
}

/**
 * Widens the circle until `query` fills the page. Rows are ordered by distance, so a full page is
 * the same in any larger circle, and the pings beyond it are never sorted.
 */
async function loadNearestRows<Row>(
  query: PreparedQuery<Row>,
  search: NearbySearch,
): Promise<Row[]> {
  const radiiKm = SEARCH_STEPS_KM.map((stepKm) => (search.cursor?.[0] ?? 0) + stepKm);
  for (const radiusKm of radiiKm.filter((radiusKm) => radiusKm < search.radius)) {
    const rows = await query.execute(search.bindValues(radiusKm));
    if (rows.length > search.limit) return rows;
  }
  return query.execute(search.bindValues(search.radius));
}

async function addMatchReasons<Row extends { company: { id: string } }>(
  context: Context,
  caller: Member,
  page: Page<Row>,
): Promise<Page<Row & { reasons: MatchReasons }>> {
  const companyIds = page.items.map(({ company }) => company.id);
  const matches = await loadMatches(context, caller.companyId, companyIds);
  const items = page.items.flatMap((row) => {
    const match = matches.get(row.company.id);
    return match ? [{ ...row, reasons: match.reasons }] : [];
  });
  return { ...page, items };
}

async function loadCompanyPage(
  context: Context,
  caller: Member,
  search: NearbySearch,
): Promise<Pick<NearbyCompanyPage, 'items' | 'nextCursor'>> {
  const rows = await loadNearestRows(getNearbyCompaniesQuery(context.database), search);
  const page = createPage(rows, search.limit, (row) => [row.distanceKm, row.company.id]);
  return addMatchReasons(context, caller, page);
}

/** Orders companies by the distance of their nearest visible member. */
export async function listNearbyCompanies(
  context: Context,
  caller: Member,
  query: DiscoveryQuery,
  position?: Position,
): Promise<NearbyCompanyPage> {
  const search = await createSearch(context, caller, query, position);
  const [page, counts] = await Promise.all([
    loadCompanyPage(context, caller, search),
    getNearbyCountsQuery(context.database).execute(search.bindValues(query.radius)),
  ]);
  return { ...page, ...getOnlyRow(counts) };
}

export async function listNearbyPeople(
  context: Context,
  caller: Member,
  query: DiscoveryQuery,
  position?: Position,
): Promise<NearbyPersonPage> {
  const search = await createSearch(context, caller, query, position);
  const rows = await loadNearestRows(getNearbyPeopleQuery(context.database), search);
  const page = createPage(rows, query.limit, (row) => [row.distanceKm, row.user.id]);
  return addMatchReasons(context, caller, page);
}
