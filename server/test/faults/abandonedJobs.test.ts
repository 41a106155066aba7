import { expect, test } from 'vitest';
import { recordHeartbeat, unlockAbandonedJobs } from '../../src/jobs/heartbeat.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/time.ts';
import {
  createTestDatabase,
  enqueueJob,
  isJobFinished,
  lockTable,
  startTestProcess,
  WAIT_OPTIONS,
} from '../support/processes.ts';

/** Starts a process with one job that runs until `lock` is unlocked. */
async function startBlockedJob() {
  const database = await createTestDatabase();
  const server = await startTestProcess(database.url);
  const lock = await lockTable(database.pool, 'images');
  const jobId = await enqueueJob(database.pool, 'purge_unused_images');
  await lock.waitForBlockedJob();

  const createLaterContext = (minuteCount) => ({
    ...database.context,
    clock: { now: () => addMilliseconds(new Date(), minuteCount * MINUTE_MS) },
  });
  async function getLockingPoolId() {
    const query = 'SELECT locked_by FROM graphile_worker.jobs WHERE id = $1';
    return (await database.pool.query(query, [jobId])).rows[0].locked_by;
  }
  return { ...database, server, lock, jobId, createLaterContext, getLockingPoolId };
}

test('another process runs the job of a process that was killed three minutes ago', async () => {
  const { url, pool, server, lock, jobId } = await startBlockedJob();
  await server.stop('SIGKILL');
  await lock.unlock();
  await pool.query(`UPDATE job_heartbeats SET recorded_at = recorded_at - interval '3 minutes';
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '3 minutes'`);

  await startTestProcess(url);

  await expect.poll(() => isJobFinished(pool, jobId), WAIT_OPTIONS).toBe(true);
});

test('a process records the heartbeat of the worker pool that locks its job', async () => {
  const { pool, getLockingPoolId } = await startBlockedJob();

  await expect
    .poll(async () => (await pool.query('SELECT worker_pool_id FROM job_heartbeats')).rows)
    .toEqual([{ worker_pool_id: await getLockingPoolId() }]);
});

test('a long job stays locked while its worker pool has a heartbeat', async () => {
  const { server, createLaterContext, getLockingPoolId } = await startBlockedJob();
  // Stopped, so that the test records the only heartbeats from here on.
  await server.stop('SIGKILL');
  const workerPoolId = await getLockingPoolId();
  await recordHeartbeat(createLaterContext(10), workerPoolId);

  await unlockAbandonedJobs(createLaterContext(10));

  expect(await getLockingPoolId()).toBe(workerPoolId);
});

test('a new job stays locked before the first heartbeat of its worker pool', async () => {
  const { pool, context, server, getLockingPoolId } = await startBlockedJob();
  await server.stop('SIGKILL');
  await pool.query('DELETE FROM job_heartbeats');

  await unlockAbandonedJobs(context);

  expect(await getLockingPoolId()).not.toBeNull();
});
