import { beforeEach, expect, test } from 'vitest';
import { createCompany, createCompanyBlock, createLink } from '../dev/factories.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

let own;
let client;

beforeEach(async () => {
  own = await createCompany(context);
  client = createClient(own.admin);
});

async function listNames(query = {}) {
  return (await listAllItems(client, '/shared-connections', query)).map(
    ({ company }) => company.name,
  );
}

async function createCompanyLinkedTo(name, ...linkedCompanies) {
  const company = await createCompany(context, { name });
  for (const { id } of linkedCompanies) await createLink(context, id, company.id);
  return company;
}

test('ranks companies by their count and names the shared ones', async () => {
  const birch = await createCompanyLinkedTo('Birch', own);
  const alder = await createCompanyLinkedTo('Alder', own);
  await createCompanyLinkedTo('Cedar', birch);
  await createCompanyLinkedTo('Dunmore', birch, alder, await createCompany(context));

  expect(await listAllItems(client, '/shared-connections')).toMatchObject([
    {
      company: { name: 'Dunmore' },
      sharedConnectionCount: 2,
      sharedCompanies: [{ name: 'Alder' }, { name: 'Birch' }],
    },
    {
      company: { name: 'Cedar' },
      sharedConnectionCount: 1,
      sharedCompanies: [{ name: 'Birch' }],
    },
  ]);
});

test('omits a company that is already linked', async () => {
  await createCompanyLinkedTo('Cedar', own, await createCompanyLinkedTo('Birch', own));

  expect(await listNames()).toEqual([]);
});

test('keeps a company with a pending request, marked as outgoing', async () => {
  const cedar = await createCompanyLinkedTo('Cedar', await createCompanyLinkedTo('Birch', own));
  await createLink(context, own.id, cedar.id, { status: 'pending' });

  expect(await listAllItems(client, '/shared-connections')).toMatchObject([
    { linkState: { linkStatus: 'outgoing' } },
  ]);
});

test('omits a blocked company', async () => {
  const cedar = await createCompanyLinkedTo('Cedar', await createCompanyLinkedTo('Birch', own));
  await createCompanyBlock(context, own.id, cedar.id);

  expect(await listNames()).toEqual([]);
});

test('lists each company once across pages of equal counts', async () => {
  const birch = await createCompanyLinkedTo('Birch', own);
  await createCompanyLinkedTo('Fir', birch, await createCompanyLinkedTo('Alder', own));
  for (const name of ['Cedar', 'Dunmore', 'Elm']) await createCompanyLinkedTo(name, birch);

  const names = await listNames({ limit: 2 });

  expect(names.toSorted()).toEqual(['Cedar', 'Dunmore', 'Elm', 'Fir']);
});
