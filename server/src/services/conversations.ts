import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { bindCursor, CURSOR_PLACEHOLDERS, isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { conversations, messages } from '../db/tables/messages.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { Conversation, ConversationDetail } from '../schemas/conversations.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { authorizeConversation, isCompanyReadable } from './conversationAccess.ts';
import { redactMessage, selectHiddenReason } from './messageViews.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';
import { isMessageUnread } from './unreadMessages.ts';

const PREVIEW_LENGTH = 140;
const MAX_UNREAD_COUNT = 100;

const reader = { userId: sql.placeholder('userId'), companyId: sql.placeholder('companyId') };

/** A page of the conversations that have the caller's company on one side, read from its index. */
function selectSidePage(
  ownColumn: typeof conversations.companyAId | typeof conversations.companyBId,
  otherColumn: typeof ownColumn,
): SQL {
  return sql`(
    SELECT conversations.id, last_message_at, last_sequence, ${otherColumn} AS other_company_id
    FROM conversations JOIN companies ON companies.id = ${otherColumn}
    WHERE ${ownColumn} = ${reader.companyId} AND ${isCompanyReadable}
      AND ${isBeforeCursor([conversations.lastMessageAt, conversations.id], CURSOR_PLACEHOLDERS)}
    ORDER BY last_message_at DESC, conversations.id DESC
    LIMIT ${sql.placeholder('rowLimit')}
  )`;
}

const getConversationsQuery = definePreparedQuery((database) => {
  const page = sql`(
    ${selectSidePage(conversations.companyAId, conversations.companyBId)}
    UNION ALL
    ${selectSidePage(conversations.companyBId, conversations.companyAId)}
    ORDER BY last_message_at DESC, id DESC
    LIMIT ${sql.placeholder('rowLimit')}
  ) AS page`;
  return database
    .select({
      id: sql<string>`page.id`,
      lastMessageAt: sql`page.last_message_at`.mapWith(conversations.lastMessageAt),
      company: companySummaryColumns,
      senderName: users.displayName,
      lastMessage: {
        senderCompanyId: messages.senderCompanyId,
        senderUserId: messages.senderUserId,
        text: sql<string>`left(${messages.text}, ${PREVIEW_LENGTH})`,
        meetingStatus: messages.meetingStatus,
        hiddenReason: selectHiddenReason(reader.userId),
        sentAt: messages.sentAt,
      },
      unreadCount: sql<number>`(
        SELECT count(*)::integer FROM (
          SELECT FROM messages WHERE ${isMessageUnread(reader, sql`page.id`)}
          LIMIT ${sql.raw(String(MAX_UNREAD_COUNT))}
        ) AS unread_messages
      )`,
    })
    .from(page)
    .innerJoin(companies, eq(companies.id, sql`page.other_company_id`))
    .innerJoin(
      messages,
      and(
        eq(messages.conversationId, sql`page.id`),
        eq(messages.sequence, sql`page.last_sequence`),
      ),
    )
    .leftJoin(users, eq(users.id, messages.senderUserId))
    .orderBy(sql`page.last_message_at DESC, page.id DESC`)
    .prepare('list_conversations');
});

/** Lists the conversation with the latest message first. */
export async function listConversations(
  context: Context,
  caller: Member,
  { limit, cursor }: PageQuery<TimeCursor>,
): Promise<Page<Conversation>> {
  const rows = await getConversationsQuery(context.database).execute({
    userId: caller.userId,
    companyId: caller.companyId,
    ...bindCursor(cursor, 'infinity'),
    rowLimit: limit + 1,
  });
  const items = rows.map((row) => ({
    ...row,
    lastMessage: redactMessage({ ...row.lastMessage, senderName: row.senderName }),
  }));
  return createPage(items, limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

/** Also answers for a conversation that has no message yet. */
export async function getConversation(
  context: Context,
  caller: Member,
  conversationId: string,
): Promise<ConversationDetail> {
  const { company, canSend } = await authorizeConversation(context, caller, conversationId);
  if (!canSend) return { id: conversationId, company, canSend, recipients: [] };

  const recipients = await context.database
    .select({ ...userSummaryColumns, isDecisionMaker: memberships.isDecisionMaker })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), isNull(users.suspendedAt)))
    .where(and(eq(memberships.companyId, company.id), eq(memberships.status, 'active')))
    .orderBy(desc(memberships.isDecisionMaker), users.displayName, users.id);
  return { id: conversationId, company, canSend, recipients };
}
