import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createArticle, createCompany, createMember } from '../dev/factories.ts';
import { images } from '../src/db/tables/images.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

const content = { title: 'Five lessons from the fair', bodyMd: 'Bring **samples**.' };
const postDraft = (user, overrides = {}) =>
  createClient(user)
    .post('/articles')
    .send({ ...content, ...overrides });
const getArticle = (user, { id }) => createClient(user).get(`/articles/${id}`);
const patchArticle = (user, { id }, body) =>
  createClient(user)
    .patch(`/articles/${id}`)
    .send({ version: 1, ...body });
const publishArticle = (user, { id }) => createClient(user).post(`/articles/${id}/publish`);
const deleteArticle = (user, { id }) => createClient(user).delete(`/articles/${id}`);
const createAdmin = async (values?) => (await createCompany(context, values)).admin;

async function createImage({ userId }) {
  const id = randomUUID();
  await context.database
    .insert(images)
    .values({ id, uploaderUserId: userId, width: 16, height: 9, createdAt: clock.now() });
  return id;
}

/** One header row of 100 cells, then one-cell rows that Markdown pads to that width. */
const oversizedTable = `${'|a'.repeat(100)}|\n${'|-'.repeat(100)}|\n${'|x|\n'.repeat(10)}`;

describe('creating', () => {
  test('gives a draft with a plain-text excerpt', async () => {
    const response = await postDraft(await createAdmin()).expect(201);

    expect(response.body).toMatchObject({
      ...content,
      status: 'draft',
      publishedAt: null,
      excerpt: 'Bring samples.',
    });
  });

  test('a repeated id creates no second article', async () => {
    const admin = await createAdmin();
    const id = randomUUID();
    await postDraft(admin, { id });
    await postDraft(admin, { id }).expect(201);

    const response = await createClient(admin).get('/articles');

    expect(response.body.items).toMatchObject([{ id }]);
  });

  test("the id of another company's draft is refused", async () => {
    const { id } = await createArticle(context, await createAdmin(), { status: 'draft' });

    const response = await postDraft(await createAdmin(), { id });

    expect(response.body).toMatchObject({ status: 409, code: 'id_taken' });
  });

  test.each([
    ['title', 'too_small', ' four '],
    ['title', 'too_big', 'a'.repeat(151)],
    ['bodyMd', 'too_big', 'a'.repeat(20_001)],
    ['bodyMd', 'invalid_character', 'a\0b'],
    ['bodyMd', 'table_too_large', oversizedTable],
  ])('refuses %s with the cause %s', async (field, code, value) => {
    const response = await postDraft(await createAdmin(), { [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field, code }] });
  });

  test('the title limit counts code points', async () => {
    const response = await postDraft(await createAdmin(), { title: '🔧'.repeat(150) });

    expect(response.status).toBe(201);
  });

  test("another company's upload is refused as a cover", async () => {
    const coverImageId = await createImage(await createAdmin());

    const response = await postDraft(await createAdmin(), { coverImageId });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'coverImageId' }] });
  });
});

describe('reading', () => {
  test('a member of an unlinked company can read a published article', async () => {
    const article = await createArticle(context, await createAdmin());

    const response = await getArticle(await createAdmin(), article);

    expect(response.body).toMatchObject({ bodyMd: article.bodyMd, canInteract: true });
  });

  test("only the admins of a draft's company can read it", async () => {
    const admin = await createAdmin();
    const draft = await createArticle(context, admin, { status: 'draft' });
    const readers = [admin, await createMember(context, admin.companyId), await createAdmin()];

    const responses = await Promise.all(readers.map((reader) => getArticle(reader, draft)));

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  test("a suspended company's article is not found", async () => {
    const article = await createArticle(context, await createAdmin({ status: 'suspended' }));

    expect((await getArticle(await createAdmin(), article)).status).toBe(404);
  });

  test('the own list pages by last save and omits deleted articles', async () => {
    const admin = await createAdmin();
    const older = await createArticle(context, admin, { updatedAt: new Date('2026-01-01') });
    const newer = await createArticle(context, admin, { status: 'draft' });
    await createArticle(context, admin, { status: 'deleted' });
    const listPage = async (cursor?) =>
      (await createClient(admin).get('/articles').query({ limit: 1, cursor })).body;

    const firstPage = await listPage();
    const secondPage = await listPage(firstPage.nextCursor);

    expect(firstPage.items).toMatchObject([{ id: newer.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });
});

describe('editing', () => {
  test('keeps publishedAt and the fields that the request omits', async () => {
    const admin = await createAdmin();
    const article = await createArticle(context, admin);
    clock.advance(DAY_MS);

    const response = await patchArticle(admin, article, { bodyMd: 'Revised.', version: 1 });

    expect(response.body).toMatchObject({
      title: article.title,
      excerpt: 'Revised.',
      publishedAt: article.publishedAt.toISOString(),
    });
  });

  test('of two concurrent saves of one version, one is refused and overwrites nothing', async () => {
    const admin = await createAdmin();
    const otherAdmin = await createMember(context, admin.companyId, { role: 'admin' });
    const article = await createArticle(context, admin);

    const responses = await Promise.all([
      patchArticle(admin, article, { bodyMd: 'First text', version: 1 }),
      patchArticle(otherAdmin, article, { bodyMd: 'Second text', version: 1 }),
    ]);

    const [saved, refused] = responses.sort((a, b) => a.status - b.status);
    expect(refused.body).toMatchObject({ status: 409, code: 'article_edit_conflict' });
    expect((await getArticle(admin, article)).body.bodyMd).toBe(saved.body.bodyMd);
  });

  test('a save without a version is refused', async () => {
    const admin = await createAdmin();
    const article = await createArticle(context, admin);

    const response = await patchArticle(admin, article, { bodyMd: 'Revised.', version: undefined });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'version' }] });
  });

  test('the retry of a committed save is not a conflict', async () => {
    const admin = await createAdmin();
    const article = await createArticle(context, admin);
    await patchArticle(admin, article, { bodyMd: 'Revised.', version: 1 });

    const response = await patchArticle(admin, article, { bodyMd: 'Revised.', version: 1 });

    expect(response.body).toMatchObject({ bodyMd: 'Revised.', version: 2 });
  });

  test('an admin can keep the cover that a colleague uploaded', async () => {
    const admin = await createAdmin();
    const coverImageId = await createImage(admin);
    const article = await createArticle(context, admin, { coverImageId });
    const otherAdmin = await createMember(context, admin.companyId, { role: 'admin' });

    const response = await patchArticle(otherAdmin, article, { ...content, coverImageId });

    expect(response.body.coverUrl).toBe(`/images/${coverImageId}`);
  });

  test('an oversized table is refused', async () => {
    const admin = await createAdmin();
    const article = await createArticle(context, admin);

    const response = await patchArticle(admin, article, { bodyMd: oversizedTable });

    expect(response.body.errors).toMatchObject([{ code: 'table_too_large', limit: 1000 }]);
  });

  test.each([patchArticle, publishArticle, deleteArticle])(
    "%o answers 404 to another company's admin",
    async (sendRequest) => {
      const article = await createArticle(context, await createAdmin());

      expect((await sendRequest(await createAdmin(), article, content)).status).toBe(404);
    },
  );

  test.each([patchArticle, publishArticle, deleteArticle])(
    '%o answers 403 to a member',
    async (sendRequest) => {
      const admin = await createAdmin();
      const article = await createArticle(context, admin);
      const member = await createMember(context, admin.companyId);

      expect((await sendRequest(member, article, content)).body.code).toBe('admin_required');
    },
  );
});

describe('publishing and deleting', () => {
  test('publishing again keeps the first publishedAt', async () => {
    const admin = await createAdmin();
    const draft = await createArticle(context, admin, { status: 'draft' });
    const { body: published } = await publishArticle(admin, draft).expect(200);
    clock.advance(DAY_MS);

    const response = await publishArticle(admin, draft);

    expect(response.body).toMatchObject({
      status: 'published',
      publishedAt: published.publishedAt,
    });
  });

  test.each([getArticle, patchArticle, publishArticle])(
    '%o answers 404 for a deleted article',
    async (sendRequest) => {
      const admin = await createAdmin();
      const article = await createArticle(context, admin);
      await deleteArticle(admin, article).expect(200);

      expect((await sendRequest(admin, article, content)).status).toBe(404);
    },
  );
});
