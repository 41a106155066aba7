import { describe, expect, test } from 'vitest';
import {
  createCompany,
  createIntroductionParties,
  createLink,
  createMember,
} from '../dev/factories.ts';
import { listNotificationTypes } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient, listItems } = await startTestServer();

const requestIntroduction = ({ requester, introducer, target }, user = requester.admin) =>
  createClient(user).post('/introductions').send({
    introducerCompanyId: introducer.id,
    targetCompanyId: target.id,
    note: 'Could you put in a word for us?',
  });
const decideIntroduction = (user, introduction, action, body = {}) =>
  createClient(user).post(`/introductions/${introduction.id}/${action}`).send(body);

async function createPendingIntroduction() {
  const parties = await createIntroductionParties(context);
  const { body: introduction } = await requestIntroduction(parties).expect(201);
  return { ...parties, introduction };
}

describe('asking for an introduction', () => {
  test('reaches the introducer with the note of the member who asked', async () => {
    const parties = await createIntroductionParties(context);
    const member = await createMember(context, parties.requester.id);

    await requestIntroduction(parties, member);

    expect(await listItems(parties.introducer.admin, '/introductions')).toMatchObject([
      {
        note: 'Could you put in a word for us?',
        requestedBy: { id: member.userId },
        requester: { id: parties.requester.id },
        target: { id: parties.target.id },
      },
    ]);
  });

  test('notifies the admins of the introducer', async () => {
    const { introducer } = await createPendingIntroduction();

    expect(await listNotificationTypes(pool, introducer.admin)).toEqual(['introduction_requested']);
  });

  test('is counted for the introducer', async () => {
    const { introducer } = await createPendingIntroduction();

    const response = await createClient(introducer.admin).get('/network-counts');

    expect(response.body.incomingIntroductionCount).toBe(1);
  });

  test('returns the pending introduction when it is repeated', async () => {
    const { introduction, ...parties } = await createPendingIntroduction();

    const response = await requestIntroduction(parties);

    expect(response.body).toEqual(introduction);
  });

  test.each(['requester', 'target'])(
    'is refused when the introducer is not linked with the %s',
    async (party) => {
      const parties = await createIntroductionParties(context);

      const response = await requestIntroduction({
        ...parties,
        [party]: await createCompany(context),
      });

      expect(response.body).toMatchObject({ status: 409, code: 'not_shared_connection' });
    },
  );

  test.each([
    ['accepted', 'already_linked'],
    ['declined', 'link_cooldown'],
  ] as const)('is refused when a request to the target was %s', async (status, expectedCode) => {
    const parties = await createIntroductionParties(context);
    await createLink(context, parties.requester.id, parties.target.id, { status });

    const response = await requestIntroduction(parties);

    expect(response.body).toMatchObject({ status: 409, code: expectedCode });
  });
});

describe('an accepted introduction', () => {
  test("gives the target a link request with the introducer's words only", async () => {
    const { requester, introducer, target, introduction } = await createPendingIntroduction();

    await decideIntroduction(introducer.admin, introduction, 'accept', {
      note: 'Reliable people.',
    });

    expect(await listItems(target.admin, '/links')).toMatchObject([
      {
        company: { id: requester.id },
        introducer: { name: introducer.name },
        introducerNote: 'Reliable people.',
        note: '',
      },
    ]);
  });

  test('marks a request that is already pending', async () => {
    const { requester, introducer, target, introduction } = await createPendingIntroduction();
    const link = await createLink(context, requester.id, target.id, { status: 'pending' });

    await decideIntroduction(introducer.admin, introduction, 'accept');

    expect(await listItems(target.admin, '/links')).toMatchObject([
      { id: link.id, introducer: { id: introducer.id } },
    ]);
  });

  test('links at once when the target has a pending request to the requester', async () => {
    const { requester, introducer, target, introduction } = await createPendingIntroduction();
    await createLink(context, target.id, requester.id, { status: 'pending' });

    await decideIntroduction(introducer.admin, introduction, 'accept');

    const response = await createClient(requester.admin).get(`/companies/${target.id}`);
    expect(response.body.linkStatus).toBe('linked');
  });

  test('is refused during a cooldown, without telling the introducer of the decline', async () => {
    const { requester, introducer, target, introduction } = await createPendingIntroduction();
    await createLink(context, requester.id, target.id, { status: 'declined' });

    const response = await decideIntroduction(introducer.admin, introduction, 'accept');

    expect(response.body).toMatchObject({ status: 409, code: 'introduction_unavailable' });
  });

  test('stays pending when the requester has reached its daily limit', async () => {
    const { requester, introducer, target, introduction } = await createPendingIntroduction();
    for (let index = 0; index < 100; index++) {
      await createLink(context, requester.id, target.id, { status: 'cancelled' });
    }

    await decideIntroduction(introducer.admin, introduction, 'accept').expect(409);

    expect(await listItems(introducer.admin, '/introductions')).toMatchObject([
      { status: 'pending' },
    ]);
  });
});

describe('a declined introduction', () => {
  test('is reported to the requester', async () => {
    const { requester, introducer, introduction } = await createPendingIntroduction();

    await decideIntroduction(introducer.admin, introduction, 'decline');

    expect(await listNotificationTypes(pool, requester.admin)).toEqual(['introduction_declined']);
  });

  test('is not visible to the target', async () => {
    const { introducer, target, introduction } = await createPendingIntroduction();

    await decideIntroduction(introducer.admin, introduction, 'decline');

    expect([
      ...(await listItems(target.admin, '/introductions?direction=incoming')),
      ...(await listItems(target.admin, '/introductions?direction=outgoing')),
      ...(await listItems(target.admin, '/links')),
      ...(await listNotificationTypes(pool, target.admin)),
    ]).toEqual([]);
  });
});

test.each([
  ['requester', 'accept'],
  ['target', 'accept'],
  ['introducer', 'cancel'],
])('the %s cannot %s an introduction', async (party, action) => {
  const pending = await createPendingIntroduction();

  const response = await decideIntroduction(pending[party].admin, pending.introduction, action);

  expect(response.status).toBe(404);
});

test('a cancelled introduction cannot be accepted', async () => {
  const { requester, introducer, introduction } = await createPendingIntroduction();
  await decideIntroduction(requester.admin, introduction, 'cancel');

  const response = await decideIntroduction(introducer.admin, introduction, 'accept');

  expect(response.body).toMatchObject({ status: 409, code: 'introduction_changed' });
});

test('a pending introduction ends when the introducer unlinks from the target', async () => {
  const { introducer, target } = await createPendingIntroduction();
  const { body: profile } = await createClient(introducer.admin).get(`/companies/${target.id}`);

  await createClient(introducer.admin).post(`/links/${profile.linkId}/unlink`);

  expect(await listItems(introducer.admin, '/introductions')).toEqual([]);
});

test('a pending introduction ends when the two companies link directly', async () => {
  const { requester, introducer, target } = await createPendingIntroduction();
  const link = await createLink(context, requester.id, target.id, { status: 'pending' });

  await createClient(target.admin).post(`/links/${link.id}/accept`);

  expect(await listItems(introducer.admin, '/introductions')).toEqual([]);
});

test('the outgoing introductions can be filtered by their target', async () => {
  const { requester, introducer, introduction, target } = await createPendingIntroduction();
  const otherTarget = await createCompany(context);
  await createLink(context, introducer.id, otherTarget.id);
  await requestIntroduction({ requester, introducer, target: otherTarget }).expect(201);

  const path = `/introductions?direction=outgoing&targetCompanyId=${target.id}`;

  expect(await listItems(requester.admin, path)).toEqual([introduction]);
});
