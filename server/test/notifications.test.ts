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
import {
  BLOCK_CASES,
  createSenderAndRecipient,
  notifyLinkRequest,
  notifyMeetingProposal,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, pool, createClient, connectSocket } = await startTestServer();

const listNotifications = async (user, query = {}) =>
  (await createClient(user).get('/notifications').query(query).expect(200)).body;
const listItems = async (user) => (await listNotifications(user)).items;
const countUnread = async (user) =>
  (await createClient(user).get('/notifications/unread-count')).body.unreadCount;

async function arrangeLinkRequest() {
  const pair = await createSenderAndRecipient(context);
  await notifyLinkRequest(context, pair, { note: 'We met in Hall 3.' });
  return { pair, admin: pair.recipient.admin };
}

describe('list', () => {
  test('describes a link request and names its screen', async () => {
    const { admin } = await arrangeLinkRequest();

    expect(await listItems(admin)).toMatchObject([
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

    expect(await listItems(pair.recipient.admin)).toMatchObject([
      { body: 'Hall 3, stand B12', path: `/messages/${conversationId}` },
    ]);
  });

  test('pages through notifications with one timestamp without a repeat', async () => {
    const pair = await createSenderAndRecipient(context);
    for (let index = 0; index < 3; index++) await notifyMeetingProposal(context, pair);
    await pool.query('UPDATE notifications SET created_at = now()');

    const firstPage = await listNotifications(pair.recipient.admin, { limit: 2 });
    const secondPage = await listNotifications(pair.recipient.admin, {
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
    expect(ids).toHaveLength(3);
  });

  test('shows nothing of a company that the user has left', async () => {
    const { admin } = await arrangeLinkRequest();

    await pool.query("UPDATE memberships SET status = 'removed' WHERE id = $1", [
      admin.membershipId,
    ]);

    expect(await listItems(admin)).toEqual([]);
  });

  test('tells a user without a company that their request was declined', async () => {
    const company = await createCompany(context, { name: 'Nordwell Pumps' });
    const applicant = await createMember(context, company.id, { status: 'pending' });

    await createClient(company.admin).delete(`/memberships/${applicant.membershipId}`).expect(204);

    expect(await listItems(applicant)).toMatchObject([
      { title: 'Nordwell Pumps declined your request to join' },
    ]);
  });

  test('hides the notifications from a suspended company', async () => {
    const { pair, admin } = await arrangeLinkRequest();

    await pool.query("UPDATE companies SET status = 'suspended' WHERE id = $1", [pair.sender.id]);

    expect(await listItems(admin)).toEqual([]);
  });

  test('has no notification older than 90 days', async () => {
    const { pair } = await arrangeLinkRequest();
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
    const change = new Promise((resolve) => socket.once('resource:changed', resolve));

    await notifyLinkRequest(context, pair);

    expect(await change).toEqual({ resources: ['notifications'] });
  });
});

describe('subjects', () => {
  async function arrangeComment() {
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
    const { admin, articlePath } = await arrangeComment();

    expect(await listItems(admin)).toMatchObject([
      {
        title: 'Ben Okafor of Halden Valves left a comment',
        body: 'On “Pump sizing”',
        path: articlePath,
      },
    ]);
  });

  test('a comment is no longer listed once its article is deleted', async () => {
    const { admin, articlePath } = await arrangeComment();

    await createClient(admin).delete(articlePath).expect(200);

    expect(await listItems(admin)).toEqual([]);
  });

  test('a join request names the applicant', async () => {
    const { recipient } = await createSenderAndRecipient(context);
    const applicant = await createUser(context, { displayName: 'Lena Brandt' });

    await createClient(applicant).post(`/companies/${recipient.id}/join-requests`);

    expect(await listItems(recipient.admin)).toMatchObject([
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

    expect(await listItems(recipient.admin)).toMatchObject([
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
      const { pair, admin } = await arrangeLinkRequest();

      await block(context, pair);

      expect(await listItems(admin)).toEqual([]);
      expect(await countUnread(admin)).toBe(0);
    },
  );
});

describe('unread count', () => {
  test('drops by the notification that is marked as read', async () => {
    const { pair, admin } = await arrangeLinkRequest();
    await notifyMeetingProposal(context, pair);
    const [notification] = await listItems(admin);

    await createClient(admin).post(`/notifications/${notification.id}/read`).expect(204);

    expect(await countUnread(admin)).toBe(1);
  });

  test('drops to zero when all are marked as read', async () => {
    const { admin } = await arrangeLinkRequest();

    await createClient(admin).post('/notifications/read').expect(204);

    expect(await countUnread(admin)).toBe(0);
  });

  test('cannot be changed by another user', async () => {
    const { pair, admin } = await arrangeLinkRequest();
    const [notification] = await listItems(admin);

    await createClient(pair.sender.admin)
      .post(`/notifications/${notification.id}/read`)
      .expect(404);

    expect(await countUnread(admin)).toBe(1);
  });

  test('omits a request that has been decided', async () => {
    const { admin } = await arrangeLinkRequest();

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

describe('preferences', () => {
  const setPreference = (user, path, isEnabled) =>
    createClient(user).put(`/notification-preferences/${path}`).send({ isEnabled });

  test('are all enabled except the one that was turned off', async () => {
    const { admin } = await createCompany(context);

    await setPreference(admin, 'meetings/push', false).expect(204);

    const { body } = await createClient(admin).get('/notification-preferences');
    expect(body.preferences.filter(({ isEnabled }) => !isEnabled)).toEqual([
      { category: 'meetings', channel: 'push', isEnabled: false },
    ]);
  });

  test('hide only the category that is turned off in the app', async () => {
    const { pair, admin } = await arrangeLinkRequest();
    await notifyMeetingProposal(context, pair);

    await setPreference(admin, 'links/in_app', false);

    expect(await listItems(admin)).toMatchObject([{ category: 'meetings' }]);
    expect(await countUnread(admin)).toBe(1);
  });

  test('can be turned on again', async () => {
    const { admin } = await arrangeLinkRequest();
    await setPreference(admin, 'links/in_app', false);

    await setPreference(admin, 'links/in_app', true);

    expect(await countUnread(admin)).toBe(1);
  });

  test('have no email channel for comments', async () => {
    const { admin } = await createCompany(context);

    expect((await setPreference(admin, 'comments/email', true)).status).toBe(404);
  });
});
