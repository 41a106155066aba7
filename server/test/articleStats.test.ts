import { describe, expect, test } from 'vitest';
import { createArticle, createComment, createCompany, createMember } from '../dev/factories.ts';
import { DAY_MS, MINUTE_MS } from '../src/lib/time.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

const createAdmin = async () => (await createCompany(context)).admin;
const viewArticle = (user, { id }) => createClient(user).post(`/articles/${id}/views`).expect(204);
const getStats = async (user, query = {}) =>
  (await createClient(user).get('/article-stats').query(query).expect(200)).body;

function advanceToNextUtcDay(offsetMs) {
  clock.advance(2 * DAY_MS - (clock.now().getTime() % DAY_MS) + offsetMs);
}

describe('article views', () => {
  test('count once per user and UTC day', async () => {
    const [author, reader] = [await createAdmin(), await createAdmin()];
    const article = await createArticle(context, author);
    advanceToNextUtcDay(-5 * MINUTE_MS);
    await viewArticle(reader, article);
    await viewArticle(reader, article);
    clock.advance(10 * MINUTE_MS);
    await viewArticle(reader, article);

    expect((await getStats(author)).totals.viewCount).toBe(2);
  });

  test("are not counted for the article's own company", async () => {
    const author = await createAdmin();
    const article = await createArticle(context, author);

    await viewArticle(await createMember(context, author.companyId), article);

    expect((await getStats(author)).totals.viewCount).toBe(0);
  });

  test('are listed for each day of the period, with zero for a day without views', async () => {
    const [author, reader] = [await createAdmin(), await createAdmin()];
    const article = await createArticle(context, author);
    advanceToNextUtcDay(MINUTE_MS);
    for (const dayCount of [1, 6, 0]) {
      await viewArticle(reader, article);
      clock.advance(dayCount * DAY_MS);
    }

    const { body } = await createClient(author).get('/article-stats/daily-views?days=7');

    expect(body.items.map(({ viewCount }) => viewCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });
});

describe('article statistics', () => {
  test('keep a deleted article with its counts', async () => {
    const [author, reader] = [await createAdmin(), await createAdmin()];
    const article = await createArticle(context, author);
    await viewArticle(reader, article);
    await createClient(reader).put(`/articles/${article.id}/like`);
    await createComment(context, reader, article.id);
    await createClient(author).delete(`/articles/${article.id}`);

    expect((await getStats(author)).items).toMatchObject([
      { article: { status: 'deleted' }, viewCount: 1, likeCount: 1, commentCount: 1 },
    ]);
  });

  test("omit drafts and other companies' articles", async () => {
    const author = await createAdmin();
    await createArticle(context, author, { status: 'draft' });
    await createArticle(context, await createAdmin());

    expect(await getStats(author)).toMatchObject({ items: [], totals: { articleCount: 0 } });
  });

  test('have totals over all pages', async () => {
    const [author, reader] = [await createAdmin(), await createAdmin()];
    await viewArticle(reader, await createArticle(context, author));
    await viewArticle(reader, await createArticle(context, author));

    const { totals } = await getStats(author, { limit: 1 });

    expect(totals).toEqual({ articleCount: 2, viewCount: 2, likeCount: 0, commentCount: 0 });
  });

  test.each([
    ['publishedAt', 'desc', ['March', 'February', 'January']],
    ['commentCount', 'desc', ['February', 'January', 'March']],
    ['commentCount', 'asc', ['March', 'January', 'February']],
  ])('sort by %s %s across pages', async (sort, order, expectedTitles) => {
    const author = await createAdmin();
    for (const [title, commentCount] of Object.entries({ January: 1, February: 2, March: 0 })) {
      const publishedAt = new Date(`1 ${title} 2026`);
      const { id } = await createArticle(context, author, { title, publishedAt });
      for (let index = 0; index < commentCount; index++) await createComment(context, author, id);
    }

    const firstPage = await getStats(author, { sort, order, limit: 2 });
    const secondPage = await getStats(author, { sort, order, cursor: firstPage.nextCursor });

    const titles = [...firstPage.items, ...secondPage.items].map(({ article }) => article.title);
    expect(titles).toEqual(expectedTitles);
  });
});
