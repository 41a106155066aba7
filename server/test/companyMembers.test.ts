import { expect, test } from 'vitest';
import { createCompanies, createCompany, createMember } from '../dev/factories.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const PROFILE_MEMBER_LIMIT = 100;

const { context, clock, createClient } = await startTestServer();

const listMembers = (viewer, company, query = {}) =>
  listAllItems(createClient(viewer.admin), `/companies/${company.id}/members`, query);

test('pages through each member once, decision makers first and then by name', async () => {
  const company = await createCompany(context, {}, { displayName: 'Ben' });
  await createMember(context, company.id, { displayName: 'Ana' });
  await createMember(context, company.id, { displayName: 'Ana' });
  await createMember(context, company.id, { displayName: 'Zoe', isDecisionMaker: true });

  const members = await listMembers(company, company, { limit: 1 });

  expect(members.map(({ displayName }) => displayName)).toEqual(['Zoe', 'Ana', 'Ana', 'Ben']);
});

test('omits applicants, former members and suspended users', async () => {
  const company = await createCompany(context);
  await createMember(context, company.id, { status: 'pending' });
  await createMember(context, company.id, { status: 'removed' });
  await createMember(context, company.id, { suspendedAt: clock.now() });

  expect(await listMembers(company, company)).toMatchObject([{ id: company.admin.userId }]);
});

test('pages through the matches of a search, ignoring case and accents', async () => {
  const company = await createCompany(context);
  for (const displayName of ['Ben Müller', 'Eva Berg', 'Zoe Muller']) {
    await createMember(context, company.id, { displayName });
  }

  const members = await listMembers(company, company, { query: 'MULLER', limit: 1 });

  expect(members.map(({ displayName }) => displayName)).toEqual(['Ben Müller', 'Zoe Muller']);
});

test('a search does not match email addresses', async () => {
  const [viewer, company] = await createCompanies(context, 2);

  expect(await listMembers(viewer, company, { query: company.admin.email })).toEqual([]);
});

test('shows roles only to the same company', async () => {
  const [viewer, company] = await createCompanies(context, 2);

  expect(await listMembers(company, company)).toMatchObject([{ role: 'admin' }]);
  expect(await listMembers(viewer, company)).toMatchObject([{ role: null }]);
});

test('marks a member whom the viewer has blocked', async () => {
  const [viewer, company] = await createCompanies(context, 2);
  await createClient(viewer.admin).put(`/user-blocks/${company.admin.userId}`);

  expect(await listMembers(viewer, company)).toMatchObject([{ isBlocked: true }]);
});

test("lists nobody of a company that blocks the viewer's", async () => {
  const [viewer, company] = await createCompanies(context, 2);
  await createClient(company.admin).put(`/blocks/${viewer.id}`);

  expect(await listMembers(viewer, company)).toEqual([]);
});

test('the profile counts the members that it does not list', async () => {
  const company = await createCompany(context);
  await Promise.all(
    Array.from({ length: PROFILE_MEMBER_LIMIT }, () => createMember(context, company.id)),
  );

  const response = await createClient(company.admin).get(`/companies/${company.id}`);

  expect(response.body.memberCount).toBe(PROFILE_MEMBER_LIMIT + 1);
});
