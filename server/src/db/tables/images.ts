import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns.ts';
import { users } from './accounts.ts';

export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey().defaultRandom(),
    uploaderUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('images_uploader_index').on(table.uploaderUserId)],
);

/** One WebP encoding of an image for each served width. */
export const imageVariants = pgTable(
  'image_variants',
  {
    imageId: uuid()
      .notNull()
      .references(() => images.id, { onDelete: 'cascade' }),
    width: integer().notNull(),
    content: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.imageId, table.width] })],
);
