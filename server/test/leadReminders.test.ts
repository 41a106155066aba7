import { beforeEach, describe, expect, test } from 'vitest';
import { createCompany, createMember } from '../dev/factories.ts';
import { notifications } from '../src/db/tables/notifications.ts';
import { notifyDueFollowUps } from '../src/services/leadFollowUps.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

let own;
let owner;
let lead;

beforeEach(async () => {
  own = await createCompany(context);
  owner = await createMember(context, own.id);
  lead = (await createClient(owner).post('/leads').send({ companyName: 'Café Nord' })).body;
});

const listNotifications = () => context.database.select().from(notifications);
const updateLead = (body) => createClient(owner).patch(`/leads/${lead.id}`).send(body).expect(200);

describe('a follow-up', () => {
  const setNewYorkFollowUp = (date) => updateLead({ followUp: { date, utcOffsetMinutes: -300 } });
  const runJobAt = (timestamp) =>
    notifyDueFollowUps({ ...context, clock: { now: () => new Date(timestamp) } });

  test('is not due before 09:00 local time', async () => {
    await setNewYorkFollowUp('2031-02-03');

    await runJobAt('2031-02-03T13:59Z');

    expect(await listNotifications()).toEqual([]);
  });

  test('notifies the owner once', async () => {
    await setNewYorkFollowUp('2031-02-03');

    await runJobAt('2031-02-03T14:00Z');
    await runJobAt('2031-02-03T14:15Z');

    expect(await listNotifications()).toMatchObject([
      { type: 'lead_follow_up_due', userId: owner.userId, subjectId: lead.id },
    ]);
  });

  test('notifies again after its date changes', async () => {
    await setNewYorkFollowUp('2031-02-03');
    await runJobAt('2031-02-03T14:00Z');

    await setNewYorkFollowUp('2031-02-10');
    await runJobAt('2031-02-10T14:00Z');

    expect(await listNotifications()).toHaveLength(2);
  });

  test('notifies the admins when the lead has no owner', async () => {
    await setNewYorkFollowUp('2031-02-03');
    await updateLead({ ownerUserId: null });

    await runJobAt('2031-02-03T14:00Z');

    expect(await listNotifications()).toMatchObject([{ userId: own.admin.userId }]);
  });
});

describe('the end of a membership', () => {
  const leaveCompany = (member) =>
    createClient(member).delete(`/memberships/${member.membershipId}`).expect(204);

  test('unassigns the member’s leads', async () => {
    await leaveCompany(owner);

    const items = await listAllItems(createClient(own.admin), '/leads', { owner: 'nobody' });

    expect(items).toMatchObject([{ id: lead.id, owner: null }]);
  });

  test('notifies the admins of the unassigned leads', async () => {
    await leaveCompany(owner);

    expect(await listNotifications()).toMatchObject([
      { type: 'leads_unassigned', userId: own.admin.userId },
    ]);
  });

  test('notifies nobody if the member had no leads', async () => {
    await leaveCompany(await createMember(context, own.id));

    expect(await listNotifications()).toEqual([]);
  });
});
