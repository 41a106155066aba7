import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

/** The last position of each visible user, snapped to the 100 m grid. A hidden user has no row. */
export const presencePings = pgTable(
  'presence_pings',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('presence_pings_position_index').on(table.lat, table.lng),
    index('presence_pings_company_index').on(table.companyId),
  ],
);
