import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { createCompany, createLink, createMember, createPing } from '../dev/factories.ts';
import { presencePings } from '../src/db/tables/presence.ts';
import { getConversationId } from '../src/lib/conversationId.ts';
import { startTestServer } from './support/testServer.ts';

const RACE_TRIAL_COUNT = 10;

const { context, pool, createClient, connectSocket, getAccount } = await startTestServer();

const patchMembership = (caller, member, body) =>
  createClient(caller).patch(`/memberships/${member.membershipId}`).send(body);
const endMembership = (caller, member) =>
  createClient(caller).delete(`/memberships/${member.membershipId}`);

async function createTeam(memberValues = {}) {
  const { id, admin } = await createCompany(context);
  return { admin, member: await createMember(context, id, memberValues) };
}

async function countAdmins(companyId) {
  const { rowCount } = await pool.query(
    "SELECT FROM memberships WHERE company_id = $1 AND role = 'admin' AND status = 'active'",
    [companyId],
  );
  return rowCount;
}

describe('listing', () => {
  test('pages through each member once, by name', async () => {
    const { admin, member } = await createTeam({ displayName: 'Aaron Berg' });
    const client = createClient(admin);

    const { body: firstPage } = await client.get('/memberships').query({ limit: 1 });
    const { body: secondPage } = await client
      .get('/memberships')
      .query({ limit: 1, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
      member.membershipId,
      admin.membershipId,
    ]);
  });

  test.each(['MULLER', 'buyer jörg', 'jm@halden'])('finds a member by "%s"', async (query) => {
    const { admin, member } = await createTeam({
      displayName: 'Jörg Müller',
      title: 'Buyer',
      email: 'jm@halden.example',
    });

    const response = await createClient(admin).get('/memberships').query({ query });

    expect(response.body.items).toMatchObject([{ id: member.membershipId }]);
  });
});

describe('roles', () => {
  test('a promoted member can administer at once', async () => {
    const { admin, member } = await createTeam();

    await patchMembership(admin, member, { role: 'admin' });

    expect((await createClient(member).get('/memberships')).status).toBe(200);
  });

  test('marking a decision maker keeps the role', async () => {
    const { admin } = await createTeam();

    const response = await patchMembership(admin, admin, { isDecisionMaker: true });

    expect(response.body).toMatchObject({ role: 'admin', isDecisionMaker: true });
  });

  test('an applicant cannot be given a role', async () => {
    const { admin, member } = await createTeam({ status: 'pending' });

    const response = await patchMembership(admin, member, { role: 'admin' });

    expect(response.body).toMatchObject({ status: 409, code: 'membership_not_active' });
  });

  test('the decision-maker flag does not follow a person to their next company', async () => {
    const { member } = await createTeam({ isDecisionMaker: true });
    const nextCompany = await createCompany(context);
    await endMembership(member, member);

    const response = await createClient(member).post(`/companies/${nextCompany.id}/join-requests`);

    expect(response.body.isDecisionMaker).toBe(false);
  });
});

describe('the last admin', () => {
  test('cannot leave', async () => {
    const { admin } = await createTeam();

    const response = await endMembership(admin, admin);

    expect(response.body).toMatchObject({ status: 409, code: 'last_admin' });
  });

  test('cannot be demoted', async () => {
    const { admin } = await createTeam();

    const response = await patchMembership(admin, admin, { role: 'member' });

    expect(response.body).toMatchObject({ status: 409, code: 'last_admin' });
  });

  test.each([
    ['leave', (caller) => endMembership(caller, caller)],
    ['remove each other', endMembership],
    ['demote themselves', (caller) => patchMembership(caller, caller, { role: 'member' })],
    ['demote each other', (caller, other) => patchMembership(caller, other, { role: 'member' })],
  ])('remains when two admins %s concurrently', async (_name, sendRequest) => {
    for (let trial = 0; trial < RACE_TRIAL_COUNT; trial++) {
      const { admin, member: otherAdmin } = await createTeam({ role: 'admin' });

      await Promise.all([sendRequest(admin, otherAdmin), sendRequest(otherAdmin, admin)]);

      expect(await countAdmins(admin.companyId)).toBe(1);
    }
  });
});

describe('ending a membership', () => {
  test.each([
    ['withdrawn', 'pending', 'member'],
    ['rejected', 'pending', 'admin'],
    ['left', 'active', 'member'],
    ['removed', 'active', 'admin'],
  ])('records %s when a %s membership is ended by the %s', async (endReason, status, actor) => {
    const team = await createTeam({ status });

    await endMembership(team[actor], team.member).expect(204);

    expect(await getAccount(team.member)).toMatchObject({
      membership: null,
      endedMembership: { endReason },
    });
  });

  test('a repeat keeps the first reason', async () => {
    const { admin, member } = await createTeam();
    await endMembership(member, member);

    await endMembership(admin, member).expect(204);

    expect((await getAccount(member)).endedMembership.endReason).toBe('left');
  });

  test('a member cannot remove a colleague', async () => {
    const { admin, member } = await createTeam();

    const response = await endMembership(member, admin);

    expect(response.body).toMatchObject({ status: 403, code: 'admin_required' });
  });

  test("another company's admin cannot remove a member", async () => {
    const { member } = await createTeam();
    const { admin } = await createCompany(context);

    const response = await endMembership(admin, member);

    expect(response.status).toBe(404);
  });

  test('a member can leave a suspended company', async () => {
    const { id } = await createCompany(context, { status: 'suspended' });
    const member = await createMember(context, id);

    const response = await endMembership(member, member);

    expect(response.status).toBe(204);
  });

  test("deletes the member's ping", async () => {
    const { admin, member } = await createTeam();
    await createPing(context, member, { lat: 53.5, lng: 10 });

    await endMembership(admin, member);

    expect(await context.database.$count(presencePings)).toBe(0);
  });

  test('keeps the links that the member requested', async () => {
    const { admin, member } = await createTeam();
    const partner = await createCompany(context);
    await createLink(context, member.companyId, partner.id, { requestedBy: member.userId });

    await endMembership(admin, member);

    const response = await createClient(admin).get('/connections');
    expect(response.body.items).toMatchObject([{ company: { id: partner.id } }]);
  });
});

describe('a removed member', () => {
  test('is refused over HTTP at once', async () => {
    const { admin, member } = await createTeam();
    await endMembership(admin, member);

    const response = await createClient(member).get('/connections');

    expect(response.body).toMatchObject({ status: 403, code: 'membership_required' });
  });

  test('is refused on a socket that was already open', async () => {
    const { admin, member } = await createTeam();
    const partner = await createCompany(context);
    const socket = await connectSocket(member);
    await endMembership(admin, member);

    const acknowledgement = await socket.emitWithAck('thread:join', {
      conversationId: getConversationId(member.companyId, partner.id),
    });

    expect(acknowledgement).toMatchObject({ ok: false, code: 'membership_required' });
  });

  test('is told to refetch the account', async () => {
    const { admin, member } = await createTeam();
    const change = once(await connectSocket(member), 'resource:changed');

    await endMembership(admin, member);

    expect(await change).toEqual([{ resources: ['account'] }]);
  });

  test('gets no further event of the company', async () => {
    const { admin, member } = await createTeam();
    const socket = await connectSocket(member);
    await Promise.all([once(socket, 'resource:changed'), endMembership(admin, member)]);
    const changes = [];
    socket.on('resource:changed', (change) => changes.push(change));

    await createClient(admin)
      .patch(`/companies/${admin.companyId}`)
      .send({ city: 'Kiel' })
      .expect(200);
    // A socket delivers in order, so an earlier event would arrive before this acknowledgement.
    await socket.emitWithAck('thread:join', {});

    expect(changes).toEqual([]);
  });
});
