import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { startMessageSender } from '@/api/messageSender';
import { enqueueMessage, retryMessage, useSendQueueStore } from '@/store/sendQueue';
import { useSessionStore } from '@/store/session';
import { createFakeSocket } from '../support/fakeSocket';

const REFUSED_TEXT = 'Refused';

beforeEach(() => jest.useFakeTimers({ doNotFake: [] }));
afterEach(() => jest.useRealTimers());

const getEntries = () => useSendQueueStore.getState().entries;
const getTexts = (messages) => messages.map(({ text }) => text);
const enqueueText = (text) => enqueueMessage({ conversationId: 'a_b', text });

/** Starts a sender on an empty queue and a connected fake socket. */
async function startQueue() {
  await AsyncStorage.clear();
  useSessionStore.setState({ userId: 'ana' });
  await useSendQueueStore.persist.rehydrate();
  const network = createFakeSocket({
    getRefusalCode: ({ text }) => (text === REFUSED_TEXT ? 'company_unavailable' : undefined),
  });
  const acknowledgedMessages = [];
  const startSender = () =>
    startMessageSender(network.socket, (message) => acknowledgedMessages.push(message));
  let stopSender = startSender();
  network.connect();

  return {
    ...network,
    acknowledgedMessages,
    stop: () => stopSender(),

    /** Kills the app: its memory is lost, and the queue is read from storage again. */
    async restart() {
      stopSender();
      network.disconnect();
      const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      useSendQueueStore.setState({ entries: [] });
      await AsyncStorage.multiSet(storedPairs);
      await useSendQueueStore.persist.rehydrate();
      stopSender = startSender();
    },

    /** Runs a healthy network for `roundCount` round trips. */
    async runRoundTrips(roundCount) {
      for (let index = 0; index < roundCount; index++) {
        network.deliverRequest();
        network.deliverAcknowledgement();
        await jest.runOnlyPendingTimersAsync();
      }
    },
  };
}

const STEPS = {
  enqueue: (_queue, index) => enqueueText(`Message ${index}`),
  enqueueRefused: () => enqueueText(REFUSED_TEXT),
  connect: (queue) => queue.connect(),
  disconnect: (queue) => queue.disconnect(),
  restart: (queue) => queue.restart(),
  expireTimeout: (queue) => queue.expireTimeout(),
  completeRoundTrip: (queue) => queue.runRoundTrips(1),
  deliverRequest: (queue) => queue.deliverRequest(),
  failRequest: (queue) => queue.deliverRequest('service_unavailable'),
  loseRequest: (queue) => queue.loseRequest(),
  deliverAcknowledgement: (queue) => queue.deliverAcknowledgement(),
  loseAcknowledgement: (queue) => queue.loseAcknowledgement(),
};

test('each message is delivered once and in order through any sequence of faults', async () => {
  const stepNames = fc.array(fc.constantFrom(...Object.keys(STEPS), 'enqueue', 'connect'), {
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepNames, async (names) => {
      const queue = await startQueue();
      for (const [index, name] of names.entries()) {
        await STEPS[name](queue, index);
        await jest.advanceTimersByTimeAsync(0);
      }
      queue.expireTimeout();
      queue.connect();
      await queue.runRoundTrips(names.length + 3);
      queue.stop();

      const expectedTexts = names.flatMap((name, index) =>
        name === 'enqueue' ? [`Message ${index}`] : [],
      );
      expect(getTexts(queue.storedMessages)).toEqual(expectedTexts);
      expect(getTexts(queue.acknowledgedMessages)).toEqual(expectedTexts);
      expect(getEntries().map(({ refusal }) => refusal?.code)).toEqual(
        names.filter((name) => name === 'enqueueRefused').map(() => 'company_unavailable'),
      );
    }),
    { seed: 20271031, numRuns: 200 },
  );
});

describe('one fault', () => {
  let queue;
  beforeEach(async () => void (queue = await startQueue()));
  afterEach(() => queue.stop());

  test('a message whose acknowledgement is lost is resent with its client id', async () => {
    enqueueText('Hello');
    queue.deliverRequest();
    queue.loseAcknowledgement();

    queue.expireTimeout();
    await queue.runRoundTrips(2);

    const [{ clientId }] = queue.storedMessages;
    expect(queue.sentRequests).toMatchObject([{ clientId }, { clientId }]);
  });

  test('a rate-limited message keeps its position', async () => {
    ['First', 'Second'].forEach(enqueueText);

    queue.deliverRequest('rate_limited');
    await queue.runRoundTrips(4);

    expect(getTexts(queue.storedMessages)).toEqual(['First', 'Second']);
  });

  test('a retried message is sent after those that were queued meanwhile', async () => {
    ['First', 'Second', 'Third'].forEach(enqueueText);
    queue.deliverRequest('conversation_limit_reached');
    await queue.runRoundTrips(1);

    retryMessage(getEntries()[0]);
    await queue.runRoundTrips(3);

    expect(getTexts(queue.storedMessages)).toEqual(['Second', 'Third', 'First']);
  });

  test('an acknowledgement that arrives after sign-out is ignored', async () => {
    enqueueText('Hello');
    queue.stop();

    await queue.runRoundTrips(1);

    expect(queue.acknowledgedMessages).toEqual([]);
  });
});
