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

/**
 * Locks an article of the caller's company and applies the changes that `getChanges` returns for
 * it. Null means that the article is already in the requested state.
 */
function changeArticle(
  context: Context,
  caller: Member,
  articleId: string,
  getChanges: (
    article: ArticleRow,
    context: Context,
  ) => Promise<Partial<ArticleRow> | null> | Partial<ArticleRow> | null,
): Promise<Article> {
  return runInTransaction(context, async (context) => {
    const [article] = await context.database
      .select()
      .from(articles)
      .where(and(eq(articles.id, articleId), eq(articles.companyId, caller.companyId)))
      .for('no key update');
    if (!article) throw createNotFoundError('article', articleId);

    const changes = await getChanges(article, context);
    if (changes) {
      await context.database
        .update(articles)
        .set({ ...changes, version: article.version + 1, updatedAt: context.clock.now() })
        .where(eq(articles.id, articleId));
      await emitCompanyChange(context, [caller.companyId], ['articles']);
    }
    return loadArticle(context, caller, articleId);
  });
}

function assertNotDeleted(article: ArticleRow): void {
  if (article.status === 'deleted') throw createNotFoundError('article', article.id);
}

export function updateArticle(
  context: Context,
  caller: Member,
  articleId: string,
  request: UpdateArticleRequest,
): Promise<Article> {
  if (request.bodyMd) assertTableSize(request.bodyMd);

  return changeArticle(context, caller, articleId, async (article, context) => {
    assertNotDeleted(article);
    const { title, bodyMd, coverImageId, version } = { ...article, ...request };
    const hasNewCover = coverImageId !== article.coverImageId;
    // Checked before the version, so that the retry of a committed save is not a conflict.
    if (title === article.title && bodyMd === article.bodyMd && !hasNewCover) return null;

    if (version !== article.version) {
      const detail = `version must be ${article.version}; received ${version}`;
      throw new ApiError(409, 'article_edit_conflict', detail);
    }
    if (coverImageId && hasNewCover) {
      await assertImageUsable(context, caller, coverImageId, 'coverImageId');
    }
    return { title, bodyMd, coverImageId, excerpt: createExcerpt(bodyMd) };
  });
}

export function publishArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<Article> {
  return changeArticle(context, caller, articleId, (article) => {
    assertNotDeleted(article);
    if (article.status === 'published') return null;
    return { status: 'published', publishedAt: context.clock.now() };
  });
}

/** Keeps the row, so that the article's views, likes and comments stay in the statistics. */
export function deleteArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<Article> {
  return changeArticle(context, caller, articleId, (article) =>
    article.status === 'deleted' ? null : { status: 'deleted' },
  );
}
