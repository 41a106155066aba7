import { runOnce } from 'graphile-worker';
import type pg from 'pg';
import { createRunnerOptions } from '../src/jobs/runner.ts';
import type { Context } from '../src/services/context.ts';

/** Runs the jobs that are due by `context.clock`, which can be ahead of the database's clock. */
export async function runDueJobs(context: Context, pool: pg.Pool): Promise<void> {
  await pool.query(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at <= $1), run_at := now()
     )`,
    [context.clock.now()],
  );
  await runOnce(createRunnerOptions(context, pool));
}
