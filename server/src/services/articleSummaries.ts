import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { articles } from '../db/tables/articles.ts';
import { isCompanyUnsuspended, isUserUnblocked } from './reachability.ts';
import { companySummaryColumns, selectImageUrl, userSummaryColumns } from './summaries.ts';

/** An index-only count for the `articles` row of the enclosing query. */
export const likeCount = sql<number>`(SELECT count(*)::int FROM likes WHERE article_id = articles.id)`;

/** True for the `comments` rows that are not deleted, of a suspended company or of a blocked person. */
export function isCommentVisible(readerUserId: string | SQLWrapper): SQL {
  return sql`(NOT comments.deleted
    AND ${isCompanyUnsuspended(sql`comments.company_id`)}
    AND ${isUserUnblocked(readerUserId, sql`comments.user_id`)})`;
}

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
  likeCount,
};

/** A scalar subquery, because PostgreSQL can plan EXISTS as a scan of all of the user's likes. */
function selectIsLiked(userId: string | SQLWrapper): SQL<boolean> {
  return sql`(SELECT true FROM likes WHERE article_id = articles.id AND user_id = ${userId}) IS NOT NULL`;
}

/** The columns of an article summary that depend on its reader. */
export function selectReaderColumns(readerUserId: string | SQLWrapper): {
  isLiked: SQL<boolean>;
  commentCount: SQL<number>;
} {
  return {
    isLiked: selectIsLiked(readerUserId),
    commentCount: sql`(
      SELECT count(*)::int FROM comments WHERE article_id = articles.id AND ${isCommentVisible(readerUserId)}
    )`,
  };
}
