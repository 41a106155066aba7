import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../services/context.ts';
import type { Job } from './defineJob.ts';
import { startHeartbeat } from './heartbeat.ts';
import { jobs } from './index.ts';

export const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

function createTask(context: Context, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(context, payload);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'job failed');
      // The queue stores and logs the message, and that of a query error holds its parameters.
      throw new Error(`job ${job.name} failed`, { cause: error });
    }
  };
}

export function createRunnerOptions(context: Context, pool: pg.Pool): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
  };
}

/** Runs jobs until `signal` aborts or a statement of the queue fails. */
async function runJobs(
  context: Context,
  pool: pg.Pool,
  events: WorkerEvents,
  signal: AbortSignal,
): Promise<void> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const runner = await run({
    ...createRunnerOptions(context, pool),
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, nothing awaits the write of a job's result, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const stopRequest = once(events, 'worker:getJob:error', { signal });
  await Promise.race([runner.promise, stopRequest]).catch(() => undefined);
  // `stop` rejects if the runner has stopped by itself.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

/** Graphile Worker does not recover from every database outage, so it is restarted after a failure. */
async function superviseJobs(context: Context, pool: pg.Pool, signal: AbortSignal): Promise<void> {
  let previousWorkerPoolIds: string[] = [];
  while (!signal.aborted) {
    const events: WorkerEvents = new EventEmitter();
    let stopHeartbeat = noop;
    events.once('pool:create', ({ workerPool }) => {
      previousWorkerPoolIds = [workerPool.id];
      stopHeartbeat = startHeartbeat(context, workerPool.id);
    });
    try {
      // A job whose result could not be written is still locked by the previous worker pool.
      await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [previousWorkerPoolIds]);
      await runJobs(context, pool, events, signal);
    } catch (error) {
      context.logger.warn({ err: error }, 'job runner failed to start');
    }
    stopHeartbeat();
    if (!signal.aborted) await delay(RESTART_DELAY_MS);
  }
}

export function startJobRunner(context: Context, pool: pg.Pool): JobRunner {
  const abortController = new AbortController();
  const supervision = superviseJobs(context, pool, abortController.signal);
  return {
    stop() {
      abortController.abort();
      return supervision;
    },
  };
}
