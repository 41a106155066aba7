import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

export const linkStatus = pgEnum('link_status', [
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'unlinked',
]);

export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    targetCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    requestedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    note: text().notNull().default(''),
    status: linkStatus().notNull(),
    introducerCompanyId: uuid().references(() => companies.id),
    introducerNote: text(),
    createdAt: instant().notNull(),
    /** When the request was accepted, declined or cancelled. */
    decidedAt: instant(),
    unlinkedAt: instant(),
  },
  (table) => [
    check('links_distinct_companies', sql`requester_company_id <> target_company_id`),
    uniqueIndex('links_open_pair_index')
      .on(
        sql`least(requester_company_id, target_company_id)`,
        sql`greatest(requester_company_id, target_company_id)`,
      )
      .where(sql`status IN ('pending', 'accepted')`),
    index('links_requester_index').on(
      table.requesterCompanyId,
      table.status,
      table.targetCompanyId,
    ),
    index('links_target_index').on(table.targetCompanyId, table.status, table.requesterCompanyId),
    index('links_requested_by_index').on(table.requestedBy),
  ],
);

/** Each accepted link twice, once from each company's side. */
export const connections = pgView('connections', {
  companyId: uuid('company_id').notNull(),
  connectedCompanyId: uuid('connected_company_id').notNull(),
  linkId: uuid('link_id').notNull(),
}).as(sql`
  SELECT requester_company_id AS company_id, target_company_id AS connected_company_id, id AS link_id
  FROM links WHERE status = 'accepted'
  UNION ALL
  SELECT target_company_id, requester_company_id, id FROM links WHERE status = 'accepted'
`);

export const introductionStatus = pgEnum('introduction_status', [
  'pending',
  'accepted',
  'declined',
  'cancelled',
]);

export const introductions = pgTable(
  'introductions',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    introducerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    targetCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    requestedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    note: text().notNull(),
    status: introductionStatus().notNull(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    uniqueIndex('introductions_pending_index')
      .on(table.requesterCompanyId, table.introducerCompanyId, table.targetCompanyId)
      .where(sql`status = 'pending'`),
    index('introductions_requester_index').on(table.requesterCompanyId, table.createdAt),
    index('introductions_introducer_index').on(table.introducerCompanyId, table.createdAt),
  ],
);

export const suggestionDismissals = pgTable(
  'suggestion_dismissals',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    dismissedCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    dismissedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.dismissedCompanyId] })],
);
