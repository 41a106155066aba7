import { describe, expect, test } from 'vitest';
import {
  createCompanies,
  createCompany,
  createIntroductionParties,
  createLink,
} from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

const getNames = (response) => response.body.items.map(({ company }) => company.name);

async function createCompanyLinkedWith(...companyValues) {
  const own = await createCompany(context);
  for (const values of companyValues) {
    await createLink(context, own.id, (await createCompany(context, values)).id);
  }
  return own;
}

describe('connections', () => {
  test('list an accepted link on both sides', async () => {
    const [requester, target] = await createCompanies(context, 2);
    await createLink(context, requester.id, target.id);

    const requesterResponse = await createClient(requester.admin).get('/connections');
    const targetResponse = await createClient(target.admin).get('/connections');

    expect(getNames(requesterResponse)).toEqual([target.name]);
    expect(getNames(targetResponse)).toEqual([requester.name]);
  });

  test('page by name, with each of several equal names once', async () => {
    const own = await createCompanyLinkedWith({ name: 'Zeta' }, { name: 'alfa' }, { name: 'alfa' });
    const client = createClient(own.admin);

    const first = await client.get('/connections').query({ limit: 1 });
    const second = await client.get('/connections').query({ cursor: first.body.nextCursor });

    expect([...getNames(first), ...getNames(second)]).toEqual(['alfa', 'alfa', 'Zeta']);
  });

  test.each(['muller', ' MASCHINEN ', 'koln', 'koln müller'])('are found by %j', async (query) => {
    const own = await createCompanyLinkedWith(
      { name: 'Müller Maschinenbau', city: 'Köln' },
      { name: 'Nordwell Pumps' },
    );

    const response = await createClient(own.admin).get('/connections').query({ query });

    expect(getNames(response)).toEqual(['Müller Maschinenbau']);
  });

  test.each([
    ['archived', ['Nordwell Pumps']],
    ['suspended', []],
  ])('with a company that is %s are %j', async (status, expectedNames) => {
    const own = await createCompanyLinkedWith({ name: 'Nordwell Pumps', status });

    const response = await createClient(own.admin).get('/connections');

    expect(getNames(response)).toEqual(expectedNames);
  });

  test('treat a wildcard in the query as text', async () => {
    const own = await createCompanyLinkedWith({ name: '100% Steel' }, { name: 'Nordwell Pumps' });

    const response = await createClient(own.admin).get('/connections').query({ query: '%' });

    expect(getNames(response)).toEqual(['100% Steel']);
  });
});

test('the connections shared with a company omit its other connections', async () => {
  const { requester, introducer, target } = await createIntroductionParties(context);
  await createLink(context, target.id, (await createCompany(context)).id);

  const response = await createClient(requester.admin).get(
    `/companies/${target.id}/shared-connections`,
  );

  expect(getNames(response)).toEqual([introducer.name]);
});

test('link requests with one timestamp each appear once across pages', async () => {
  const [own, ...requesters] = await createCompanies(context, 4);
  const createdAt = clock.now();
  for (const { id } of requesters) {
    await createLink(context, id, own.id, { status: 'pending', createdAt });
  }
  const client = createClient(own.admin);

  const first = await client.get('/links').query({ limit: 2 });
  const second = await client.get('/links').query({ cursor: first.body.nextCursor });

  expect([...getNames(first), ...getNames(second)].sort()).toEqual(
    requesters.map(({ name }) => name).sort(),
  );
});

test('the network counts omit the request of a suspended company', async () => {
  const [own, incoming, outgoing, linked] = await createCompanies(context, 4);
  const suspended = await createCompany(context, { status: 'suspended' });
  await createLink(context, incoming.id, own.id, { status: 'pending' });
  await createLink(context, suspended.id, own.id, { status: 'pending' });
  await createLink(context, own.id, outgoing.id, { status: 'pending' });
  await createLink(context, own.id, linked.id);

  const response = await createClient(own.admin).get('/network-counts');

  expect(response.body).toEqual({
    incomingRequestCount: 1,
    outgoingRequestCount: 1,
    incomingIntroductionCount: 0,
    connectionCount: 1,
  });
});
