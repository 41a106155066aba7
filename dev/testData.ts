// Arranges data in the UI test server. Tests run in parallel on one database, so each one creates
// its own companies and gives a unique name to whatever it searches for.
import { randomUUID } from 'node:crypto';
import { getUiTestApiUrl, getUiTestPorts } from './uiTestServer';

export interface TestUser {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
}

export interface TestMember extends TestUser {
  companyId: string;
  membershipId: string;
}

export interface TestCompany {
  id: string;
  name: string;
  admin: TestMember;
}

declare const nodeNetworking: { fetch: typeof fetch } | undefined;

// Under jest the global `fetch` is the phone's, which a test can intercept or disconnect.
const directFetch = typeof nodeNetworking === 'undefined' ? fetch : nodeNetworking.fetch;

async function requestJson<Result>(
  method: string,
  url: string,
  body?: unknown,
  token?: string,
): Promise<Result> {
  // A kept-alive connection can close unnoticed while jest blocks the event loop to transform files.
  const headers = {
    'Content-Type': 'application/json',
    Authorization: `Bearer ${token}`,
    Connection: 'close',
  };
  const response = await directFetch(url, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} responded with ${response.status}: ${text}`);
  return JSON.parse(text || 'null') as Result;
}

function runCommand<Result>(name: string, ...args: unknown[]): Promise<Result> {
  return requestJson('POST', `http://127.0.0.1:${getUiTestPorts().controlPort}/${name}`, args);
}

/** Calls the API as `user`, for what another person does during a test. */
export function requestAs<Result>(
  user: { token: string },
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  return requestJson(method, `${getUiTestApiUrl()}${path}`, body, user.token);
}

// `values` are columns, as in server/dev/factories.ts.

export function createUser(values: object = {}): Promise<TestUser> {
  return runCommand('createUser', values);
}

export function createMember(companyId: string, values: object = {}): Promise<TestMember> {
  return runCommand('createMember', companyId, values);
}

export function createCompany(values: object = {}, adminValues: object = {}): Promise<TestCompany> {
  return runCommand('createCompany', values, adminValues);
}

export function createLink(
  requesterCompanyId: string,
  targetCompanyId: string,
  values: object = {},
): Promise<{ id: string }> {
  return runCommand('createLink', requesterCompanyId, targetCompanyId, values);
}

export function runSql<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
  return runCommand('runSql', text, values);
}

export function seedDemoData(): Promise<void> {
  return runCommand('seedDemoData');
}

/** Runs the due jobs and returns the emails that have reached `address`. */
export async function listEmails(address: string): Promise<{ subject: string; text: string }[]> {
  await runCommand('runDueJobs');
  return runCommand('listEmails', address);
}

export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}
