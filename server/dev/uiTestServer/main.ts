// The server of the app's tests, the browser tests and the screenshots. Its parent forks it with
// `UiTestServerOptions` as JSON, receives its ports, and stops it by disconnecting.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { startMailCatcher, type CaughtEmail } from '../mailCatcher.ts';
import { createControlApp } from './control.ts';
import { startInMemoryBackend } from './inMemory.ts';
import { startPostgresBackend } from './postgres.ts';
import { createStaticApp } from './staticFiles.ts';

interface UiTestServerOptions {
  /** With a browser, the server runs on PostgreSQL and hosts the build directory of each host name. */
  browser?: { webUrl: string; directoriesByHost: Record<string, string> };
}

async function listenOnLoopback(app: Express): Promise<number> {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

const { browser } = JSON.parse(process.argv[2] ?? '{}') as UiTestServerOptions;
const emails: CaughtEmail[] = [];
const { smtpUrl } = await startMailCatcher((email) => emails.push(email));
const backend = browser
  ? await startPostgresBackend(smtpUrl, browser.webUrl)
  : await startInMemoryBackend(smtpUrl);

process.once('disconnect', () => void backend.stop().finally(() => process.exit()));
process.send?.({
  apiPort: backend.port,
  controlPort: await listenOnLoopback(createControlApp(backend, emails)),
  staticPort: await listenOnLoopback(createStaticApp(browser?.directoriesByHost ?? {})),
});
