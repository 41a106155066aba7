import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../db/client.ts';
import { bindCursor, CURSOR_PLACEHOLDERS, isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { articles } from '../db/tables/articles.ts';
import { companies } from '../db/tables/companies.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { ArticleSummary } from '../schemas/articles.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { Member } from './access.ts';
import { articleSummaryColumns, selectReaderColumns } from './articleSummaries.ts';
import type { Context } from './context.ts';
import { isCompanyUnsuspended } from './reachability.ts';

type PageLoader = (
  context: Context,
  parameters: { companyId: string; userId: string },
  pageQuery: PageQuery<TimeCursor>,
) => Promise<Page<ArticleSummary>>;

const companyIdParameter = sql`${sql.placeholder('companyId')}::uuid`;

/**
 * Prepares a page of the articles of the companies whose ids `companyIds` selects. It merges the
 * newest index entries of each company, and reads article rows only for the page.
 */
function definePageLoader(statementName: string, companyIds: SQL): PageLoader {
  const rowLimit = sql.placeholder('rowLimit');
  const pageIds = sql`
    SELECT newest.id
    FROM (${companyIds}) AS sources (id)
    CROSS JOIN LATERAL (
      SELECT id, published_at FROM articles
      WHERE company_id = sources.id AND status = 'published'
        AND ${isBeforeCursor([sql`published_at`, sql`id`], CURSOR_PLACEHOLDERS)}
      ORDER BY published_at DESC, id DESC LIMIT ${rowLimit}
    ) AS newest
    WHERE ${isCompanyUnsuspended(sql`sources.id`)}
    ORDER BY newest.published_at DESC, newest.id DESC LIMIT ${rowLimit}`;

  const getQuery = definePreparedQuery((database) =>
    database
      .select({ ...articleSummaryColumns, ...selectReaderColumns(sql.placeholder('userId')) })
      .from(articles)
      .innerJoin(companies, eq(companies.id, articles.companyId))
      .leftJoin(users, eq(users.id, articles.authorId))
      .where(sql`${articles.id} = ANY(ARRAY(${pageIds}))`)
      .orderBy(desc(articles.publishedAt), desc(articles.id))
      .prepare(statementName),
  );

  return async (context, parameters, { limit, cursor }) => {
    const rows = await getQuery(context.database).execute({
      ...parameters,
      ...bindCursor(cursor, 'infinity'),
      rowLimit: limit + 1,
    });
    return createPage(rows, limit, (row) => [row.publishedAt ?? row.updatedAt, row.id]);
  };
}

const loadFeedPage = definePageLoader(
  'list_feed',
  sql`SELECT connected_company_id FROM connections WHERE company_id = ${companyIdParameter}
    UNION ALL SELECT ${companyIdParameter}`,
);
const loadCompanyPage = definePageLoader(
  'list_company_articles',
  sql`SELECT ${companyIdParameter}`,
);

/** Lists the published articles of the caller's company and its connections, newest first. */
export function listFeed(
  context: Context,
  { companyId, userId }: Member,
  pageQuery: PageQuery<TimeCursor>,
): Promise<Page<ArticleSummary>> {
  return loadFeedPage(context, { companyId, userId }, pageQuery);
}

export function listCompanyArticles(
  context: Context,
  { userId }: Member,
  companyId: string,
  pageQuery: PageQuery<TimeCursor>,
): Promise<Page<ArticleSummary>> {
  return loadCompanyPage(context, { companyId, userId }, pageQuery);
}
