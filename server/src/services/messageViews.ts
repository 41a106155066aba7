import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../db/tables/accounts.ts';
import { messages } from '../db/tables/messages.ts';
import type { Message } from '../schemas/messages.ts';
import type { Context } from './context.ts';
import { isUserUnblocked } from './reachability.ts';

const recipients = alias(users, 'recipients');

/** Why `viewerUserId` does not see a `messages` row, or NULL. */
export function selectHiddenReason(
  viewerUserId: string | SQLWrapper,
): SQL<Message['hiddenReason']> {
  return sql`CASE
    WHEN ${messages.removedAt} IS NOT NULL THEN 'removed'
    WHEN NOT ${isUserUnblocked(viewerUserId, messages.senderUserId)} THEN 'sender_blocked'
  END`;
}

/** The columns of a Message, for a query that joins the sender's `users` row. */
export const messageColumns = {
  id: messages.id,
  conversationId: messages.conversationId,
  sequence: messages.sequence,
  clientId: messages.clientId,
  senderCompanyId: messages.senderCompanyId,
  senderUserId: messages.senderUserId,
  senderName: users.displayName,
  senderTitle: users.title,
  recipientUserId: messages.recipientUserId,
  recipientName: sql<string | null>`(
    SELECT ${recipients.displayName} FROM users AS recipients
    WHERE ${recipients.id} = ${messages.recipientUserId}
  )`,
  text: messages.text,
  meetingAt: messages.meetingAt,
  meetingPlace: messages.meetingPlace,
  meetingTimeZone: messages.meetingTimeZone,
  meetingStatus: messages.meetingStatus,
  sentAt: messages.sentAt,
};

/** Removes the content of a message or preview that has a `hiddenReason`. */
export function redactMessage<View extends Pick<Message, 'hiddenReason'>>(message: View): View {
  if (message.hiddenReason === null) return message;
  return {
    ...message,
    text: '',
    meetingAt: null,
    meetingPlace: null,
    meetingTimeZone: null,
    meetingStatus: null,
  };
}

export async function findMessage(
  context: Context,
  viewerUserId: string,
  condition: SQL | undefined,
): Promise<Message | undefined> {
  const [message] = await context.database
    .select({ ...messageColumns, hiddenReason: selectHiddenReason(viewerUserId) })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderUserId))
    .where(condition);
  return message && redactMessage(message);
}
