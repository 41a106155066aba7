import { and, count, eq, exists, isNull, lte, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow } from '../db/client.ts';
import { companies } from '../db/tables/companies.ts';
import { conversationReads, conversations, messages } from '../db/tables/messages.ts';
import { notifications } from '../db/tables/notifications.ts';
import type { Member } from './access.ts';
import { emitUserChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import {
  authorizeConversation,
  isCompanyReadable,
  isConversationOf,
  selectOtherCompanyId,
} from './conversationAccess.ts';
import { isMessageUnread } from './unreadMessages.ts';

const getUnreadCountQuery = definePreparedQuery((database) => {
  const reader = { userId: sql.placeholder('userId'), companyId: sql.placeholder('companyId') };
  const firstUnreadMessage = database
    .select({ id: messages.id })
    .from(messages)
    .where(isMessageUnread(reader, conversations.id))
    .limit(1)
    .as('first_unread_message');
  return database
    .select({ unreadConversationCount: count() })
    .from(conversations)
    .crossJoinLateral(firstUnreadMessage)
    .innerJoin(companies, eq(companies.id, selectOtherCompanyId(reader.companyId)))
    .where(and(isConversationOf(reader.companyId), isCompanyReadable))
    .prepare('count_unread_conversations');
});

export async function countUnreadConversations(
  context: Context,
  { userId, companyId }: Member,
): Promise<{ unreadConversationCount: number }> {
  return getOnlyRow(await getUnreadCountQuery(context.database).execute({ userId, companyId }));
}

/** Marks the user's notifications about the messages up to `sequence` as read. */
async function markMessageNotificationsRead(
  context: Context,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  const readSubject = context.database
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.id, notifications.subjectId),
        eq(messages.conversationId, conversationId),
        lte(messages.sequence, sequence),
      ),
    );
  const { rowCount } = await context.database
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(
      and(eq(notifications.userId, userId), isNull(notifications.readAt), exists(readSubject)),
    );
  if (rowCount) emitUserChange(context, [userId], ['notifications']);
}

/** Advances the caller's read position. It never moves back, nor past the last message. */
export async function markConversationRead(
  context: Context,
  caller: Member,
  conversationId: string,
  sequence: number,
): Promise<void> {
  const { lastSequence } = await authorizeConversation(context, caller, conversationId);
  const lastReadSequence = Math.min(sequence, lastSequence);
  if (lastReadSequence === 0) return;

  await runInTransaction(context, async (context) => {
    const { rowCount } = await context.database
      .insert(conversationReads)
      .values({ userId: caller.userId, conversationId, lastReadSequence })
      .onConflictDoUpdate({
        target: [conversationReads.userId, conversationReads.conversationId],
        set: { lastReadSequence },
        setWhere: sql`${conversationReads.lastReadSequence} < ${lastReadSequence}`,
      });
    if (rowCount) emitUserChange(context, [caller.userId], ['conversations']);
    await markMessageNotificationsRead(context, caller.userId, conversationId, lastReadSequence);
  });
}
