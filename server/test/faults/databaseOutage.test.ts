import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createUser } from '../../dev/factories.ts';
import { createDatabase, createPool } from '../../src/db/client.ts';
import { rateLimits } from '../../src/db/tables/infrastructure.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { waitForEvent } from '../support/clients.ts';
import {
  createTestDatabase,
  enqueueJob,
  isJobFinished,
  lockTable,
  startTestProcess,
  WAIT_OPTIONS,
} from '../support/processes.ts';
import { startDatabaseProxy } from '../support/tcpProxy.ts';

async function startServerBehindProxy() {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestProcess(proxy.url);
  return { ...database, proxy, server, user: await createUser(database.context) };
}

describe('while the database is down', () => {
  test('a request gets a 503', async () => {
    const { proxy, server, user } = await startServerBehindProxy();

    proxy.cutConnections();
    const response = await server.createClient(user).get('/me');

    expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
  });

  test('a request that was in a transaction gets a 503', async () => {
    const { pool, proxy, server, user } = await startServerBehindProxy();
    const lock = await lockTable(pool, 'presence_pings');
    const pendingResponse = server.createClient(user).post('/auth/logout').then();
    await lock.waitForBlockedRequest();

    proxy.cutConnections();

    expect((await pendingResponse).status).toBe(503);
  });
});

describe('once the database is back', () => {
  test('requests succeed without a restart', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const getHealthStatus = async () => (await server.createClient().get('/health')).status;
    proxy.cutConnections();
    await expect.poll(getHealthStatus).toBe(503);

    proxy.restoreConnections();

    await expect.poll(getHealthStatus).toBe(200);
  });

  test('jobs run without a restart', async () => {
    const { pool, proxy } = await startServerBehindProxy();
    proxy.cutConnections();
    const jobId = await enqueueJob(pool, 'purge_expired_rows');

    proxy.restoreConnections();

    await expect.poll(() => isJobFinished(pool, jobId), WAIT_OPTIONS).toBe(true);
  });

  test('a job that the outage interrupted runs again', async () => {
    const { pool, proxy, server } = await startServerBehindProxy();
    const lock = await lockTable(pool, 'images');
    const jobId = await enqueueJob(pool, 'purge_unused_images');
    await lock.waitForBlockedJob();
    proxy.cutConnections();
    await server.waitForLogMessage('job runner failed to start');
    await lock.unlock();

    proxy.restoreConnections();

    await expect.poll(() => isJobFinished(pool, jobId), WAIT_OPTIONS).toBe(true);
  });

  test('sockets, which may have missed events, are made to reconnect', async () => {
    const { proxy, server, user } = await startServerBehindProxy();
    const disconnection = waitForEvent(await server.connectSocket(user), 'disconnect');

    proxy.cutConnections();
    proxy.restoreConnections();

    expect(await disconnection).toBe('transport close');
  });
});

describe('a pool of one connection', () => {
  async function createDatabaseBehindProxy() {
    const proxy = await startDatabaseProxy((await createTestDatabase()).url);
    const pool = createPool(proxy.url, createLogger('silent'), {
      max: 1,
      statementTimeoutMs: 1000,
    });
    onTestFinished(() => pool.end());
    return { proxy, pool, database: createDatabase(pool) };
  }

  test('replaces a connection that failed at BEGIN', async () => {
    const { proxy, pool, database } = await createDatabaseBehindProxy();
    pool.once('acquire', proxy.cutConnections);
    await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

    proxy.restoreConnections();

    expect((await database.execute(sql`SELECT 1`)).rowCount).toBe(1);
  });

  test('never continues a transaction whose connection stalled', async () => {
    const { proxy, database } = await createDatabaseBehindProxy();
    const stalledTransaction = database.transaction(async (transaction) => {
      await transaction.insert(rateLimits).values({ key: 'uncommitted' });
      proxy.stallConnections();
      await transaction.execute(sql`SELECT 1`);
    });
    await expect(stalledTransaction).rejects.toThrow('rollback');

    proxy.restoreConnections();

    expect(await database.$count(rateLimits)).toBe(0);
  });
});

test('a statement that exceeds the timeout is cancelled and its request gets a 503', async () => {
  const { url, pool, context } = await createTestDatabase();
  const server = await startTestProcess(url);
  const user = await createUser(context);
  await lockTable(pool, 'sessions');

  await server.createClient(user).get('/me').expect(503);

  await server.waitForLogMessage('operation failed');
  expect(server.logLines.join()).toContain('canceling statement due to statement timeout');
});
