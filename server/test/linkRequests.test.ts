import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCompanies, createCompany, createLink, createMember } from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { waitForEvent } from './support/clients.ts';
import { listLinkStatuses } from './support/links.ts';
import { listNotificationTypes } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, pool, createClient, connectSocket } = await startTestServer();

const RACE_TRIAL_COUNT = 20;

const requestLink = (user, target, note?) =>
  createClient(user).post('/links').send({ targetCompanyId: target.id, note });

async function createCancelledRequests(requester, target, requestCount) {
  for (let index = 0; index < requestCount; index++) {
    await createLink(context, requester.id, target.id, { status: 'cancelled' });
  }
}

describe('a link request', () => {
  test('from any member appears with its note among the incoming requests of the target', async () => {
    const [own, target] = await createCompanies(context, 2);
    const member = await createMember(context, own.id, { displayName: 'Mia Berg' });
    await requestLink(member, target, ' We met at stand B12. ').expect(201);

    const response = await createClient(target.admin).get('/links?direction=incoming');

    expect(response.body.items).toMatchObject([
      {
        status: 'pending',
        note: 'We met at stand B12.',
        company: { id: own.id },
        requestedBy: { displayName: 'Mia Berg' },
        introducer: null,
      },
    ]);
  });

  test('appears among the outgoing requests of the requester', async () => {
    const [own, target] = await createCompanies(context, 2);
    await requestLink(own.admin, target);

    const response = await createClient(own.admin).get('/links?direction=outgoing');

    expect(response.body.items).toMatchObject([{ company: { id: target.id } }]);
  });

  test('notifies only the admins of the target', async () => {
    const [own, target] = await createCompanies(context, 2);
    const targetMember = await createMember(context, target.id);

    await requestLink(own.admin, target);

    expect(await listNotificationTypes(pool, target.admin)).toEqual(['link_requested']);
    expect(await listNotificationTypes(pool, targetMember)).toEqual([]);
  });

  test('tells the open apps of the target to refetch links', async () => {
    const [own, target] = await createCompanies(context, 2);
    const socket = await connectSocket(await createMember(context, target.id));
    const change = waitForEvent(socket, 'resource:changed');

    await requestLink(own.admin, target);

    expect(await change).toEqual({ resources: ['links'] });
  });

  test('returns the existing link unchanged when it is repeated', async () => {
    const [own, target] = await createCompanies(context, 2);
    const first = await requestLink(own.admin, target, 'First note');

    const second = await requestLink(own.admin, target, 'Second note');

    expect(second.body).toEqual(first.body);
  });

  test('is refused for the own company', async () => {
    const own = await createCompany(context);

    const response = await requestLink(own.admin, own);

    expect(response.body).toMatchObject({ status: 409, code: 'own_company' });
  });

  test('is refused for an unknown company', async () => {
    const own = await createCompany(context);

    const response = await requestLink(own.admin, { id: randomUUID() });

    expect(response.status).toBe(404);
  });

  test.each(['archived', 'suspended'] as const)('is refused for a %s company', async (status) => {
    const own = await createCompany(context);
    const target = await createCompany(context, { status });

    const response = await requestLink(own.admin, target);

    expect(response.body).toMatchObject({ status: 409, code: 'company_unavailable' });
  });

  test('names the note when it exceeds 300 characters', async () => {
    const [own, target] = await createCompanies(context, 2);

    const response = await requestLink(own.admin, target, 'a'.repeat(301));

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'note', limit: 300 }] });
  });
});

describe('crossed requests', () => {
  test('link at once, even when a member sends the second one', async () => {
    const [own, other] = await createCompanies(context, 2);
    await requestLink(other.admin, own);

    await requestLink(await createMember(context, own.id), other);

    expect(await listLinkStatuses(pool)).toEqual(['accepted']);
  });

  test('notify the admins of both companies', async () => {
    const [own, other] = await createCompanies(context, 2);
    await createLink(context, other.id, own.id, {
      status: 'pending',
      requestedBy: other.admin.userId,
    });

    await requestLink(own.admin, other);

    expect(await listNotificationTypes(pool, own.admin)).toEqual(['link_accepted']);
    expect(await listNotificationTypes(pool, other.admin)).toEqual(['link_accepted']);
  });

  test('that are concurrent give one accepted link', async () => {
    for (let trial = 0; trial < RACE_TRIAL_COUNT; trial++) {
      const [own, other] = await createCompanies(context, 2);

      await Promise.all([requestLink(own.admin, other), requestLink(other.admin, own)]);
    }

    expect(await listLinkStatuses(pool)).toEqual(Array(RACE_TRIAL_COUNT).fill('accepted'));
  });
});

test('concurrent requests from one company give one pending link', async () => {
  const [own, target] = await createCompanies(context, 2);

  await Promise.all(
    Array.from({ length: RACE_TRIAL_COUNT }, () => requestLink(own.admin, target).expect(201)),
  );

  expect(await listLinkStatuses(pool)).toEqual(['pending']);
});

describe('after a decline', () => {
  async function createDeclinedRequest() {
    const [declined, declining] = await createCompanies(context, 2);
    const decidedAt = clock.now();
    await createLink(context, declined.id, declining.id, { status: 'declined', decidedAt });
    return { declined, declining, decidedAt };
  }

  test('the declined company is told the date 30 days later', async () => {
    const { declined, declining, decidedAt } = await createDeclinedRequest();
    clock.advance(29 * DAY_MS);

    const response = await requestLink(declined.admin, declining);

    const retryAt = new Date(decidedAt.getTime() + 30 * DAY_MS).toISOString();
    expect(response.body).toMatchObject({ status: 409, code: 'link_cooldown', retryAt });
  });

  test('the declined company can request again after 30 days', async () => {
    const [declined, declining] = await createCompanies(context, 2);
    const decidedAt = new Date(clock.now().getTime() - 30 * DAY_MS);
    await createLink(context, declined.id, declining.id, { status: 'declined', decidedAt });

    const response = await requestLink(declined.admin, declining);

    expect(response.body.status).toBe('pending');
  });

  test('the declining company can request at once', async () => {
    const { declined, declining } = await createDeclinedRequest();

    const response = await requestLink(declining.admin, declined);

    expect(response.body.status).toBe('pending');
  });

  test('the declined company can answer a request of the declining one with its own', async () => {
    const { declined, declining } = await createDeclinedRequest();
    await requestLink(declining.admin, declined);

    const response = await requestLink(declined.admin, declining);

    expect(response.body.status).toBe('accepted');
  });
});

test.each([
  [29, []],
  [31, ['link_requested']],
])('a request %i days after a cancellation notifies with %j', async (dayCount, expectedTypes) => {
  const [own, target] = await createCompanies(context, 2);
  const decidedAt = new Date(clock.now().getTime() - dayCount * DAY_MS);
  await createLink(context, own.id, target.id, { status: 'cancelled', decidedAt });

  await requestLink(own.admin, target).expect(201);

  expect(await listNotificationTypes(pool, target.admin)).toEqual(expectedTypes);
});

describe('the daily limit', () => {
  test('admits one of several concurrent requests as the 100th', async () => {
    const [own, ...targets] = await createCompanies(context, 6);
    await createCancelledRequests(own, targets[0], 99);

    const responses = await Promise.all(targets.map((target) => requestLink(own.admin, target)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 429, 429, 429, 429]);
  });

  test('ends 24 hours after the counted requests', async () => {
    const [own, target] = await createCompanies(context, 2);
    await createCancelledRequests(own, target, 100);
    clock.advance(DAY_MS);

    const response = await requestLink(own.admin, target);

    expect(response.status).toBe(201);
  });
});
