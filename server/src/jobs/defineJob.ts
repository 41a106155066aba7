import type { Context } from '../services/context.ts';
import type { JobType } from '../services/jobQueue.ts';

export interface Job {
  name: string;
  /** A cron expression in UTC, for a job that is scheduled instead of enqueued. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

/** A job that throws is retried with exponential backoff. */
export function defineJob<Payload>(
  jobType: JobType<Payload>,
  runJob: (context: Context, payload: Payload) => Promise<void>,
): Job {
  return {
    name: jobType.name,
    run: (context, payload) => runJob(context, jobType.payloadSchema.parse(payload)),
  };
}
