import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { companies } from './companies.ts';
import { images } from './images.ts';

export const articleStatus = pgEnum('article_status', ['draft', 'published', 'deleted']);

export const articles = pgTable(
  'articles',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    bodyMd: text().notNull(),
    /** The plain-text start of `bodyMd`, so that lists never read the body. */
    excerpt: text().notNull(),
    coverImageId: uuid().references(() => images.id),
    status: articleStatus().notNull(),
    /** Incremented by each save, to detect concurrent edits. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    publishedAt: instant(),
  },
  (table) => [
    index('articles_feed_index')
      .on(table.companyId, table.publishedAt, table.id)
      .where(sql`status = 'published'`),
    index('articles_company_index').on(table.companyId, table.updatedAt, table.id),
    index('articles_author_index').on(table.authorId),
    index('articles_cover_index')
      .on(table.coverImageId)
      .where(sql`cover_image_id IS NOT NULL`),
  ],
);

export const articleViews = pgTable(
  'article_views',
  {
    articleId: uuid()
      .notNull()
      .references(() => articles.id),
    /** Has no foreign key: a view stays in the statistics after its user deletes their account. */
    userId: uuid().notNull(),
    /** A UTC day. */
    day: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.articleId, table.day, table.userId] })],
);

export const likes = pgTable(
  'likes',
  {
    articleId: uuid()
      .notNull()
      .references(() => articles.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The user's company at the time of the like. */
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.userId] }),
    index('likes_user_index').on(table.userId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    articleId: uuid()
      .notNull()
      .references(() => articles.id),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The user's company at the time of the comment. */
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    body: text().notNull(),
    deleted: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    // The last two columns keep the count of visible comments index-only.
    index('comments_article_index')
      .on(table.articleId, table.createdAt, table.id, table.companyId, table.userId)
      .where(sql`NOT deleted`),
    index('comments_user_index').on(table.userId),
  ],
);
