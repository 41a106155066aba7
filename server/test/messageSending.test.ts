import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createCompany, createMember } from '../dev/factories.ts';
import { getConversationId } from '../src/lib/conversationId.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, connectSocket, createClient, listItems } = server;
const {
  createCompanyPair,
  sendMessage,

  recordEvents,
  listUnreadNotificationTypes,
  blockUser,
  blockCompany,
  setCompanyStatus,
  endMembership,
} = createMessagingHelpers(server);

describe('delivery', () => {
  test('reaches the members of both companies', async () => {
    const { ana, ben } = await createCompanyPair();
    const colleagueEvents = await recordEvents(
      await createMember(context, ana.companyId),
      'message:new',
    );
    const benEvents = await recordEvents(ben, 'message:new');

    const { message } = await sendMessage(ana, ben, { text: ' Hall 3?\n' });

    expect(message).toMatchObject({ text: 'Hall 3?', sequence: 1, senderName: 'Ana' });
    expect(await benEvents.getPayloads()).toEqual([message]);
    expect(await colleagueEvents.getPayloads()).toEqual([message]);
  });

  test('does not reach a pending member', async () => {
    const { ana, ben } = await createCompanyPair();
    const applicant = await createMember(context, ben.companyId, { status: 'pending' });
    const events = await recordEvents(applicant, 'message:new');

    await sendMessage(ana, ben);

    expect(await events.getPayloads()).toEqual([]);
  });

  test('stops for a member who is removed with the thread open', async () => {
    const { ana, ben, conversationId } = await createCompanyPair();
    const events = await recordEvents(ben, 'message:new');
    await events.socket.emitWithAck('thread:join', { conversationId });
    await endMembership(ben);

    await sendMessage(ana, ben);

    expect(await events.getPayloads()).toEqual([]);
  });

  test('omits the text for a member who blocks the sender', async () => {
    const { ana, ben } = await createCompanyPair();
    await blockUser(ben, ana);
    const events = await recordEvents(ben, 'message:new');

    await sendMessage(ana, ben);

    expect(await events.getPayloads()).toMatchObject([
      { text: '', hiddenReason: 'sender_blocked' },
    ]);
  });

  test('numbers concurrent first messages of both companies without a gap', async () => {
    const { ana, ben } = await createCompanyPair();

    const acknowledgements = await Promise.all(
      range(5).flatMap(() => [sendMessage(ana, ben), sendMessage(ben, ana)]),
    );

    const sequences = acknowledgements.map(({ message }) => message.sequence);
    expect(sequences.sort((left, right) => left - right)).toEqual(range(1, 11));
  });
});

describe('client ids', () => {
  test('a resend after a lost acknowledgement stores nothing new', async () => {
    const { ana, ben, conversationId } = await createCompanyPair();
    const { message } = await sendMessage(ana, ben);

    const resend = await sendMessage(ana, ben, { clientId: message.clientId });

    expect(resend).toEqual({ ok: true, message });
    expect(await listItems(ben, `/conversations/${conversationId}/messages`)).toEqual([message]);
  });

  test('a resend reaches a member who missed the first broadcast', async () => {
    const { ana, ben } = await createCompanyPair();
    const { message } = await sendMessage(ana, ben);
    const events = await recordEvents(ben, 'message:new');

    await sendMessage(ana, ben, { clientId: message.clientId });

    expect(await events.getPayloads()).toEqual([message]);
  });

  test('concurrent resends return one message', async () => {
    const { ana, ben } = await createCompanyPair();
    const clientId = randomUUID();

    const acknowledgements = await Promise.all(
      range(6).map(() => sendMessage(ana, ben, { clientId })),
    );

    expect(acknowledgements.map(({ message }) => message.sequence)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  test('two senders can use the same client id', async () => {
    const { ana, ben } = await createCompanyPair();
    const { message } = await sendMessage(ana, ben);

    const reply = await sendMessage(ben, ana, { clientId: message.clientId });

    expect(reply.message.sequence).toBe(2);
  });

  test('a client id from another conversation is refused', async () => {
    const { ana, ben } = await createCompanyPair();
    const { admin } = await createCompany(context);
    const { message } = await sendMessage(ana, ben);

    const acknowledgement = await sendMessage(ana, admin, { clientId: message.clientId });

    expect(acknowledgement).toMatchObject({ ok: false, code: 'client_id_reused' });
  });
});

describe('access', () => {
  test.each([
    ['of two other companies', ({ ben, third }) => getConversationId(ben.companyId, third.id)],
    ['in reverse order', ({ conversationId }) => conversationId.split('_').reverse().join('_')],
    ['in upper case', ({ conversationId }) => conversationId.toUpperCase()],
    ['with one company twice', ({ ana }) => getConversationId(ana.companyId, ana.companyId)],
    ['with a missing company', ({ ana }) => getConversationId(ana.companyId, randomUUID())],
    ['that is malformed', ({ ana }) => getConversationId(ana.companyId, 'brandt')],
  ])('join, send and history answer not_found for an id %s', async (_title, createId) => {
    const pair = await createCompanyPair();
    const third = await createCompany(context);
    await sendMessage(pair.ben, third.admin);
    const conversationId = createId({ ...pair, third });
    const socket = await connectSocket(pair.ana);

    const results = [
      await socket.emitWithAck('thread:join', { conversationId }),
      await sendMessage(pair.ana, pair.ben, { conversationId }),
      (await createClient(pair.ana).get(`/conversations/${conversationId}/messages`)).body,
    ];

    expect(results.map(({ code }) => code)).toEqual(['not_found', 'not_found', 'not_found']);
  });

  test('joining returns the last sequence', async () => {
    const { ana, ben, conversationId } = await createCompanyPair();
    await sendMessage(ana, ben);
    const socket = await connectSocket(ben);

    const acknowledgement = await socket.emitWithAck('thread:join', { conversationId });

    expect(acknowledgement).toEqual({ ok: true, lastSequence: 1 });
  });

  test('joining creates no conversation', async () => {
    const { ana, conversationId } = await createCompanyPair();
    const socket = await connectSocket(ana);

    await socket.emitWithAck('thread:join', { conversationId });

    expect(await listItems(ana, '/conversations')).toEqual([]);
  });

  test('a member who is removed with the socket open cannot send', async () => {
    const { ana, conversationId } = await createCompanyPair();
    const socket = await connectSocket(ana);
    await endMembership(ana);

    const request = { conversationId, clientId: randomUUID(), text: 'Hello' };
    const acknowledgement = await socket.emitWithAck('message:send', request);

    expect(acknowledgement).toMatchObject({ ok: false, code: 'membership_required' });
  });

  test.each([
    ['blocks the sender', (ana, ben) => blockCompany(ben, ana)],
    ['is blocked by the sender', (ana, ben) => blockCompany(ana, ben)],
    ['is archived', (_ana, ben) => setCompanyStatus(ben, 'archived')],
  ])('a message to a company that %s is refused', async (_title, arrange) => {
    const { ana, ben } = await createCompanyPair();
    await arrange(ana, ben);

    expect(await sendMessage(ana, ben)).toMatchObject({ ok: false, code: 'company_unavailable' });
  });
});

describe('addressed messages', () => {
  test('name and notify only the recipient', async () => {
    const { ana, ben } = await createCompanyPair();
    const colleague = await createMember(context, ben.companyId);

    const { message } = await sendMessage(ana, ben, { recipientUserId: ben.userId });

    expect(message.recipientName).toBe('Ben');
    expect(await listUnreadNotificationTypes(ben)).toEqual(['message_addressed']);
    expect(await listUnreadNotificationTypes(colleague)).toEqual([]);
  });

  test('do not notify a recipient who blocks the sender', async () => {
    const { ana, ben } = await createCompanyPair();
    await blockUser(ben, ana);

    await sendMessage(ana, ben, { recipientUserId: ben.userId });

    expect(await listUnreadNotificationTypes(ben)).toEqual([]);
  });

  test('need an active member of the other company', async () => {
    const { ana, ben } = await createCompanyPair();
    const formerMember = await createMember(context, ben.companyId, { status: 'removed' });

    const acknowledgement = await sendMessage(ana, ben, { recipientUserId: formerMember.userId });

    expect(acknowledgement).toMatchObject({ ok: false, code: 'recipient_unavailable' });
  });
});

describe('validation', () => {
  const meetingAt = '2027-10-31T09:00:00Z';

  test.each([
    ['text', 'is blank', { text: ' \n ' }],
    ['text', 'is too long', { text: 'a'.repeat(4001) }],
    ['text', 'contains NUL', { text: 'a\0b' }],
    ['clientId', 'is not a UUID', { clientId: '1' }],
    ['meetingAt', 'is missing beside a place', { meetingPlace: 'Hall 3' }],
    ['meetingPlace', 'is too long', { meetingAt, meetingPlace: 'a'.repeat(201) }],
    ['meetingTimeZone', 'is unknown', { meetingAt, meetingTimeZone: 'Europe/Atlantis' }],
  ])('names %s when it %s', async (field, _title, overrides) => {
    const { ana, ben } = await createCompanyPair();

    const acknowledgement = await sendMessage(ana, ben, overrides);

    expect(acknowledgement).toMatchObject({ code: 'validation_failed', errors: [{ field }] });
  });

  test('counts the length of a text in code points', async () => {
    const { ana, ben } = await createCompanyPair();

    expect(await sendMessage(ana, ben, { text: '🤝'.repeat(4000) })).toMatchObject({ ok: true });
  });
});
