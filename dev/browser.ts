// Builds and hosts the app for Chromium. The builds have fixed host names, which Chromium maps to
// the UI test server's ports on loopback, so one build serves any run.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContext, LaunchOptions } from '@playwright/test';
import type { TestUser } from './testData';
import { getUiTestPorts, startUiTestServer } from './uiTestServer';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const BUILD_SCRIPT_PATH = path.join(ROOT_DIRECTORY, 'scripts/buildWeb.mts');
const API_HOST = 'api.firmkin.localhost';

export const API_URL = `http://${API_HOST}`;

export const BUILDS = {
  web: { url: 'http://app.firmkin.localhost', projectDirectory: ROOT_DIRECTORY },
  phone: {
    url: 'http://phone.firmkin.localhost',
    projectDirectory: path.join(__dirname, 'phone-preview'),
  },
};

export type BuildName = keyof typeof BUILDS;

/** Expo exports only into the project's own directory. */
function getBuildDirectory(name: BuildName): string {
  return path.join(BUILDS[name].projectDirectory, '.builds/web');
}

/** Set REUSE_BUILD=1 to skip the export when only tests have changed. */
function exportBuild(name: BuildName): void {
  if (process.env.REUSE_BUILD && existsSync(getBuildDirectory(name))) return;
  console.log(`Exporting the ${name} build…`);
  const args = ['--import', 'tsx', BUILD_SCRIPT_PATH, getBuildDirectory(name)];
  execFileSync(process.execPath, args, {
    cwd: BUILDS[name].projectDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    encoding: 'utf8',
  });
}

/** Exports `names` and serves them with the API. Returns the function that stops the server. */
export function startBrowserServer(names: BuildName[]): Promise<() => Promise<void>> {
  names.forEach(exportBuild);
  const directoriesByHost = Object.fromEntries(
    names.map((name) => [new URL(BUILDS[name].url).host, getBuildDirectory(name)]),
  );
  return startUiTestServer({ webUrl: BUILDS.web.url, directoriesByHost });
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  const { apiPort, staticPort } = getUiTestPorts();
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${API_HOST} 127.0.0.1:${apiPort}, MAP *.firmkin.localhost 127.0.0.1:${staticPort}, MAP * ~NOTFOUND`,
      '--no-proxy-server',
      '--disable-gpu',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
    ],
  };
}

/** Gives `context` the stored session that the Sign in screen would have left, in either build. */
export async function storeSession(
  context: BrowserContext,
  { userId, token }: Pick<TestUser, 'userId' | 'token'>,
): Promise<void> {
  const session = { name: 'session', value: JSON.stringify({ state: { userId }, version: 0 }) };
  await context.setStorageState({
    cookies: [
      {
        name: 'firmkin_session',
        value: token,
        domain: API_HOST,
        path: '/',
        expires: -1,
        httpOnly: true,
        secure: false,
        sameSite: 'Strict',
      },
    ],
    origins: [
      { origin: BUILDS.web.url, localStorage: [session] },
      { origin: BUILDS.phone.url, localStorage: [session, { name: 'previewToken', value: token }] },
    ],
  });
}
