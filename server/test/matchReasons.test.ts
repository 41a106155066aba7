import { expect, test } from 'vitest';
import { createCompany, createLink } from '../dev/factories.ts';
import { loadMatches } from '../src/services/matchReasons.ts';
import { startTestServer } from './support/testServer.ts';

const { context } = await startTestServer();

async function loadMatch(ownCompany, company) {
  const matches = await loadMatches(context, ownCompany.id, [company.id]);
  return matches.get(company.id);
}

async function createSharedConnection(ownCompany, company, values = {}) {
  const sharedCompany = await createCompany(context, values);
  await createLink(context, ownCompany.id, sharedCompany.id);
  await createLink(context, sharedCompany.id, company.id);
}

test('names the matching tags as the other company spells them', async () => {
  const own = await createCompany(context, { offerings: ['pumps', 'seals'], needs: ['cafe'] });
  const other = await createCompany(context, { needs: ['PUMPS'], offerings: ['Café', 'seals'] });

  const { reasons } = await loadMatch(own, other);

  expect(reasons).toMatchObject({ customerTags: ['PUMPS'], supplierTags: ['Café'] });
});

test('gives no points for a city of the same name in another country', async () => {
  const own = await createCompany(context, { city: 'Paris', country: 'FR', industry: 'legal' });
  const other = await createCompany(context, { city: 'Paris', country: 'US', industry: 'media' });

  expect(await loadMatch(own, other)).toMatchObject({ score: 0, reasons: { isSameCity: false } });
});

test('counts every shared connection but scores at most three', async () => {
  const own = await createCompany(context, { city: 'Kiel', industry: 'legal' });
  const other = await createCompany(context);
  for (let index = 0; index < 4; index++) await createSharedConnection(own, other);

  const match = await loadMatch(own, other);

  expect(match).toMatchObject({ score: 30, reasons: { sharedConnectionCount: 4 } });
});

test.each(['archived', 'suspended'])('does not count a %s shared connection', async (status) => {
  const own = await createCompany(context);
  const other = await createCompany(context);
  await createSharedConnection(own, other, { status });

  const { reasons } = await loadMatch(own, other);

  expect(reasons.sharedConnectionCount).toBe(0);
});
