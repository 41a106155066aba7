import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createArticle,
  createComment,
  createCompanies,
  createCompany,
  createLink,
} from '../dev/factories.ts';
import { users } from '../src/db/tables/accounts.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient } = await startTestServer();

const getFeed = async (user, query = {}) =>
  (await createClient(user).get('/feed').query(query).expect(200)).body;
const getIds = (items) => items.map(({ id }) => id);

const listAllFeedIds = async (user, limit) =>
  getIds(await listAllItems(createClient(user), '/feed', { limit }));

async function recordStatements(sendRequest) {
  const querySpy = vi.spyOn(pool, 'query');
  onTestFinished(() => querySpy.mockRestore());
  await sendRequest();
  const statements = querySpy.mock.calls.map(([query]) => query.text);
  querySpy.mockClear();
  return statements;
}

describe('feed', () => {
  test('lists own articles and those linked in either direction, newest first', async () => {
    const [own, customer, supplier] = await createCompanies(context, 3);
    await createLink(context, own.id, customer.id);
    await createLink(context, supplier.id, own.id);
    const publishOnDay = ({ admin }, day) =>
      createArticle(context, admin, { publishedAt: new Date(day) });
    const middle = await publishOnDay(own, '2026-02-01');
    const oldest = await publishOnDay(customer, '2026-01-01');
    const newest = await publishOnDay(supplier, '2026-03-01');

    const { items } = await getFeed(own.admin);

    expect(getIds(items)).toEqual([newest.id, middle.id, oldest.id]);
  });

  test.each(['pending', 'declined', 'cancelled', 'unlinked'])(
    'omits a company whose link is %s',
    async (status) => {
      const [own, other] = await createCompanies(context, 2);
      await createLink(context, own.id, other.id, { status });
      await createArticle(context, other.admin);

      expect((await getFeed(own.admin)).items).toEqual([]);
    },
  );

  test.each(['draft', 'deleted'])('omits an article whose status is %s', async (status) => {
    const { admin } = await createCompany(context);
    await createArticle(context, admin, { status });

    expect((await getFeed(admin)).items).toEqual([]);
  });

  test('omits the articles of a suspended connection', async () => {
    const own = await createCompany(context);
    const other = await createCompany(context, { status: 'suspended' });
    await createLink(context, own.id, other.id);
    await createArticle(context, other.admin);

    expect((await getFeed(own.admin)).items).toEqual([]);
  });

  test("an item has the counts and the caller's like", async () => {
    const { admin } = await createCompany(context);
    const article = await createArticle(context, admin);
    await createClient(admin).put(`/articles/${article.id}/like`);
    await createComment(context, admin, article.id);
    await createComment(context, admin, article.id, { deleted: true });

    const { items } = await getFeed(admin);

    expect(items[0]).toMatchObject({ likeCount: 1, commentCount: 1, isLiked: true });
  });

  test("an article stays after its author's account is deleted", async () => {
    const [own, other] = await createCompanies(context, 2);
    await createLink(context, own.id, other.id);
    await createArticle(context, other.admin);
    await context.database.delete(users).where(eq(users.id, other.admin.userId));

    expect((await getFeed(own.admin)).items).toMatchObject([{ author: null }]);
  });
});

describe('feed pagination', () => {
  test('three articles with one timestamp appear once each at page size 2', async () => {
    const { admin } = await createCompany(context);
    const publishedAt = new Date('2026-05-01T10:00:00.123Z');
    const articles = await Promise.all(
      [1, 2, 3].map(() => createArticle(context, admin, { publishedAt })),
    );

    const ids = await listAllFeedIds(admin, 2);

    expect(ids.sort()).toEqual(getIds(articles).sort());
  });

  test('pages of any size concatenate to the sorted list of articles', async () => {
    const articleArbitrary = fc.record({ isOwn: fc.boolean(), timeMs: fc.nat(3) });
    const property = fc.asyncProperty(
      fc.array(articleArbitrary, { maxLength: 10 }),
      fc.integer({ min: 1, max: 4 }),
      async (inputs, limit) => {
        const [own, other] = await createCompanies(context, 2);
        await createLink(context, own.id, other.id);
        const articles = await Promise.all(
          inputs.map(({ isOwn, timeMs }) =>
            createArticle(context, (isOwn ? own : other).admin, { publishedAt: new Date(timeMs) }),
          ),
        );
        articles.sort((a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? 1 : -1));

        expect(await listAllFeedIds(own.admin, limit)).toEqual(getIds(articles));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test('every page size issues the same two statements: the session and the page', async () => {
    const { admin } = await createCompany(context);
    await Promise.all(Array.from({ length: 30 }, () => createArticle(context, admin)));

    const smallPageStatements = await recordStatements(() => getFeed(admin, { limit: 1 }));
    const largePageStatements = await recordStatements(() => getFeed(admin, { limit: 30 }));

    expect(smallPageStatements).toHaveLength(2);
    expect(largePageStatements).toEqual(smallPageStatements);
  });

  test('no statement reads the article body', async () => {
    const { admin } = await createCompany(context);

    const statements = await recordStatements(() => getFeed(admin));

    expect(statements.join()).toContain('excerpt');
    expect(statements.join()).not.toContain('body_md');
  });
});

test("a company's article list has only its published articles, also without a link", async () => {
  const [own, other] = await createCompanies(context, 2);
  const article = await createArticle(context, other.admin);
  await createArticle(context, other.admin, { status: 'draft' });
  await createArticle(context, own.admin);

  const response = await createClient(own.admin).get(`/companies/${other.id}/articles`);

  expect(getIds(response.body.items)).toEqual([article.id]);
});
