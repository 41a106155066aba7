import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { createDevConfig } from '../dev/devConfig.ts';
import { createUser } from '../dev/factories.ts';
import { startTestServer } from './support/testServer.ts';

const WEB_URL = 'https://app.firmkin.example';

const { context, createClient, connectSocket, signIn, pool } = await startTestServer({
  config: createDevConfig({ WEB_URL, TRUST_PROXY: '1' }),
});

describe('a session token', () => {
  test('has 256 bits', async () => {
    const { body } = await signIn(await createUser(context));

    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('is not stored', async () => {
    const { token } = await createUser(context);

    const { rows } = await pool.query('SELECT * FROM sessions');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

test('a session that is revoked during a socket handshake keeps no socket', async () => {
  const user = await createUser(context);
  const runQuery = pool.query.bind(pool);
  vi.spyOn(pool, 'query').mockImplementationOnce(async (...args) => {
    const result = await runQuery(...args);
    await createClient(user).post('/auth/logout').expect(204);
    return result;
  });

  const socket = await connectSocket(user);

  await expect.poll(() => socket.connected).toBe(false);
});

describe('the session cookie', () => {
  test('is Secure when WEB_URL is an HTTPS address', async () => {
    const response = await signIn(await createUser(context)).set({ Origin: WEB_URL });

    expect(response.get('Set-Cookie')).toEqual([expect.stringContaining('; Secure')]);
  });

  test('is cleared by sign-out', async () => {
    const user = await createUser(context);

    const response = await createClient(user).post('/auth/logout').set('Origin', WEB_URL);

    expect(response.get('Set-Cookie')).toEqual([
      expect.stringMatching(/^firmkin_session=;.*Expires=Thu, 01 Jan 1970/),
    ]);
  });
});

describe('after 10 failed sign-ins', () => {
  const failingHeaders = { 'X-Forwarded-For': '192.0.2.1' };

  async function createLimitedUser() {
    const user = await createUser(context);
    const credentials = { email: user.email, password: 'an-incorrect-password' };
    await Promise.all(range(10).map(() => signIn(credentials).set(failingHeaders)));
    await signIn(user).set(failingHeaders).expect(429);
    return user;
  }

  test('the user can sign in from another IP address', async () => {
    const user = await createLimitedUser();

    const response = await signIn(user).set({ 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(200);
  });

  test('another user can sign in from the same IP address', async () => {
    await createLimitedUser();

    const response = await signIn(await createUser(context)).set(failingHeaders);

    expect(response.status).toBe(200);
  });
});
