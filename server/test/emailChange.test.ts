import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { createUser } from '../dev/factories.ts';
import { users } from '../src/db/tables/accounts.ts';
import { createAccountToken } from '../src/services/accountTokens.ts';
import { runInTransaction } from '../src/services/context.ts';
import { sendVerificationEmail } from '../src/services/emailVerification.ts';
import { startTestServer } from './support/testServer.ts';

const NEW_EMAIL = 'ana@nordwell.example';

const { context, pool, clock, emails, createClient, runDueJobs, getAccount } =
  await startTestServer();

const changeEmail = (user, email = NEW_EMAIL, password = user.password) =>
  createClient(user).put('/me/email').send({ email, password });
const verifyEmail = (user, token) => createClient(user).post('/auth/verify').send({ token });

function waitUntilLockAwaited() {
  const statement =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return vi.waitUntil(async () => (await pool.query(statement)).rowCount, { timeout: 20_000 });
}

test('replaces the address, trimmed and in lower case', async () => {
  const user = await createUser(context);

  await changeEmail(user, ' Ana@Nordwell.example ').expect(204);

  expect((await getAccount(user)).user).toMatchObject({ email: NEW_EMAIL, isEmailVerified: false });
});

test('sends a verification link to the new address only', async () => {
  await changeEmail(await createUser(context));

  await runDueJobs();

  expect(emails).toMatchObject([{ to: NEW_EMAIL, subject: 'Verify your email address' }]);
});

test('invalidates the verification link of the former address', async () => {
  const user = await createUser(context);
  const token = await createAccountToken(context, user.userId, 'email_verification');

  await changeEmail(user);

  expect((await verifyEmail(user, token)).status).toBe(410);
});

test('invalidates the reset link of the former address', async () => {
  const user = await createUser(context);
  const token = await createAccountToken(context, user.userId, 'password_reset');

  await changeEmail(user);

  const response = await createClient()
    .post('/auth/reset/confirm')
    .send({ token, password: 'a new long passphrase' });
  expect(response.status).toBe(410);
});

test('a verification link that is created during a change goes to the new address', async () => {
  const { userId } = await createUser(context);
  let sending;

  await runInTransaction(context, async ({ database }) => {
    await database.update(users).set({ email: NEW_EMAIL }).where(eq(users.id, userId));
    sending = sendVerificationEmail(context, userId);
    await Promise.race([sending, waitUntilLockAwaited()]);
  });
  await sending;

  expect(emails).toMatchObject([{ to: NEW_EMAIL }]);
});

test('requires the password', async () => {
  const response = await changeEmail(await createUser(context), NEW_EMAIL, 'wrong');

  expect(response.body).toMatchObject({ status: 403, code: 'incorrect_password' });
});

test('refuses the address of another account', async () => {
  const { email } = await createUser(context);

  const response = await changeEmail(await createUser(context), email);

  expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
});

test('refuses to replace a verified address', async () => {
  const response = await changeEmail(await createUser(context, { emailVerifiedAt: clock.now() }));

  expect(response.body).toMatchObject({ status: 409, code: 'email_verified' });
});

test('refuses the sixth change in a day', async () => {
  const user = await createUser(context);
  for (let attempt = 0; attempt < 5; attempt++) await changeEmail(user).expect(204);

  expect((await changeEmail(user)).status).toBe(429);
});
