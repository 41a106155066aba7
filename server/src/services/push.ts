import { and, eq, inArray, isNull, ne, not, sql } from 'drizzle-orm';
import { sessions, users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { messages } from '../db/tables/messages.ts';
import { notifications, pushTokens } from '../db/tables/notifications.ts';
import type { RegisterPushTokenRequest } from '../schemas/notifications.ts';
import type { SignedInUser } from './access.ts';
import { runInTransaction, type Context } from './context.ts';
import { isChannelEnabled } from './notificationPreferences.ts';
import { isUnread, defineNotificationLoader, PREVIEW_LENGTH } from './notificationQueries.ts';
import { isCompanyReachable, isUserUnblocked } from './reachability.ts';
import { isSessionExpired } from './sessions.ts';

interface Push {
  userId: string;
  title: string;
  body: string;
  data: { path: string; notificationId?: string };
}

const loadUnreadNotifications = defineNotificationLoader('push', [
  sql`${notifications.id} = ANY(${sql.placeholder('notificationIds')})`,
  isUnread,
]);

/** A session has one token. A token that another session registered moves to the caller's. */
export async function registerPushToken(
  context: Context,
  { sessionId }: SignedInUser,
  { token, platform }: RegisterPushTokenRequest,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    await context.database
      .delete(pushTokens)
      .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
    await context.database
      .insert(pushTokens)
      .values({ token, sessionId, platform })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId, platform } });
  });
}

async function sendPushes(context: Context, pushes: Push[]): Promise<void> {
  const userIds = pushes.map(({ userId }) => userId);
  const devices = await context.database
    .select({ token: pushTokens.token, userId: sessions.userId })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(and(inArray(sessions.userId, userIds), not(isSessionExpired(context.clock.now()))));

  for (const { userId, title, body, data } of pushes) {
    for (const { token } of devices.filter((device) => device.userId === userId)) {
      // A failure does not fail the job: its retry would repeat the push on every other device.
      await context.pushSender
        ?.send(token, title, body, data)
        .catch((error: unknown) => context.logger.warn({ err: error, userId }, 'push failed'));
    }
  }
}

export async function pushNotifications(
  context: Context,
  notificationIds: string[],
): Promise<void> {
  const rows = await loadUnreadNotifications(context, {
    notificationIds,
    limit: notificationIds.length,
  });
  await sendPushes(
    context,
    rows.map(({ id, userId, title, body, path }) => ({
      userId,
      title,
      body,
      data: { path, notificationId: id },
    })),
  );
}

/** Pushes a plain message to the members of `companyId`. Any other message has a notification. */
export async function pushMessage(
  context: Context,
  messageId: string,
  companyId: string,
): Promise<void> {
  const rows = await context.database
    .select({
      userId: memberships.userId,
      title: companies.name,
      body: sql<string>`${users.displayName} || ': ' || left(${messages.text}, ${PREVIEW_LENGTH})`,
      conversationId: messages.conversationId,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderUserId))
    .innerJoin(companies, eq(companies.id, messages.senderCompanyId))
    .innerJoin(
      memberships,
      and(eq(memberships.companyId, companyId), eq(memberships.status, 'active')),
    )
    .where(
      and(
        eq(messages.id, messageId),
        isNull(messages.recipientUserId),
        isNull(messages.meetingAt),
        isNull(messages.removedAt),
        isCompanyReachable(companyId),
        isUserUnblocked(memberships.userId, messages.senderUserId),
        isChannelEnabled(memberships.userId, 'messages', 'push'),
      ),
    );
  await sendPushes(
    context,
    rows.map(({ conversationId, ...push }) => ({
      ...push,
      data: { path: `/messages/${conversationId}` },
    })),
  );
}
