import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { getSocket } from '@/api/socket';
import { getThreadKey } from '@/api/threadCache';
import { runSql } from '../../dev/testData';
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
import { interceptRequests } from '../support/connection';
import { openThread, sendText } from './support';

afterEach(() => jest.restoreAllMocks());

const waitForStoredTexts = (conversationId, expectedTexts) =>
  waitFor(async () => expect(await listStoredTexts(conversationId)).toEqual(expectedTexts));
const getLoadedMessageCount = (conversationId) =>
  queryClient.getQueryData(getThreadKey(conversationId)).length;

test('a message whose acknowledgement is lost is one row and one bubble', async () => {
  const { conversationId } = await openThread();
  const socket = getSocket();
  const emitWithAck = socket.emitWithAck.bind(socket);
  const emitSpy = jest.spyOn(socket, 'emitWithAck').mockImplementation(async (...args) => {
    const acknowledgement = await emitWithAck(...args);
    if (getSendCount() === 1) throw new Error('operation has timed out');
    return acknowledgement;
  });
  const getSendCount = () => emitSpy.mock.calls.filter(([name]) => name === 'message:send').length;

  await sendText('Only once');

  await waitFor(() => expect(getSendCount()).toBe(2));
  await waitFor(async () => expect(await readStorage()).not.toContain('queuedAt'));
  expect(await listStoredTexts(conversationId)).toEqual(['Hello', 'Only once']);
  expect(screen.getAllByText('Only once')).toHaveLength(1);
});

test('a socket that is closed after a timeout makes the app probe the server', async () => {
  await openThread();
  interceptRequests((request, sendRequest) =>
    request.url.endsWith('/health')
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(),
  );

  getSocket().io.engine.close();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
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
  await runSql("UPDATE memberships SET status = 'removed' WHERE user_id = $1", [thread.ben.userId]);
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
