import { and, desc, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { keyBy } from 'es-toolkit';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { introductions } from '../db/tables/links.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { Introduction, IntroductionListQuery } from '../schemas/introductions.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

const { requesterCompanyId, introducerCompanyId, targetCompanyId } = introductions;
const participants = alias(companies, 'participants');

/** True unless one of the introduction's three companies is archived or suspended. */
function hasActiveParticipants(context: Context): SQL {
  return sql`NOT EXISTS ${context.database
    .select({ id: participants.id })
    .from(participants)
    .where(
      and(
        sql`${participants.id} IN (${requesterCompanyId}, ${introducerCompanyId}, ${targetCompanyId})`,
        ne(participants.status, 'active'),
      ),
    )}`;
}

async function loadIntroductions(
  context: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<Introduction[]> {
  const rows = await context.database
    .select({ introduction: introductions, requestedBy: userSummaryColumns })
    .from(introductions)
    .leftJoin(users, eq(users.id, introductions.requestedBy))
    .where(and(condition, hasActiveParticipants(context)))
    .orderBy(desc(introductions.createdAt), desc(introductions.id))
    .limit(limit);

  const companyIds = rows.flatMap(({ introduction }) => [
    introduction.requesterCompanyId,
    introduction.introducerCompanyId,
    introduction.targetCompanyId,
  ]);
  const summaries = await context.database
    .select(companySummaryColumns)
    .from(companies)
    .where(inArray(companies.id, companyIds));
  const summariesById = keyBy(summaries, ({ id }) => id);

  return rows.flatMap(({ introduction, requestedBy }) => {
    const requester = summariesById[introduction.requesterCompanyId];
    const introducer = summariesById[introduction.introducerCompanyId];
    const target = summariesById[introduction.targetCompanyId];
    return requester && introducer && target
      ? [{ ...introduction, requester, introducer, target, requestedBy }]
      : [];
  });
}

/** Throws a 404 unless `ownCompanyId` is the requester or the introducer. The target never sees it. */
export async function getIntroduction(
  context: Context,
  ownCompanyId: string,
  introductionId: string,
): Promise<Introduction> {
  const condition = and(
    eq(introductions.id, introductionId),
    or(eq(requesterCompanyId, ownCompanyId), eq(introducerCompanyId, ownCompanyId)),
  );
  const [introduction] = await loadIntroductions(context, condition, 1);
  if (!introduction) throw createNotFoundError('introduction', introductionId);
  return introduction;
}

/** `incoming` lists those that wait for an answer; `outgoing` also lists the answered ones. */
export async function listIntroductions(
  context: Context,
  caller: Member,
  query: IntroductionListQuery,
): Promise<Page<Introduction>> {
  const { direction, cursor, limit } = query;
  const condition = and(
    direction === 'incoming'
      ? isAwaitingAnswer(caller.companyId)
      : and(eq(requesterCompanyId, caller.companyId), ne(introductions.status, 'cancelled')),
    query.targetCompanyId ? eq(targetCompanyId, query.targetCompanyId) : undefined,
    isBeforeCursor([introductions.createdAt, introductions.id], cursor),
  );
  const rows = await loadIntroductions(context, condition, limit + 1);
  return createPage(rows, limit, (introduction) => [introduction.createdAt, introduction.id]);
}

function isAwaitingAnswer(companyId: string): SQL | undefined {
  return and(eq(introducerCompanyId, companyId), eq(introductions.status, 'pending'));
}

export function selectIncomingIntroductionCount(context: Context, companyId: string): SQL<number> {
  return sql`${context.database
    .select({ count: sql`count(*)::int` })
    .from(introductions)
    .where(and(isAwaitingAnswer(companyId), hasActiveParticipants(context)))}`;
}
