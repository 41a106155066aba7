import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfToday } from 'date-fns/startOfToday';
import { getThreadKey } from '@/api/threadCache';
import { queryClient } from '@/api/queryClient';
import { getSocket } from '@/api/socket';
import * as messageBubbleModule from '@/screens/messages/MessageBubble';
import { createLink, createMember, requestAs, runSql } from '../../dev/testData';
import {
  createCompanyPair,
  insertMessages,
  listStoredTexts,
  sendMessageAs,
} from '../../dev/testMessages';
import {
  fillIn,
  press,
  readStorage,
  renderApp,
  restartApp,
  setAirplaneMode,
  submitSignIn,
  waitUntilStored,
} from '../support/app';

afterEach(() => jest.restoreAllMocks());

/** Opens the thread as Ana, after Ben has sent "Hello". */
async function openThread() {
  const pair = await createCompanyPair();
  await sendMessageAs(pair.ben, pair.ana, { text: 'Hello' });
  const { phone } = await renderApp({ user: pair.ana, path: pair.threadPath });
  await screen.findByText('Hello');
  await waitFor(() => expect(getSocket().connected).toBe(true));
  return { ...pair, phone };
}

async function sendText(text) {
  await fillIn('Message', text);
  await press('Send');
}

const waitForStoredTexts = (conversationId, expectedTexts) =>
  waitFor(async () => expect(await listStoredTexts(conversationId)).toEqual(expectedTexts));
const getLoadedMessageCount = (conversationId) =>
  queryClient.getQueryData(getThreadKey(conversationId)).length;
const getInOneHour = () => new Date(Date.now() + 3_600_000);

describe('conversations', () => {
  test('acceptance 7: a new member sees the full thread after the member who wrote has left', async () => {
    const { ana, ben, benCompanyName } = await createCompanyPair();
    await createLink(ana.companyId, ben.companyId);
    const leaver = await createMember(ana.companyId, { displayName: 'Lea Winter' });
    await sendMessageAs(leaver, ben, { text: 'Can you deliver in May?' });
    await sendMessageAs(ben, leaver, { text: 'Yes, in week 19.' });
    await requestAs(leaver, 'DELETE', `/memberships/${leaver.membershipId}`);
    await renderApp({ user: await createMember(ana.companyId), path: '/messages' });

    await press(new RegExp(benCompanyName), 'link');

    expect(await screen.findByText('Can you deliver in May?')).toBeOnTheScreen();
    expect(screen.getByText('Yes, in week 19.')).toBeOnTheScreen();
    expect(screen.getByText('Lea Winter')).toBeOnTheScreen();
  });

  test('a new message appears in the list as unread', async () => {
    const { ana, ben } = await createCompanyPair();
    await renderApp({ user: ana, path: '/messages' });
    await screen.findByText('No conversations yet');

    await sendMessageAs(ben, ana, { text: 'Are you at the fair?' });

    expect(await screen.findByText('Ben: Are you at the fair?')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
  });

  test('opening a thread clears the badge', async () => {
    const { ana, ben, benCompanyName } = await createCompanyPair();
    await sendMessageAs(ben, ana, { text: 'Hello' });
    await renderApp({ user: ana, path: '/messages' });
    await screen.findByLabelText('Messages, 1 new');

    await press(new RegExp(benCompanyName), 'link');
    await screen.findByText('Hello');
    await press('Back');

    expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
  });

  test('a first message is addressed to the person in the link', async () => {
    const { ana, ben, threadPath } = await createCompanyPair();
    await renderApp({ user: ana, path: `${threadPath}?recipient=${ben.userId}` });
    await screen.findByLabelText('Remove recipient Ben Okafor');

    await sendText('Do you have five minutes?');

    await screen.findByLabelText('Sent');
    expect(screen.getByText('For Ben Okafor')).toBeOnTheScreen();
  });

  test("blocking the sender hides that person's messages", async () => {
    await openThread();

    await press('Options for this message');
    await press('Block Ben Okafor');
    await press('Block person');

    await screen.findByText('Message from a person you blocked');
    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  test('typing renders no message row', async () => {
    await openThread();
    await screen.findByLabelText('Address to a person');
    const bubbleSpy = jest.spyOn(messageBubbleModule, 'MessageBubble');

    await fillIn('Message', 'Good');
    await fillIn('Message', 'Good morning');
    const renderCountWhileTyping = bubbleSpy.mock.calls.length;
    await press('Send');

    expect(renderCountWhileTyping).toBe(0);
    await waitFor(() => expect(bubbleSpy).toHaveBeenCalled());
  });

  test('a message over the limit is kept and cannot be sent', async () => {
    await openThread();

    await fillIn('Message', 'a'.repeat(4001));

    expect(screen.getByText('Use at most 4,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('send queue', () => {
  test('a message whose acknowledgement is lost is one row and one bubble', async () => {
    const { conversationId } = await openThread();
    const socket = getSocket();
    const emitWithAck = socket.emitWithAck.bind(socket);
    const emitSpy = jest.spyOn(socket, 'emitWithAck').mockImplementation(async (...args) => {
      const acknowledgement = await emitWithAck(...args);
      if (getSendCount() === 1) throw new Error('operation has timed out');
      return acknowledgement;
    });
    const getSendCount = () =>
      emitSpy.mock.calls.filter(([name]) => name === 'message:send').length;

    await sendText('Only once');

    await waitFor(() => expect(getSendCount()).toBe(2));
    await waitFor(async () => expect(await readStorage()).not.toContain('queuedAt'));
    expect(await listStoredTexts(conversationId)).toEqual(['Hello', 'Only once']);
    expect(screen.getAllByText('Only once')).toHaveLength(1);
  });

  test('three first messages queued offline are sent in order after a restart', async () => {
    const { ana, conversationId, threadPath } = await createCompanyPair();
    const { phone } = await renderApp({ user: ana, path: threadPath });
    await screen.findByText('Start the conversation');
    setAirplaneMode(phone, true);
    for (const text of ['One', 'Two', 'Three']) await sendText(text);
    await waitUntilStored(ana.email);
    await restartApp(phone, '/messages');
    await screen.findByText('Queued');
    expect(await listStoredTexts(conversationId)).toEqual([]);

    setAirplaneMode(phone, false);

    await waitForStoredTexts(conversationId, ['One', 'Two', 'Three']);
  });

  test('a thread that was never opened accepts a message offline', async () => {
    const { ana, conversationId, threadPath } = await createCompanyPair();
    const { phone } = await renderApp({ user: ana, path: '/messages' });
    await waitUntilStored(ana.email);
    setAirplaneMode(phone, true);
    await restartApp(phone, threadPath);
    await screen.findByText('You can write offline');

    await sendText('Hello');
    setAirplaneMode(phone, false);

    await waitForStoredTexts(conversationId, ['Hello']);
  });

  test('more than a page of messages that arrive while disconnected leaves no gap', async () => {
    const { ben, conversationId, phone } = await openThread();
    setAirplaneMode(phone, true);
    await insertMessages(ben, conversationId, 130);

    setAirplaneMode(phone, false);

    await waitFor(() => expect(getLoadedMessageCount(conversationId)).toBe(131));
  });

  test('a message whose event was lost is fetched when the next one arrives', async () => {
    const { ana, ben, conversationId } = await openThread();
    await insertMessages(ben, conversationId, 1);

    await sendMessageAs(ben, ana, { text: 'Third' });

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  /** Queues a message for a member who then leaves, and a later message for nobody. */
  async function sendRefusedMessage() {
    const thread = await openThread();
    await press('Address to a person');
    await press(/Ben Okafor/);
    setAirplaneMode(thread.phone, true);
    await sendText('For you only');
    await sendText('For anyone');
    await runSql("UPDATE memberships SET status = 'removed' WHERE user_id = $1", [
      thread.ben.userId,
    ]);
    setAirplaneMode(thread.phone, false);
    await screen.findByText('This person is no longer at the company.');
    return thread;
  }

  test('a refused message shows as failed with its text, and later ones still go', async () => {
    const { conversationId } = await sendRefusedMessage();

    await waitForStoredTexts(conversationId, ['Hello', 'For anyone']);
    expect(screen.getByText('For you only')).toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test('a message for a person who has left can be sent to their company', async () => {
    const { conversationId } = await sendRefusedMessage();

    await press('Send to company');

    await waitForStoredTexts(conversationId, ['Hello', 'For anyone', 'For you only']);
  });

  test('Edit returns a refused text to the composer', async () => {
    await sendRefusedMessage();

    await press('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('For you only');
  });

  test('a message queued when the token expires is sent after the same user signs in', async () => {
    const { ana, conversationId, phone } = await openThread();
    setAirplaneMode(phone, true);
    await sendText('Still there?');
    await runSql('DELETE FROM sessions WHERE user_id = $1', [ana.userId]);
    setAirplaneMode(phone, false);
    await screen.findByText(/Your sign-in has expired/);

    await submitSignIn(ana);

    await waitForStoredTexts(conversationId, ['Hello', 'Still there?']);
  });

  test('a queued message and a draft are deleted when another user signs in', async () => {
    const { ana, ben, phone } = await openThread();
    setAirplaneMode(phone, true);
    await sendText('Private message');
    await fillIn('Message', 'Private draft');
    await runSql('DELETE FROM sessions WHERE user_id = $1', [ana.userId]);
    setAirplaneMode(phone, false);
    await screen.findByText(/Your sign-in has expired/);

    await submitSignIn(ben);

    await waitUntilStored(ben.email);
    expect(await readStorage()).not.toContain('Private');
  });

  test('a queued message is dropped when the membership ends', async () => {
    const { ana, conversationId, phone } = await openThread();
    setAirplaneMode(phone, true);
    await sendText('Too late');
    await runSql("UPDATE memberships SET status = 'removed' WHERE user_id = $1", [ana.userId]);

    setAirplaneMode(phone, false);

    await waitFor(async () => expect(await readStorage()).not.toContain('Too late'));
    expect(await listStoredTexts(conversationId)).toEqual(['Hello']);
  });
});

describe('meetings', () => {
  const proposeAs = (sender, receiver) =>
    sendMessageAs(sender, receiver, { meetingAt: getInOneHour(), meetingPlace: 'Hall 3' });

  test("a proposal shows the other company's answer live", async () => {
    const { ben } = await openThread();
    await press('Propose meeting');
    await press('Now', 'radio');
    await fillIn('Place', 'Stand B12');
    await press('Send proposal');
    await screen.findByLabelText('Sent');
    const { items } = await requestAs(ben, 'GET', '/meetings');

    await requestAs(ben, 'POST', `/meetings/${items[0].message.id}/accept`);

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  test('another time replaces the proposal and keeps its place', async () => {
    const { ana, ben } = await openThread();
    await proposeAs(ben, ana);

    await press('Other time');
    await press('In 15 minutes', 'radio');
    await press('Send proposal');

    await screen.findByText('Rescheduled');
    expect(screen.getAllByText('Hall 3')).toHaveLength(2);
  });

  test('a later start is picked by day, hour and minute', async () => {
    const { ben } = await openThread();
    await press('Propose meeting');
    await press('Later', 'radio');
    await press(/^Day: /);
    await press('Tomorrow', 'radio');
    await press('Next day');
    await press('Hour 09', 'radio');
    await press('09:45', 'radio');
    await fillIn('Place', 'Stand B12');

    await press('Send proposal');

    await screen.findByLabelText('Sent');
    const { items } = await requestAs(ben, 'GET', '/meetings');
    const expectedStart = set(addDays(startOfToday(), 2), { hours: 9, minutes: 45 });
    expect(items[0].message.meetingAt).toBe(expectedStart.toISOString());
  });

  /** Submits a proposal for 00:00 today. */
  async function submitPastProposal() {
    await openThread();
    await press('Propose meeting');
    await press('Later', 'radio');
    await press('Next day');
    await press('Hour 00', 'radio');
    await press(/^Day: /);
    await press('Today', 'radio');
    await fillIn('Place', 'Stand B12');
    await press('Send proposal');
  }

  test('a time that has passed is reported beside the picker', async () => {
    await submitPastProposal();

    expect(await screen.findByText('This time has passed.')).toBeOnTheScreen();
  });

  test('a quick choice replaces a time that has passed', async () => {
    await submitPastProposal();
    await screen.findByText('This time has passed.');

    await press('Now', 'radio');
    await press('Send proposal');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  test('closing the proposal keeps the typed place', async () => {
    await openThread();
    await press('Propose meeting');
    await fillIn('Place', 'Stand B12');

    await press('Close');
    await press('Propose meeting');

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Stand B12');
  });

  test('another time for a proposal that was cancelled meanwhile can be sent as new', async () => {
    const { ana, ben, phone } = await openThread();
    const { id } = await proposeAs(ben, ana);
    await press('Other time');
    setAirplaneMode(phone, true);
    await press('Send proposal');
    await requestAs(ben, 'POST', `/meetings/${id}/cancel`);
    setAirplaneMode(phone, false);

    await press('Send as new');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  test('Meetings warns of overlapping meetings', async () => {
    const { ana, ben } = await createCompanyPair();
    await proposeAs(ben, ana);
    await proposeAs(ana, ben);

    await renderApp({ user: ana, path: '/meetings' });

    expect(await screen.findAllByText('Overlaps another meeting')).toHaveLength(2);
  });

  test('an accepted meeting is shared as a calendar file', async () => {
    const { ana, ben } = await createCompanyPair();
    await proposeAs(ben, ana);
    const { phone } = await renderApp({ user: ana, path: '/meetings' });
    await press('Accept');

    await press('Add to calendar');

    await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
    expect(Buffer.from(phone.sharedFiles[0].content).toString()).toContain('STATUS:CONFIRMED');
  });
});
