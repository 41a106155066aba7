import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

export const membershipRole = pgEnum('membership_role', ['admin', 'member']);
export const membershipStatus = pgEnum('membership_status', ['pending', 'active', 'removed']);
export const membershipEndReason = pgEnum('membership_end_reason', [
  'rejected',
  'withdrawn',
  'left',
  'removed',
]);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull(),
    isDecisionMaker: boolean().notNull().default(false),
    endReason: membershipEndReason(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('memberships_current_user_index')
      .on(table.userId)
      .where(sql`status <> 'removed'`),
    index('memberships_user_index').on(table.userId, table.createdAt),
    index('memberships_company_index').on(table.companyId, table.status),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    senderMembershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    /** Null until the job that sends the email generates the token. */
    tokenHash: text().unique('invitations_token_hash_unique'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [uniqueIndex('invitations_company_email_index').on(table.companyId, table.email)],
);
