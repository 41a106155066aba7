import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createUser } from '../dev/factories.ts';
import { createProcessEnvironment } from '../dev/serverProcess.ts';
import { waitForEvent } from './support/clients.ts';
import { createTestDatabase, startTestProcess } from './support/processes.ts';

const runOperator = (databaseUrl, ...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/operator/main.ts', ...args], {
    env: createProcessEnvironment(databaseUrl),
  });

test('an unknown command prints the usage', async () => {
  const { url } = await createTestDatabase();

  await expect(runOperator(url, 'unknown')).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining('appoint-admin <companyId> <user>'),
  });
});

test('a suspension closes the socket that the user has open on a server process', async () => {
  const { url, context } = await createTestDatabase();
  const server = await startTestProcess(url);
  const user = await createUser(context);
  const disconnection = waitForEvent(await server.connectSocket(user), 'disconnect');

  await runOperator(url, 'suspend-user', user.email);

  expect(await disconnection).toBe('io server disconnect');
});
