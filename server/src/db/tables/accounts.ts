import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-cased. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  title: text().notNull().default(''),
  emailVerifiedAt: instant(),
  suspendedAt: instant(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    /** The latest first. A delayed request with one of these ids does not recreate its ping. */
    deletedPingIds: uuid().array().notNull().default([]),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const accountTokenPurpose = pgEnum('account_token_purpose', [
  'email_verification',
  'password_reset',
]);

/** Single-use tokens that are sent by email. */
export const accountTokens = pgTable(
  'account_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: accountTokenPurpose().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('account_tokens_user_index').on(table.userId)],
);
