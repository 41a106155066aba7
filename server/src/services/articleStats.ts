import {
  and,
  asc,
  count,
  desc,
  eq,
  gt,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { range } from 'es-toolkit';
import { getOnlyRow } from '../db/client.ts';
import { isAfterCursor, isBeforeCursor } from '../db/cursors.ts';
import { articles, articleViews } from '../db/tables/articles.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import { addMilliseconds, DAY_MS, formatUtcDay } from '../lib/time.ts';
import type { ArticleStatsPage, ArticleStatsQuery, DailyViews } from '../schemas/statistics.ts';
import type { Member } from './access.ts';
import { likeCount } from './articleSummaries.ts';
import type { Context } from './context.ts';

const countColumns = {
  viewCount: sql<number>`(SELECT count(*)::int FROM article_views WHERE article_id = articles.id)`,
  likeCount,
  // Counts for the company, so no reader's blocks apply.
  commentCount: sql<number>`(SELECT count(*)::int FROM comments WHERE article_id = articles.id AND NOT deleted)`,
};

/** Each key is an integer, so that one cursor format serves every sort. */
const sortKeys = {
  publishedAt: sql`(extract(epoch FROM ${articles.publishedAt}) * 1000)`,
  ...countColumns,
};

function selectSum(value: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${value}), 0)`.mapWith(Number);
}

/** Covers every article that the caller's company has ever published, including deleted ones. */
export async function listArticleStats(
  context: Context,
  caller: Member,
  { sort, order, limit, cursor }: ArticleStatsQuery,
): Promise<ArticleStatsPage> {
  const wasPublished = and(
    eq(articles.companyId, caller.companyId),
    isNotNull(articles.publishedAt),
  );
  const sortKey = sql`${sortKeys[sort]}::bigint`.mapWith(Number);
  const [sortBy, isPastCursor] = order === 'asc' ? [asc, isAfterCursor] : [desc, isBeforeCursor];
  const { id, title, status, publishedAt } = articles;

  const rows = await context.database
    .select({ article: { id, title, status, publishedAt }, ...countColumns, sortKey })
    .from(articles)
    .where(and(wasPublished, isPastCursor([sortKey, id], cursor)))
    .orderBy(sortBy(sortKey), sortBy(id))
    .limit(limit + 1);
  const totals = await context.database
    .select({
      articleCount: count(),
      viewCount: selectSum(countColumns.viewCount),
      likeCount: selectSum(countColumns.likeCount),
      commentCount: selectSum(countColumns.commentCount),
    })
    .from(articles)
    .where(wasPublished);

  return {
    ...createPage(rows, limit, (row) => [row.sortKey, row.article.id]),
    totals: getOnlyRow(totals),
  };
}

/** Returns one item for each of the last `dayCount` UTC days, oldest first and ending today. */
export async function listDailyViews(
  context: Context,
  caller: Member,
  dayCount: number,
): Promise<Page<DailyViews>> {
  const now = context.clock.now();
  const formatDay = (dayOffset: number): string =>
    formatUtcDay(addMilliseconds(now, dayOffset * DAY_MS));

  const rows = await context.database
    .select({ day: articleViews.day, viewCount: count() })
    .from(articleViews)
    .innerJoin(articles, eq(articles.id, articleViews.articleId))
    .where(
      and(eq(articles.companyId, caller.companyId), gt(articleViews.day, formatDay(-dayCount))),
    )
    .groupBy(articleViews.day);

  const viewCountsByDay = new Map(rows.map(({ day, viewCount }) => [day, viewCount]));
  const items = range(1 - dayCount, 1)
    .map(formatDay)
    .map((day) => ({ day, viewCount: viewCountsByDay.get(day) ?? 0 }));
  return { items, nextCursor: null };
}
