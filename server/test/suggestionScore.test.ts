import { randomUUID } from 'node:crypto';
import { intersection, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMember } from '../dev/factories.ts';
import { companies } from '../src/db/tables/companies.ts';
import { links, suggestionDismissals } from '../src/db/tables/links.ts';
import { replaceCompanyTags } from '../src/services/companyTags.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient } = await startTestServer();

const COMPANY_COUNT = 90;

const tagsArbitrary = fc.subarray([...'abcdefghijkl'], { maxLength: 10 });
const indexArbitrary = fc.nat(COMPANY_COUNT - 1);

/** Company 0 is the caller's. Links cluster on the first companies, so that they are shared. */
const networkArbitrary = fc.record({
  companies: fc.array(
    fc.record({
      industry: fc.constantFrom('energy', 'legal', 'media'),
      country: fc.constantFrom('DE', 'US'),
      city: fc.constantFrom('hamburg', 'berlin'),
      offerings: tagsArbitrary,
      needs: tagsArbitrary,
      status: fc.constantFrom(...Array(10).fill('active'), 'archived', 'suspended'),
    }),
    { minLength: COMPANY_COUNT, maxLength: COMPANY_COUNT },
  ),
  links: fc.array(
    fc.record({
      pair: fc
        .tuple(fc.nat(7), fc.oneof(fc.nat(15), indexArbitrary))
        .chain((pair) => fc.shuffledSubarray(pair, { minLength: 2 })),
      status: fc.constantFrom('accepted', 'accepted', 'accepted', 'pending', 'unlinked'),
    }),
    { minLength: 150, maxLength: 250 },
  ),
  dismissedIndexes: fc.uniqueArray(indexArbitrary, { minLength: 1 }),
  filter: fc.constantFrom('all', 'all', 'customers', 'suppliers'),
});

async function insertNetwork(generated) {
  const createdAt = context.clock.now();
  const companyRows = generated.companies.map((company, index) => ({
    ...company,
    id: randomUUID(),
    name: `Company ${index}`,
    normalizedName: `company ${index}`,
    normalizedCity: company.city,
    sizeBand: '1-10',
    description: '',
    status: index === 0 ? 'active' : company.status,
    createdAt,
  }));
  const linkRows = uniqBy(generated.links, ({ pair }) => pair.toSorted().join())
    .filter(({ pair }) => pair[0] !== pair[1])
    .map(({ pair, status }) => ({
      requesterCompanyId: companyRows[pair[0]].id,
      targetCompanyId: companyRows[pair[1]].id,
      status,
      createdAt,
    }));
  const dismissalRows = generated.dismissedIndexes.map((index) => ({
    companyId: companyRows[0].id,
    dismissedCompanyId: companyRows[index].id,
    dismissedAt: createdAt,
  }));

  await pool.query("UPDATE companies SET status = 'archived'");
  await context.database.transaction(async (database) => {
    await database.insert(companies).values(companyRows);
    await database.insert(links).values(linkRows);
    await database.insert(suggestionDismissals).values(dismissalRows);
    for (const company of companyRows) await replaceCompanyTags(database, company);
  });
  return { companyRows, linkRows, dismissalRows };
}

function listLinkedIds({ linkRows }, companyId, statuses) {
  return linkRows
    .filter(({ status }) => statuses.includes(status))
    .map((link) => [link.requesterCompanyId, link.targetCompanyId])
    .filter((pair) => pair.includes(companyId))
    .map((pair) => pair.find((id) => id !== companyId));
}

function computeMatchRatio(needs, offerings) {
  const smallerSize = Math.min(needs.length, offerings.length);
  return intersection(needs, offerings).length / Math.max(1, smallerSize);
}

function computeScore(network, own, target) {
  const sharedConnectionCount = intersection(
    listLinkedIds(network, own.id, ['accepted']),
    listLinkedIds(network, target.id, ['accepted']),
  ).filter((id) => network.companyRows.find((row) => row.id === id).status === 'active').length;
  const matchRatio =
    computeMatchRatio(target.needs, own.offerings) + computeMatchRatio(own.needs, target.offerings);
  return (
    Math.round(40 * Math.min(1, matchRatio)) +
    (own.industry === target.industry ? 20 : 0) +
    Math.min(30, 10 * sharedConnectionCount) +
    (own.city === target.city && own.country === target.country ? 10 : 0)
  );
}

function computeSuggestions(network, filter) {
  const [own, ...targets] = network.companyRows;
  const excludedIds = [
    ...listLinkedIds(network, own.id, ['pending', 'accepted']),
    ...network.dismissalRows.map(({ dismissedCompanyId }) => dismissedCompanyId),
  ];
  const isInFilter = {
    all: () => true,
    customers: (target) => computeMatchRatio(target.needs, own.offerings) > 0,
    suppliers: (target) => computeMatchRatio(own.needs, target.offerings) > 0,
  }[filter];
  return targets
    .filter((target) => target.status === 'active' && !excludedIds.includes(target.id))
    .filter(isInFilter)
    .map((target) => ({ id: target.id, score: computeScore(network, own, target) }))
    .filter(({ score }) => score >= 10)
    .sort((first, second) => second.score - first.score || (first.id < second.id ? -1 : 1))
    .slice(0, 50);
}

test('suggestions equal the top 50 of the formula for any network', { timeout: 120_000 }, () =>
  fc.assert(
    fc.asyncProperty(networkArbitrary, async (generated) => {
      const network = await insertNetwork(generated);
      const member = await createMember(context, network.companyRows[0].id);

      const { body } = await createClient(member)
        .get('/suggestions')
        .query({ filter: generated.filter });

      expect(body.items.map(({ company, score }) => ({ id: company.id, score }))).toEqual(
        computeSuggestions(network, generated.filter),
      );
    }),
    { seed: 2027, numRuns: 30, endOnFailure: true },
  ),
);
