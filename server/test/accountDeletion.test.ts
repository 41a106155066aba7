import { randomUUID } from 'node:crypto';
import { pickBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  createArticle,
  createComment,
  createCompany,
  createLink,
  createMember,
  createPing,
  createUser,
  createUserBlock,
  markMessageRead,
} from '../dev/factories.ts';
import { articleViews, likes } from '../src/db/tables/articles.ts';
import { leadNotes, leads } from '../src/db/tables/leads.ts';
import { unreadEmails } from '../src/db/tables/notifications.ts';
import { profileViews } from '../src/db/tables/profileViews.ts';
import { reports } from '../src/db/tables/safety.ts';
import { createAccountToken } from '../src/services/accountTokens.ts';
import { createNotifications } from '../src/services/notificationCreation.ts';
import { createMessageWithAlerts } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient, connectSocket } = await startTestServer();

const deleteAccount = (user, body = {}) =>
  createClient(user)
    .delete('/me')
    .send({ password: user.password, ...body });
const requestAccount = (user) => createClient(user).get('/me');
const insertRow = (table, values) => context.database.insert(table).values(values);

/** Creates a member who has used every feature that stores their id. */
async function createMemberWithData() {
  const { id: companyId } = await createCompany(context);
  const partner = await createCompany(context);
  const member = await createMember(context, companyId, { displayName: 'Lena Brandt' });
  const { userId } = member;
  const leadId = randomUUID();
  const now = new Date();
  const times = { createdAt: now, updatedAt: now };

  const link = await createLink(context, companyId, partner.id, { requestedBy: userId });
  await markMessageRead(
    context,
    member,
    await createMessageWithAlerts(context, member, partner.id),
  );
  await createAccountToken(context, userId, 'password_reset');
  await createClient(member).post('/push-tokens').send({ token: 'device-1', platform: 'ios' });
  await createClient(member).put('/notification-preferences/links/push').send({ isEnabled: false });
  await createNotifications(context, {
    type: 'link_accepted',
    subjectId: link.id,
    companyId,
    recipients: { userIds: [userId] },
    actor: partner.admin,
  });
  await insertRow(unreadEmails, { unsubscribeTokenHash: 'hash', userId, sentAt: now });
  await createPing(context, member, { lat: 52, lng: 9 });
  await createUserBlock(context, userId, partner.admin.userId);
  const { id: articleId } = await createArticle(context, member);
  await insertRow(articleViews, { articleId, userId, day: '2027-01-01' });
  await insertRow(likes, { articleId, userId, companyId, ...times });
  await createComment(context, member, articleId);
  await insertRow(profileViews, {
    viewedCompanyId: partner.id,
    viewerCompanyId: companyId,
    viewerUserId: userId,
    viewedAt: now,
    windowEndsAt: now,
  });
  await insertRow(leads, {
    id: leadId,
    ownerCompanyId: companyId,
    companyName: 'Halden',
    stage: 'new',
    ownerUserId: userId,
    ...times,
  });
  await insertRow(leadNotes, { leadId, authorUserId: userId, body: 'Call in May.', ...times });
  await insertRow(reports, {
    reporterUserId: userId,
    subjectType: 'company',
    subjectId: partner.id,
    reason: 'spam',
    details: '',
    ...times,
  });
  return member;
}

/** Returns the rows of each table as JSON strings. The rate limiter's counters are not user data. */
async function dumpTables() {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits' ORDER BY 1",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(
      `SELECT to_json(${tablename})::text AS json FROM ${tablename}`,
    );
    rowsByTable[tablename] = rows.map(({ json }) => json);
  }
  return rowsByTable;
}

/** A row with an id may have lost its author. Any other row must be unchanged. */
function isKept(row, remainingRows) {
  const key = JSON.parse(row).id ?? row;
  return remainingRows.some(
    (remainingRow) => (JSON.parse(remainingRow).id ?? remainingRow) === key,
  );
}

const listTablesContaining = (rowsByTable, text) =>
  Object.keys(pickBy(rowsByTable, (rows) => rows.join().includes(text)));

describe('stored data', () => {
  test('has exactly the personal rows deleted', async () => {
    const member = await createMemberWithData();
    const before = await dumpTables();

    await deleteAccount(member).expect(204);

    const after = await dumpTables();
    const deletedRowCounts = Object.entries(before)
      .map(([table, rows]) => [table, rows.filter((row) => !isKept(row, after[table])).length])
      .filter(([, rowCount]) => rowCount > 0);
    expect(Object.fromEntries(deletedRowCounts)).toEqual({
      account_tokens: 1,
      conversation_reads: 1,
      likes: 1,
      memberships: 1,
      notification_opt_outs: 1,
      notifications: 1,
      presence_pings: 1,
      push_tokens: 1,
      sessions: 1,
      unread_emails: 1,
      user_blocks: 1,
      users: 1,
    });
  });

  test('holds neither the name nor the email address', async () => {
    const member = await createMemberWithData();

    await deleteAccount(member);

    const after = await dumpTables();
    expect(listTablesContaining(after, member.displayName)).toEqual([]);
    expect(listTablesContaining(after, member.email)).toEqual([]);
  });

  test("holds the user's id only in article views, where it identifies nobody", async () => {
    const member = await createMemberWithData();

    await deleteAccount(member);

    expect(listTablesContaining(await dumpTables(), member.userId)).toEqual(['article_views']);
  });
});

describe('request', () => {
  test('is refused for an incorrect password', async () => {
    const user = await createUser(context);

    const response = await deleteAccount(user, { password: 'wrong' });

    expect(response.body).toMatchObject({ status: 403, code: 'incorrect_password' });
    expect((await requestAccount(user)).status).toBe(200);
  });

  test('ends the session and its sockets', async () => {
    const user = await createUser(context);
    const socket = await connectSocket(user);

    await deleteAccount(user).expect(204);

    expect((await requestAccount(user)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('makes the email address available again', async () => {
    const user = await createUser(context);

    await deleteAccount(user);

    expect((await createClient().post('/auth/signup').send(user)).status).toBe(201);
  });
});

describe('last admin', () => {
  test('must name a successor when the company has other members', async () => {
    const company = await createCompany(context);
    await createMember(context, company.id);

    const response = await deleteAccount(company.admin);

    expect(response.body).toMatchObject({ status: 409, code: 'successor_required' });
    expect((await requestAccount(company.admin)).body.membership.role).toBe('admin');
  });

  test('transfers the admin role to the successor', async () => {
    const company = await createCompany(context);
    const successor = await createMember(context, company.id);

    await deleteAccount(company.admin, { successorMembershipId: successor.membershipId }).expect(
      204,
    );

    expect((await requestAccount(successor)).body.membership.role).toBe('admin');
  });

  test('cannot name a member of another company', async () => {
    const company = await createCompany(context);
    await createMember(context, company.id);
    const otherCompany = await createCompany(context);

    const response = await deleteAccount(company.admin, {
      successorMembershipId: otherCompany.admin.membershipId,
    });

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: 'successorMembershipId' }],
    });
  });

  test('archives the company when they are its only member', async () => {
    const company = await createCompany(context);

    await deleteAccount(company.admin).expect(204);

    expect((await pool.query('SELECT id, status FROM companies')).rows).toEqual([
      { id: company.id, status: 'archived' },
    ]);
  });

  test('remains when two admins delete their accounts at once', async () => {
    const company = await createCompany(context);
    const secondAdmin = await createMember(context, company.id, { role: 'admin' });
    await createMember(context, company.id);

    const responses = await Promise.all([deleteAccount(company.admin), deleteAccount(secondAdmin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('preview', () => {
  const getPreview = async (user) => (await createClient(user).get('/me/deletion-preview')).body;

  test('reports no effect on the company for a member', async () => {
    const member = await createMember(context, (await createCompany(context)).id);

    expect(await getPreview(member)).toEqual({ companyEffect: 'none' });
  });

  test('requires a successor from the last admin of a company with other members', async () => {
    const company = await createCompany(context);
    await createMember(context, company.id);

    expect(await getPreview(company.admin)).toEqual({ companyEffect: 'successor_required' });
  });

  test('tells the only member that the company would be archived', async () => {
    const { admin } = await createCompany(context);

    expect((await getPreview(admin)).companyEffect).toBe('archived');
  });
});
