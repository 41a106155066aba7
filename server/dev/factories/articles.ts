import { getOnlyRow } from '../../src/db/client.ts';
import { articles, comments } from '../../src/db/tables/articles.ts';
import { createExcerpt } from '../../src/lib/markdown.ts';
import type { TestMember } from './companies.ts';
import type { FactoryContext } from './context.ts';

/** Creates an article that is, by default, published. */
export async function createArticle(
  context: FactoryContext,
  author: TestMember,
  values: Partial<typeof articles.$inferInsert> = {},
): Promise<typeof articles.$inferSelect> {
  const { bodyMd = 'Most seals fail because the pump ran dry.', status = 'published' } = values;
  const now = context.clock.now();
  return getOnlyRow(
    await context.database
      .insert(articles)
      .values({
        companyId: author.companyId,
        authorId: author.userId,
        title: 'Why pump seals fail',
        bodyMd,
        excerpt: createExcerpt(bodyMd),
        status,
        createdAt: now,
        updatedAt: now,
        publishedAt: status === 'draft' ? null : now,
        ...values,
      })
      .returning(),
  );
}

export async function createComment(
  context: FactoryContext,
  { userId, companyId }: TestMember,
  articleId: string,
  values: Partial<typeof comments.$inferInsert> = {},
): Promise<typeof comments.$inferSelect> {
  const createdAt = context.clock.now();
  return getOnlyRow(
    await context.database
      .insert(comments)
      .values({ articleId, userId, companyId, body: 'Thank you.', createdAt, ...values })
      .returning(),
  );
}
