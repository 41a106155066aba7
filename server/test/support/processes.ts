import { inject, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { startServerProcess } from '../../dev/serverProcess.ts';
import { createDatabase, createPool } from '../../src/db/client.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { systemClock } from '../../src/lib/time.ts';
import { createClientHelpers } from './clients.ts';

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

  return { ...server, ...createClientHelpers(server.url), logLines, waitForLogMessage };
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

  async function isStatementBlocked(applicationName) {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
       WHERE datname = current_database() AND application_name = $1
         AND relation = $2::regclass AND NOT granted`,
      [applicationName, tableName],
    );
    return rowCount > 0;
  }
  const waitForBlockedStatement = (applicationName) =>
    vi.waitUntil(() => isStatementBlocked(applicationName), WAIT_OPTIONS);

  // A scheduled job can start at any time, so its statements must not be taken for a request's.
  return {
    unlock,
    waitForBlockedRequest: () => waitForBlockedStatement('firmkin_requests'),
    waitForBlockedJob: () => waitForBlockedStatement('firmkin_jobs'),
  };
}

export async function enqueueJob(pool, jobName) {
  const { rows } = await pool.query('SELECT id FROM graphile_worker.add_job($1)', [jobName]);
  return rows[0].id;
}

/** The queue deletes a job when it succeeds. */
export async function isJobFinished(pool, jobId) {
  const { rowCount } = await pool.query('SELECT FROM graphile_worker.jobs WHERE id = $1', [jobId]);
  return rowCount === 0;
}
