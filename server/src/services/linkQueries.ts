import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getOnlyRow } from '../db/client.ts';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { connections, links } from '../db/tables/links.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { Link, NetworkCounts, RequestListQuery } from '../schemas/links.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { selectIncomingIntroductionCount } from './introductionQueries.ts';
import { isCompanyUnsuspended } from './reachability.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

const introducers = alias(companies, 'introducers');

/** True for the links between the two companies, whichever of them made the request. */
export function isLinkBetween(companyId: string, otherCompanyId: string): SQL | undefined {
  return or(
    and(eq(links.requesterCompanyId, companyId), eq(links.targetCompanyId, otherCompanyId)),
    and(eq(links.requesterCompanyId, otherCompanyId), eq(links.targetCompanyId, companyId)),
  );
}

/** Joins `companies` as the company on the other side of each link from `ownCompanyId`. */
function isOtherCompany(ownCompanyId: string): SQL {
  return sql`${companies.id} = CASE ${links.requesterCompanyId}
    WHEN ${ownCompanyId} THEN ${links.targetCompanyId} ELSE ${links.requesterCompanyId} END`;
}

function isListedRequest(
  ownCompanyId: string,
  direction: RequestListQuery['direction'],
): SQL | undefined {
  const ownSide = direction === 'incoming' ? links.targetCompanyId : links.requesterCompanyId;
  return and(
    eq(ownSide, ownCompanyId),
    eq(links.status, 'pending'),
    eq(companies.status, 'active'),
  );
}

function loadLinks(
  context: Context,
  ownCompanyId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Link[]> {
  return context.database
    .select({
      ...getTableColumns(links),
      company: companySummaryColumns,
      requestedBy: userSummaryColumns,
      introducer: { id: introducers.id, name: introducers.name },
    })
    .from(links)
    .innerJoin(companies, isOtherCompany(ownCompanyId))
    .leftJoin(users, eq(users.id, links.requestedBy))
    .leftJoin(introducers, eq(introducers.id, links.introducerCompanyId))
    .where(condition)
    .orderBy(desc(links.createdAt), desc(links.id))
    .limit(limit);
}

/** Throws a 404 unless `ownCompanyId` is on one side of the link. */
export async function getLink(
  context: Context,
  ownCompanyId: string,
  linkId: string,
): Promise<Link> {
  const condition = and(
    eq(links.id, linkId),
    or(eq(links.requesterCompanyId, ownCompanyId), eq(links.targetCompanyId, ownCompanyId)),
  );
  const [link] = await loadLinks(context, ownCompanyId, condition, 1);
  if (!link) throw createNotFoundError('link', linkId);
  return link;
}

/** Lists pending requests, newest first. */
export async function listLinkRequests(
  context: Context,
  caller: Member,
  { direction, cursor, limit }: RequestListQuery,
): Promise<Page<Link>> {
  const condition = and(
    isListedRequest(caller.companyId, direction),
    isBeforeCursor([links.createdAt, links.id], cursor),
  );
  const rows = await loadLinks(context, caller.companyId, condition, limit + 1);
  return createPage(rows, limit, (link) => [link.createdAt, link.id]);
}

export async function getNetworkCounts(context: Context, caller: Member): Promise<NetworkCounts> {
  const { database } = context;
  const rowCount = { count: sql<number>`count(*)::int` };

  function selectRequestCount(direction: RequestListQuery['direction']): SQL<number> {
    return sql`${database
      .select(rowCount)
      .from(links)
      .innerJoin(companies, isOtherCompany(caller.companyId))
      .where(isListedRequest(caller.companyId, direction))}`;
  }

  return getOnlyRow(
    await database
      .select({
        connectionCount: rowCount.count,
        incomingRequestCount: selectRequestCount('incoming'),
        outgoingRequestCount: selectRequestCount('outgoing'),
        incomingIntroductionCount: selectIncomingIntroductionCount(context, caller.companyId),
      })
      .from(connections)
      .where(
        and(
          eq(connections.companyId, caller.companyId),
          isCompanyUnsuspended(connections.connectedCompanyId),
        ),
      ),
  );
}
