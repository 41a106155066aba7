import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { articles } from '../db/tables/articles.ts';
import { leadEvents } from '../db/tables/leads.ts';
import { messages } from '../db/tables/messages.ts';
import { getConversationId } from '../lib/conversationId.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { LeadTimelineEntry, LeadTimelineQuery } from '../schemas/leads.ts';
import type { CompanySummary } from '../schemas/summaries.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { getLead } from './leadQueries.ts';
import { isUserUnblocked } from './reachability.ts';
import { userSummaryColumns } from './summaries.ts';

// Each source selects these columns. `subject_id` is that of an event, an article or a message.
const ENTRY_COLUMNS = sql`(id, type, occurred_at, actor_user_id, text, subject_id)`;

function selectOwnEntries(leadId: string): SQL {
  return sql`
    SELECT id::text, 'note', created_at, author_user_id, body, NULL
    FROM lead_notes WHERE lead_id = ${leadId}
    UNION ALL
    SELECT id::text, type::text, created_at, actor_user_id, NULL, id
    FROM lead_events WHERE lead_id = ${leadId}`;
}

function selectLinkEntries(ownCompanyId: string, companyId: string): SQL {
  return sql`
    SELECT links.id || ':' || step.number, step.type, step.occurred_at, step.actor_user_id, step.text, NULL
    FROM links, LATERAL (VALUES
      (1, 'link_requested', created_at, requested_by, nullif(note, '')),
      (2, 'link_' || replace(status::text, 'unlinked', 'accepted'), decided_at, NULL, NULL),
      (3, 'link_ended', unlinked_at, NULL, NULL)
    ) AS step (number, type, occurred_at, actor_user_id, text)
    WHERE step.occurred_at IS NOT NULL AND (requester_company_id, target_company_id)
      IN ((${ownCompanyId}, ${companyId}), (${companyId}, ${ownCompanyId}))`;
}

function selectMeetingEntries(caller: Member, companyId: string): SQL {
  return sql`
    SELECT id::text, 'meeting', sent_at, sender_user_id, nullif(text, ''), id FROM messages
    WHERE conversation_id = ${getConversationId(caller.companyId, companyId)}
      AND meeting_at IS NOT NULL AND removed_at IS NULL
      AND ${isUserUnblocked(caller.userId, sql`sender_user_id`)}`;
}

function selectCommentEntries(caller: Member, companyId: string): SQL {
  return sql`
    SELECT comments.id::text, 'comment', comments.created_at, comments.user_id, body, articles.id
    FROM articles JOIN comments ON comments.article_id = articles.id AND NOT deleted
    WHERE articles.company_id = ${caller.companyId} AND articles.status = 'published'
      AND comments.company_id = ${companyId}
      AND ${isUserUnblocked(caller.userId, sql`comments.user_id`)}`;
}

function listCompanySources(caller: Member, company: CompanySummary | null): SQL[] {
  if (!company || company.status === 'suspended') return [];
  return [
    selectLinkEntries(caller.companyId, company.id),
    selectMeetingEntries(caller, company.id),
    selectCommentEntries(caller, company.id),
  ];
}

/** Lists a lead's notes, stage changes, link history, meetings and comments, newest first. */
export async function listLeadTimeline(
  context: Context,
  caller: Member,
  leadId: string,
  { limit, cursor }: LeadTimelineQuery,
): Promise<Page<LeadTimelineEntry>> {
  const { company } = await getLead(context, caller, leadId);
  const sources = [selectOwnEntries(leadId), ...listCompanySources(caller, company)];
  const id = sql<string>`entries.id`;
  const occurredAt = sql`entries.occurred_at`.mapWith(leadEvents.createdAt);
  const subjectId = sql`entries.subject_id`;

  const rows = await context.database
    .select({
      id,
      type: sql<LeadTimelineEntry['type']>`entries.type`,
      occurredAt,
      actor: userSummaryColumns,
      text: sql<string | null>`entries.text`,
      stage: leadEvents.stage,
      article: { id: articles.id, title: articles.title },
      meeting: {
        conversationId: messages.conversationId,
        startsAt: messages.meetingAt,
        place: messages.meetingPlace,
        status: messages.meetingStatus,
      },
    })
    .from(sql`(${sql.join(sources, sql` UNION ALL `)}) AS entries ${ENTRY_COLUMNS}`)
    .leftJoin(users, eq(users.id, sql`entries.actor_user_id`))
    .leftJoin(leadEvents, sql`${leadEvents.id} = ${subjectId} AND ${leadEvents.leadId} = ${leadId}`)
    .leftJoin(articles, sql`${articles.id} = ${subjectId} AND entries.type = 'comment'`)
    .leftJoin(messages, sql`${messages.id} = ${subjectId} AND entries.type = 'meeting'`)
    .where(isBeforeCursor([occurredAt, id], cursor))
    .orderBy(desc(occurredAt), desc(id))
    .limit(limit + 1);
  return createPage(rows, limit, (entry) => [entry.occurredAt, entry.id]);
}
