import express, { type Express } from 'express';
import type pg from 'pg';
import type { Context } from '../../src/services/context.ts';
import { startDemoPresence } from '../demoPresence.ts';
import { runDueJobs } from '../dueJobs.ts';
import { createCompany, createLink, createMember, createUser } from '../factories.ts';
import type { CaughtEmail } from '../mailCatcher.ts';
import { seedDemoData } from '../seed/index.ts';

export interface Backend {
  context: Context;
  pool: pg.Pool;
  port: number;
  stop(): Promise<void>;
}

type Command = (...args: never[]) => unknown;

/** Turns the ISO text of a key such as `createdAt` back into a Date. */
function reviveDate(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'string' ? new Date(value) : value;
}

/** Lets tests in other processes arrange data: `POST /<command>` with a JSON array of arguments. */
export function createControlApp({ context, pool }: Backend, emails: CaughtEmail[]): Express {
  const commands: Record<string, Command> = {
    createUser: createUser.bind(null, context),
    createMember: createMember.bind(null, context),
    createCompany: createCompany.bind(null, context),
    createLink: createLink.bind(null, context),
    runSql: async (text: string, values: unknown[]) =>
      (await pool.query<object>(text, values)).rows,
    runDueJobs: () => runDueJobs(context, pool),
    listEmails: (address: string) => emails.filter(({ to }) => to === address),
    async seedDemoData() {
      await seedDemoData(context);
      startDemoPresence(context);
    },
  };

  const app = express().use(express.json({ reviver: reviveDate }));
  for (const [name, runCommand] of Object.entries(commands)) {
    app.post(`/${name}`, async (request, response) => {
      response.json((await runCommand(...(request.body as never[]))) ?? null);
    });
  }
  return app;
}
