import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

export const conversations = pgTable(
  'conversations',
  {
    /** `<companyAId>_<companyBId>`. */
    id: text().primaryKey(),
    companyAId: uuid('company_a_id')
      .notNull()
      .references(() => companies.id),
    companyBId: uuid('company_b_id')
      .notNull()
      .references(() => companies.id),
    starterCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Whether the conversation counts towards the starter's daily limit. */
    wasUnlinkedAtStart: boolean().notNull(),
    lastSequence: integer().notNull(),
    lastMessageAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('conversations_ordered_pair', sql`company_a_id < company_b_id`),
    index('conversations_company_a_index').on(table.companyAId, table.lastMessageAt, table.id),
    index('conversations_company_b_index').on(table.companyBId, table.lastMessageAt, table.id),
    index('conversations_starter_index').on(table.starterCompanyId, table.createdAt),
  ],
);

/** `rescheduled`: answered with another time, which is a message of its own. */
export const meetingStatus = pgEnum('meeting_status', [
  'proposed',
  'accepted',
  'declined',
  'rescheduled',
  'cancelled',
]);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id),
    /** Gapless within the conversation, from 1. */
    sequence: integer().notNull(),
    clientId: uuid().notNull(),
    senderUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    senderCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    recipientUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    meetingAt: instant(),
    meetingPlace: text(),
    meetingTimeZone: text(),
    meetingStatus: meetingStatus(),
    /** Set when the operator removes the content. */
    removedAt: instant(),
    sentAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_sequence_index').on(table.conversationId, table.sequence),
    uniqueIndex('messages_client_id_index').on(table.senderUserId, table.clientId),
    index('messages_recipient_index')
      .on(table.recipientUserId)
      .where(sql`recipient_user_id IS NOT NULL`),
    index('messages_meeting_index')
      .on(table.conversationId, table.meetingAt)
      .where(sql`meeting_at IS NOT NULL`),
  ],
);

export const conversationReads = pgTable(
  'conversation_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    conversationId: text()
      .notNull()
      .references(() => conversations.id),
    lastReadSequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.conversationId] })],
);
