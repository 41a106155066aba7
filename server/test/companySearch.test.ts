import { describe, expect, test } from 'vitest';
import { createCompany, createCompanyBlock, createUser } from '../dev/factories.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

async function createCompaniesWith(...companiesValues) {
  for (const values of companiesValues) await createCompany(context, values);
}

async function searchCompanies(query, user?) {
  const client = createClient(user ?? (await createUser(context)));
  const { body } = await client.get('/companies').query(query).expect(200);
  return body.items;
}

async function searchNames(query, user?) {
  return (await searchCompanies(query, user)).map(({ name }) => name);
}

describe('company search', () => {
  test.each(['muller', ' MÜLLER ', 'mu', 'maschinen', 'müller   masch'])(
    'finds Müller Maschinenbau by %j',
    async (query) => {
      await createCompaniesWith({ name: 'Müller Maschinenbau' }, { name: 'Nordwell Pumps' });

      expect(await searchNames({ query })).toEqual(['Müller Maschinenbau']);
    },
  );

  test.each(['nordwall', 'nrodwell', 'norwell', 'nordwel pumsp', 'pumps nordwell'])(
    'finds Nordwell Pumps by the misspelling %j',
    async (query) => {
      await createCompaniesWith({ name: 'Müller Maschinenbau' }, { name: 'Nordwell Pumps' });

      expect(await searchCompanies({ query })).toMatchObject([
        { name: 'Nordwell Pumps', isApproximate: true },
      ]);
    },
  );

  test('finds a two-character word inside a Chinese name', async () => {
    await createCompaniesWith({ name: '上海水泵有限公司' });

    expect(await searchNames({ query: '水泵' })).toEqual(['上海水泵有限公司']);
  });

  test('ranks a name prefix before a name substring before a tag', async () => {
    await createCompaniesWith(
      { name: 'Alder Works', offerings: ['Heat pumps'] },
      { name: 'Nordwell Pumps', offerings: ['Pumps'] },
      { name: 'Pumpworks' },
    );

    const names = await searchNames({ query: 'pump' });

    expect(names).toEqual(['Pumpworks', 'Nordwell Pumps', 'Alder Works']);
  });

  test('names the tags that contain the query', async () => {
    await createCompaniesWith({ offerings: ['Heat pumps', 'Valves'], needs: ['Pump seals'] });

    expect(await searchCompanies({ query: 'pump' })).toMatchObject([
      { matchingOfferings: ['Heat pumps'], matchingNeeds: ['Pump seals'] },
    ]);
  });

  test.each([
    ['name', 'Pumpworks'],
    ['offering', 'Supplier'],
    ['need', 'Customer'],
  ])('searches only the scope %s', async (scope, expectedName) => {
    await createCompaniesWith(
      { name: 'Pumpworks' },
      { name: 'Supplier', offerings: ['pumps'] },
      { name: 'Customer', needs: ['pumps'] },
    );

    expect(await searchNames({ query: 'pump', scope })).toEqual([expectedName]);
  });

  test('filters by industry and country without a query', async () => {
    await createCompaniesWith(
      { name: 'Match', industry: 'energy', country: 'SE' },
      { name: 'Other country', industry: 'energy', country: 'DE' },
      { name: 'Other industry', industry: 'legal', country: 'SE' },
    );

    expect(await searchNames({ industry: 'energy', country: 'se' })).toEqual(['Match']);
  });

  test.each(['%', '_', '\\'])('reads %j as text, not as a wildcard', async (query) => {
    await createCompaniesWith({ name: 'Nordwell Pumps' });

    expect(await searchNames({ query })).toEqual([]);
  });

  test('returns each company once across pages, ranks and equal names', async () => {
    const names = ['Pumps', 'Pumps', 'Pumps', 'Nord Pumps', 'Sud Pumps'];
    await createCompaniesWith(...names.map((name) => ({ name })), {
      name: 'Elbe',
      needs: ['pumps'],
    });
    const client = createClient(await createUser(context));

    const items = await listAllItems(client, '/companies', { query: 'pumps', limit: 2 });

    expect(items.map(({ name }) => name)).toEqual([...names, 'Elbe']);
  });

  test.each(['archived', 'suspended'])('hides a company that is %s', async (status) => {
    await createCompaniesWith({ name: 'Nordwell Pumps', status });

    expect(await searchNames({ query: 'nordwell' })).toEqual([]);
  });

  test('hides a company that blocks the caller', async () => {
    const own = await createCompany(context);
    const other = await createCompany(context, { name: 'Nordwell Pumps' });
    await createCompanyBlock(context, other.id, own.id);

    expect(await searchNames({ query: 'nordwell' }, own.admin)).toEqual([]);
  });
});
