import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createArticle,
  createComment,
  createCompany,
  createCompanyBlock,
  createLink,
  createMember,
  createMessage,
  createUserBlock,
} from '../dev/factories.ts';
import { likes } from '../src/db/tables/articles.ts';
import { profileViews } from '../src/db/tables/profileViews.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../src/lib/time.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

let own;
let other;
let article;
let client;

beforeEach(async () => {
  own = await createCompany(context);
  other = await createCompany(context);
  article = await createArticle(context, own.admin, { title: 'Sizing a pump' });
  client = createClient(own.admin);
});

const getTimeFromNow = (offsetMs) => addMilliseconds(clock.now(), offsetMs);
const saveLead = async () => (await client.post('/leads').send({ companyId: other.id })).body;

describe('the timeline', () => {
  const listEntries = (lead, query?) => listAllItems(client, `/leads/${lead.id}/timeline`, query);

  test('merges comments, stages, meetings and notes, newest first', async () => {
    const meetingAt = getTimeFromNow(DAY_MS);
    const meeting = { meetingAt, meetingPlace: 'Hall 3', meetingStatus: 'proposed' };
    await createComment(context, other.admin, article.id, { body: 'Do you ship to Sweden?' });
    clock.advance(MINUTE_MS);
    const lead = await saveLead();
    clock.advance(MINUTE_MS);
    await createMessage(context, other.admin, own.id, meeting);
    clock.advance(MINUTE_MS);
    await client.patch(`/leads/${lead.id}`).send({ stage: 'meeting' });
    clock.advance(MINUTE_MS);
    await client.post(`/leads/${lead.id}/notes`).send({ body: 'Wants a quote' });

    expect(await listEntries(lead)).toMatchObject([
      { type: 'note', text: 'Wants a quote', actor: { id: own.admin.userId } },
      { type: 'stage_changed', stage: 'meeting' },
      { type: 'meeting', meeting: { startsAt: meetingAt.toISOString(), place: 'Hall 3' } },
      { type: 'saved' },
      { type: 'comment', text: 'Do you ship to Sweden?', article: { title: 'Sizing a pump' } },
    ]);
  });

  test('lists each step of a link once across pages, even with one timestamp', async () => {
    const time = getTimeFromNow(-DAY_MS);
    const link = { status: 'unlinked', createdAt: time, decidedAt: time, unlinkedAt: time };
    await createLink(context, other.id, own.id, link);

    const entries = await listEntries(await saveLead(), { limit: 2 });

    expect(entries.map(({ type }) => type)).toEqual([
      'saved',
      'link_ended',
      'link_accepted',
      'link_requested',
    ]);
  });

  test('omits deleted comments and messages that are not meetings', async () => {
    await createComment(context, other.admin, article.id, { deleted: true });
    await createMessage(context, other.admin, own.id);

    expect(await listEntries(await saveLead())).toMatchObject([{ type: 'saved' }]);
  });

  test('stores a note once when its request is repeated', async () => {
    const lead = await saveLead();
    const note = { id: randomUUID(), body: 'Wants a quote' };

    await client.post(`/leads/${lead.id}/notes`).send(note).expect(204);
    await client.post(`/leads/${lead.id}/notes`).send(note).expect(204);

    expect((await client.get(`/leads/${lead.id}`)).body.noteCount).toBe(1);
  });
});

describe('interested companies', () => {
  const listInterested = (user = own.admin, query?) =>
    listAllItems(createClient(user), '/interested-companies', query);

  const insertProfileView = () =>
    context.database.insert(profileViews).values({
      viewedCompanyId: own.id,
      viewerCompanyId: other.id,
      viewedAt: clock.now(),
      windowEndsAt: getTimeFromNow(DAY_MS),
    });

  test('list a company once with each type of activity, newest first', async () => {
    const { userId, companyId } = other.admin;
    await context.database
      .insert(likes)
      .values({ articleId: article.id, userId, companyId, createdAt: clock.now() });
    clock.advance(MINUTE_MS);
    await createComment(context, other.admin, article.id);
    await createComment(context, other.admin, article.id);
    clock.advance(MINUTE_MS);
    await createMessage(context, other.admin, own.id);
    clock.advance(MINUTE_MS);
    await insertProfileView();

    const [{ reasons }] = await listInterested();

    expect(reasons).toEqual([
      { type: 'profile_view', articleTitle: null },
      { type: 'message', articleTitle: null },
      { type: 'comment', articleTitle: 'Sizing a pump' },
      { type: 'like', articleTitle: 'Sizing a pump' },
    ]);
  });

  test('hide profile views from a member who is not an admin', async () => {
    await insertProfileView();

    expect(await listInterested(await createMember(context, own.id))).toEqual([]);
  });

  test('ignore the activity of the caller’s own company', async () => {
    await createComment(context, own.admin, article.id);
    await createMessage(context, own.admin, other.id);

    expect(await listInterested()).toEqual([]);
  });

  test('ignore activity older than 30 days', async () => {
    await createComment(context, other.admin, article.id, {
      createdAt: getTimeFromNow(-31 * DAY_MS),
    });

    expect(await listInterested()).toEqual([]);
  });

  test.each([
    ['the company is a lead', saveLead],
    ['the company is blocked', () => createCompanyBlock(context, own.id, other.id)],
    ['the author is blocked', () => createUserBlock(context, own.admin.userId, other.admin.userId)],
  ])('ignore a comment once %s', async (_description, arrange) => {
    await createComment(context, other.admin, article.id);
    await arrange();

    expect(await listInterested()).toEqual([]);
  });

  test('list each company once across pages of one timestamp', async () => {
    const createdAt = clock.now();
    for (const { admin } of [other, await createCompany(context), await createCompany(context)]) {
      await createComment(context, admin, article.id, { createdAt });
    }

    expect(await listInterested(own.admin, { limit: 2 })).toHaveLength(3);
  });
});
