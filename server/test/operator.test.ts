import { describe, expect, test } from 'vitest';
import { createCompanies, createCompany, createMember, createUser } from '../dev/factories.ts';
import { findCommand } from '../src/operator/commandLine.ts';
import { createCommentedArticle } from './support/articles.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, createClient, getAccount, listItems, signIn } = server;
const { sendMessage } = createMessagingHelpers(server);

const runCommand = (name, ...args) => findCommand(name, args).run(context, args);

async function createReportedCompany(details = '') {
  const reporter = await createUser(context);
  const company = await createCompany(context, { name: 'Nordwell Pumps Official' });
  await createClient(reporter)
    .post('/reports')
    .send({ subjectType: 'company', subjectId: company.id, reason: 'impersonation', details });
  return company;
}

describe('reports', () => {
  test('shows the reported content', async () => {
    await createReportedCompany();

    expect(await runCommand('reports')).toContain('Nordwell Pumps Official');
  });

  test("escapes terminal control characters in users' text", async () => {
    await createReportedCompany('\u001b[2JCleared');

    expect(await runCommand('reports')).toContain('\\x1B[2JCleared');
  });

  test('omits a resolved report', async () => {
    await createReportedCompany();
    const [, reportId] = (await runCommand('reports')).match(/id: '(.+)'/);

    await runCommand('resolve', reportId);

    expect(await runCommand('reports')).toBe('No open reports.');
  });

  test('omits the reports about a company once it is suspended', async () => {
    const company = await createReportedCompany();

    await runCommand('suspend-company', company.id);

    expect(await runCommand('reports')).toBe('No open reports.');
  });
});

describe('remove', () => {
  test('hides an article from its readers', async () => {
    const [author, reader] = await createCompanies(context, 2);
    const { article } = await createCommentedArticle(context, author, reader.admin);

    await runCommand('remove', 'article', article.id);

    expect(await listItems(reader.admin, `/companies/${author.id}/articles`)).toEqual([]);
  });

  test('hides a comment', async () => {
    const [author, reader] = await createCompanies(context, 2);
    const { article, comment } = await createCommentedArticle(context, author, reader.admin);

    await runCommand('remove', 'comment', comment.id);

    expect(await listItems(author.admin, `/articles/${article.id}/comments`)).toEqual([]);
  });

  test('erases the text of a message and keeps its sequence', async () => {
    const [sender, receiver] = await createCompanies(context, 2);
    const { message } = await sendMessage(sender.admin, receiver.admin);

    await runCommand('remove', 'message', message.id);

    const path = `/conversations/${message.conversationId}/messages`;
    expect(await listItems(receiver.admin, path)).toMatchObject([
      { sequence: 1, text: '', hiddenReason: 'removed' },
    ]);
  });

  test('names an invalid argument', async () => {
    await expect(runCommand('remove', 'comment', '42')).rejects.toThrow(/^id: /);
  });
});

describe('suspensions', () => {
  test('a suspended user cannot sign in', async () => {
    const user = await createUser(context);

    await runCommand('suspend-user', user.email.toUpperCase());

    expect((await signIn(user)).body.code).toBe('account_suspended');
  });

  test.each([
    [['suspend-user'], null],
    [['suspend-user', 'restore-user'], 'nordwell.example'],
  ])(
    'after %j on its verified admin, a company has the badge %s',
    async (commandNames, expectedDomain) => {
      const adminValues = { email: 'ana@nordwell.example', emailVerifiedAt: new Date() };
      const company = await createCompany(
        context,
        { verifiedDomain: 'nordwell.example' },
        adminValues,
      );
      const colleague = await createMember(context, company.id);

      for (const commandName of commandNames) await runCommand(commandName, company.admin.userId);

      expect((await getAccount(colleague)).membership.company.verifiedDomain).toBe(expectedDomain);
    },
  );

  test('a restored user can sign in', async () => {
    const user = await createUser(context);
    await runCommand('suspend-user', user.userId);

    await runCommand('restore-user', user.userId);

    expect((await signIn(user)).status).toBe(200);
  });

  test('the members of a suspended company cannot act for it', async () => {
    const company = await createCompany(context);

    await runCommand('suspend-company', company.id);

    const response = await createClient(company.admin).get('/connections');
    expect(response.body.code).toBe('company_suspended');
  });

  test('the members of a restored company can act for it', async () => {
    const company = await createCompany(context, { status: 'suspended' });

    await runCommand('restore-company', company.id);

    expect((await createClient(company.admin).get('/connections')).status).toBe(200);
  });
});

describe('appoint-admin', () => {
  test.each(['active', 'pending', 'removed'] as const)(
    'makes a user whose membership is %s an active admin',
    async (status) => {
      const company = await createCompany(context);
      const user = await createMember(context, company.id, { status });

      await runCommand('appoint-admin', company.id, user.email);

      expect((await getAccount(user)).membership).toMatchObject({
        role: 'admin',
        status: 'active',
      });
    },
  );

  test('reactivates an archived company', async () => {
    const company = await createCompany(context, { status: 'archived' });
    const user = await createUser(context);

    await runCommand('appoint-admin', company.id, user.email);

    expect((await getAccount(user)).membership.company.status).toBe('active');
  });

  test('refuses a member of another company', async () => {
    const [company, other] = await createCompanies(context, 2);

    const appointment = runCommand('appoint-admin', company.id, other.admin.email);

    await expect(appointment).rejects.toThrow('membership of another company');
  });
});
