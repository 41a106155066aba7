import { bigint, bigserial, integer, pgTable, text, timestamp, varchar } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../columns.ts';

/** The table that rate-limiter-flexible expects. It relies on the column order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** The table in which the Socket.IO adapter stores events that exceed the size of a NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});

/** When each worker pool of the job queue was last known to be alive. */
export const jobHeartbeats = pgTable('job_heartbeats', {
  workerPoolId: text().primaryKey(),
  recordedAt: instant().notNull(),
});
