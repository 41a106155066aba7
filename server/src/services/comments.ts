import { randomUUID } from 'node:crypto';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { articles, comments } from '../db/tables/articles.ts';
import { companies } from '../db/tables/companies.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { MINUTE_MS } from '../lib/time.ts';
import type { Comment, CreateCommentRequest } from '../schemas/comments.ts';
import type { PageQuery, TimeCursor } from '../schemas/pagination.ts';
import type { Member } from './access.ts';
import { assertCanInteract, loadPublishedArticle } from './articleEngagement.ts';
import { isCommentVisible } from './articleSummaries.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { createNotifications } from './notificationCreation.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';
import { eraseDeletedText } from './textErasure.ts';

const COMMENT_RATE_LIMIT: RateLimit = { name: 'comments', maxCount: 120, windowMs: MINUTE_MS };

type CommentRow = Comment & { publisherCompanyId: string };

/** Loads the newest `rowLimit` comments that match `condition`, with no access check. */
async function loadComments(
  context: Context,
  caller: Member,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<CommentRow[]> {
  const rows = await context.database
    .select({
      id: comments.id,
      articleId: comments.articleId,
      body: comments.body,
      createdAt: comments.createdAt,
      user: userSummaryColumns,
      company: companySummaryColumns,
      publisherCompanyId: articles.companyId,
    })
    .from(comments)
    .innerJoin(articles, eq(articles.id, comments.articleId))
    .innerJoin(companies, eq(companies.id, comments.companyId))
    .leftJoin(users, eq(users.id, comments.userId))
    .where(condition)
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(rowLimit);

  return rows.map((comment) => ({
    ...comment,
    canDelete:
      comment.user?.id === caller.userId ||
      (caller.role === 'admin' && caller.companyId === comment.publisherCompanyId),
  }));
}

async function loadComment(
  context: Context,
  caller: Member,
  commentId: string,
): Promise<CommentRow> {
  const [comment] = await loadComments(context, caller, eq(comments.id, commentId), 1);
  if (!comment) throw createNotFoundError('comment', commentId);
  return comment;
}

/** Lists the comments that are visible to the caller, newest first. */
export async function listComments(
  context: Context,
  caller: Member,
  articleId: string,
  { limit, cursor }: PageQuery<TimeCursor>,
): Promise<Page<Comment>> {
  await loadPublishedArticle(context, caller, articleId);
  const condition = and(
    eq(comments.articleId, articleId),
    isCommentVisible(caller.userId),
    isBeforeCursor([comments.createdAt, comments.id], cursor),
  );
  const rows = await loadComments(context, caller, condition, limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** A repeated `id` from the same user returns the existing comment and notifies nobody. */
export async function createComment(
  context: Context,
  caller: Member,
  articleId: string,
  { id = randomUUID(), body }: CreateCommentRequest,
): Promise<Comment> {
  await context.rateLimiter.consume(COMMENT_RATE_LIMIT, caller.userId);

  return runInTransaction(context, async (context) => {
    const article = await loadPublishedArticle(context, caller, articleId);
    assertCanInteract(article);

    const { userId, companyId } = caller;
    const { rowCount } = await context.database
      .insert(comments)
      .values({ id, articleId, userId, companyId, body, createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await createNotifications(context, {
        type: 'article_commented',
        subjectId: articleId,
        companyId: article.companyId,
        recipients: 'admins',
        actor: caller,
      });
      await emitCompanyChange(context, [article.companyId], ['articles']);
    }

    const comment = await loadComment(context, caller, id);
    if (comment.user?.id !== userId || comment.articleId !== articleId) {
      throw new ApiError(409, 'id_taken', `id ${id} belongs to another comment`);
    }
    return comment;
  });
}

export async function deleteComment(
  context: Context,
  caller: Member,
  commentId: string,
): Promise<Comment> {
  const comment = await loadComment(context, caller, commentId);
  if (!comment.canDelete) {
    const detail = `comment ${commentId} can be deleted only by its author or an admin of the article's company`;
    throw new ApiError(403, 'admin_required', detail);
  }
  await context.database.update(comments).set({ deleted: true }).where(eq(comments.id, commentId));
  await eraseDeletedText(context, commentId);
  await emitCompanyChange(context, [comment.publisherCompanyId], ['articles']);
  return comment;
}
