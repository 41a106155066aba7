import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.ts';
import { SAMPLE_PASSWORD } from '../../dev/samples/accounts.ts';
import { createValidCall } from '../../dev/samples/index.ts';
import { SAMPLE_MESSAGE_TEXT } from '../../dev/samples/messages.ts';
import { SAMPLE_POSITION } from '../../dev/samples/network.ts';
import { createFixture } from '../../dev/samples/fixture.ts';
import { snapToGrid } from '../../src/lib/geography.ts';
import { operations, performOperation } from '../support/operations.ts';
import { createTestDatabase, startTestProcess } from '../support/processes.ts';

// Three decimals, because the job queue logs its durations with two.
const COORDINATE_PREFIXES = [SAMPLE_POSITION, snapToGrid(SAMPLE_POSITION)]
  .flatMap(({ lat, lng }) => [lat, lng])
  .map((degrees) => String(degrees).slice(0, '00.000'.length));
const PRIVATE_TEXTS = [
  TEST_PASSWORD,
  SAMPLE_PASSWORD,
  SAMPLE_MESSAGE_TEXT,
  '@example.com',
  '$argon2',
  ...COORDINATE_PREFIXES,
];

/** Makes every later INSERT and UPDATE fail, with an error whose detail holds the whole row. */
async function rejectAllWrites(pool) {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'",
  );
  for (const { tablename } of rows) {
    await pool.query(`ALTER TABLE ${tablename} ADD CHECK (false) NOT VALID`);
  }
}

/** Performs every operation after `beforeCalls`. Returns the log and what must not be in it. */
async function logEveryOperation(beforeCalls?) {
  const { url, pool, context } = await createTestDatabase();
  const server = await startTestProcess(url, { environment: { LOG_LEVEL: 'trace' } });
  const calls = [];
  for (const { operationId } of operations) {
    calls.push({
      operationId,
      ...(await createValidCall(operationId, await createFixture(server.url, context))),
    });
  }

  await beforeCalls?.(pool);
  for (const { operationId, token, input } of calls) {
    await performOperation(server.url, operationId, token, input);
  }
  await server.stop('SIGTERM');

  const tokens = calls.flatMap(({ token, input }) => [
    token,
    input.body?.token,
    input.query?.token,
  ]);
  return {
    log: server.logLines.join('\n'),
    secrets: [...PRIVATE_TEXTS, ...tokens.filter(Boolean)],
  };
}

test('the log of successful operations holds no token, password, text or coordinate', async () => {
  const { log, secrets } = await logEveryOperation();

  expect(log).toContain('"path":"/presence"');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('the log of failed queries holds no token, password, text or coordinate', async () => {
  const { log, secrets } = await logEveryOperation(rejectAllWrites);

  expect(log).toContain('violates check constraint');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
