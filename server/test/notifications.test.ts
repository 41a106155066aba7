import { describe, expect, test } from 'vitest';
import {
  createCompany,
  createLink,
  createMember,
  createUser,
  markMessageRead,
} from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { purgeOldNotifications } from '../src/services/notifications.ts';
import { waitForEvent } from './support/clients.ts';
import {
  BLOCK_CASES,
  createNotificationHelpers,
  createSenderAndRecipient,
  notifyLinkRequest,
  notifyMeetingProposal,
} from './support/notifications.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, clock, pool, createClient, connectSocket } = server;
const { listNotifications, countUnread, createLinkRequestNotification } =
  createNotificationHelpers(server);

describe('list', () => {
  test('describes a link request and names its screen', async () => {
    const { admin } = await createLinkRequestNotification();

    expect(await listNotifications(admin)).toMatchObject([
      {
        title: 'Halden Valves wants to link with you',
        body: 'We met in Hall 3.',
        path: '/network?tab=requests',
        actorCompany: { name: 'Halden Valves' },
        isUnread: true,
      },
    ]);
  });

  test('has the path of a meeting’s thread', async () => {
    const pair = await createSenderAndRecipient(context);
    const { conversationId } = await notifyMeetingProposal(context, pair);

    expect(await listNotifications(pair.recipient.admin)).toMatchObject([
      { body: 'Hall 3, stand B12', path: `/messages/${conversationId}` },
    ]);
  });

  test('pages through notifications with one timestamp without a repeat', async () => {
    const pair = await createSenderAndRecipient(context);
    for (let index = 0; index < 3; index++) await notifyMeetingProposal(context, pair);
    await pool.query('UPDATE notifications SET created_at = now()');

    const client = createClient(pair.recipient.admin);
    const items = await listAllItems(client, '/notifications', { limit: 2 });

    expect(new Set(items.map(({ id }) => id)).size).toBe(3);
    expect(items).toHaveLength(3);
  });

  test('shows nothing of a company that the user has left', async () => {
    const { admin } = await createLinkRequestNotification();

    await pool.query("UPDATE memberships SET status = 'removed' WHERE id = $1", [
      admin.membershipId,
    ]);

    expect(await listNotifications(admin)).toEqual([]);
  });

  test('tells a user without a company that their request was declined', async () => {
    const company = await createCompany(context, { name: 'Nordwell Pumps' });
    const applicant = await createMember(context, company.id, { status: 'pending' });

    await createClient(company.admin).delete(`/memberships/${applicant.membershipId}`).expect(204);

    expect(await listNotifications(applicant)).toMatchObject([
      { title: 'Nordwell Pumps declined your request to join' },
    ]);
  });

  test('hides the notifications from a suspended company', async () => {
    const { pair, admin } = await createLinkRequestNotification();

    await pool.query("UPDATE companies SET status = 'suspended' WHERE id = $1", [pair.sender.id]);

    expect(await listNotifications(admin)).toEqual([]);
  });

  test('has no notification older than 90 days', async () => {
    const { pair } = await createLinkRequestNotification();
    clock.advance(90 * DAY_MS + 1000);
    await notifyMeetingProposal(context, pair);

    await purgeOldNotifications(context);

    expect((await pool.query('SELECT type FROM notifications')).rows).toEqual([
      { type: 'meeting_proposed' },
    ]);
  });

  test('is announced to the open app', async () => {
    const pair = await createSenderAndRecipient(context);
    const socket = await connectSocket(pair.recipient.admin);
    const change = waitForEvent(socket, 'resource:changed');

    await notifyLinkRequest(context, pair);

    expect(await change).toEqual({ resources: ['notifications'] });
  });
});

describe('subjects', () => {
  async function createCommentNotification() {
    const { sender, recipient } = await createSenderAndRecipient(context);
    const client = createClient(recipient.admin);
    const { body: article } = await client
      .post('/articles')
      .send({ title: 'Pump sizing', bodyMd: 'Measure first.' });
    await client.post(`/articles/${article.id}/publish`).send({});
    await createClient(sender.admin)
      .post(`/articles/${article.id}/comments`)
      .send({ body: 'Useful.' });
    return { admin: recipient.admin, articlePath: `/articles/${article.id}` };
  }

  test('a comment names its article', async () => {
    const { admin, articlePath } = await createCommentNotification();

    expect(await listNotifications(admin)).toMatchObject([
      {
        title: 'Ben Okafor of Halden Valves left a comment',
        body: 'On “Pump sizing”',
        path: articlePath,
      },
    ]);
  });

  test('a comment is no longer listed once its article is deleted', async () => {
    const { admin, articlePath } = await createCommentNotification();

    await createClient(admin).delete(articlePath).expect(200);

    expect(await listNotifications(admin)).toEqual([]);
  });

  test('a join request names the applicant', async () => {
    const { recipient } = await createSenderAndRecipient(context);
    const applicant = await createUser(context, { displayName: 'Lena Brandt' });

    await createClient(applicant).post(`/companies/${recipient.id}/join-requests`);

    expect(await listNotifications(recipient.admin)).toMatchObject([
      { title: 'Lena Brandt asks to join Nordwell Pumps', path: '/company-admin' },
    ]);
  });

  test('a request for an introduction names the target', async () => {
    const { sender, recipient } = await createSenderAndRecipient(context);
    const target = await createCompany(context, { name: 'Granvik Steel' });
    await createLink(context, sender.id, recipient.id);
    await createLink(context, recipient.id, target.id);

    await createClient(sender.admin).post('/introductions').send({
      introducerCompanyId: recipient.id,
      targetCompanyId: target.id,
      note: 'We need steel.',
    });

    expect(await listNotifications(recipient.admin)).toMatchObject([
      {
        title: 'Halden Valves asks for an introduction to Granvik Steel',
        body: 'We need steel.',
        path: '/introductions',
      },
    ]);
  });
});

describe('blocks', () => {
  test.each(BLOCK_CASES)('no notification is created when %s', async (_description, block) => {
    const pair = await createSenderAndRecipient(context);
    await block(context, pair);

    await notifyLinkRequest(context, pair);

    expect((await pool.query('SELECT FROM notifications')).rowCount).toBe(0);
  });

  test.each(BLOCK_CASES)(
    'an earlier notification is hidden when %s',
    async (_description, block) => {
      const { pair, admin } = await createLinkRequestNotification();

      await block(context, pair);

      expect(await listNotifications(admin)).toEqual([]);
      expect(await countUnread(admin)).toBe(0);
    },
  );
});

describe('unread count', () => {
  test('drops by the notification that is marked as read', async () => {
    const { pair, admin } = await createLinkRequestNotification();
    await notifyMeetingProposal(context, pair);
    const [notification] = await listNotifications(admin);

    await createClient(admin).post(`/notifications/${notification.id}/read`).expect(204);

    expect(await countUnread(admin)).toBe(1);
  });

  test('drops to zero when all are marked as read', async () => {
    const { admin } = await createLinkRequestNotification();

    await createClient(admin).post('/notifications/read').expect(204);

    expect(await countUnread(admin)).toBe(0);
  });

  test('cannot be changed by another user', async () => {
    const { pair, admin } = await createLinkRequestNotification();
    const [notification] = await listNotifications(admin);

    await createClient(pair.sender.admin)
      .post(`/notifications/${notification.id}/read`)
      .expect(404);

    expect(await countUnread(admin)).toBe(1);
  });

  test('omits a request that has been decided', async () => {
    const { admin } = await createLinkRequestNotification();

    await pool.query("UPDATE links SET status = 'accepted'");

    expect(await countUnread(admin)).toBe(0);
  });

  test('omits a meeting proposal that the user has read in its thread', async () => {
    const pair = await createSenderAndRecipient(context);
    const message = await notifyMeetingProposal(context, pair);

    await markMessageRead(context, pair.recipient.admin, message);

    expect(await countUnread(pair.recipient.admin)).toBe(0);
  });
});
