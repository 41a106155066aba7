import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCompany, createUser } from '../../dev/factories.ts';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { waitForEvent } from '../support/clients.ts';
import {
  createTestDatabase,
  enqueueJob,
  isJobFinished,
  lockTable,
  startTestProcess,
} from '../support/processes.ts';

async function startServer() {
  const database = await createTestDatabase();
  return { ...database, server: await startTestProcess(database.url) };
}

/** Sends SIGTERM, unlocks `lock` once the server is stopping, and returns the exit code. */
async function terminateWhileBlocked(server, lock) {
  const exitCode = server.stop('SIGTERM');
  await server.waitForLogMessage('server stopping');
  await lock.unlock();
  return exitCode;
}

describe('SIGTERM', () => {
  test('lets a running request finish', async () => {
    const { pool, context, server } = await startServer();
    const user = await createUser(context);
    const lock = await lockTable(pool, 'sessions');
    const pendingResponse = server.createClient(user).get('/me').then();
    await lock.waitForBlockedRequest();

    const exitCode = await terminateWhileBlocked(server, lock);

    expect([(await pendingResponse).status, exitCode]).toEqual([200, 0]);
  });

  test('lets a running socket event be acknowledged', async () => {
    const { pool, context, server } = await startServer();
    const [sender, recipient] = [await createCompany(context), await createCompany(context)];
    const socket = await server.connectSocket(sender.admin);
    const lock = await lockTable(pool, 'messages');
    const acknowledgement = socket.emitWithAck('message:send', {
      conversationId: getConversationId(sender.id, recipient.id),
      clientId: randomUUID(),
      text: 'See you in hall 14',
    });
    await lock.waitForBlockedRequest();

    const exitCode = await terminateWhileBlocked(server, lock);

    expect([(await acknowledgement).ok, exitCode]).toEqual([true, 0]);
  });

  test('lets a running job finish', async () => {
    const { pool, server } = await startServer();
    const lock = await lockTable(pool, 'images');
    const jobId = await enqueueJob(pool, 'purge_unused_images');
    await lock.waitForBlockedJob();

    const exitCode = await terminateWhileBlocked(server, lock);

    expect([await isJobFinished(pool, jobId), exitCode]).toEqual([true, 0]);
  });

  test('closes sockets in the way that makes clients reconnect', async () => {
    const { context, server } = await startServer();
    const socket = await server.connectSocket(await createUser(context));
    const disconnection = waitForEvent(socket, 'disconnect');

    await server.stop('SIGTERM');

    expect(await disconnection).toBe('transport close');
  });
});
