import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { bindCursor, CURSOR_PLACEHOLDERS, isBeforeCursor } from '../db/cursors.ts';
import { notifications, unreadEmails } from '../db/tables/notifications.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { Notification } from '../schemas/notifications.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { SignedInUser } from './access.ts';
import { emitUserChange } from './changeEvents.ts';
import type { Context } from './context.ts';
import { defineNotificationLoader, isDeliverable, isUnread } from './notificationQueries.ts';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;
const RETENTION_MS = 90 * DAY_MS;

const isOwn = eq(notifications.userId, sql.placeholder('userId'));

const loadPageRows = defineNotificationLoader('in_app', [
  isOwn,
  isBeforeCursor([notifications.createdAt, notifications.id], CURSOR_PLACEHOLDERS),
]);

const getUnreadQuery = definePreparedQuery((database) =>
  database
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isOwn, isUnread, isDeliverable('in_app')))
    .limit(MAX_UNREAD_COUNT)
    .prepare('list_unread_notifications'),
);

export async function listNotifications(
  context: Context,
  caller: SignedInUser,
  { limit, cursor }: PageQuery<TimeCursor>,
): Promise<Page<Notification>> {
  const rows = await loadPageRows(context, {
    userId: caller.userId,
    ...bindCursor(cursor, 'infinity'),
    limit: limit + 1,
  });
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function countUnreadNotifications(
  context: Context,
  caller: SignedInUser,
): Promise<{ unreadCount: number }> {
  const rows = await getUnreadQuery(context.database).execute({ userId: caller.userId });
  return { unreadCount: rows.length };
}

export async function markNotificationRead(
  context: Context,
  { userId }: SignedInUser,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await context.database
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, userId)));
  if (rowCount === 0) throw createNotFoundError('notification', notificationId);
  emitUserChange(context, [userId], ['notifications']);
}

export async function markAllNotificationsRead(
  context: Context,
  { userId }: SignedInUser,
): Promise<void> {
  await context.database
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(
      and(eq(notifications.userId, userId), isNull(notifications.readAt), isDeliverable('in_app')),
    );
  emitUserChange(context, [userId], ['notifications']);
}

export async function purgeOldNotifications(context: Context): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -RETENTION_MS);
  await context.database.delete(notifications).where(lt(notifications.createdAt, cutoff));
  await context.database.delete(unreadEmails).where(lt(unreadEmails.sentAt, cutoff));
}
