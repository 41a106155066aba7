import { beforeEach, describe, expect, test } from 'vitest';
import { createCompany, createCompanyBlock, createLink, createMember } from '../dev/factories.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

let own;
let client;

beforeEach(async () => {
  own = await createCompany(context, { offerings: ['Pumps'] });
  client = createClient(own.admin);
});

async function listNames() {
  return (await listAllItems(client, '/suggestions')).map(({ company }) => company.name);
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

    expect(await listNames()).toEqual([]);
  });

  test('list a company again after its dismissal is undone', async () => {
    const other = await createCompany(context);
    await client.put(`/suggestion-dismissals/${other.id}`).expect(204);

    await client.delete(`/suggestion-dismissals/${other.id}`).expect(204);

    expect(await listNames()).toEqual([other.name]);
  });

  test('omit a company that blocks the caller’s', async () => {
    await createCompanyBlock(context, (await createCompany(context)).id, own.id);

    expect(await listNames()).toEqual([]);
  });

  test('give the cooldown of a company that declined a request', async () => {
    const other = await createCompany(context);
    await createLink(context, own.id, other.id, { status: 'declined' });

    expect(await listAllItems(client, '/suggestions')).toMatchObject([
      { linkState: { linkStatus: 'cooldown' } },
    ]);
  });
});
