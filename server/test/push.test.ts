import { expect, test, vi } from 'vitest';
import { createMember, createUser } from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import {
  BLOCK_CASES,
  createMessageWithAlerts,
  createSenderAndRecipient,
  notifyLinkRequest,
  notifyMeetingProposal,
  notifyMessage,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, pool, pushes, createClient, runDueJobs } = await startTestServer();

const registerToken = (user, token) =>
  createClient(user).post('/push-tokens').send({ token, platform: 'ios' });

async function createPairWithDevice() {
  const pair = await createSenderAndRecipient(context);
  await registerToken(pair.recipient.admin, 'device-1').expect(204);
  return pair;
}

async function sendMessageAndRunJobs({ sender, recipient }) {
  const message = await createMessageWithAlerts(context, sender.admin, recipient.id);
  await runDueJobs();
  return message;
}

test('a notification is pushed with the path of its subject', async () => {
  await notifyLinkRequest(context, await createPairWithDevice(), { note: 'We met in Hall 3.' });

  await runDueJobs();

  expect(pushes).toEqual([
    {
      token: 'device-1',
      title: 'Halden Valves wants to link with you',
      body: 'We met in Hall 3.',
      data: { path: '/network?tab=requests', notificationId: expect.any(String) },
    },
  ]);
});

test('a message is pushed to the other company only', async () => {
  const pair = await createPairWithDevice();
  await registerToken(pair.sender.admin, 'device-2');

  const { conversationId } = await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([
    {
      token: 'device-1',
      title: 'Halden Valves',
      body: 'Ben Okafor: Are you at the fair?',
      data: { path: `/messages/${conversationId}` },
    },
  ]);
});

test('a meeting proposal is pushed once', async () => {
  await notifyMeetingProposal(context, await createPairWithDevice());

  await runDueJobs();

  expect(pushes).toMatchObject([{ title: 'Halden Valves proposed a meeting' }]);
});

test('an addressed message is pushed only to its recipient', async () => {
  const pair = await createPairWithDevice();
  await registerToken(await createMember(context, pair.recipient.id), 'device-2');
  await notifyMessage(context, pair, 'message_addressed', {
    recipientUserId: pair.recipient.admin.userId,
  });

  await runDueJobs();

  expect(pushes).toMatchObject([
    { token: 'device-1', title: 'Ben Okafor of Halden Valves wrote to you' },
  ]);
});

test('only the category that is turned off is not pushed', async () => {
  const pair = await createPairWithDevice();
  await createClient(pair.recipient.admin)
    .put('/notification-preferences/links/push')
    .send({ isEnabled: false });
  await notifyLinkRequest(context, pair);

  await sendMessageAndRunJobs(pair);

  expect(pushes).toMatchObject([{ title: 'Halden Valves' }]);
});

test('a message is not pushed when push is turned off for messages', async () => {
  const pair = await createPairWithDevice();
  await createClient(pair.recipient.admin)
    .put('/notification-preferences/messages/push')
    .send({ isEnabled: false });

  await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([]);
});

test.each(BLOCK_CASES)('a message is not pushed when %s', async (_description, block) => {
  const pair = await createPairWithDevice();
  await block(context, pair);

  await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([]);
});

test('nothing is pushed to a member who is removed before the job runs', async () => {
  const pair = await createPairWithDevice();
  await notifyLinkRequest(context, pair);
  await pool.query("UPDATE memberships SET status = 'removed' WHERE company_id = $1", [
    pair.recipient.id,
  ]);

  await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([]);
});

test('nothing is pushed after sign-out', async () => {
  const pair = await createPairWithDevice();
  await createClient(pair.recipient.admin).post('/auth/logout');

  await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([]);
});

test('nothing is pushed to an expired session', async () => {
  const pair = await createPairWithDevice();
  clock.advance(31 * DAY_MS);

  await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([]);
});

test('a device that another user registers gets nothing more for the first user', async () => {
  const pair = await createPairWithDevice();
  await registerToken(await createUser(context), 'device-1');

  await sendMessageAndRunJobs(pair);

  expect(pushes).toEqual([]);
});

test('a new token replaces the previous token of the session', async () => {
  const pair = await createPairWithDevice();
  await registerToken(pair.recipient.admin, 'device-1-rotated');

  await sendMessageAndRunJobs(pair);

  expect(pushes).toMatchObject([{ token: 'device-1-rotated' }]);
});

test('a failure for one device does not stop the others', async () => {
  const pair = await createPairWithDevice();
  await registerToken(await createMember(context, pair.recipient.id), 'device-2');
  vi.spyOn(context.pushSender, 'send').mockRejectedValueOnce(new Error('token is not registered'));

  await sendMessageAndRunJobs(pair);

  expect(pushes).toHaveLength(1);
});
