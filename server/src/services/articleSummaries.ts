import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { articles } from '../db/tables/articles.ts';
import { companySummaryColumns, selectImageUrl, userSummaryColumns } from './summaries.ts';

/** Index-only counts for the `articles` row of the enclosing query. */
export const articleCountColumns = {
  likeCount: sql<number>`(SELECT count(*)::int FROM likes WHERE article_id = articles.id)`,
  commentCount: sql<number>`(
    SELECT count(*)::int FROM comments WHERE article_id = articles.id AND NOT deleted
  )`,
};

/** For `articles` joined with its company and left-joined with its author. Never reads the body. */
export const articleSummaryColumns = {
  id: articles.id,
  title: articles.title,
  excerpt: articles.excerpt,
  coverUrl: selectImageUrl(articles.coverImageId),
  status: articles.status,
  publishedAt: articles.publishedAt,
  updatedAt: articles.updatedAt,
  company: companySummaryColumns,
  author: userSummaryColumns,
  ...articleCountColumns,
};

/** A scalar subquery, because PostgreSQL can plan EXISTS as a scan of all of the user's likes. */
export function selectIsLiked(userId: string | SQLWrapper): SQL<boolean> {
  return sql`(SELECT true FROM likes WHERE article_id = articles.id AND user_id = ${userId}) IS NOT NULL`;
}
