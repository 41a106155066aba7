import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';

/** A custom migration adds the constraint that excludes overlapping windows of one company pair. */
export const profileViews = pgTable(
  'profile_views',
  {
    id: uuid().primaryKey().defaultRandom(),
    viewedCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    viewerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    viewerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    viewedAt: instant().notNull(),
    /** 24 hours after `viewedAt`. Stored because timestamp arithmetic is not immutable. */
    windowEndsAt: instant().notNull(),
  },
  (table) => [
    index('profile_views_viewed_index').on(table.viewedCompanyId, table.viewedAt),
    index('profile_views_user_index').on(table.viewerUserId),
  ],
);
