import { and, eq, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { articles, comments } from '../db/tables/articles.ts';
import type { Context } from './context.ts';

function hasNoOpenReport(subjectId: SQLWrapper): SQL {
  return sql`NOT EXISTS (SELECT FROM reports WHERE subject_id = ${subjectId} AND resolved_at IS NULL)`;
}

/** The statistics show the title of an article that was published. */
async function eraseArticleText({ database }: Context, articleId: string): Promise<void> {
  await database
    .update(articles)
    .set({
      title: sql`CASE WHEN ${articles.publishedAt} IS NULL THEN '' ELSE ${articles.title} END`,
      bodyMd: '',
      excerpt: '',
      coverImageId: null,
    })
    .where(
      and(eq(articles.id, articleId), eq(articles.status, 'deleted'), hasNoOpenReport(articles.id)),
    );
}

/** The comments of a deleted article keep `deleted` false, so that the statistics count them. */
async function eraseCommentText({ database }: Context, articleOrCommentId: string): Promise<void> {
  const isArticleDeleted = sql`(SELECT status = 'deleted' FROM articles WHERE articles.id = ${comments.articleId})`;
  await database
    .update(comments)
    .set({ body: '' })
    .where(
      and(
        or(
          eq(comments.id, articleOrCommentId),
          and(eq(comments.articleId, articleOrCommentId), not(comments.deleted)),
        ),
        or(eq(comments.deleted, true), isArticleDeleted),
        hasNoOpenReport(comments.id),
      ),
    );
}

/**
 * Erases the text of a deleted comment, or of a deleted article and its comments, except where an
 * open report needs it. Call it after committing a deletion and after committing the resolution of
 * a report: when the two are concurrent, the later call then sees both.
 */
export async function eraseDeletedText(
  context: Context,
  articleOrCommentId: string,
): Promise<void> {
  await eraseArticleText(context, articleOrCommentId);
  await eraseCommentText(context, articleOrCommentId);
}
