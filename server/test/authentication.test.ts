import { describe, expect, test } from 'vitest';
import { createCompany, createUser } from '../dev/factories.ts';
import { DAY_MS } from '../src/lib/time.ts';
import { startTestServer } from './support/testServer.ts';

const { context, clock, pool, createClient, connectSocket, signIn } = await startTestServer();

const signUpBody = { email: 'ana@example.com', password: 'a long passphrase', displayName: 'Ana' };
const signUp = (overrides = {}) =>
  createClient()
    .post('/auth/signup')
    .send({ ...signUpBody, ...overrides });

describe('sign-up', () => {
  test('returns a token that identifies a user without a membership', async () => {
    const { body: session } = await signUp().expect(201);

    const response = await createClient(session).get('/me');

    expect(response.body).toMatchObject({ user: { displayName: 'Ana' }, membership: null });
  });

  test('refuses an email that differs from an existing one only in case and spaces', async () => {
    await signUp();

    const response = await signUp({ email: ' Ana@Example.com ' });

    expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  test.each([
    ['password', 'eleven char'],
    ['displayName', '   '],
    ['displayName', 'A\0na'],
    ['displayName', 'a'.repeat(81)],
    ['email', 'ana'],
  ])('names the field %s when it is %j', async (field, value) => {
    const response = await signUp({ [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  test('counts the length of a name in code points', async () => {
    const response = await signUp({ displayName: '🏭'.repeat(80) });

    expect(response.status).toBe(201);
  });

  test('stores the password as an argon2id hash', async () => {
    await signUp();

    const { rows } = await pool.query('SELECT password_hash FROM users');

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('sign-in', () => {
  test('accepts the lower-case form of the email that signed up', async () => {
    await signUp({ email: ' Ana@Example.com ' });

    expect((await signIn(signUpBody)).status).toBe(200);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const user = await createUser(context);

    const wrongPassword = await signIn({ email: user.email, password: 'wrong' });
    const unknownEmail = await signIn({ email: 'nobody@example.com', password: 'wrong' });

    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  test('is refused with Retry-After after 10 failures', async () => {
    const user = await createUser(context);
    for (let attempt = 0; attempt < 10; attempt++) {
      await signIn({ email: user.email, password: 'wrong' }).expect(401);
    }

    const response = await signIn(user).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('session', () => {
  test('expires after 30 idle days', async () => {
    const user = await createUser(context);

    clock.advance(30 * DAY_MS + 1000);

    expect((await createClient(user).get('/me')).status).toBe(401);
  });

  test('expires after 90 days of regular use', async () => {
    const client = createClient(await createUser(context));
    const statuses = [];

    for (let period = 0; period < 4; period++) {
      clock.advance(25 * DAY_MS);
      statuses.push((await client.get('/me')).status);
    }

    expect(statuses).toEqual([200, 200, 200, 401]);
  });

  test('is revoked by sign-out', async () => {
    const client = createClient(await createUser(context));

    await client.post('/auth/logout').expect(204);

    expect((await client.get('/me')).status).toBe(401);
  });

  test('has its sockets closed on sign-out', async () => {
    const { admin } = await createCompany(context);
    const socket = await connectSocket(admin);

    await createClient(admin).post('/auth/logout');

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('is required for the socket handshake', async () => {
    await expect(connectSocket({ token: 'unknown' })).rejects.toThrow('unauthenticated');
  });
});

describe('web cookie', () => {
  const webOrigin = context.config.webUrl;

  async function getCookie() {
    const response = await signUp().set('Origin', webOrigin);
    return response.headers['set-cookie'][0];
  }

  test('is HttpOnly and SameSite=Strict', async () => {
    expect(await getCookie()).toMatch(/HttpOnly; SameSite=Strict/);
  });

  test('is not set for another origin', async () => {
    const response = await signUp().set('Origin', 'https://other.example');

    expect(response.headers['set-cookie']).toBeUndefined();
  });

  test.each([
    [webOrigin, 200],
    ['https://other.example', 401],
  ])('restores the session for the origin %s with status %i', async (origin, expectedStatus) => {
    const headers = { Origin: origin, Cookie: await getCookie() };

    const response = await createClient().post('/auth/session').set(headers);

    expect(response.status).toBe(expectedStatus);
  });

  test('authenticates no other route', async () => {
    const headers = { Origin: webOrigin, Cookie: await getCookie() };

    expect((await createClient().get('/me').set(headers)).status).toBe(401);
  });
});
