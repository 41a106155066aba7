import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import type { Database } from '../db/client.ts';
import type { Mailer } from '../lib/mailer.ts';
import type { PushSender } from '../lib/pushSender.ts';
import type { RateLimiter } from '../lib/rateLimiter.ts';
import type { Clock } from '../lib/time.ts';

/** Reaches the sockets of every server process. */
export interface Realtime {
  emitToUsers(userIds: string[], eventName: string, payload: object): void;
  disconnectSessions(sessionIds: string[]): void;
}

/** The dependencies of every service function. */
export interface Context {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender | null;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}

/**
 * Runs `work` with a context whose `database` is a transaction and whose `realtime` calls are
 * deferred until the commit. Name that parameter `context`, so that it shadows the outer one.
 */
export async function runInTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const deferredCalls: (() => void)[] = [];
  const realtime: Realtime = {
    emitToUsers: (...args) => deferredCalls.push(() => context.realtime.emitToUsers(...args)),
    disconnectSessions: (...args) =>
      deferredCalls.push(() => context.realtime.disconnectSessions(...args)),
  };
  const result = await context.database.transaction((database) =>
    work({ ...context, database, realtime }),
  );
  for (const runCall of deferredCalls) runCall();
  return result;
}
