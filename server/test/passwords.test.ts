import { describe, expect, test } from 'vitest';
import { createUser } from '../dev/factories.ts';
import { HOUR_MS } from '../src/lib/time.ts';
import { createSession } from '../src/services/sessions.ts';
import { getEmailToken } from './support/emails.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, pool, emails, createClient, connectSocket, signIn, runDueJobs } =
  await startTestServer();

const NEW_PASSWORD = 'a new long passphrase';

const requestReset = (email) => createClient().post('/auth/reset').send({ email });
const confirmReset = (token, password = NEW_PASSWORD) =>
  createClient().post('/auth/reset/confirm').send({ token, password });
const changePassword = (user, currentPassword = user.password) =>
  createClient(user).put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });

async function requestResetToken(user) {
  await requestReset(user.email);
  await runDueJobs();
  return getEmailToken(emails.at(-1));
}

describe('reset request', () => {
  test('sends a link for the lower-case form of the email that signed up', async () => {
    await createClient()
      .post('/auth/signup')
      .send({ email: ' Ana@Example.com ', password: 'a long passphrase', displayName: 'Ana' });

    await requestReset('ana@example.com');
    await runDueJobs();

    expect(emails.at(-1)).toMatchObject({
      to: 'ana@example.com',
      text: expect.stringContaining('http://localhost:8081/reset-password?token='),
    });
  });

  test('accepts an unknown email and sends nothing', async () => {
    await requestReset('nobody@example.com').expect(202, '');

    await runDueJobs();

    expect(emails).toEqual([]);
  });

  test('accepts a fourth request in an hour and sends only three emails', async () => {
    const user = await createUser(context);

    for (let attempt = 0; attempt < 4; attempt++) await requestReset(user.email).expect(202, '');
    await runDueJobs();

    expect(emails).toHaveLength(3);
  });

  test('stores only a hash of the token', async () => {
    const token = await requestResetToken(await createUser(context));

    const { rows } = await pool.query('SELECT token_hash FROM account_tokens');

    expect(rows).toEqual([{ token_hash: expect.not.stringContaining(token) }]);
  });
});

describe('reset confirmation', () => {
  test('replaces the password', async () => {
    const user = await createUser(context);

    await confirmReset(await requestResetToken(user)).expect(204);

    expect((await signIn(user)).status).toBe(401);
    expect((await signIn({ ...user, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('works once, even for concurrent requests', async () => {
    const token = await requestResetToken(await createUser(context));

    const responses = await Promise.all([confirmReset(token), confirmReset(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 410]);
  });

  test('is refused after one hour', async () => {
    const token = await requestResetToken(await createUser(context));

    clock.advance(HOUR_MS);

    expect((await confirmReset(token)).body.code).toBe('invalid_token');
  });

  test('invalidates the other reset links', async () => {
    const user = await createUser(context);
    const firstToken = await requestResetToken(user);

    await confirmReset(await requestResetToken(user));

    expect((await confirmReset(firstToken)).status).toBe(410);
  });

  test('refuses a verification token', async () => {
    await createClient(await createUser(context)).post('/auth/verify/resend');
    await runDueJobs();

    expect((await confirmReset(getEmailToken(emails[0]))).status).toBe(410);
  });

  test('keeps the token when the password is too short', async () => {
    const token = await requestResetToken(await createUser(context));

    await confirmReset(token, 'short').expect(400);

    expect((await confirmReset(token)).status).toBe(204);
  });

  test('revokes every session and closes its sockets', async () => {
    const user = await createUser(context);
    const socket = await connectSocket(user);

    await confirmReset(await requestResetToken(user));

    expect((await createClient(user).get('/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('resets the limit on failed sign-ins', async () => {
    const user = await createUser(context);
    for (let attempt = 0; attempt < 10; attempt++) await signIn({ ...user, password: 'wrong' });

    await confirmReset(await requestResetToken(user));

    expect((await signIn({ ...user, password: NEW_PASSWORD })).status).toBe(200);
  });
});

describe('password change', () => {
  test('replaces the password', async () => {
    const user = await createUser(context);

    await changePassword(user).expect(204);

    expect((await signIn({ ...user, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('refuses an incorrect current password with 403', async () => {
    const response = await changePassword(await createUser(context), 'wrong');

    expect(response.body).toMatchObject({ status: 403, code: 'incorrect_password' });
  });

  test('keeps the current session and revokes the others', async () => {
    const user = await createUser(context);
    const otherSession = { token: await createSession(context, user.userId) };

    await changePassword(user);

    expect((await createClient(user).get('/me')).status).toBe(200);
    expect((await createClient(otherSession).get('/me')).status).toBe(401);
  });

  test('invalidates reset links', async () => {
    const user = await createUser(context);
    const token = await requestResetToken(user);

    await changePassword(user);

    expect((await confirmReset(token)).status).toBe(410);
  });

  test('is refused after 10 incorrect passwords', async () => {
    const user = await createUser(context);
    for (let attempt = 0; attempt < 10; attempt++) await changePassword(user, 'wrong').expect(403);

    expect((await changePassword(user)).status).toBe(429);
  });
});
