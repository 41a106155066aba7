import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { articles, articleViews, comments, likes } from '../../src/db/tables/articles.ts';
import { createExcerpt } from '../../src/lib/markdown.ts';
import { formatUtcDay } from '../../src/lib/time.ts';
import { demoArticles, type DemoArticle } from './content/articles.ts';
import { personKeys, type PersonKey } from './content/companies.ts';
import {
  getCompanyId,
  getDemoId,
  getRandomFraction,
  getTimeDaysAgo,
  getUserId,
  type SeedContext,
} from './determinism.ts';
import { getActorColumns, seedNotifications } from './notifications.ts';

const LIKE_PROBABILITY = 0.16;

function getArticleId(slug: string): string {
  return getDemoId('article', slug);
}

/** Everyone outside the author company, except the company that Nordwell Pumps blocks. */
function listReaders(article: DemoArticle): PersonKey[] {
  return personKeys.filter(([slug]) => slug !== article.company && slug !== 'dealrush');
}

/** Peaks on the day of publication and decays to a constant. */
function getViewProbability(daysSincePublication: number): number {
  return 0.04 + 0.4 * Math.exp(-daysSincePublication / 5);
}

async function seedViews(context: SeedContext, article: DemoArticle): Promise<void> {
  const rows = range(Math.ceil(article.ageDays)).flatMap((dayIndex) =>
    listReaders(article)
      .filter(
        (reader) =>
          getRandomFraction('view', article.slug, dayIndex, ...reader) <
          getViewProbability(dayIndex),
      )
      .map((reader) => ({
        articleId: getArticleId(article.slug),
        userId: getUserId(reader),
        day: formatUtcDay(getTimeDaysAgo(context, Math.ceil(article.ageDays) - 1 - dayIndex)),
      })),
  );
  await context.database.insert(articleViews).values(rows);
}

async function seedLikes(context: SeedContext, article: DemoArticle): Promise<void> {
  const rows = listReaders(article)
    .filter((reader) => getRandomFraction('like', article.slug, ...reader) < LIKE_PROBABILITY)
    .map((reader) => ({
      articleId: getArticleId(article.slug),
      userId: getUserId(reader),
      companyId: getCompanyId(reader[0]),
      createdAt: getTimeDaysAgo(
        context,
        article.ageDays * getRandomFraction('like time', article.slug, ...reader),
      ),
    }));
  await context.database.insert(likes).values(rows);
}

async function seedComments(context: SeedContext, article: DemoArticle): Promise<void> {
  const articleId = getArticleId(article.slug);
  for (const [index, [author, body]] of (article.comments ?? []).entries()) {
    const createdAt = getTimeDaysAgo(context, article.ageDays * 0.65 ** (index + 1));
    await context.database.insert(comments).values({
      articleId,
      userId: getUserId(author),
      companyId: getCompanyId(author[0]),
      body,
      createdAt,
    });
    if (author[0] === article.company) continue;
    await seedNotifications(context, [[article.company, 0]], {
      type: 'article_commented',
      subjectId: articleId,
      ...getActorColumns(author),
      createdAt,
    });
  }
}

async function seedArticle(
  context: SeedContext,
  article: DemoArticle,
  coverImageId?: string,
): Promise<void> {
  const { slug, company, status = 'published' } = article;
  const markdown = await readFile(new URL(`content/articles/${slug}.md`, import.meta.url), 'utf8');
  const titleEndIndex = markdown.indexOf('\n');
  const bodyMd = markdown.slice(titleEndIndex).trim();
  const createdAt = getTimeDaysAgo(context, article.ageDays);

  await context.database.insert(articles).values({
    id: getArticleId(slug),
    companyId: getCompanyId(company),
    authorId: getUserId([company, 0]),
    title: markdown.slice('# '.length, titleEndIndex),
    bodyMd,
    excerpt: createExcerpt(bodyMd),
    coverImageId,
    status,
    createdAt,
    updatedAt: createdAt,
    publishedAt: status === 'draft' ? null : createdAt,
  });
  if (status === 'draft') return;
  await seedViews(context, article);
  await seedLikes(context, article);
  await seedComments(context, article);
}

export async function seedArticles(
  context: SeedContext,
  coverIds: Map<string, string>,
): Promise<void> {
  for (const article of demoArticles) {
    await seedArticle(context, article, coverIds.get(article.slug));
  }
}
