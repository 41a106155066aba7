import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { bindCursor, CURSOR_PLACEHOLDERS, isAfterCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { conversations, messages } from '../db/tables/messages.ts';
import { findOtherCompanyId } from '../lib/conversationId.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { addMilliseconds, MINUTE_MS } from '../lib/time.ts';
import type { UpcomingMeeting } from '../schemas/meetings.ts';
import type { Message } from '../schemas/messages.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import {
  authorizeConversation,
  isConversationOf,
  selectOtherCompanyId,
} from './conversationAccess.ts';
import { findMessage, messageColumns, selectHiddenReason } from './messageViews.ts';
import { isCompanyReachable } from './reachability.ts';
import { companySummaryColumns } from './summaries.ts';

/** A proposal has no end time. This length decides expiry, overlaps and the calendar event. */
export const MEETING_DURATION_MS = 30 * MINUTE_MS;

export interface Meeting extends Message {
  meetingAt: Date;
  meetingStatus: NonNullable<Message['meetingStatus']>;
  /** The company that is not the caller's. */
  company: CompanySummary;
}

/** Throws a 404 unless `meetingId` is a meeting that the caller can see. */
export async function getMeeting(
  context: Context,
  caller: Member,
  meetingId: string,
): Promise<Meeting> {
  const message = await findMessage(context, caller.userId, eq(messages.id, meetingId));
  if (
    !message?.meetingAt ||
    !message.meetingStatus ||
    !findOtherCompanyId(message.conversationId, caller.companyId)
  ) {
    throw createNotFoundError('meeting', meetingId);
  }
  const { company } = await authorizeConversation(context, caller, message.conversationId);
  return {
    ...message,
    meetingAt: message.meetingAt,
    meetingStatus: message.meetingStatus,
    company,
  };
}

const getUpcomingMeetingsQuery = definePreparedQuery((database) => {
  const companyId = sql.placeholder('companyId');
  const range = sql`${sql.placeholder('overlapRangeMs')} * interval '1 millisecond'`;
  // Overlaps are counted before the cursor applies, so that they span pages.
  const upcoming = database
    .select({
      id: messages.id,
      otherCompanyId: sql`${companies.id}`.as('other_company_id'),
      hasOverlap: sql<boolean>`count(*) OVER (
        ORDER BY ${messages.meetingAt}
        RANGE BETWEEN ${range} PRECEDING AND ${range} FOLLOWING
      ) > 1`.as('has_overlap'),
    })
    .from(conversations)
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .innerJoin(companies, eq(companies.id, selectOtherCompanyId(companyId)))
    .where(
      and(
        isConversationOf(companyId),
        gt(messages.meetingAt, sql`${sql.placeholder('earliestStart')}`),
        inArray(messages.meetingStatus, ['proposed', 'accepted']),
        isNull(selectHiddenReason(sql.placeholder('userId'))),
        isCompanyReachable(companyId),
      ),
    )
    .as('upcoming');
  return database
    .select({
      ...messageColumns,
      startsAt: sql`${messages.meetingAt}`.mapWith(messages.sentAt),
      company: companySummaryColumns,
      hasOverlap: upcoming.hasOverlap,
    })
    .from(upcoming)
    .innerJoin(messages, eq(messages.id, upcoming.id))
    .innerJoin(companies, eq(companies.id, upcoming.otherCompanyId))
    .leftJoin(users, eq(users.id, messages.senderUserId))
    .where(isAfterCursor([messages.meetingAt, messages.id], CURSOR_PLACEHOLDERS))
    .orderBy(messages.meetingAt, messages.id)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_upcoming_meetings');
});

/** Lists the company's proposed and accepted meetings that have not ended, soonest first. */
export async function listUpcomingMeetings(
  context: Context,
  caller: Member,
  { limit, cursor }: PageQuery<TimeCursor>,
): Promise<Page<UpcomingMeeting>> {
  const rows = await getUpcomingMeetingsQuery(context.database).execute({
    userId: caller.userId,
    companyId: caller.companyId,
    earliestStart: addMilliseconds(context.clock.now(), -MEETING_DURATION_MS),
    // The window's bounds are inclusive, and back-to-back meetings do not overlap.
    overlapRangeMs: MEETING_DURATION_MS - 1,
    ...bindCursor(cursor, '-infinity'),
    rowLimit: limit + 1,
  });
  const page = createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
  const items = page.items.map(({ company, hasOverlap, ...message }) => ({
    message: { ...message, hiddenReason: null },
    company,
    hasOverlap,
  }));
  return { ...page, items };
}
