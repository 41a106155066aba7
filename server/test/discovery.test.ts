import { describe, expect, test } from 'vitest';
import { DEFAULT_VENUE } from '../dev/demoPresence.ts';
import {
  createCompany,
  createCompanyBlock,
  createMember,
  createPing,
  createUserBlock,
} from '../dev/factories.ts';
import { getDestination } from '../dev/geodesy.ts';
import { presencePings } from '../src/db/tables/presence.ts';
import { snapToGrid } from '../src/lib/geography.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

const origin = snapToGrid(DEFAULT_VENUE);

const searchNearby = (user, path, query = {}, { lat, lng } = origin) =>
  createClient(user).get(path).query(query).set('Geo-Position', `${lat};${lng}`);

async function createNearbyCompany(
  distanceKm,
  { ageMinutes = 1, ...values } = {},
  adminValues = {},
) {
  const company = await createCompany(context, values, adminValues);
  await createPing(context, company.admin, getDestination(origin, distanceKm), ageMinutes);
  return company;
}

describe.each(['/discovery', '/discovery/people'])('GET %s', (path) => {
  const listDistances = async (user, query?, position?) => {
    const response = await searchNearby(user, path, query, position).expect(200);
    return response.body.items.map(({ distanceKm }) => distanceKm);
  };

  test.each([
    [1, [0, 0.8, 1]],
    [5, [0, 0.8, 1, 1.1]],
    [25, [0, 0.8, 1, 1.1, 24]],
  ])('lists the pings within %d km, nearest first', async (radius, expectedDistances) => {
    const { admin } = await createCompany(context);
    for (const distanceKm of [26, 1.1, 0, 24, 0.8, 1]) await createNearbyCompany(distanceKm);

    expect(await listDistances(admin, { radius })).toEqual(expectedDistances);
  });

  test('ignores a ping that is older than 30 minutes', async () => {
    const { admin } = await createCompany(context);
    await createNearbyCompany(0.2, { ageMinutes: 29 });
    await createNearbyCompany(0.4, { ageMinutes: 31 });

    expect(await listDistances(admin)).toEqual([0.2]);
  });

  test("excludes the caller's company", async () => {
    const company = await createNearbyCompany(0.2);

    expect(await listDistances(await createMember(context, company.id))).toEqual([]);
  });

  test.each(['archived', 'suspended'])('excludes a company that is %s', async (status) => {
    const { admin } = await createCompany(context);
    await createNearbyCompany(0.2, { status });

    expect(await listDistances(admin)).toEqual([]);
  });

  test("a suspended company's ping does not end the list early", async () => {
    const { admin } = await createCompany(context);
    await createNearbyCompany(0, { status: 'suspended' });
    for (const distanceKm of [0.2, 0.4]) await createNearbyCompany(distanceKm);

    const { body } = await searchNearby(admin, path, { limit: 1 });

    expect(body).toMatchObject({ items: [{ distanceKm: 0.2 }], nextCursor: expect.any(String) });
  });

  test('hides two companies from each other when one blocks the other', async () => {
    const [blocker, blocked] = [await createNearbyCompany(0), await createNearbyCompany(0)];
    await createCompanyBlock(context, blocker.id, blocked.id);

    expect(await listDistances(blocker.admin)).toEqual([]);
    expect(await listDistances(blocked.admin)).toEqual([]);
  });

  test('hides two people from each other when one blocks the other', async () => {
    const [{ admin: blocker }, { admin: blocked }] = [
      await createNearbyCompany(0),
      await createNearbyCompany(0),
    ];
    await createUserBlock(context, blocker.userId, blocked.userId);

    expect(await listDistances(blocker)).toEqual([]);
    expect(await listDistances(blocked)).toEqual([]);
  });

  test('pages through equal distances without a gap or a duplicate', async () => {
    const { admin } = await createCompany(context);
    for (const distanceKm of [0.3, 0.3, 0.3, 0.7]) await createNearbyCompany(distanceKm);

    const { body: firstPage } = await searchNearby(admin, path, { limit: 2 });
    const { body: lastPage } = await searchNearby(admin, path, {
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    const companyIds = [...firstPage.items, ...lastPage.items].map(({ company }) => company.id);
    expect(new Set(companyIds).size).toBe(4);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('gives the same list at every page size', async () => {
    const { admin } = await createCompany(context);
    const distancesKm = [0, 0, 0.2, 0.3, 1, 1.2, 4, 6, 24];
    for (const distanceKm of distancesKm) await createNearbyCompany(distanceKm);
    const client = createClient(admin).set('Geo-Position', `${origin.lat};${origin.lng}`);

    for (const limit of [1, 2, 3, 7]) {
      const items = await listAllItems(client, path, { radius: 25, limit });
      expect(items.map(({ distanceKm }) => distanceKm)).toEqual(distancesKm);
    }
  });

  test('carries the match reasons', async () => {
    const { admin } = await createCompany(context, { offerings: ['Pumps'] });
    await createNearbyCompany(0.2, { needs: ['pumps'] });

    const response = await searchNearby(admin, path);

    expect(response.body.items).toMatchObject([{ reasons: { customerTags: ['pumps'] } }]);
  });

  test('returns neither coordinates nor an email address', async () => {
    const { admin } = await createCompany(context);
    await createNearbyCompany(0.2);

    const response = await searchNearby(admin, path);

    expect(response.body.items).toHaveLength(1);
    expect(response.text).not.toMatch(/"lat"|"lng"|@/);
  });

  test('does not store the position of the header', async () => {
    const { admin } = await createCompany(context);

    await searchNearby(admin, path).expect(200);

    expect(await context.database.$count(presencePings)).toBe(0);
  });

  test("searches around the caller's ping without the header", async () => {
    const { admin } = await createNearbyCompany(3);
    await createNearbyCompany(3.5);

    const response = await createClient(admin).get(path);

    expect(response.body.items).toMatchObject([{ distanceKm: 0.5 }]);
  });

  test('refuses a caller with neither the header nor a fresh ping', async () => {
    const { admin } = await createNearbyCompany(0, { ageMinutes: 31 });

    const response = await createClient(admin).get(path);

    expect(response.body).toMatchObject({ status: 409, code: 'position_required' });
  });

  test('names the accepted radii when it refuses another', async () => {
    const { admin } = await createCompany(context);

    const response = await searchNearby(admin, path, { radius: 7 });

    expect(response.body.detail).toBe('radius: must be 1, 5 or 25; received 7');
  });

  test.each(['52.3', ';', '52,3;9,8', '91;0', 'NaN;0'])(
    'refuses the header value %s',
    async (value) => {
      const { admin } = await createCompany(context);

      const response = await createClient(admin).get(path).set('Geo-Position', value);

      expect(response.status).toBe(400);
      expect(response.body.errors[0].field).toMatch(/^geo-position/);
    },
  );
});

test('a company has the distance of its nearest member and the count of those in range', async () => {
  const { admin } = await createCompany(context);
  const company = await createNearbyCompany(0.9);
  await createPing(context, await createMember(context, company.id), getDestination(origin, 0.4));
  await createPing(context, await createMember(context, company.id), getDestination(origin, 2));

  const response = await searchNearby(admin, '/discovery', { radius: 1 });

  expect(response.body.items).toMatchObject([{ distanceKm: 0.4, memberCount: 2 }]);
});

test('a member count includes those who are farther away than the whole page', async () => {
  const { admin } = await createCompany(context);
  const company = await createNearbyCompany(0);
  await createNearbyCompany(0.1);
  await createPing(context, await createMember(context, company.id), getDestination(origin, 4));

  const response = await searchNearby(admin, '/discovery', { limit: 1 });

  expect(response.body.items).toMatchObject([{ company: { id: company.id }, memberCount: 2 }]);
});

test('a company is listed once when its members are on both sides of a page boundary', async () => {
  const { admin } = await createCompany(context);
  const company = await createNearbyCompany(0);
  await createNearbyCompany(0.5);
  await createPing(context, await createMember(context, company.id), getDestination(origin, 0.3));
  const client = createClient(admin).set('Geo-Position', `${origin.lat};${origin.lng}`);

  const items = await listAllItems(client, '/discovery', { limit: 1 });

  expect(items.map(({ distanceKm }) => distanceKm)).toEqual([0, 0.5]);
});

test('the counts in range include later pages', async () => {
  const { admin } = await createCompany(context);
  await createNearbyCompany(0.1);
  const company = await createNearbyCompany(0.2);
  await createPing(context, await createMember(context, company.id), getDestination(origin, 0.3));

  const response = await searchNearby(admin, '/discovery', { limit: 1 });

  expect(response.body).toMatchObject({ companyCount: 2, personCount: 3 });
});

test('a person has a name, a title, a company and the decision-maker flag', async () => {
  const { admin } = await createCompany(context);
  const user = { displayName: 'Clara Nowak', title: 'Buyer' };
  await createNearbyCompany(0.2, { name: 'Brauwerk' }, { ...user, isDecisionMaker: true });

  const response = await searchNearby(admin, '/discovery/people');

  expect(response.body.items).toMatchObject([
    { user, company: { name: 'Brauwerk' }, isDecisionMaker: true },
  ]);
});
