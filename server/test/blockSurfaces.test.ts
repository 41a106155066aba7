import { describe, expect, test } from 'vitest';
import { createCompany, createLink, createMember } from '../dev/factories.ts';
import { createCommentedArticle } from './support/articles.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { listNotificationTypes } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, pool, createClient, listItems } = server;
const { sendMessage, proposeMeeting } = createMessagingHelpers(server);

const HALL_POSITION = { lat: 52.321, lng: 9.803 };

const containsId = (items, id) => JSON.stringify(items).includes(id);

/** Creates two matching companies in one hall, with a shared connection and an article each. */
async function createMatchingPair() {
  const own = await createCompany(context, { name: 'Nordwell Pumps', offerings: ['pumps'] });
  const other = await createCompany(context, { name: 'Brandt Water', needs: ['pumps'] });
  const partner = await createCompany(context);
  for (const company of [own, other]) {
    await createLink(context, company.id, partner.id);
    await createClient(company.admin).post('/presence').send(HALL_POSITION).expect(204);
  }
  const { article: ownArticle } = await createCommentedArticle(context, own, own.admin);
  const { article: otherArticle } = await createCommentedArticle(context, other, other.admin);
  return { own, other, partner, ownArticle, otherArticle, client: createClient(own.admin) };
}

const createListCheck =
  (path) =>
  async ({ own, other }) =>
    containsId(await listItems(own.admin, path), other.id);

/** Each function uses one surface as `own` and returns whether that reached or showed `other`. */
const SURFACES = {
  messages: async ({ own, other }) => (await sendMessage(own.admin, other.admin)).ok,
  meetings: async ({ own, other }) => Boolean(await proposeMeeting(own.admin, other.admin)),
  'link requests': async ({ client, other }) =>
    (await client.post('/links').send({ targetCompanyId: other.id })).ok,
  introductions: async ({ client, other, partner }) => {
    const body = { introducerCompanyId: partner.id, targetCompanyId: other.id, note: 'Please' };
    return (await client.post('/introductions').send(body)).ok;
  },
  likes: async ({ client, otherArticle }) =>
    (await client.put(`/articles/${otherArticle.id}/like`)).ok,
  comments: async ({ client, otherArticle }) =>
    (await client.post(`/articles/${otherArticle.id}/comments`).send({ body: 'Well put' })).ok,
  'profile views': async ({ client, other }) => {
    await client.post(`/companies/${other.id}/views`);
    const { rowCount } = await pool.query('SELECT FROM profile_views');
    return rowCount > 0;
  },
  notifications: async ({ client, own, other, otherArticle }) => {
    await client.post('/links').send({ targetCompanyId: other.id });
    await client.post(`/articles/${otherArticle.id}/comments`).send({ body: 'Well put' });
    await proposeMeeting(own.admin, other.admin);
    return (await listNotificationTypes(pool, other.admin)).length > 0;
  },
  search: createListCheck('/companies?query=brandt'),
  Suggestions: createListCheck('/suggestions'),
  'Shared Connections': createListCheck('/shared-connections'),
  Discovery: createListCheck('/discovery?radius=1'),
  'Nearby People': createListCheck('/discovery/people?radius=1'),
};

const blockCompany = (blocker, blocked) =>
  createClient(blocker.admin).put(`/blocks/${blocked.id}`).expect(204);

describe.each(Object.entries(SURFACES))('%s', (_name, checkOtherCompanyReached) => {
  test('reach a company without a block', async () => {
    const fixture = await createMatchingPair();

    expect(await checkOtherCompanyReached(fixture)).toBe(true);
  });

  test('do not reach a blocked company', async () => {
    const fixture = await createMatchingPair();
    await blockCompany(fixture.own, fixture.other);

    expect(await checkOtherCompanyReached(fixture)).toBe(false);
  });

  test('do not reach the blocking company', async () => {
    const fixture = await createMatchingPair();
    await blockCompany(fixture.other, fixture.own);

    expect(await checkOtherCompanyReached(fixture)).toBe(false);
  });
});

describe('after a company block', () => {
  test.each(['own', 'other'])('the %s company can still read the thread', async (side) => {
    const fixture = await createMatchingPair();
    const { message } = await sendMessage(fixture.own.admin, fixture.other.admin);
    await blockCompany(fixture.own, fixture.other);

    const path = `/conversations/${message.conversationId}/messages`;

    expect(await listItems(fixture[side].admin, path)).toMatchObject([{ text: 'Hello' }]);
  });

  test('an earlier meeting proposal cannot be accepted', async () => {
    const { own, other, client } = await createMatchingPair();
    const meeting = await proposeMeeting(other.admin, own.admin);
    await blockCompany(other, own);

    const response = await client.post(`/meetings/${meeting.id}/accept`);

    expect(response.body.code).toBe('company_unavailable');
  });

  test("the feed drops the blocked company's articles", async () => {
    const { own, other, otherArticle } = await createMatchingPair();
    await createLink(context, own.id, other.id);
    await blockCompany(own, other);

    expect(containsId(await listItems(own.admin, '/feed'), otherArticle.id)).toBe(false);
  });

  test('an earlier message does not list the company as interested', async () => {
    const { own, other } = await createMatchingPair();
    await sendMessage(other.admin, own.admin);
    await blockCompany(own, other);

    expect(await listItems(own.admin, '/interested-companies')).toEqual([]);
  });
});

describe('after a person block', () => {
  async function createBlockedPerson() {
    const fixture = await createMatchingPair();
    await fixture.client.put(`/user-blocks/${fixture.other.admin.userId}`).expect(204);
    return fixture;
  }

  test('their comments are hidden from the blocker only', async () => {
    const { own, other, otherArticle } = await createBlockedPerson();
    const colleague = await createMember(context, own.id);

    const path = `/articles/${otherArticle.id}/comments`;

    expect(await listItems(own.admin, path)).toEqual([]);
    expect(containsId(await listItems(colleague, path), other.admin.userId)).toBe(true);
  });

  test('their messages are hidden', async () => {
    const { own, other } = await createBlockedPerson();
    const { message } = await sendMessage(other.admin, own.admin);

    const messages = await listItems(
      own.admin,
      `/conversations/${message.conversationId}/messages`,
    );

    expect(messages).toMatchObject([{ text: '', hiddenReason: 'sender_blocked' }]);
  });

  test.each(['own', 'other'])('Nearby People is empty for the %s side', async (side) => {
    const fixture = await createBlockedPerson();

    expect(await listItems(fixture[side].admin, '/discovery/people?radius=1')).toEqual([]);
  });
});
