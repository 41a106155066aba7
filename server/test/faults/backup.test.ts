import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createCompany } from '../../dev/factories.ts';
import { createPng } from '../../dev/sampleImage.ts';
import { seedDemoData } from '../../dev/seed/index.ts';
import { createTestDatabase, startTestProcess } from '../support/processes.ts';
import { startTestServer } from '../support/testServer.ts';

const runCommand = promisify(execFile);
const { context, pool, createClient } = await startTestServer();

/** Runs the backup and restore commands of docs/deployment.md. */
async function restoreIntoNewDatabase() {
  const directory = await mkdtemp(join(tmpdir(), 'firmkin-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'firmkin.dump');
  const database = await createTestDatabase({ isEmpty: true });
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, context.config.databaseUrl]);
  await runCommand('pg_restore', [
    '--exit-on-error',
    '--no-owner',
    '--dbname',
    database.url,
    dumpPath,
  ]);
  return database;
}

async function readAllRows(pool) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'drizzle', 'graphile_worker')`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (
      await pool.query(`SELECT md5(entry::text) FROM ${name} entry ORDER BY 1`)
    ).rows;
  }
  return rowsByTable;
}

async function listIndexes(pool) {
  const { rows } = await pool.query(
    "SELECT indexname FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1",
  );
  return rows;
}

test('a restored database has every row', async () => {
  await seedDemoData(context);

  const restored = await restoreIntoNewDatabase();

  expect(await readAllRows(restored.pool)).toEqual(await readAllRows(pool));
});

test('a restored database has every index', async () => {
  const restored = await restoreIntoNewDatabase();

  expect(await listIndexes(restored.pool)).toEqual(await listIndexes(pool));
});

test('a server on a restored database serves the same image', async () => {
  const { admin } = await createCompany(context);
  const { body: image } = await createClient(admin)
    .post('/images')
    .attach('file', await createPng(), 'logo.png');
  const original = await createClient().get(image.url).expect(200);

  const server = await startTestProcess((await restoreIntoNewDatabase()).url);

  expect((await server.createClient().get(image.url)).body).toEqual(original.body);
});
