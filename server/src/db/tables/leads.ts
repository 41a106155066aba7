import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** Set only while `companyId` is null, to keep one record per name. */
    normalizedCompanyName: text(),
    stage: leadStage().notNull(),
    ownerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    followUpOn: date(),
    /** The offset from UTC, on that date, of the user who set `followUpOn`. */
    followUpUtcOffsetMinutes: integer().notNull().default(0),
    followUpNotifiedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('leads_company_index').on(table.ownerCompanyId, table.companyId),
    uniqueIndex('leads_company_name_index').on(table.ownerCompanyId, table.normalizedCompanyName),
    index('leads_follow_up_index')
      .on(table.followUpOn)
      .where(sql`follow_up_on IS NOT NULL AND follow_up_notified_at IS NULL`),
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
  (table) => [
    index('lead_notes_lead_index').on(table.leadId, table.createdAt),
    index('lead_notes_author_index').on(table.authorUserId),
  ],
);

export const leadEventType = pgEnum('lead_event_type', ['saved', 'stage_changed']);

export const leadEvents = pgTable(
  'lead_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    leadId: uuid()
      .notNull()
      .references(() => leads.id, { onDelete: 'cascade' }),
    type: leadEventType().notNull(),
    /** The lead's stage after the event. */
    stage: leadStage().notNull(),
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('lead_events_lead_index').on(table.leadId, table.createdAt),
    index('lead_events_actor_index').on(table.actorUserId),
  ],
);
