import { sql } from 'drizzle-orm';
import {
  char,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { images } from './images.ts';

export const industry = pgEnum('industry', [
  'agriculture',
  'automotive',
  'chemicals',
  'construction',
  'consulting',
  'education',
  'electronics',
  'energy',
  'finance',
  'food_and_beverage',
  'healthcare',
  'hospitality',
  'legal',
  'logistics',
  'manufacturing',
  'marketing',
  'media',
  'real_estate',
  'retail',
  'software',
  'telecommunications',
  'textiles',
  'other',
]);

export const sizeBand = pgEnum('size_band', ['1-10', '11-50', '51-200', '201-1000', '1000+']);

/** `archived`: its only member deleted their account. `suspended`: set by the operator. */
export const companyStatus = pgEnum('company_status', ['active', 'archived', 'suspended']);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    normalizedName: text().notNull(),
    industry: industry().notNull(),
    sizeBand: sizeBand().notNull(),
    country: char({ length: 2 }).notNull(),
    city: text().notNull(),
    normalizedCity: text().notNull(),
    description: text().notNull(),
    offerings: text().array().notNull(),
    needs: text().array().notNull(),
    logoImageId: uuid().references(() => images.id),
    /** The domain of an admin's verified email address, unless it is a public mail provider. */
    verifiedDomain: text(),
    status: companyStatus().notNull().default('active'),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('companies_name_trigram_index').using('gin', table.normalizedName.op('gin_trgm_ops')),
    index('companies_name_prefix_index').on(
      table.normalizedName.op('text_pattern_ops'),
      table.id,
      table.status,
    ),
    index('companies_logo_index')
      .on(table.logoImageId)
      .where(sql`logo_image_id IS NOT NULL`),
    index('companies_suspended_index')
      .on(table.id)
      .where(sql`status = 'suspended'`),
    index('companies_inactive_index')
      .on(table.id)
      .where(sql`status <> 'active'`),
    index('companies_industry_index').on(table.industry, table.id),
    index('companies_city_index').on(table.country, table.normalizedCity, table.id),
  ],
);

export const tagKind = pgEnum('tag_kind', ['offering', 'need']);

/** The index of `companies.offerings` and `companies.needs`, written by `replaceCompanyTags`. */
export const companyTags = pgTable(
  'company_tags',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    kind: tagKind().notNull(),
    normalizedTag: text().notNull(),
    label: text().notNull(),
    /** The number of tags of this kind that the company lists. */
    listLength: smallint().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.kind, table.normalizedTag] }),
    index('company_tags_tag_index').on(
      table.normalizedTag.op('text_pattern_ops'),
      table.kind,
      table.companyId,
      table.listLength,
    ),
    index('company_tags_trigram_index').using('gin', table.normalizedTag.op('gin_trgm_ops')),
  ],
);

/** The number of `company_tags` rows of each tag in use, written by `replaceCompanyTags`. */
export const tagCounts = pgTable(
  'tag_counts',
  { normalizedTag: text().primaryKey(), useCount: integer().notNull() },
  (table) => [
    index('tag_counts_trigram_index').using('gin', table.normalizedTag.op('gin_trgm_ops')),
  ],
);
