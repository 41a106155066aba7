import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  createArticle,
  createComment,
  createCompany,
  createCompanyBlock,
  createMember,
  createUserBlock,
} from '../dev/factories.ts';
import { users } from '../src/db/tables/accounts.ts';
import { notifications } from '../src/db/tables/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

async function createArticleWithReader(articleValues = {}) {
  const { admin: author } = await createCompany(context);
  const reader = await createMember(context, (await createCompany(context)).id);
  return { author, reader, article: await createArticle(context, author, articleValues) };
}

const likeArticle = (user, { id }) => createClient(user).put(`/articles/${id}/like`);
const getArticle = async (user, { id }) => (await createClient(user).get(`/articles/${id}`)).body;
const postComment = (user, { id }, body = { body: 'Very useful.' }) =>
  createClient(user).post(`/articles/${id}/comments`).send(body);
const listComments = async (user, { id }, query = {}) =>
  (await createClient(user).get(`/articles/${id}/comments`).query(query).expect(200)).body;
const deleteComment = (user, { id }) => createClient(user).delete(`/comments/${id}`);

describe('likes', () => {
  test('a repeated like counts once', async () => {
    const { reader, article } = await createArticleWithReader();
    await likeArticle(reader, article);
    await likeArticle(reader, article).expect(204);

    expect(await getArticle(reader, article)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  test("unliking removes only the caller's like", async () => {
    const { author, reader, article } = await createArticleWithReader();
    await likeArticle(author, article);
    await likeArticle(reader, article);

    await createClient(reader).delete(`/articles/${article.id}/like`).expect(204);

    expect(await getArticle(reader, article)).toMatchObject({ likeCount: 1, isLiked: false });
  });
});

describe.each([
  ['a like', likeArticle],
  ['a comment', postComment],
])('%s', (_name, sendRequest) => {
  test.each(['draft', 'deleted'])('answers 404 when the status is %s', async (status) => {
    const { reader, article } = await createArticleWithReader({ status });

    expect((await sendRequest(reader, article)).status).toBe(404);
  });

  test.each([
    ['author', 'reader'],
    ['reader', 'author'],
  ])("is refused when the %s's company blocks the %s's", async (blocker, blocked) => {
    const fixture = await createArticleWithReader();
    await createCompanyBlock(context, fixture[blocker].companyId, fixture[blocked].companyId);

    const response = await sendRequest(fixture.reader, fixture.article);

    expect(response.body).toMatchObject({ status: 409, code: 'company_unavailable' });
  });
});

describe('adding a comment', () => {
  test("notifies the admins of the article's company", async () => {
    const { author, reader, article } = await createArticleWithReader();
    await createMember(context, author.companyId);

    await postComment(reader, article).expect(201);

    expect(await context.database.select().from(notifications)).toMatchObject([
      { type: 'article_commented', userId: author.userId, subjectId: article.id },
    ]);
  });

  test('a repeated id adds no second comment or notification', async () => {
    const { reader, article } = await createArticleWithReader();
    const request = { id: randomUUID(), body: 'Very useful.' };
    await postComment(reader, article, request);

    await postComment(reader, article, request).expect(201);

    expect((await listComments(reader, article)).items).toHaveLength(1);
    expect(await context.database.$count(notifications)).toBe(1);
  });

  test("the id of another user's comment is refused", async () => {
    const { author, reader, article } = await createArticleWithReader();
    const { id } = await createComment(context, author, article.id);

    const response = await postComment(reader, article, { id, body: 'Very useful.' });

    expect(response.body).toMatchObject({ status: 409, code: 'id_taken' });
  });

  test.each([
    ['too_small', ' \n '],
    ['too_big', 'a'.repeat(1001)],
  ])('a body that is %s is refused', async (code, body) => {
    const { reader, article } = await createArticleWithReader();

    const response = await postComment(reader, article, { body });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'body', code }] });
  });
});

describe('listing comments', () => {
  test('pages newest first', async () => {
    const { reader, article } = await createArticleWithReader();
    const older = await createComment(context, reader, article.id, { createdAt: new Date(0) });
    const newer = await createComment(context, reader, article.id);

    const firstPage = await listComments(reader, article, { limit: 1 });
    const secondPage = await listComments(reader, article, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: newer.id },
      { id: older.id },
    ]);
  });

  test("a deleted account's comment stays, without its user", async () => {
    const { author, reader, article } = await createArticleWithReader();
    const { body } = await createComment(context, reader, article.id);
    await context.database.delete(users).where(eq(users.id, reader.userId));

    expect((await listComments(author, article)).items).toMatchObject([{ body, user: null }]);
  });

  test("a blocked person's comment is hidden from the blocker only", async () => {
    const { author, reader, article } = await createArticleWithReader();
    await createComment(context, reader, article.id);
    await createUserBlock(context, author.userId, reader.userId);

    expect((await listComments(author, article)).items).toHaveLength(0);
    expect((await listComments(reader, article)).items).toHaveLength(1);
  });

  test("a suspended company's comment is hidden", async () => {
    const { author, article } = await createArticleWithReader();
    const suspended = await createCompany(context, { status: 'suspended' });
    await createComment(context, suspended.admin, article.id);

    expect((await listComments(author, article)).items).toEqual([]);
  });
});

describe('the comment count', () => {
  test("omits a blocked person's comment for the blocker only", async () => {
    const { author, reader, article } = await createArticleWithReader();
    await createComment(context, reader, article.id);

    await createUserBlock(context, author.userId, reader.userId);

    expect((await getArticle(author, article)).commentCount).toBe(0);
    expect((await getArticle(reader, article)).commentCount).toBe(1);
  });

  test("omits a suspended company's comment", async () => {
    const { author, article } = await createArticleWithReader();
    const suspended = await createCompany(context, { status: 'suspended' });

    await createComment(context, suspended.admin, article.id);

    expect((await getArticle(author, article)).commentCount).toBe(0);
  });
});

describe('deleting a comment', () => {
  test.each(['reader', 'author'])("the %s can delete the reader's comment", async (role) => {
    const fixture = await createArticleWithReader();
    const comment = await createComment(context, fixture.reader, fixture.article.id);

    await deleteComment(fixture[role], comment).expect(200);

    expect((await listComments(fixture.reader, fixture.article)).items).toEqual([]);
  });

  test.each([
    ['admin', 'reader'],
    ['member', 'author'],
  ])("another %s of the %s's company cannot", async (role, colleague) => {
    const fixture = await createArticleWithReader();
    const comment = await createComment(context, fixture.reader, fixture.article.id);
    const caller = await createMember(context, fixture[colleague].companyId, { role });

    expect((await deleteComment(caller, comment)).status).toBe(403);
  });
});
