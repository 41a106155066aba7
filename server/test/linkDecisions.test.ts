import { describe, expect, test } from 'vitest';
import { createCompanies, createCompany, createLink, createMember } from '../dev/factories.ts';
import { listLinkStatuses } from './support/links.ts';
import { listNotificationTypes } from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient } = await startTestServer();

const decideLink = (user, link, action) => createClient(user).post(`/links/${link.id}/${action}`);

async function createPair(status) {
  const [requester, target] = await createCompanies(context, 2);
  return {
    requester,
    target,
    link: await createLink(context, requester.id, target.id, { status }),
  };
}

describe.each([
  { action: 'accept', side: 'target', fromStatus: 'pending', toStatus: 'accepted' },
  { action: 'decline', side: 'target', fromStatus: 'pending', toStatus: 'declined' },
  { action: 'cancel', side: 'requester', fromStatus: 'pending', toStatus: 'cancelled' },
  { action: 'unlink', side: 'requester', fromStatus: 'accepted', toStatus: 'unlinked' },
  { action: 'unlink', side: 'target', fromStatus: 'accepted', toStatus: 'unlinked' },
])('$action by the $side', ({ action, side, fromStatus, toStatus }) => {
  test(`makes the link ${toStatus}`, async () => {
    const pair = await createPair(fromStatus);

    const response = await decideLink(pair[side].admin, pair.link, action);

    expect(response.body.status).toBe(toStatus);
  });

  test('changes nothing when it is repeated', async () => {
    const pair = await createPair(fromStatus);
    const first = await decideLink(pair[side].admin, pair.link, action);

    const second = await decideLink(pair[side].admin, pair.link, action).expect(200);

    expect(second.body).toEqual(first.body);
  });
});

test.each([
  ['accept', 'pending'],
  ['decline', 'pending'],
  ['unlink', 'accepted'],
])('a member who is not an admin cannot %s', async (action, status) => {
  const { target, link } = await createPair(status);

  const response = await decideLink(await createMember(context, target.id), link, action);

  expect(response.body).toMatchObject({ status: 403, code: 'admin_required' });
});

test('any member of the requester can cancel', async () => {
  const { requester, link } = await createPair('pending');

  const response = await decideLink(await createMember(context, requester.id), link, 'cancel');

  expect(response.body.status).toBe('cancelled');
});

test.each([
  ['requester', 'accept'],
  ['requester', 'decline'],
  ['target', 'cancel'],
])('the %s cannot %s', async (side, action) => {
  const pair = await createPair('pending');

  const response = await decideLink(pair[side].admin, pair.link, action);

  expect(response.body).toMatchObject({ status: 403, code: 'wrong_link_side' });
});

test('a third company cannot find the link', async () => {
  const { link } = await createPair('accepted');
  const thirdCompany = await createCompany(context);

  const response = await decideLink(thirdCompany.admin, link, 'unlink');

  expect(response.status).toBe(404);
});

test('a cancelled request cannot be accepted', async () => {
  const { target, link } = await createPair('cancelled');

  const response = await decideLink(target.admin, link, 'accept');

  expect(response.body).toMatchObject({ status: 409, code: 'link_changed' });
});

test('a repeated unlink leaves a newer link of the pair in place', async () => {
  const { requester, target, link } = await createPair('unlinked');
  await createLink(context, requester.id, target.id);

  await decideLink(target.admin, link, 'unlink');

  expect(await listLinkStatuses(pool)).toContain('accepted');
});

test('accepting notifies the member who sent the request and the admins', async () => {
  const [requester, target] = await createCompanies(context, 2);
  const sender = await createMember(context, requester.id);
  const colleague = await createMember(context, requester.id);
  const link = await createLink(context, requester.id, target.id, {
    status: 'pending',
    requestedBy: sender.userId,
  });

  await decideLink(target.admin, link, 'accept');

  const users = [sender, requester.admin, colleague];
  expect(await Promise.all(users.map((user) => listNotificationTypes(pool, user)))).toEqual([
    ['link_accepted'],
    ['link_accepted'],
    [],
  ]);
});

test('exactly one of a concurrent accept and cancel succeeds', async () => {
  for (let trial = 0; trial < 20; trial++) {
    const { requester, target, link } = await createPair('pending');

    const responses = await Promise.all([
      decideLink(target.admin, link, 'accept'),
      decideLink(requester.admin, link, 'cancel'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});
