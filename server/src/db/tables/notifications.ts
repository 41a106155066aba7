import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { sessions, users } from './accounts.ts';
import { companies } from './companies.ts';

/** The comment above each group names what `subjectId` holds. */
export const notificationType = pgEnum('notification_type', [
  // Link id
  'link_requested',
  'link_accepted',
  // Introduction id
  'introduction_requested',
  'introduction_accepted',
  'introduction_declined',
  // Membership id
  'join_requested',
  'join_approved',
  'join_rejected',
  'leads_unassigned',
  // Message id
  'message_addressed',
  'meeting_proposed',
  'meeting_accepted',
  'meeting_declined',
  'meeting_cancelled',
  // Article id
  'article_commented',
  // Lead id
  'lead_follow_up_due',
]);

export type NotificationType = (typeof notificationType.enumValues)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The company on whose behalf the user receives the notification. */
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    type: notificationType().notNull(),
    subjectId: uuid().notNull(),
    actorCompanyId: uuid().references(() => companies.id),
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.createdAt)
      .where(sql`read_at IS NULL`),
    index('notifications_actor_user_index').on(table.actorUserId),
  ],
);

export const notificationCategory = pgEnum('notification_category', [
  'messages',
  'meetings',
  'links',
  'team',
  'comments',
  'leads',
]);
export type NotificationCategory = (typeof notificationCategory.enumValues)[number];

export const notificationChannel = pgEnum('notification_channel', ['in_app', 'push', 'email']);
export type NotificationChannel = (typeof notificationChannel.enumValues)[number];

/** Every channel of a category is enabled unless it has a row here. */
export const notificationOptOuts = pgTable(
  'notification_opt_outs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    category: notificationCategory().notNull(),
    channel: notificationChannel().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.category, table.channel] })],
);

/** One row for each email about unread items. The latest one starts the hourly limit. */
export const unreadEmails = pgTable(
  'unread_emails',
  {
    unsubscribeTokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sentAt: instant().notNull(),
    /** False until the SMTP server accepts the email; it stays false if the process crashes first. */
    isAccepted: boolean().notNull().default(false),
  },
  (table) => [index('unread_emails_user_index').on(table.userId, table.sentAt)],
);

export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

/** A token belongs to a session, so revoking the session deletes it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: pushPlatform().notNull(),
  },
  (table) => [index('push_tokens_session_index').on(table.sessionId)],
);
