import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { isBeforeCursor } from '../db/cursors.ts';
import { users } from '../db/tables/accounts.ts';
import { articles } from '../db/tables/articles.ts';
import { companies } from '../db/tables/companies.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { createPage, type Page } from '../lib/pagination.ts';
import type { Article, ArticleSummary, OwnArticlesQuery } from '../schemas/articles.ts';
import type { Member } from './access.ts';
import { articleSummaryColumns, selectReaderColumns } from './articleSummaries.ts';
import type { Context } from './context.ts';
import { isCompanyUnblocked } from './reachability.ts';

/** Loads an article of any status and company, with no access check. */
export async function loadArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<Article> {
  const isUnblocked = isCompanyUnblocked(caller.companyId, articles.companyId);
  const [article] = await context.database
    .select({
      ...articleSummaryColumns,
      ...selectReaderColumns(caller.userId),
      bodyMd: articles.bodyMd,
      coverImageId: articles.coverImageId,
      version: articles.version,
      canInteract: sql<boolean>`${articles.status} = 'published' AND ${isUnblocked}`,
    })
    .from(articles)
    .innerJoin(companies, eq(companies.id, articles.companyId))
    .leftJoin(users, eq(users.id, articles.authorId))
    .where(eq(articles.id, articleId));
  if (!article) throw createNotFoundError('article', articleId);
  return article;
}

/** Every member can read a published article. Only its company's admins can read a draft. */
export async function getArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<Article> {
  const article = await loadArticle(context, caller, articleId);
  const isPublic = article.status === 'published' && article.company.status !== 'suspended';
  const isOwnDraft =
    article.status === 'draft' &&
    article.company.id === caller.companyId &&
    caller.role === 'admin';
  if (!isPublic && !isOwnDraft) throw createNotFoundError('article', articleId);
  return article;
}

/** Lists the drafts and published articles of the caller's company, last saved first. */
export async function listOwnArticles(
  context: Context,
  caller: Member,
  { status, limit, cursor }: OwnArticlesQuery,
): Promise<Page<ArticleSummary>> {
  const rows = await context.database
    .select({ ...articleSummaryColumns, ...selectReaderColumns(caller.userId) })
    .from(articles)
    .innerJoin(companies, eq(companies.id, articles.companyId))
    .leftJoin(users, eq(users.id, articles.authorId))
    .where(
      and(
        eq(articles.companyId, caller.companyId),
        status ? eq(articles.status, status) : ne(articles.status, 'deleted'),
        isBeforeCursor([articles.updatedAt, articles.id], cursor),
      ),
    )
    .orderBy(desc(articles.updatedAt), desc(articles.id))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.updatedAt, row.id]);
}
