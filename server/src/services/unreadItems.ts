import { and, count, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import { conversations, messages } from '../db/tables/messages.ts';
import { notifications } from '../db/tables/notifications.ts';
import type { Context } from './context.ts';
import { isConversationOf } from './conversationAccess.ts';
import { isChannelEnabled } from './notificationPreferences.ts';
import { defineNotificationLoader, isUnread } from './notificationQueries.ts';
import { EMAILED_TYPES } from './notificationTypes.ts';
import { isCompanyReachable } from './reachability.ts';
import { isMessageUnread } from './unreadMessages.ts';

const MAX_NOTIFICATION_COUNT = 1000;

interface Reader {
  userId: string;
  companyId: string;
}

/** A notification, or the unread messages of one conversation. It quotes no message or note. */
export interface UnreadItem {
  title: string;
  path: string;
  createdAt: Date;
}

const loadUnreadNotifications = defineNotificationLoader('email', [
  eq(notifications.userId, sql.placeholder('userId')),
  gt(notifications.createdAt, sql.placeholder('since')),
  inArray(notifications.type, EMAILED_TYPES),
  isUnread,
]);

/** Meeting proposals are left out, because each has a notification in the meetings category. */
async function loadUnreadConversations(
  context: Context,
  reader: Reader,
  since: Date,
): Promise<UnreadItem[]> {
  const { userId, companyId } = reader;
  const rows = await context.database
    .select({
      conversationId: conversations.id,
      companyName: companies.name,
      messageCount: count(),
      createdAt: sql`min(${messages.sentAt})`.mapWith(messages.sentAt),
    })
    .from(conversations)
    .innerJoin(messages, isMessageUnread(reader, conversations.id))
    .innerJoin(companies, eq(companies.id, messages.senderCompanyId))
    .where(
      and(
        isConversationOf(companyId),
        gt(conversations.lastMessageAt, since),
        gt(messages.sentAt, since),
        isNull(messages.meetingAt),
        isCompanyReachable(companyId),
        isChannelEnabled(userId, 'messages', 'email'),
      ),
    )
    .groupBy(conversations.id, companies.name);

  return rows.map(({ conversationId, companyName, messageCount, createdAt }) => ({
    title: `${companyName} sent you ${messageCount === 1 ? 'a message' : `${messageCount} messages`}`,
    path: `/messages/${conversationId}`,
    createdAt,
  }));
}

/** Loads what arrived after `since`, is still unread and may be emailed to `reader`, oldest first. */
export async function loadUnreadItems(
  context: Context,
  reader: Reader,
  since: Date,
): Promise<UnreadItem[]> {
  const items = [
    ...(await loadUnreadNotifications(context, {
      userId: reader.userId,
      since,
      limit: MAX_NOTIFICATION_COUNT,
    })),
    ...(await loadUnreadConversations(context, reader, since)),
  ];
  return items.sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
}
