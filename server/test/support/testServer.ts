import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDevConfig } from '../../dev/devConfig.ts';
import { runDueJobs } from '../../dev/dueJobs.ts';
import { createRecordingMailer } from '../../dev/recordingMailer.ts';
import { createRecordingPushSender } from '../../dev/recordingPushSender.ts';
import { createPool } from '../../src/db/client.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createServer } from '../../src/server.ts';
import { createClientHelpers } from './clients.ts';

/** Never returns the same time twice, so that the order of two writes is that of their timestamps. */
function createTestClock() {
  let offsetMs = 0;
  let lastTimeMs = 0;
  return {
    now() {
      lastTimeMs = Math.max(lastTimeMs + 1, Date.now());
      return new Date(lastTimeMs + offsetMs);
    },
    advance: (durationMs) => void (offsetMs += durationMs),
    reset: () => void (offsetMs = 0),
  };
}

async function deleteAllRows(pool) {
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  // One statement, so that foreign keys are checked only after every table is empty.
  const deletions = rows.map(({ tablename }) => `${tablename}_rows AS (DELETE FROM ${tablename})`);
  await pool.query(`WITH ${deletions.join(', ')} SELECT FROM graphile_worker.complete_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

/**
 * Starts a server on a database of its own. Call it at the top level of a test file; each test
 * starts with empty tables. `overrides` replaces dependencies of `createServer`.
 */
export async function startTestServer(overrides = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const config = createDevConfig({ DATABASE_URL: databaseUrl });
  const logger = createLogger(config.logLevel);
  const pool = createPool(databaseUrl, logger, { connectionTimeoutMillis: 0 });
  const clock = createTestClock();
  const mailer = createRecordingMailer();
  const pushSender = createRecordingPushSender();
  const server = createServer({ config, logger, pool, clock, mailer, pushSender, ...overrides });
  const url = `http://127.0.0.1:${await server.start()}`;

  beforeEach(async () => {
    clock.reset();
    mailer.emails.length = 0;
    pushSender.pushes.length = 0;
    await deleteAllRows(pool);
  });

  afterAll(async () => {
    await server.stop();
    await pool.end();
    await dropDatabase(databaseUrl);
  });

  return {
    url,
    pool,
    clock,
    context: server.context,
    emails: mailer.emails,
    pushes: pushSender.pushes,
    runDueJobs: () => runDueJobs(server.context, pool),
    ...createClientHelpers(url),
  };
}
