import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

export const companyBlocks = pgTable(
  'company_blocks',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    blockedCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.blockedCompanyId] }),
    index('company_blocks_blocked_index').on(table.blockedCompanyId),
  ],
);

export const userBlocks = pgTable(
  'user_blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index('user_blocks_blocked_index').on(table.blockedUserId),
  ],
);

export const reportSubjectType = pgEnum('report_subject_type', [
  'company',
  'user',
  'article',
  'comment',
  'message',
]);
export const reportReason = pgEnum('report_reason', [
  'spam',
  'impersonation',
  'harassment',
  'illegal_content',
  'other',
]);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    subjectType: reportSubjectType().notNull(),
    subjectId: uuid().notNull(),
    reason: reportReason().notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.reporterUserId, table.subjectId)
      .where(sql`resolved_at IS NULL`),
    index('reports_open_subject_index')
      .on(table.subjectId)
      .where(sql`resolved_at IS NULL`),
  ],
);
