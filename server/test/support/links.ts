import { createCompany, createLink } from '../../dev/factories.ts';
import { articles, comments } from '../../src/db/tables/articles.ts';

export function createCompanies(context, companyCount) {
  return Promise.all(Array.from({ length: companyCount }, () => createCompany(context)));
}

/** Creates a requester and a target that are both linked with an introducer. */
export async function createIntroductionParties(context) {
  const [requester, introducer, target] = await createCompanies(context, 3);
  await createLink(context, requester.id, introducer.id);
  await createLink(context, introducer.id, target.id);
  return { requester, introducer, target };
}

export async function listNotificationTypes(pool, user) {
  const { rows } = await pool.query('SELECT type FROM notifications WHERE user_id = $1', [
    user.userId,
  ]);
  return rows.map(({ type }) => type);
}

export async function listLinkStatuses(pool) {
  const { rows } = await pool.query('SELECT status FROM links ORDER BY created_at');
  return rows.map(({ status }) => status);
}

/** Publishes an article of `company` with one comment by `commenter`. */
export async function createCommentedArticle(context, company, commenter, articleValues = {}) {
  const now = context.clock.now();
  const [article] = await context.database
    .insert(articles)
    .values({
      companyId: company.id,
      authorId: company.admin.userId,
      title: 'A year of solar power',
      bodyMd: 'What worked.',
      excerpt: 'What worked.',
      status: 'published',
      createdAt: now,
      updatedAt: now,
      publishedAt: now,
      ...articleValues,
    })
    .returning();
  const { userId, companyId } = commenter;
  const [comment] = await context.database
    .insert(comments)
    .values({ articleId: article.id, userId, companyId, body: 'Buy followers', createdAt: now })
    .returning();
  return { article, comment };
}
