import { expect, test } from 'vitest';
import { createCompanies, createCompany, createLink, createMember } from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, createClient } = await startTestServer();

const getProfile = (viewer, company) => createClient(viewer.admin).get(`/companies/${company.id}`);

test('lists the active members, decision makers first', async () => {
  const viewer = await createCompany(context);
  const company = await createCompany(context, {}, { displayName: 'Ana' });
  await createMember(context, company.id, { displayName: 'Zoe', isDecisionMaker: true });
  await createMember(context, company.id, { status: 'pending' });
  await createMember(context, company.id, { status: 'removed' });
  await createMember(context, company.id, { suspendedAt: clock.now() });

  const response = await getProfile(viewer, company);

  expect(response.body.members).toMatchObject([
    { displayName: 'Zoe', isDecisionMaker: true },
    { displayName: 'Ana', isDecisionMaker: false },
  ]);
});

test('exposes no email address', async () => {
  const [viewer, company] = await createCompanies(context, 2);

  const response = await getProfile(viewer, company).expect(200);

  expect(response.text).not.toContain(company.admin.email);
});

test('names the link that the viewer can act on', async () => {
  const [viewer, company] = await createCompanies(context, 2);
  const link = await createLink(context, company.id, viewer.id, { status: 'pending' });

  const response = await getProfile(viewer, company);

  expect(response.body).toMatchObject({ linkStatus: 'incoming', linkId: link.id });
});

test('names the tags that match the viewer', async () => {
  const viewer = await createCompany(context, { offerings: ['pumps'] });
  const company = await createCompany(context, { needs: ['Pumps', 'Valves'] });

  const response = await getProfile(viewer, company);

  expect(response.body.match.reasons.customerTags).toEqual(['Pumps']);
});

test('has no match for the own company', async () => {
  const company = await createCompany(context);

  const response = await getProfile(company, company);

  expect(response.body).toMatchObject({ linkStatus: 'own', match: null });
});

test('shows an archived company as unreachable', async () => {
  const viewer = await createCompany(context);
  const company = await createCompany(context, { status: 'archived' });

  const response = await getProfile(viewer, company);

  expect(response.body).toMatchObject({ name: company.name, isReachable: false });
});

test('hides a suspended company', async () => {
  const viewer = await createCompany(context);
  const company = await createCompany(context, { status: 'suspended' });

  const response = await getProfile(viewer, company);

  expect(response.status).toBe(404);
});

test('marks a block only for the company that made it', async () => {
  const [blocker, blocked] = await createCompanies(context, 2);
  await createClient(blocker.admin).put(`/blocks/${blocked.id}`);

  const blockerResponse = await getProfile(blocker, blocked);
  const blockedResponse = await getProfile(blocked, blocker);

  expect(blockerResponse.body).toMatchObject({ isReachable: false, isBlocked: true, members: [] });
  expect(blockedResponse.body).toMatchObject({ isReachable: false, isBlocked: false, members: [] });
});

test('marks a member whom the viewer has blocked', async () => {
  const [viewer, company] = await createCompanies(context, 2);
  await createClient(viewer.admin).put(`/user-blocks/${company.admin.userId}`);

  const response = await getProfile(viewer, company);

  expect(response.body.members).toMatchObject([{ isBlocked: true }]);
});
