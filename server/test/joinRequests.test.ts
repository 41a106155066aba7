import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { createCompany, createMember, createUser } from '../dev/factories.ts';
import { listNotificationTypes } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient, connectSocket, getAccount } = await startTestServer();

const requestToJoin = (user, company) =>
  createClient(user).post(`/companies/${company.id}/join-requests`);
const approveRequest = (admin, applicant) =>
  createClient(admin).post(`/memberships/${applicant.membershipId}/approve`);
const endMembership = (caller, member) =>
  createClient(caller).delete(`/memberships/${member.membershipId}`);

async function createApplicant(values = {}) {
  const company = await createCompany(context);
  const applicant = await createMember(context, company.id, { status: 'pending', ...values });
  return { company, admin: company.admin, applicant };
}

describe('requesting', () => {
  test('leaves the user pending', async () => {
    const user = await createUser(context);

    await requestToJoin(user, await createCompany(context)).expect(201);

    expect((await getAccount(user)).membership).toMatchObject({
      status: 'pending',
      role: 'member',
    });
  });

  test('notifies the admins once for concurrent repeats', async () => {
    const company = await createCompany(context);
    const user = await createUser(context);

    await Promise.all([1, 2, 3].map(() => requestToJoin(user, company).expect(201)));

    expect(await listNotificationTypes(pool, company.admin)).toEqual(['join_requested']);
  });

  test('accepts only one of two concurrent requests to different companies', async () => {
    const companies = [await createCompany(context), await createCompany(context)];
    const user = await createUser(context);

    const responses = await Promise.all(companies.map((company) => requestToJoin(user, company)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test.each(['archived', 'suspended'])('is refused by a company that is %s', async (status) => {
    const response = await requestToJoin(
      await createUser(context),
      await createCompany(context, { status }),
    );

    expect(response.body).toMatchObject({ status: 409, code: 'company_unavailable' });
  });

  test('is possible again after a rejection', async () => {
    const { company, admin, applicant } = await createApplicant();
    await endMembership(admin, applicant);

    await requestToJoin(applicant, company);

    expect(await getAccount(applicant)).toMatchObject({
      membership: { status: 'pending' },
      endedMembership: null,
    });
  });

  test('refuses the 21st request in a day', async () => {
    const { company, applicant } = await createApplicant();
    for (let count = 0; count < 20; count++) await requestToJoin(applicant, company);

    const response = await requestToJoin(applicant, company);

    expect(response.status).toBe(429);
  });
});

describe('reviewing', () => {
  test("shows admins the applicant's email and that it is unverified", async () => {
    const { admin } = await createApplicant({ email: 'jo@nordwell.example' });

    const response = await createClient(admin).get('/memberships?status=pending');

    expect(response.body.items).toMatchObject([
      { user: { email: 'jo@nordwell.example', isEmailVerified: false } },
    ]);
  });

  test('approval makes the applicant an active member', async () => {
    const { admin, applicant } = await createApplicant();

    await approveRequest(admin, applicant).expect(200);

    expect((await getAccount(applicant)).membership).toMatchObject({
      status: 'active',
      role: 'member',
    });
  });

  test("approval tells the applicant's open app to refetch the account", async () => {
    const { admin, applicant } = await createApplicant();
    const change = once(await connectSocket(applicant), 'resource:changed');

    await approveRequest(admin, applicant);

    expect(await change).toEqual([{ resources: ['account'] }]);
  });

  test('a repeated approval notifies the applicant once', async () => {
    const { admin, applicant } = await createApplicant();

    await Promise.all([1, 2].map(() => approveRequest(admin, applicant).expect(200)));

    expect(await listNotificationTypes(pool, applicant)).toEqual(['join_approved']);
  });

  test('a withdrawn request cannot be approved', async () => {
    const { admin, applicant } = await createApplicant();
    await endMembership(applicant, applicant);

    const response = await approveRequest(admin, applicant);

    expect(response.body).toMatchObject({ status: 409, code: 'join_request_closed' });
  });

  test("another company's admin cannot approve", async () => {
    const { applicant } = await createApplicant();
    const { admin } = await createCompany(context);

    const response = await approveRequest(admin, applicant);

    expect(response.status).toBe(404);
  });

  test('rejection notifies the applicant', async () => {
    const { admin, applicant } = await createApplicant();

    await endMembership(admin, applicant);

    expect(await listNotificationTypes(pool, applicant)).toEqual(['join_rejected']);
  });
});
