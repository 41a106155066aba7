import { expect, test } from 'vitest';
import { DEMO_LOGINS, seedDemoData } from '../dev/seed/index.ts';
import { startTestServer } from './support/testServer.ts';

const SEED_TIMEOUT_MS = 120_000;

const { context, createClient } = await startTestServer();

test('every demo login signs in after the seed has run', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDemoData(context);

  for (const { email, password } of DEMO_LOGINS) {
    const response = await createClient().post('/auth/login').send({ email, password });
    expect(response.body).toMatchObject({ user: { email } });
  }
});
