import { expect, test } from 'vitest';
import { createCompany, createUser } from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { getEmailToken } from './support/emails.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, emails, createClient, runDueJobs, getAccount } = await startTestServer();

async function requestToken(user) {
  await createClient(user).post('/auth/verify/resend').expect(202);
  await runDueJobs();
  return getEmailToken(emails.at(-1));
}

const verifyEmail = (user, token) => createClient(user).post('/auth/verify').send({ token });

test('sign-up sends a link to the verification screen', async () => {
  await createClient()
    .post('/auth/signup')
    .send({ email: ' Ana@Example.com ', password: 'a long passphrase', displayName: 'Ana' });

  await runDueJobs();

  expect(emails).toMatchObject([
    {
      to: 'ana@example.com',
      text: expect.stringContaining('http://localhost:8081/verify-email?token='),
    },
  ]);
});

test('the token verifies the address', async () => {
  const user = await createUser(context);

  await verifyEmail(user, await requestToken(user)).expect(204);

  expect((await getAccount(user)).user.isEmailVerified).toBe(true);
});

test('the token is refused from the session of another account', async () => {
  const token = await requestToken(await createUser(context));

  const response = await verifyEmail(await createUser(context), token);

  expect(response.body).toMatchObject({ status: 410, code: 'invalid_token' });
});

test('the token expires after 7 days', async () => {
  const user = await createUser(context);
  const token = await requestToken(user);

  clock.advance(7 * DAY_MS);

  expect((await verifyEmail(user, token)).status).toBe(410);
});

test('an earlier token still works after a resend', async () => {
  const user = await createUser(context);
  const firstToken = await requestToken(user);
  await requestToken(user);

  expect((await verifyEmail(user, firstToken)).status).toBe(204);
});

test('repeating a successful verification succeeds', async () => {
  const user = await createUser(context);
  const token = await requestToken(user);
  await verifyEmail(user, token);

  expect((await verifyEmail(user, token)).status).toBe(204);
});

test('a verified address gets no further verification email', async () => {
  const user = await createUser(context, { emailVerifiedAt: new Date() });

  await createClient(user).post('/auth/verify/resend');
  await runDueJobs();

  expect(emails).toEqual([]);
});

test('the fourth resend in an hour is refused', async () => {
  const client = createClient(await createUser(context));
  for (let attempt = 0; attempt < 3; attempt++) {
    await client.post('/auth/verify/resend').expect(202);
  }

  expect((await client.post('/auth/verify/resend')).status).toBe(429);
});

test("verifying an admin's address gives the company its domain badge", async () => {
  const { admin } = await createCompany(context, {}, { email: 'ana@nordwell.example' });

  await verifyEmail(admin, await requestToken(admin));

  expect((await getAccount(admin)).membership.company.verifiedDomain).toBe('nordwell.example');
});
