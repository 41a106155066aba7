import { io } from 'socket.io-client';
import supertest from 'supertest';
import { inject, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { startServerProcess } from '../../dev/serverProcess.ts';
import { createDatabase, createPool } from '../../src/db/client.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { systemClock } from '../../src/lib/time.ts';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 25 };

/** Creates a database that is dropped after the test. It is migrated unless `isEmpty`. */
export async function createTestDatabase({ isEmpty = false } = {}) {
  const url = await createTemporaryDatabase(isEmpty ? undefined : inject('templateDatabaseUrl'));
  const pool = createPool(url, createLogger('silent'), { connectionTimeoutMillis: 0 });
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(url);
  });
  return { url, pool, context: { database: createDatabase(pool), clock: systemClock } };
}

/** Starts the production entry point in a process that is killed after the test. */
export async function startTestProcess(databaseUrl, options = {}) {
  const logLines = [];
  const server = await startServerProcess({
    databaseUrl,
    nodeArguments: ['--import', 'tsx', 'src/main.ts'],
    handleLogLine: (line) => logLines.push(line),
    ...options,
  });
  onTestFinished(() => server.stop('SIGKILL'));

  const waitForLogMessage = (message) =>
    vi.waitUntil(() => logLines.some((line) => line.includes(`"${message}"`)), WAIT_OPTIONS);
  await waitForLogMessage('socket adapter listening');

  return {
    ...server,
    logLines,
    waitForLogMessage,

    createClient(user?) {
      const client = supertest.agent(server.url);
      return user ? client.auth(user.token, { type: 'bearer' }) : client;
    },

    async connectSocket(user) {
      const socket = io(server.url, {
        transports: ['websocket'],
        auth: { token: user.token },
        reconnection: false,
      });
      onTestFinished(() => void socket.close());
      await waitForEvent(socket, 'connect');
      return socket;
    },
  };
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Locks `tableName`, which suspends every statement that uses it until `unlock` is called. */
export async function lockTable(pool, tableName) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK ${tableName}`);
  let isLocked = true;

  async function unlock() {
    if (!isLocked) return;
    isLocked = false;
    await client.query('COMMIT');
    client.release();
  }
  onTestFinished(unlock);

  async function isStatementBlocked() {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
       WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`,
      [tableName],
    );
    return rowCount > 0;
  }
  return { unlock, waitForBlockedStatement: () => vi.waitUntil(isStatementBlocked, WAIT_OPTIONS) };
}
