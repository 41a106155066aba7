import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { articles } from '../db/tables/articles.ts';
import { ApiError, createNotFoundError, createValidationError } from '../lib/errors.ts';
import { countTableCells, createExcerpt } from '../lib/markdown.ts';
import type { Article, CreateArticleRequest, UpdateArticleRequest } from '../schemas/articles.ts';
import type { Member } from './access.ts';
import { loadArticle } from './articles.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { assertImageUsable } from './images.ts';
import { eraseDeletedText } from './textErasure.ts';

/** Short rows are padded to the header's width, so a small body can hold a huge table. */
const MAX_TABLE_CELL_COUNT = 1000;

type ArticleRow = typeof articles.$inferSelect;

function assertTableSize(bodyMd: string): void {
  const cellCount = countTableCells(bodyMd);
  if (cellCount <= MAX_TABLE_CELL_COUNT) return;
  throw createValidationError({
    field: 'bodyMd',
    code: 'table_too_large',
    limit: MAX_TABLE_CELL_COUNT,
    message: `tables must have at most ${MAX_TABLE_CELL_COUNT} cells in all; received ${cellCount}`,
  });
}

/** Creates a draft. A repeated `id` from the same author returns the existing article. */
export async function createArticle(
  context: Context,
  caller: Member,
  { id = randomUUID(), ...content }: CreateArticleRequest,
): Promise<Article> {
  assertTableSize(content.bodyMd);
  if (content.coverImageId) {
    await assertImageUsable(context, caller, content.coverImageId, 'coverImageId');
  }

  const now = context.clock.now();
  await context.database
    .insert(articles)
    .values({
      ...content,
      id,
      companyId: caller.companyId,
      authorId: caller.userId,
      excerpt: createExcerpt(content.bodyMd),
      status: 'draft',
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing();

  const article = await loadArticle(context, caller, id);
  if (article.author?.id !== caller.userId || article.company.id !== caller.companyId) {
    throw new ApiError(409, 'id_taken', `id ${id} belongs to another author's article`);
  }
  await emitCompanyChange(context, [caller.companyId], ['articles']);
  return article;
}

/** Locks and returns an article of the caller's company, in any status. */
async function lockArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<ArticleRow> {
  const [article] = await context.database
    .select()
    .from(articles)
    .where(and(eq(articles.id, articleId), eq(articles.companyId, caller.companyId)))
    .for('no key update');
  if (!article) throw createNotFoundError('article', articleId);
  return article;
}

function assertNotDeleted(article: ArticleRow): void {
  if (article.status === 'deleted') throw createNotFoundError('article', article.id);
}

async function saveChanges(
  context: Context,
  article: ArticleRow,
  changes: Partial<ArticleRow>,
): Promise<void> {
  await context.database
    .update(articles)
    .set({ ...changes, version: article.version + 1, updatedAt: context.clock.now() })
    .where(eq(articles.id, article.id));
  await emitCompanyChange(context, [article.companyId], ['articles']);
}

export function updateArticle(
  context: Context,
  caller: Member,
  articleId: string,
  request: UpdateArticleRequest,
): Promise<Article> {
  if (request.bodyMd) assertTableSize(request.bodyMd);

  return runInTransaction(context, async (context) => {
    const article = await lockArticle(context, caller, articleId);
    assertNotDeleted(article);
    const { title, bodyMd, coverImageId } = { ...article, ...request };
    const hasNewCover = coverImageId !== article.coverImageId;

    // Checked before the version, so that the retry of a committed save is not a conflict.
    if (title === article.title && bodyMd === article.bodyMd && !hasNewCover) {
      return loadArticle(context, caller, articleId);
    }
    if (request.version !== article.version) {
      const detail = `version must be ${article.version}; received ${request.version}`;
      throw new ApiError(409, 'article_edit_conflict', detail);
    }
    if (coverImageId && hasNewCover) {
      await assertImageUsable(context, caller, coverImageId, 'coverImageId');
    }

    await saveChanges(context, article, {
      title,
      bodyMd,
      coverImageId,
      excerpt: createExcerpt(bodyMd),
    });
    return loadArticle(context, caller, articleId);
  });
}

export function publishArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<Article> {
  return runInTransaction(context, async (context) => {
    const article = await lockArticle(context, caller, articleId);
    assertNotDeleted(article);
    if (article.status === 'draft') {
      await saveChanges(context, article, {
        status: 'published',
        publishedAt: context.clock.now(),
      });
    }
    return loadArticle(context, caller, articleId);
  });
}

/** Keeps the row, so that the article's views, likes and comments stay in the statistics. */
export async function deleteArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<Article> {
  await runInTransaction(context, async (context) => {
    const article = await lockArticle(context, caller, articleId);
    if (article.status !== 'deleted') await saveChanges(context, article, { status: 'deleted' });
  });
  await eraseDeletedText(context, articleId);
  return loadArticle(context, caller, articleId);
}
