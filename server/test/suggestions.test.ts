import { beforeEach, describe, expect, test } from 'vitest';
import {
  createArticle,
  createCompany,
  createCompanyBlock,
  createLink,
  createMember,
} from '../dev/factories.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

let own;
let client;

beforeEach(async () => {
  own = await createCompany(context, { offerings: ['Pumps'] });
  client = createClient(own.admin);
});

async function listNames(path, query = {}) {
  return (await listAllItems(client, path, query)).map(({ company }) => company.name);
}

describe('suggestions', () => {
  test('give the score and the reasons of a customer in the same industry', async () => {
    await createCompany(context, { needs: ['pumps'], city: 'Kiel' });

    expect(await listAllItems(client, '/suggestions')).toMatchObject([
      { score: 60, reasons: { customerTags: ['pumps'], isSameIndustry: true, isSameCity: false } },
    ]);
  });

  test('report which kinds of tag the caller’s company lacks', async () => {
    const { body } = await client.get('/suggestions');

    expect(body).toMatchObject({ hasOwnOfferings: true, hasOwnNeeds: false });
  });

  test('omit a company that a colleague dismissed', async () => {
    const other = await createCompany(context);
    const colleague = await createMember(context, own.id);

    await createClient(colleague).put(`/suggestion-dismissals/${other.id}`).expect(204);

    expect(await listNames('/suggestions')).toEqual([]);
  });

  test('list a company again after its dismissal is undone', async () => {
    const other = await createCompany(context);
    await client.put(`/suggestion-dismissals/${other.id}`).expect(204);

    await client.delete(`/suggestion-dismissals/${other.id}`).expect(204);

    expect(await listNames('/suggestions')).toEqual([other.name]);
  });

  test('omit a company that blocks the caller’s', async () => {
    await createCompanyBlock(context, (await createCompany(context)).id, own.id);

    expect(await listNames('/suggestions')).toEqual([]);
  });

  test('give the cooldown of a company that declined a request', async () => {
    const other = await createCompany(context);
    await createLink(context, own.id, other.id, { status: 'declined' });

    expect(await listAllItems(client, '/suggestions')).toMatchObject([
      { linkState: { linkStatus: 'cooldown' } },
    ]);
  });
});

describe('shared connections', () => {
  async function createCompanyLinkedTo(name, ...linkedCompanies) {
    const company = await createCompany(context, { name });
    for (const { id } of linkedCompanies) await createLink(context, id, company.id);
    return company;
  }

  test('rank companies by their count and name the shared ones', async () => {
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

  test('omit a company that is already linked', async () => {
    await createCompanyLinkedTo('Cedar', own, await createCompanyLinkedTo('Birch', own));

    expect(await listNames('/shared-connections')).toEqual([]);
  });

  test('keep a company with a pending request, marked as outgoing', async () => {
    const cedar = await createCompanyLinkedTo('Cedar', await createCompanyLinkedTo('Birch', own));
    await createLink(context, own.id, cedar.id, { status: 'pending' });

    expect(await listAllItems(client, '/shared-connections')).toMatchObject([
      { linkState: { linkStatus: 'outgoing' } },
    ]);
  });

  test('omit a blocked company', async () => {
    const cedar = await createCompanyLinkedTo('Cedar', await createCompanyLinkedTo('Birch', own));
    await createCompanyBlock(context, own.id, cedar.id);

    expect(await listNames('/shared-connections')).toEqual([]);
  });

  test('list each company once across pages of equal counts', async () => {
    const birch = await createCompanyLinkedTo('Birch', own);
    await createCompanyLinkedTo('Fir', birch, await createCompanyLinkedTo('Alder', own));
    for (const name of ['Cedar', 'Dunmore', 'Elm']) await createCompanyLinkedTo(name, birch);

    const names = await listNames('/shared-connections', { limit: 2 });

    expect(names.toSorted()).toEqual(['Cedar', 'Dunmore', 'Elm', 'Fir']);
  });
});

describe('next steps', () => {
  test('count neither a pending request nor a draft', async () => {
    await createLink(context, own.id, (await createCompany(context)).id, { status: 'pending' });
    await createArticle(context, own.admin, { status: 'draft', publishedAt: null });

    const { body } = await client.get('/next-steps');

    expect(body).toEqual({
      hasLogo: false,
      hasDescription: false,
      hasTags: true,
      hasLinked: false,
      hasPublished: false,
    });
  });

  test('stay done after the link ends and the article is deleted', async () => {
    await createLink(context, (await createCompany(context)).id, own.id, { status: 'unlinked' });
    await createArticle(context, own.admin, { status: 'deleted' });

    const { body } = await client.get('/next-steps');

    expect(body).toMatchObject({ hasLinked: true, hasPublished: true });
  });
});
