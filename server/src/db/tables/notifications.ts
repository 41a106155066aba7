import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    index('notifications_actor_user_index').on(table.actorUserId),
  ],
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
