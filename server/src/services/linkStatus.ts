import { and, desc, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { links } from '../db/tables/links.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { LinkState } from '../schemas/links.ts';
import type { Context } from './context.ts';

const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

const OWN_STATE: LinkState = { linkStatus: 'own', linkId: null, canRequestAt: null };
const UNLINKED_STATE: LinkState = { linkStatus: 'none', linkId: null, canRequestAt: null };

/** Selects, for each company, the one link that decides the state: the open one, else the latest. */
const getDecidingLinksQuery = definePreparedQuery((database) => {
  const ownCompanyId = sql.placeholder('ownCompanyId');
  const companyId = sql<string>`requested.company_id`;
  const link = database
    .select({
      id: links.id,
      status: links.status,
      requesterCompanyId: links.requesterCompanyId,
      decidedAt: links.decidedAt,
    })
    .from(links)
    .where(
      sql`${and(
        eq(links.requesterCompanyId, ownCompanyId),
        sql`${links.status} IN ('pending', 'accepted', 'unlinked', 'declined')`,
        eq(links.targetCompanyId, companyId),
      )} OR ${and(
        eq(links.targetCompanyId, ownCompanyId),
        sql`${links.status} IN ('pending', 'accepted', 'unlinked')`,
        eq(links.requesterCompanyId, companyId),
      )}`,
    )
    .orderBy(desc(sql`${links.status} IN ('pending', 'accepted')`), desc(links.createdAt))
    .limit(1)
    .as('link');

  return database
    .select({
      companyId,
      id: link.id,
      status: link.status,
      requesterCompanyId: link.requesterCompanyId,
      decidedAt: link.decidedAt,
    })
    .from(sql`unnest(${sql.placeholder('companyIds')}::uuid[]) AS requested (company_id)`)
    .crossJoinLateral(link)
    .prepare('select_deciding_links');
});

type DecidingLink = Pick<
  typeof links.$inferSelect,
  'id' | 'status' | 'requesterCompanyId' | 'decidedAt'
>;

function toLinkState(link: DecidingLink, ownCompanyId: string, now: Date): LinkState {
  if (link.status === 'accepted')
    return { linkStatus: 'linked', linkId: link.id, canRequestAt: null };
  if (link.status === 'pending') {
    const linkStatus = link.requesterCompanyId === ownCompanyId ? 'outgoing' : 'incoming';
    return { linkStatus, linkId: link.id, canRequestAt: null };
  }
  if (link.status === 'declined' && link.decidedAt) {
    const canRequestAt = addMilliseconds(link.decidedAt, DECLINE_COOLDOWN_MS);
    if (canRequestAt > now) return { linkStatus: 'cooldown', linkId: null, canRequestAt };
  }
  return UNLINKED_STATE;
}

/** Returns an entry for every id in `companyIds`, using one statement. */
export async function loadLinkStates(
  context: Context,
  ownCompanyId: string,
  companyIds: string[],
): Promise<Map<string, LinkState>> {
  const states = new Map(
    companyIds.map((id) => [id, id === ownCompanyId ? OWN_STATE : UNLINKED_STATE]),
  );
  const rows = await getDecidingLinksQuery(context.database).execute({ ownCompanyId, companyIds });
  const now = context.clock.now();
  for (const row of rows) states.set(row.companyId, toLinkState(row, ownCompanyId, now));
  return states;
}

/** Returns the state of a company in the result of `loadLinkStates`. */
export function getLinkState(states: Map<string, LinkState>, companyId: string): LinkState {
  return states.get(companyId) ?? UNLINKED_STATE;
}

export async function loadLinkState(
  context: Context,
  ownCompanyId: string,
  companyId: string,
): Promise<LinkState> {
  return getLinkState(await loadLinkStates(context, ownCompanyId, [companyId]), companyId);
}
