import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCompany, createUser } from '../dev/factories.ts';
import { tagCounts } from '../src/db/tables/companies.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient, listItems } = await startTestServer();

async function listLabels(query) {
  const items = await listItems(await createUser(context), `/tags?query=${query}`);
  return items.map(({ label }) => label);
}

const updateCompany = ({ id, admin }, body) =>
  createClient(admin).patch(`/companies/${id}`).send(body).expect(200);

test('lists each tag that contains the query once, most used first', async () => {
  await createCompany(context, { offerings: ['Pumps', 'Heat pumps'] });
  await createCompany(context, { needs: ['pumps', 'Valves'] });

  expect(await listLabels('PUMP')).toEqual(['Pumps', 'Heat pumps']);
});

test('omits a tag that only a suspended company uses', async () => {
  await createCompany(context, { offerings: ['Pumps'], status: 'suspended' });

  expect(await listLabels('pump')).toEqual([]);
});

test('ranks by the current uses after an edit', async () => {
  await createCompany(context, { offerings: ['Pumps', 'Pump seals'] });
  const company = await createCompany(context, { needs: ['Pumps'] });

  await updateCompany(company, { needs: ['Pump seals'] });

  expect(await listLabels('pump')).toEqual(['Pump seals', 'Pumps']);
});

test('stores no count for a tag that its last user removed', async () => {
  const company = await createCompany(context, { offerings: ['Pumps'], needs: ['Pumps'] });

  await updateCompany(company, { offerings: [], needs: [] });

  expect(await context.database.$count(tagCounts)).toBe(0);
});

test('counts exactly when companies exchange two tags concurrently', async () => {
  const tags = ['pumps', 'valves'];
  const companies = await Promise.all(
    range(9).map((index) => createCompany(context, { offerings: [tags[index % 2]] })),
  );

  await Promise.all(
    companies.map((company, index) =>
      updateCompany(company, { offerings: [tags[1 - (index % 2)]] }),
    ),
  );

  expect(await context.database.select().from(tagCounts).orderBy(tagCounts.normalizedTag)).toEqual([
    { normalizedTag: 'pumps', useCount: 4 },
    { normalizedTag: 'valves', useCount: 5 },
  ]);
});
