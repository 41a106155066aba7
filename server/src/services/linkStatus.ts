import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { links } from '../db/tables/links.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { LinkState } from '../schemas/links.ts';
import type { Context } from './context.ts';

const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

const OWN_STATE: LinkState = { linkStatus: 'own', linkId: null, canRequestAt: null };
const NO_LINK_STATE: LinkState = { linkStatus: 'none', linkId: null, canRequestAt: null };

type LinkRowStatus = (typeof links.$inferSelect)['status'];

/** The columns of `selectDecidingLink`, for a query that joins it. */
export const decidingLinkColumns = {
  id: sql<string | null>`deciding_link.id`,
  status: sql<LinkRowStatus | null>`deciding_link.status`,
  requesterCompanyId: sql<string | null>`deciding_link.requester_company_id`,
  decidedAt: sql<Date | null>`deciding_link.decided_at`.mapWith(links.decidedAt),
};

interface DecidingLink {
  id: string | null;
  status: LinkRowStatus | null;
  requesterCompanyId: string | null;
  decidedAt: Date | null;
}

/**
 * A lateral subquery for the one link that decides the state of a pair: the open one, else the
 * latest that was unlinked or that `companyId` declined.
 */
export function selectDecidingLink(ownCompanyId: SQLWrapper, companyId: SQLWrapper): SQL {
  return sql`(
    SELECT links.id, links.status, requester_company_id, decided_at FROM links
    WHERE requester_company_id = ${ownCompanyId} AND target_company_id = ${companyId}
        AND links.status IN ('pending', 'accepted', 'unlinked', 'declined')
      OR requester_company_id = ${companyId} AND target_company_id = ${ownCompanyId}
        AND links.status IN ('pending', 'accepted', 'unlinked')
    ORDER BY links.status IN ('pending', 'accepted') DESC, links.created_at DESC
    LIMIT 1
  ) AS deciding_link`;
}

const getDecidingLinksQuery = definePreparedQuery((database) => {
  const companyId = sql<string>`requested.company_id`;
  // The subquery hides the array's length from the planner, which then reuses one generic plan.
  const companyIds = sql`(SELECT ${sql.placeholder('companyIds')}::uuid[])`;
  return database
    .select({ companyId, link: decidingLinkColumns })
    .from(sql`unnest(${companyIds}) AS requested (company_id)`)
    .leftJoinLateral(selectDecidingLink(sql.placeholder('ownCompanyId'), companyId), sql`true`)
    .prepare('select_deciding_links');
});

export function toLinkState(
  { companyId, link }: { companyId: string; link: DecidingLink },
  ownCompanyId: string,
  now: Date,
): LinkState {
  if (companyId === ownCompanyId) return OWN_STATE;
  if (link.status === 'accepted') {
    return { linkStatus: 'linked', linkId: link.id, canRequestAt: null };
  }
  if (link.status === 'pending') {
    const linkStatus = link.requesterCompanyId === ownCompanyId ? 'outgoing' : 'incoming';
    return { linkStatus, linkId: link.id, canRequestAt: null };
  }
  if (link.status === 'declined' && link.decidedAt) {
    const canRequestAt = addMilliseconds(link.decidedAt, DECLINE_COOLDOWN_MS);
    if (canRequestAt > now) return { linkStatus: 'cooldown', linkId: null, canRequestAt };
  }
  return NO_LINK_STATE;
}

/** Returns an entry for every id in `companyIds`, using one statement. */
export async function loadLinkStates(
  context: Context,
  ownCompanyId: string,
  companyIds: string[],
): Promise<Map<string, LinkState>> {
  const rows = await getDecidingLinksQuery(context.database).execute({ ownCompanyId, companyIds });
  const now = context.clock.now();
  return new Map(rows.map((row) => [row.companyId, toLinkState(row, ownCompanyId, now)]));
}

/** Returns the state of a company in the result of `loadLinkStates`. */
export function getLinkState(states: Map<string, LinkState>, companyId: string): LinkState {
  return states.get(companyId) ?? NO_LINK_STATE;
}

export async function loadLinkState(
  context: Context,
  ownCompanyId: string,
  companyId: string,
): Promise<LinkState> {
  return getLinkState(await loadLinkStates(context, ownCompanyId, [companyId]), companyId);
}
