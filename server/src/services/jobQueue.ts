import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { addMilliseconds } from '../lib/time.ts';
import type { Context } from './context.ts';

export interface JobType<Payload> {
  name: string;
  /** Holds only ids: the job rereads current data when it runs. */
  payloadSchema: z.ZodType<Payload>;
}

interface EnqueueOptions {
  delayMs?: number;
  /** At most one job waits per key. A second one keeps the run time of the first. */
  deduplicationKey?: string;
}

/** Call it inside the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  context: Context,
  jobType: JobType<Payload>,
  payload: Payload,
  { delayMs = 0, deduplicationKey }: EnqueueOptions = {},
): Promise<void> {
  await context.database.execute(sql`SELECT FROM graphile_worker.add_job(
    ${jobType.name},
    ${JSON.stringify(payload)},
    run_at := ${addMilliseconds(context.clock.now(), delayMs)},
    job_key := ${deduplicationKey ?? null},
    job_key_mode := 'preserve_run_at'
  )`);
}
