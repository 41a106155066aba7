import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SERVER_DIRECTORY } from '../../dev/serverProcess.ts';
import { createPng } from '../../dev/sampleImage.ts';
import { createTestDatabase, startTestProcess } from '../support/processes.ts';

const INSTALL_TIMEOUT_MS = 300_000;

const releaseDirectory = await mkdtemp(join(tmpdir(), 'firmkin-release-'));

function runNpm(npmArguments, workingDirectory, environment = {}) {
  return promisify(execFile)('npm', npmArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
  });
}

// The steps of docs/deployment.md.
beforeAll(async () => {
  await runNpm(
    ['run', 'build', '--', '--outDir', join(releaseDirectory, 'dist')],
    SERVER_DIRECTORY,
  );
  for (const name of ['package.json', 'package-lock.json', 'migrations']) {
    await cp(join(SERVER_DIRECTORY, name), join(releaseDirectory, name), { recursive: true });
  }
  await runNpm(
    ['ci', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund'],
    releaseDirectory,
  );
}, INSTALL_TIMEOUT_MS);

afterAll(() => rm(releaseDirectory, { recursive: true }));

test('the release migrates an empty database, signs a user up and stores an image', async () => {
  const { url } = await createTestDatabase({ isEmpty: true });
  await runNpm(['run', 'migrate'], releaseDirectory, { DATABASE_URL: url });
  const server = await startTestProcess(url, {
    nodeArguments: ['dist/main.js'],
    workingDirectory: releaseDirectory,
  });
  const { body: session } = await server
    .createClient()
    .post('/auth/signup')
    .send({ email: 'ana@example.com', password: 'a long passphrase', displayName: 'Ana' });

  const response = await server
    .createClient(session)
    .post('/images')
    .attach('file', await createPng(), 'logo.png');

  expect(response.status).toBe(201);
});

test('npm start names each missing variable', async () => {
  const start = runNpm(['start'], releaseDirectory, { WEB_URL: '', SMTP_URL: '' });

  await expect(start).rejects.toMatchObject({
    stderr: expect.stringMatching(/WEB_URL.*SMTP_URL/s),
  });
});

test('the build holds nothing from dev/', async () => {
  expect(await readdir(join(releaseDirectory, 'dist'))).not.toContain('dev');
});
