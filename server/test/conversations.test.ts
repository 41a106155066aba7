import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createCompanies, createCompany, createMember } from '../dev/factories.ts';
import { users } from '../src/db/tables/accounts.ts';
import { conversations, messages } from '../src/db/tables/messages.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { listPages } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, createClient, listItems } = server;
const {
  createCompanyPair,
  sendMessage,

  listUnreadNotificationTypes,
  blockUser,
  blockCompany,
  setCompanyStatus,
  endMembership,
} = createMessagingHelpers(server);

async function createThread(messageCount) {
  const pair = await createCompanyPair();
  for (const index of range(messageCount)) {
    await sendMessage(pair.ana, pair.ben, { text: `Message ${index}` });
  }
  return { ...pair, historyPath: `/conversations/${pair.conversationId}/messages` };
}

const markRead = (user, conversationId, sequence) =>
  createClient(user)
    .put(`/conversations/${conversationId}/read-position`)
    .send({ sequence })
    .expect(204);
const getUnreadCount = async (user) => (await listItems(user, '/conversations'))[0].unreadCount;
const getBadgeCount = async (user) =>
  (await createClient(user).get('/conversations/unread-count')).body.unreadConversationCount;
const getSequences = (pages) => pages.map((page) => page.map(({ sequence }) => sequence));

describe('conversation list', () => {
  test('shows the other company and last message, latest first', async () => {
    const { ana, ben } = await createCompanyPair();
    const { admin } = await createCompany(context, { name: 'Castell' });
    await sendMessage(ana, ben);
    await sendMessage(ana, admin, { text: 'Good morning' });
    await sendMessage(ben, ana, { text: 'See you there' });

    expect(await listItems(ana, '/conversations')).toMatchObject([
      { company: { name: 'Brandt' }, lastMessage: { text: 'See you there', senderName: 'Ben' } },
      { company: { name: 'Castell' }, lastMessage: { text: 'Good morning', senderName: 'Ana' } },
    ]);
  });

  test('lists conversations with one timestamp once each', async () => {
    const { ana } = await createCompanyPair();
    const companies = await createCompanies(context, 5);
    await Promise.all(companies.map(({ admin }) => sendMessage(admin, ana)));
    await context.database.update(conversations).set({ lastMessageAt: new Date() });

    const pages = await listPages(createClient(ana), '/conversations', { limit: 2 });

    expect(
      pages
        .flat()
        .map(({ company }) => company.id)
        .sort(),
    ).toEqual(companies.map(({ id }) => id).sort());
  });
});

describe('history', () => {
  test('pages from the newest message', async () => {
    const { ben, historyPath } = await createThread(5);

    const pages = await listPages(createClient(ben), historyPath, { limit: 2 });

    expect(getSequences(pages)).toEqual([[5, 4], [3, 2], [1]]);
  });

  test('catches up over more than one page without a gap', async () => {
    const { ben, historyPath } = await createThread(6);

    const pages = await listPages(createClient(ben), historyPath, { limit: 2, afterSequence: 1 });

    expect(getSequences(pages)).toEqual([[2, 3], [4, 5], [6]]);
  });

  test("stays with the company when the sender's membership ends", async () => {
    const { ana, historyPath } = await createThread(1);
    await endMembership(ana);

    const items = await listItems(await createMember(context, ana.companyId), historyPath);

    expect(items).toMatchObject([{ senderName: 'Ana', text: 'Message 0' }]);
  });

  test('keeps the text of a deleted user, without a name', async () => {
    const { ana, ben, historyPath } = await createThread(1);
    await context.database.delete(users).where(eq(users.id, ana.userId));

    expect(await listItems(ben, historyPath)).toMatchObject([
      { senderName: null, text: 'Message 0' },
    ]);
  });

  test.each([
    ['blocked', (ana, ben) => blockCompany(ben, ana)],
    ['archived', (ana) => setCompanyStatus(ana, 'archived')],
  ])('with a company that is %s is read-only', async (_title, arrange) => {
    const { ana, ben, conversationId, historyPath } = await createThread(1);
    await arrange(ana, ben);

    const detail = await createClient(ben).get(`/conversations/${conversationId}`);

    expect(detail.body).toMatchObject({ canSend: false, recipients: [] });
    expect(await listItems(ben, historyPath)).toHaveLength(1);
  });
});

describe('hidden content', () => {
  test.each([
    ['removed', () => context.database.update(messages).set({ removedAt: new Date() })],
    ['sender_blocked', (ana, ben) => blockUser(ben, ana)],
  ])('a %s message has no text and is not unread', async (hiddenReason, arrange) => {
    const { ana, ben, historyPath } = await createThread(1);
    await arrange(ana, ben);

    expect(await listItems(ben, historyPath)).toMatchObject([
      { sequence: 1, text: '', hiddenReason },
    ]);
    expect(await listItems(ben, '/conversations')).toMatchObject([
      { unreadCount: 0, lastMessage: { text: '', hiddenReason } },
    ]);
  });

  test('a person block hides nothing from colleagues', async () => {
    const { ana, ben, historyPath } = await createThread(1);
    await blockUser(ben, ana);

    const items = await listItems(await createMember(context, ben.companyId), historyPath);

    expect(items).toMatchObject([{ text: 'Message 0', hiddenReason: null }]);
  });

  test('the conversation with a suspended company is hidden', async () => {
    const { ana, ben, historyPath } = await createThread(1);
    await setCompanyStatus(ana, 'suspended');

    expect(await listItems(ben, '/conversations')).toEqual([]);
    expect(await getBadgeCount(ben)).toBe(0);
    await createClient(ben).get(historyPath).expect(404);
  });
});

describe('unread state', () => {
  test("counts the other company's messages after the read position", async () => {
    const { ana, ben, conversationId } = await createThread(3);
    await sendMessage(ben, ana);

    await markRead(ben, conversationId, 1);

    expect(await getUnreadCount(ben)).toBe(2);
  });

  test('is per user', async () => {
    const { ben, conversationId } = await createThread(2);
    const colleague = await createMember(context, ben.companyId);

    await markRead(ben, conversationId, 2);

    expect([await getBadgeCount(ben), await getBadgeCount(colleague)]).toEqual([0, 1]);
  });

  test('never moves back', async () => {
    const { ben, conversationId } = await createThread(2);
    await markRead(ben, conversationId, 2);

    await markRead(ben, conversationId, 1);

    expect(await getUnreadCount(ben)).toBe(0);
  });

  test('does not cover messages that are not sent yet', async () => {
    const { ana, ben, conversationId } = await createThread(1);
    await markRead(ben, conversationId, 99);

    await sendMessage(ana, ben);

    expect(await getUnreadCount(ben)).toBe(1);
  });

  test('reading a message marks its notification as read', async () => {
    const { ana, ben, conversationId } = await createCompanyPair();
    await sendMessage(ana, ben, { recipientUserId: ben.userId });

    await markRead(ben, conversationId, 1);

    expect(await listUnreadNotificationTypes(ben)).toEqual([]);
  });
});

test('a conversation without messages lists its recipients, decision makers first', async () => {
  const { ana, ben, conversationId } = await createCompanyPair();
  await createMember(context, ben.companyId, { displayName: 'Zoe', isDecisionMaker: true });
  await createMember(context, ben.companyId, { status: 'pending' });

  const { body } = await createClient(ana).get(`/conversations/${conversationId}`);

  expect(body.recipients.map(({ displayName }) => displayName)).toEqual(['Zoe', 'Ben']);
});
