import { date, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

export const leadStage = pgEnum('lead_stage', ['new', 'contacted', 'meeting', 'won', 'lost']);

export const leads = pgTable(
  'leads',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The company that keeps the record. No other company can read it. */
    ownerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null for a company that is not on Firmkin. */
    companyId: uuid().references(() => companies.id),
    companyName: text().notNull(),
    stage: leadStage().notNull(),
    ownerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    followUpOn: date(),
    followUpNotifiedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('leads_company_index').on(table.ownerCompanyId, table.companyId),
    index('leads_stage_index').on(table.ownerCompanyId, table.stage, table.updatedAt, table.id),
    index('leads_owner_user_index').on(table.ownerUserId),
  ],
);

export const leadNotes = pgTable(
  'lead_notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    leadId: uuid()
      .notNull()
      .references(() => leads.id, { onDelete: 'cascade' }),
    authorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('lead_notes_lead_index').on(table.leadId, table.createdAt)],
);
