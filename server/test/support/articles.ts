import { createArticle, createComment } from '../../dev/factories.ts';

/** Publishes an article of `company` with one comment by `commenter`. */
export async function createCommentedArticle(context, company, commenter, articleValues = {}) {
  const article = await createArticle(context, company.admin, articleValues);
  return { article, comment: await createComment(context, commenter, article.id) };
}
