import { lt, sql } from 'drizzle-orm';
import { jobHeartbeats } from '../db/tables/infrastructure.ts';
import { addMilliseconds, MINUTE_MS } from '../lib/time.ts';
import type { Context } from '../services/context.ts';

// Graphile Worker keeps the jobs of a dead worker pool locked for four hours, unless it is told
// which pools are dead. Each process therefore records that its own pool is alive.

const HEARTBEAT_INTERVAL_MS = 20_000;
/** A worker pool without a heartbeat for this long is dead. It exceeds any pause of a live one. */
const HEARTBEAT_TIMEOUT_MS = 2 * MINUTE_MS;

export async function recordHeartbeat(context: Context, workerPoolId: string): Promise<void> {
  const recordedAt = context.clock.now();
  await context.database
    .insert(jobHeartbeats)
    .values({ workerPoolId, recordedAt })
    .onConflictDoUpdate({ target: jobHeartbeats.workerPoolId, set: { recordedAt } });
}

/** Makes the jobs that dead worker pools were running due again. */
export async function unlockAbandonedJobs({ database, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -HEARTBEAT_TIMEOUT_MS);
  await database.delete(jobHeartbeats).where(lt(jobHeartbeats.recordedAt, cutoff));
  // The age of the lock excludes a new pool that has not recorded its first heartbeat yet.
  await database.execute(sql`SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < ${cutoff}
    EXCEPT SELECT worker_pool_id FROM job_heartbeats
  ))`);
}

/** Records heartbeats and unlocks abandoned jobs until the returned function is called. */
export function startHeartbeat(context: Context, workerPoolId: string): () => void {
  async function runHeartbeat(): Promise<void> {
    try {
      await recordHeartbeat(context, workerPoolId);
      await unlockAbandonedJobs(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'job heartbeat failed');
    }
  }
  void runHeartbeat();
  const timer = setInterval(() => void runHeartbeat(), HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
