import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCompany, createMember, createUser } from '../../dev/factories.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { waitForEvent } from '../support/clients.ts';
import { createTestDatabase, startTestProcess } from '../support/processes.ts';

async function startTwoProcesses() {
  const { url, context } = await createTestDatabase();
  const [first, second] = await Promise.all([startTestProcess(url), startTestProcess(url)]);
  const [sender, recipient] = [await createCompany(context), await createCompany(context)];
  const senderSocket = await first.connectSocket(sender.admin);

  const sendThroughFirst = (text) =>
    senderSocket.emitWithAck('message:send', {
      conversationId: getConversationId(sender.id, recipient.id),
      clientId: randomUUID(),
      text,
    });
  return { context, first, second, recipient, sendThroughFirst };
}

test.each([
  ['a short message', 'See you in hall 14'],
  ['a message larger than a NOTIFY payload', '🤝'.repeat(4000)],
])('%s reaches a socket on the other process', async (_name, text) => {
  const { second, recipient, sendThroughFirst } = await startTwoProcesses();
  const delivery = waitForEvent(await second.connectSocket(recipient.admin), 'message:new');

  const { message } = await sendThroughFirst(text);

  expect(await delivery).toEqual(message);
});

test('a message counts as unread on the other process', async () => {
  const { second, recipient, sendThroughFirst } = await startTwoProcesses();

  await sendThroughFirst('See you in hall 14');

  const { body } = await second.createClient(recipient.admin).get('/conversations');
  expect(body.items).toMatchObject([{ unreadCount: 1 }]);
});

test('a member removed through one process gets no message on the other', async () => {
  const { context, first, second, recipient, sendThroughFirst } = await startTwoProcesses();
  const member = await createMember(context, recipient.id);
  const memberSocket = await second.connectSocket(member);
  const receivedMessages = [];
  memberSocket.on('message:new', (message) => receivedMessages.push(message));
  const delivery = waitForEvent(await second.connectSocket(recipient.admin), 'message:new');

  await first
    .createClient(recipient.admin)
    .delete(`/memberships/${member.membershipId}`)
    .expect(204);
  await sendThroughFirst('Our prices for next year');
  await delivery;

  // The acknowledgement follows every event that was sent to this socket before it.
  await memberSocket.emitWithAck('thread:join', {});
  expect(receivedMessages).toEqual([]);
});

test('signing out through one process closes the socket on the other', async () => {
  const { first, second, recipient } = await startTwoProcesses();
  const disconnection = waitForEvent(await second.connectSocket(recipient.admin), 'disconnect');

  await first.createClient(recipient.admin).post('/auth/logout');

  expect(await disconnection).toBe('io server disconnect');
});

test('failed sign-ins on one process count on the other', async () => {
  const { context, first, second } = await startTwoProcesses();
  const { email, password } = await createUser(context);
  await Promise.all(range(10).map(() => first.signIn({ email, password: 'wrong' })));

  const response = await second.signIn({ email, password });

  expect(response.status).toBe(429);
});
