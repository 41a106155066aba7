import { beforeEach, describe, expect, test } from 'vitest';
import { createCompany, createMember } from '../dev/factories.ts';
import { listAllItems, listPages } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

let own;
let other;
let client;

beforeEach(async () => {
  own = await createCompany(context);
  other = await createCompany(context, { name: 'Brauerei Müller', city: 'Köln' });
  client = createClient(own.admin);
});

async function saveLead(body = { companyId: other.id }, user = own.admin) {
  return (await createClient(user).post('/leads').send(body).expect(201)).body;
}

describe('the list', () => {
  test('filters by stage and counts every stage', async () => {
    await saveLead({ companyName: 'Alder', stage: 'won' });
    await saveLead({ companyName: 'Birch' });

    const { body } = await client.get('/leads?stage=won');

    expect(body).toMatchObject({
      items: [{ companyName: 'Alder' }],
      stageCounts: [
        { stage: 'new', leadCount: 1 },
        { stage: 'won', leadCount: 1 },
      ],
    });
  });

  test('filters by the caller as owner', async () => {
    await saveLead({ companyName: 'Alder' }, await createMember(context, own.id));
    await saveLead({ companyName: 'Birch' });

    const items = await listAllItems(client, '/leads', { owner: 'me' });

    expect(items).toMatchObject([{ companyName: 'Birch' }]);
  });

  test('returns each lead once across pages', async () => {
    for (const companyName of ['Alder', 'Birch', 'Cedar']) await saveLead({ companyName });

    const items = await listAllItems(client, '/leads', { limit: 2 });

    expect(items.map((lead) => lead.companyName).toSorted()).toEqual(['Alder', 'Birch', 'Cedar']);
  });
});

describe('the search', () => {
  async function searchNames(query) {
    return (await listAllItems(client, '/leads', { query })).map((lead) => lead.companyName);
  }

  beforeEach(async () => {
    await saveLead();
    await saveLead({ companyName: 'Café Nord', stage: 'won' });
  });

  test.each([
    [' MULLER ', ['Brauerei Müller']],
    ['koln brau', ['Brauerei Müller']],
    ['cafe', ['Café Nord']],
    ['cafe koln', []],
    ['%', []],
  ])('for %j finds %j', async (query, expectedNames) => {
    expect(await searchNames(query)).toEqual(expectedNames);
  });

  test('counts only the matching leads', async () => {
    const { body } = await client.get('/leads?query=nord');

    expect(body.stageCounts).toEqual([{ stage: 'won', leadCount: 1 }]);
  });
});

describe('the saved companies', () => {
  test('omit a lead that is not on Firmkin', async () => {
    const lead = await saveLead();
    await saveLead({ companyName: 'Café Nord' });

    const items = await listAllItems(client, '/saved-companies');

    expect(items).toEqual([{ companyId: other.id, leadId: lead.id }]);
  });

  test('are paginated', async () => {
    await saveLead();
    await saveLead({ companyId: (await createCompany(context)).id });

    const pages = await listPages(client, '/saved-companies', { limit: 1 });

    expect(pages.map((items) => items.length)).toEqual([1, 1]);
  });

  test('are filtered by companyId', async () => {
    const lead = await saveLead();
    await saveLead({ companyId: (await createCompany(context)).id });

    const items = await listAllItems(client, '/saved-companies', { companyId: other.id });

    expect(items).toEqual([{ companyId: other.id, leadId: lead.id }]);
  });
});
