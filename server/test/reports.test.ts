import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompanies, createCompany } from '../dev/factories.ts';
import { listOpenReports } from '../src/services/moderation.ts';
import { createCommentedArticle } from './support/articles.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, createClient } = server;
const { sendMessage } = createMessagingHelpers(server);

const createReport = (reporter, subjectType, subjectId, overrides = {}) =>
  createClient(reporter.admin)
    .post('/reports')
    .send({ subjectType, subjectId, reason: 'spam', ...overrides });

async function createSubjects() {
  const [reporter, reported] = await createCompanies(context, 2);
  const { article, comment } = await createCommentedArticle(context, reported, reported.admin);
  const { message } = await sendMessage(reported.admin, reporter.admin);
  const user = { id: reported.admin.userId };
  return { reporter, subjects: { company: reported, user, article, comment, message } };
}

test.each(['company', 'user', 'article', 'comment', 'message'])(
  'a report of a %s reaches the operator',
  async (subjectType) => {
    const { reporter, subjects } = await createSubjects();
    const subjectId = subjects[subjectType].id;

    await createReport(reporter, subjectType, subjectId).expect(204);

    expect(await listOpenReports(context, 10)).toMatchObject([
      { subjectType, subjectId, reporterEmail: reporter.admin.email },
    ]);
  },
);

test('a repeated report updates the open one', async () => {
  const [reporter, reported] = await createCompanies(context, 2);
  await createReport(reporter, 'company', reported.id);

  await createReport(reporter, 'company', reported.id, { reason: 'impersonation' });

  expect(await listOpenReports(context, 10)).toMatchObject([{ reason: 'impersonation' }]);
});

test('a message of two other companies cannot be reported', async () => {
  const { subjects } = await createSubjects();

  const response = await createReport(await createCompany(context), 'message', subjects.message.id);

  expect(response.status).toBe(404);
});

test('a draft cannot be reported', async () => {
  const [reporter, author] = await createCompanies(context, 2);
  const { article } = await createCommentedArticle(context, author, author.admin, {
    status: 'draft',
  });

  expect((await createReport(reporter, 'article', article.id)).status).toBe(404);
});

test('an unknown subject cannot be reported', async () => {
  const reporter = await createCompany(context);

  expect((await createReport(reporter, 'comment', randomUUID())).status).toBe(404);
});
