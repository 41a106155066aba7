import { expect, test } from 'vitest';
import { refreshDemoPresence } from '../dev/demoPresence.ts';
import { createCompany } from '../dev/factories.ts';
import { DEMO_LOGINS, seedDemoData } from '../dev/seed/index.ts';
import { startTestServer } from './support/testServer.ts';

const SEED_TIMEOUT_MS = 120_000;

const { context, createClient, signIn } = await startTestServer();

test('every demo login signs in after the seed has run', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDemoData(context);

  for (const { email, password } of DEMO_LOGINS) {
    const response = await signIn({ email, password });
    expect(response.body).toMatchObject({ user: { email } });
  }
});

test('the demo pings are positioned around a real ping', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDemoData(context);
  const { admin } = await createCompany(context);
  await createClient(admin).post('/presence').send({ lat: -33.87, lng: 151.21 });

  await refreshDemoPresence(context);

  const response = await createClient(admin).get('/discovery?radius=25');
  expect(response.body.personCount).toBe(12);
});
