import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { SERVER_DIRECTORY } from '../../dev/serverProcess.ts';
import { createTestDatabase } from '../support/processes.ts';

const runMigrationProcess = (databaseUrl) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/migrate.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });

test('processes that migrate at once apply each migration once', async () => {
  const { url, pool } = await createTestDatabase({ isEmpty: true });
  const fileNames = await readdir(`${SERVER_DIRECTORY}/migrations`);

  await Promise.all([runMigrationProcess(url), runMigrationProcess(url)]);

  const { rowCount } = await pool.query('SELECT FROM drizzle.__drizzle_migrations');
  expect(rowCount).toBe(fileNames.filter((name) => name.endsWith('.sql')).length);
});

test('an invalid DATABASE_URL is named', async () => {
  await expect(runMigrationProcess('localhost')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});
