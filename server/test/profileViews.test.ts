import { expect, test } from 'vitest';
import {
  createCompanies,
  createCompany,
  createCompanyBlock,
  createLink,
  createMember,
} from '../dev/factories.ts';
import { profileViews } from '../src/db/tables/profileViews.ts';
import { DAY_MS, HOUR_MS } from '../src/lib/time.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

const viewProfile = (user, { id }) => createClient(user).post(`/companies/${id}/views`).expect(204);
const listViewers = async ({ admin }, query = {}) =>
  (await createClient(admin).get('/profile-viewers').query(query)).body;

test('views by two colleagues within 24 hours count once', async () => {
  const [viewed, viewer] = await createCompanies(context, 2);
  await viewProfile(viewer.admin, viewed);
  clock.advance(23 * HOUR_MS);
  await viewProfile(await createMember(context, viewer.id), viewed);

  const { items } = await listViewers(viewed);

  expect(items).toMatchObject([{ company: { id: viewer.id }, viewCount: 1 }]);
});

test('an uncounted view does not extend the 24 hours', async () => {
  const [viewed, viewer] = await createCompanies(context, 2);
  for (const hourCount of [0, 20, 5]) {
    clock.advance(hourCount * HOUR_MS);
    await viewProfile(viewer.admin, viewed);
  }

  expect(await listViewers(viewed)).toMatchObject({
    items: [{ viewCount: 2 }],
    totals: { companyCount: 1, viewCount: 2 },
  });
});

test('30 concurrent views count once', async () => {
  const [viewed, viewer] = await createCompanies(context, 2);

  await Promise.all(Array.from({ length: 30 }, () => viewProfile(viewer.admin, viewed)));

  expect(await context.database.$count(profileViews)).toBe(1);
});

test("a view of one's own company is not counted", async () => {
  const company = await createCompany(context);

  await viewProfile(company.admin, company);

  expect((await listViewers(company)).items).toEqual([]);
});

test("a blocked company's view is not stored", async () => {
  const [viewed, viewer] = await createCompanies(context, 2);
  await createCompanyBlock(context, viewed.id, viewer.id);

  await viewProfile(viewer.admin, viewed);

  expect(await context.database.$count(profileViews)).toBe(0);
});

test('a block hides earlier views', async () => {
  const [viewed, viewer] = await createCompanies(context, 2);
  await viewProfile(viewer.admin, viewed);

  await createCompanyBlock(context, viewer.id, viewed.id);

  expect(await listViewers(viewed)).toMatchObject({ items: [], totals: { viewCount: 0 } });
});

test.each([
  [7, 0],
  [30, 1],
])('an 8-day-old view gives a %i-day period %i rows', async (days, expectedRowCount) => {
  const [viewed, viewer] = await createCompanies(context, 2);
  await viewProfile(viewer.admin, viewed);
  clock.advance(8 * DAY_MS);

  expect((await listViewers(viewed, { days })).items).toHaveLength(expectedRowCount);
});

test('a period other than 7, 30 or 90 days is refused', async () => {
  const problem = await listViewers(await createCompany(context), { days: 14 });

  expect(problem).toMatchObject({ status: 400, errors: [{ field: 'days' }] });
});

test('viewers page by their latest view', async () => {
  const viewed = await createCompany(context);
  const [returning, other] = await createCompanies(context, 2);
  for (const viewer of [returning, other, returning]) {
    await viewProfile(viewer.admin, viewed);
    clock.advance(DAY_MS);
  }

  const firstPage = await listViewers(viewed, { limit: 1 });
  const secondPage = await listViewers(viewed, { cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ company }) => company.id);
  expect(ids).toEqual([returning.id, other.id]);
});

test('a row has the link state', async () => {
  const [viewed, viewer] = await createCompanies(context, 2);
  await createLink(context, viewed.id, viewer.id);
  await viewProfile(viewer.admin, viewed);

  const { items } = await listViewers(viewed);

  expect(items[0].linkState.linkStatus).toBe('linked');
});

test('a row does not identify the person', async () => {
  const [viewed, viewer] = await createCompanies(context, 2);
  await viewProfile(viewer.admin, viewed);

  const { items } = await listViewers(viewed);

  expect(items).toHaveLength(1);
  expect(JSON.stringify(items)).not.toContain(viewer.admin.userId);
});
