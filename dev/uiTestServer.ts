import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

interface Ports {
  apiPort: number;
  controlPort: number;
  staticPort: number;
}

interface BrowserOptions {
  webUrl: string;
  directoriesByHost: Record<string, string>;
}

const SERVER_DIRECTORY = path.join(__dirname, '../server');

/**
 * Starts the server for UI tests in a child process: in memory or, for a `browser`, on PostgreSQL.
 * Its ports go into the environment, which test workers inherit. Returns the function that stops it.
 */
export async function startUiTestServer(browser?: BrowserOptions): Promise<() => Promise<void>> {
  const child = fork('dev/uiTestServer/main.ts', [JSON.stringify({ browser })], {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const ports = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`the UI test server exited with code ${code}`)));
  });
  process.env.UI_TEST_PORTS = JSON.stringify(ports);

  return async () => {
    child.disconnect();
    await once(child, 'exit');
  };
}

export function getUiTestPorts(): Ports {
  if (!process.env.UI_TEST_PORTS)
    throw new Error('UI_TEST_PORTS is not set: call startUiTestServer first');
  return JSON.parse(process.env.UI_TEST_PORTS) as Ports;
}

export function getUiTestApiUrl(): string {
  return `http://127.0.0.1:${getUiTestPorts().apiPort}`;
}
