// The development entry point: the real server with a mail catcher, a fake PushSender and demo data.
import { inArray } from 'drizzle-orm';
import { migrateDatabase } from '../src/db/migrations.ts';
import { users } from '../src/db/tables/accounts.ts';
import { startRuntime } from '../src/runtime.ts';
import type { Context } from '../src/services/context.ts';
import { createDatabaseIfMissing, databaseUrl } from './databases.ts';
import { startDemoPresence } from './demoPresence.ts';
import { createDevConfig } from './devConfig.ts';
import { startMailCatcher } from './mailCatcher.ts';
import { createRecordingPushSender } from './recordingPushSender.ts';
import { DEMO_LOGINS, seedDemoData } from './seed/index.ts';

const API_PORT = 4000;
/** An empty host is a Unix socket. */
const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]', ''];
/** Expo's web app and the phone preview, on this computer or from the local network. */
const DEVELOPMENT_ORIGIN_PATTERN = /^http:\/\/(localhost|[\d.]+):808\d$/;

/** Exits with one message that names the fix when PostgreSQL cannot be used. */
async function prepareDatabase(): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL at ${host} as ${username} (${message || code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/firmkin and run this again.',
    );
    process.exit(1);
  }
  await migrateDatabase(databaseUrl);
}

/** The demo logins are public, so they never go into a database on another computer. */
async function seedIfEmptyAndLocal(context: Context): Promise<void> {
  const isLocal = LOCAL_HOSTS.includes(new URL(databaseUrl).hostname);
  if (process.env.SKIP_SEED || !isLocal || (await context.database.$count(users)) > 0) return;
  console.log('Creating demo data…');
  await seedDemoData(context);
}

await prepareDatabase();
const mailCatcher = await startMailCatcher(({ to, subject, text }) =>
  console.log(`\nEmail to ${to}: ${subject}\n${text}`),
);
const runtime = await startRuntime({
  config: createDevConfig({
    LOG_LEVEL: 'warn',
    SMTP_URL: mailCatcher.smtpUrl,
    ...process.env,
    HOST: '0.0.0.0',
    PORT: String(API_PORT),
  }),
  pushSender: createRecordingPushSender(),
  additionalCorsOrigins: [DEVELOPMENT_ORIGIN_PATTERN],
}).catch((error: NodeJS.ErrnoException) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(`Port ${API_PORT} is in use. Stop the other server and run this again.`);
  process.exit(1);
});
const { context } = runtime;
await seedIfEmptyAndLocal(context);

const lines = [
  `Web app  ${context.config.webUrl}`,
  `API      http://localhost:${runtime.port}`,
  'Emails   are printed here',
  'Phone    scan the QR code below with Expo Go',
];
if (
  await context.database.$count(
    users,
    inArray(
      users.email,
      DEMO_LOGINS.map(({ email }) => email),
    ),
  )
) {
  startDemoPresence(context);
  lines.push(
    '',
    'Test logins',
    ...DEMO_LOGINS.map(
      ({ email, password, description }) => `${email.padEnd(28)}${password}  ${description}`,
    ),
  );
}
console.log(['\nFirmkin is running.', ...lines, ''].join('\n  '));

// `npm run dev` starts Expo on this message.
process.send?.('ready');
