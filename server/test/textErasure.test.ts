import { describe, expect, test } from 'vitest';
import { createArticle, createComment, createCompanies, createUser } from '../dev/factories.ts';
import { articles, comments } from '../src/db/tables/articles.ts';
import { listOpenReports, removeContent, resolveReport } from '../src/services/moderation.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

const deleteArticle = ({ author, article }) =>
  createClient(author).delete(`/articles/${article.id}`).expect(200);
const deleteComment = ({ reader, comment }) =>
  createClient(reader).delete(`/comments/${comment.id}`).expect(200);
const reportSubject = (reporter, subjectType, { id }) =>
  createClient(reporter).post('/reports').send({ subjectType, subjectId: id, reason: 'spam' });
const listStoredRows = (table) => context.database.select().from(table);

async function createFixture(articleValues = {}) {
  const [{ admin: author }, { admin: reader }] = await createCompanies(context, 2);
  const article = await createArticle(context, author, articleValues);
  return { author, reader, article, comment: await createComment(context, reader, article.id) };
}

test('deleting a comment erases only its own text', async () => {
  const fixture = await createFixture();
  const otherComment = await createComment(context, fixture.author, fixture.article.id);

  await deleteComment(fixture);

  const bodies = (await listStoredRows(comments)).map(({ body }) => body);
  expect(bodies.sort()).toEqual(['', otherComment.body]);
});

test('deleting a published article erases its body and keeps its title', async () => {
  const fixture = await createFixture();

  await deleteArticle(fixture);

  expect(await listStoredRows(articles)).toMatchObject([
    { title: fixture.article.title, bodyMd: '', excerpt: '' },
  ]);
});

test('deleting an article erases the text of its comments', async () => {
  await deleteArticle(await createFixture());

  expect(await listStoredRows(comments)).toMatchObject([{ body: '' }]);
});

test('deleting a draft also erases its title', async () => {
  await deleteArticle(await createFixture({ status: 'draft' }));

  expect(await listStoredRows(articles)).toMatchObject([{ title: '', bodyMd: '' }]);
});

test('resolving a report keeps the text of a subject that is not deleted', async () => {
  const { author, comment } = await createFixture();
  await reportSubject(author, 'comment', comment).expect(204);
  const [report] = await listOpenReports(context, 1);

  await resolveReport(context, report.id);

  expect(await listStoredRows(comments)).toMatchObject([{ body: comment.body }]);
});

describe.each([
  { type: 'article', table: articles, column: 'bodyMd', deleteSubject: deleteArticle },
  { type: 'comment', table: comments, column: 'body', deleteSubject: deleteComment },
])('a deleted $type', ({ type, table, column, deleteSubject }) => {
  async function createReportedAndDeletedSubject() {
    const fixture = await createFixture();
    await reportSubject(await createUser(context), type, fixture[type]).expect(204);
    await deleteSubject(fixture);
    const [report] = await listOpenReports(context, 1);
    return { subject: fixture[type], report };
  }

  test('keeps its text for an open report', async () => {
    const { subject, report } = await createReportedAndDeletedSubject();

    expect(report.subject).toMatchObject({
      text: expect.stringContaining(subject[column]),
      isDeleted: true,
    });
  });

  test('is erased when its report is resolved', async () => {
    const { report } = await createReportedAndDeletedSubject();

    await resolveReport(context, report.id);

    expect(await listStoredRows(table)).toMatchObject([{ [column]: '' }]);
  });

  test('is erased when the operator removes it', async () => {
    const { subject } = await createReportedAndDeletedSubject();

    await removeContent(context, type, subject.id);

    expect(await listStoredRows(table)).toMatchObject([{ [column]: '' }]);
  });

  test('cannot be reported', async () => {
    const fixture = await createFixture();
    await deleteSubject(fixture);

    const response = await reportSubject(await createUser(context), type, fixture[type]);

    expect(response.status).toBe(404);
  });
});
