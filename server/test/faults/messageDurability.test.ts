import { range, sortBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createCompany, createMember } from '../../dev/factories.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { startChatClient } from '../support/chatClient.ts';
import { createTestDatabase, startTestProcess, WAIT_OPTIONS } from '../support/processes.ts';
import { startDatabaseProxy } from '../support/tcpProxy.ts';

// Ten senders of 100 messages each stay below the limit of 120 messages per user and minute.
const CLIENT_COUNT = 10;
const MESSAGES_PER_CLIENT = 100;
const MESSAGE_COUNT = CLIENT_COUNT * MESSAGES_PER_CLIENT;
const TEST_TIMEOUT_MS = 180_000;

const getIds = (messages) => messages.map((message) => message.id);

/** Starts two processes, and clients of both companies on each of them. */
async function startCluster() {
  const { url, pool, context } = await createTestDatabase();
  const proxy = await startDatabaseProxy(url);
  const servers = await Promise.all([startTestProcess(proxy.url), startTestProcess(proxy.url)]);
  const companies = [await createCompany(context), await createCompany(context)];
  const conversationId = getConversationId(companies[0].id, companies[1].id);
  const serverUrls = servers.map((server) => server.url);

  const clients = await Promise.all(
    range(CLIENT_COUNT).map(async (index) => {
      const member = await createMember(context, companies[index < CLIENT_COUNT / 2 ? 0 : 1].id);
      return startChatClient(
        index % 2 ? serverUrls : serverUrls.toReversed(),
        member,
        conversationId,
      );
    }),
  );
  return { pool, proxy, servers, clients };
}

/** Returns the acknowledged messages. `injectFault` runs when a third of them are sent. */
async function sendMessages(clients, injectFault) {
  const acknowledgedMessages = [];
  await Promise.all([
    ...clients.map(async (client) => {
      for (const index of range(MESSAGES_PER_CLIENT)) {
        acknowledgedMessages.push(await client.sendMessage(`Message ${index}`));
      }
    }),
    vi
      .waitUntil(() => acknowledgedMessages.length > MESSAGE_COUNT / 3, WAIT_OPTIONS)
      .then(injectFault),
  ]);
  return acknowledgedMessages;
}

async function expectCompleteThreads({ pool, clients }, acknowledgedMessages) {
  const expectedIds = getIds(sortBy(acknowledgedMessages, ['sequence']));
  const { rows: storedMessages } = await pool.query('SELECT id FROM messages ORDER BY sequence');
  expect(storedMessages).toHaveLength(MESSAGE_COUNT);
  expect(getIds(storedMessages)).toEqual(expectedIds);
  for (const client of clients) {
    await expect.poll(() => getIds(client.getThread()), WAIT_OPTIONS).toEqual(expectedIds);
  }
}

test(
  'no message is lost or duplicated when one of two processes is killed',
  async () => {
    const cluster = await startCluster();

    const messages = await sendMessages(cluster.clients, () => cluster.servers[0].stop('SIGKILL'));

    await expectCompleteThreads(cluster, messages);
  },
  TEST_TIMEOUT_MS,
);

test(
  'no message is lost or duplicated when the database connections are cut and restored',
  async () => {
    const cluster = await startCluster();

    const messages = await sendMessages(cluster.clients, async () => {
      cluster.proxy.cutConnections();
      await Promise.all(
        cluster.servers.map((server) => server.waitForLogMessage('operation failed')),
      );
      cluster.proxy.restoreConnections();
    });

    await expectCompleteThreads(cluster, messages);
  },
  TEST_TIMEOUT_MS,
);
