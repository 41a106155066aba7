import { and, count, countDistinct, desc, eq, gt, sql } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { isBeforeCursor } from '../db/cursors.ts';
import { companies } from '../db/tables/companies.ts';
import { profileViews } from '../db/tables/profileViews.ts';
import { createPage } from '../lib/pagination.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { ProfileViewerPage, ProfileViewersQuery } from '../schemas/statistics.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { getLinkState, loadLinkStates } from './linkStatus.ts';
import { checkCompanyReachable, isCompanyReachable } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

/**
 * Ignores a view of the caller's own company or of an unreachable one. The table's exclusion
 * constraint drops a view within 24 hours of a counted one, also under concurrent requests.
 */
export async function recordProfileView(
  context: Context,
  caller: Member,
  companyId: string,
): Promise<void> {
  const isReachable = await checkCompanyReachable(context, caller.companyId, companyId);
  if (!isReachable || companyId === caller.companyId) return;

  const viewedAt = context.clock.now();
  await context.database
    .insert(profileViews)
    .values({
      viewedCompanyId: companyId,
      viewerCompanyId: caller.companyId,
      viewerUserId: caller.userId,
      viewedAt,
      windowEndsAt: addMilliseconds(viewedAt, DAY_MS),
    })
    .onConflictDoNothing();
}

/** Lists one row per viewer company, latest view first. It never identifies the person. */
export async function listProfileViewers(
  context: Context,
  caller: Member,
  { days, limit, cursor }: ProfileViewersQuery,
): Promise<ProfileViewerPage> {
  const isListed = and(
    eq(profileViews.viewedCompanyId, caller.companyId),
    gt(profileViews.viewedAt, addMilliseconds(context.clock.now(), -days * DAY_MS)),
    isCompanyReachable(caller.companyId),
  );
  const lastViewedAt = sql`max(${profileViews.viewedAt})`.mapWith(profileViews.viewedAt);

  const rows = await context.database
    .select({ company: companySummaryColumns, lastViewedAt, viewCount: count() })
    .from(profileViews)
    .innerJoin(companies, eq(companies.id, profileViews.viewerCompanyId))
    .where(isListed)
    .groupBy(companies.id)
    .having(isBeforeCursor([lastViewedAt, companies.id], cursor))
    .orderBy(desc(lastViewedAt), desc(companies.id))
    .limit(limit + 1);
  const totals = await context.database
    .select({ companyCount: countDistinct(companies.id), viewCount: count() })
    .from(profileViews)
    .innerJoin(companies, eq(companies.id, profileViews.viewerCompanyId))
    .where(isListed);

  const page = createPage(rows, limit, (row) => [row.lastViewedAt, row.company.id]);
  const companyIds = page.items.map(({ company }) => company.id);
  const linkStates = await loadLinkStates(context, caller.companyId, companyIds);
  return {
    items: page.items.map((row) => ({
      ...row,
      linkState: getLinkState(linkStates, row.company.id),
    })),
    nextCursor: page.nextCursor,
    totals: getOnlyRow(totals),
  };
}
