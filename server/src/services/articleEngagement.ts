import { and, eq, ne } from 'drizzle-orm';
import { articles, articleViews, likes } from '../db/tables/articles.ts';
import { companies } from '../db/tables/companies.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { formatUtcDay } from '../lib/time.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { createCompanyUnavailableError, isCompanyUnblocked } from './reachability.ts';

interface PublishedArticle {
  companyId: string;
  isUnblocked: boolean;
}

/** Throws a 404 unless the article is published and its company is not suspended. */
export async function loadPublishedArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<PublishedArticle> {
  const [article] = await context.database
    .select({
      companyId: articles.companyId,
      isUnblocked: isCompanyUnblocked(caller.companyId, articles.companyId),
    })
    .from(articles)
    .innerJoin(companies, eq(companies.id, articles.companyId))
    .where(
      and(
        eq(articles.id, articleId),
        eq(articles.status, 'published'),
        ne(companies.status, 'suspended'),
      ),
    );
  if (!article) throw createNotFoundError('article', articleId);
  return article;
}

export function assertCanInteract({ companyId, isUnblocked }: PublishedArticle): void {
  if (!isUnblocked) throw createCompanyUnavailableError(companyId);
}

/** Counts one view per user and UTC day, and none by the members of the article's own company. */
export async function recordArticleView(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<void> {
  const article = await loadPublishedArticle(context, caller, articleId);
  if (article.companyId === caller.companyId) return;
  await context.database
    .insert(articleViews)
    .values({ articleId, userId: caller.userId, day: formatUtcDay(context.clock.now()) })
    .onConflictDoNothing();
}

export async function likeArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<void> {
  assertCanInteract(await loadPublishedArticle(context, caller, articleId));
  const { userId, companyId } = caller;
  await context.database
    .insert(likes)
    .values({ articleId, userId, companyId, createdAt: context.clock.now() })
    .onConflictDoNothing();
}

export async function unlikeArticle(
  context: Context,
  caller: Member,
  articleId: string,
): Promise<void> {
  await loadPublishedArticle(context, caller, articleId);
  await context.database
    .delete(likes)
    .where(and(eq(likes.articleId, articleId), eq(likes.userId, caller.userId)));
}
