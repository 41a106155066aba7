import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../services/context.ts';
import type { Job } from './defineJob.ts';
import { jobs } from './index.ts';

export const JOB_CONCURRENCY = 4;

/** By default the runner stops for good when one worker fails, as in a long database outage. */
const replaceFailedWorkerPlugin: GraphileConfig.Plugin = {
  name: 'ReplaceFailedWorker',
  version: '1.0.0',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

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

export function startJobRunner(context: Context, pool: pg.Pool): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createRunnerOptions(context, pool),
    preset: { plugins: [replaceFailedWorkerPlugin] },
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
