import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DEFAULT_VENUE } from '../dev/demoPresence.ts';
import { createCompanies, createCompany } from '../dev/factories.ts';
import { getDestination } from '../dev/geodesy.ts';
import { presencePings } from '../src/db/tables/presence.ts';
import { snapToGrid } from '../src/lib/geography.ts';
import { startTestServer } from './support/testServer.ts';

const RACE_TRIAL_COUNT = 30;

const { context, createClient } = await startTestServer();

const sendPing = (user, position = DEFAULT_VENUE) =>
  createClient(user).post('/presence').send(position);
const listPings = () => context.database.select().from(presencePings);

describe('POST /presence', () => {
  test('stores the grid point instead of the exact position', async () => {
    const { admin } = await createCompany(context);

    await sendPing(admin).expect(204);

    const [ping] = await listPings();
    expect(ping).toMatchObject(snapToGrid(DEFAULT_VENUE));
    expect(ping.lat).not.toBe(DEFAULT_VENUE.lat);
    expect(ping.lng).not.toBe(DEFAULT_VENUE.lng);
  });

  test('replaces the previous ping', async () => {
    const { admin } = await createCompany(context);
    const newPosition = getDestination(DEFAULT_VENUE, 3);
    await sendPing(admin);

    await sendPing(admin, newPosition);

    expect(await listPings()).toMatchObject([snapToGrid(newPosition)]);
  });

  test.each([
    ['lat', { lat: 90.1, lng: 0 }],
    ['lng', { lat: 0, lng: -180.1 }],
    ['lat', { lat: '52', lng: 0 }],
  ])('names %s when it refuses %o', async (field, position) => {
    const { admin } = await createCompany(context);

    const response = await sendPing(admin, position);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  test('leaves no ping when it races with sign-out', async () => {
    for (let trialIndex = 0; trialIndex < RACE_TRIAL_COUNT; trialIndex++) {
      const { admin } = await createCompany(context);
      await Promise.all([sendPing(admin), createClient(admin).post('/auth/logout').expect(204)]);
    }

    expect(await listPings()).toEqual([]);
  });
});

test("DELETE /presence deletes only the caller's ping", async () => {
  const [own, other] = await createCompanies(context, 2);
  await sendPing(own.admin);
  await sendPing(other.admin);

  await createClient(own.admin).delete('/presence').expect(204);

  expect(await listPings()).toMatchObject([{ userId: other.admin.userId }]);
});

describe('a ping with an id', () => {
  const sendPingWithId = (user, id) => sendPing(user, { ...DEFAULT_VENUE, id }).expect(204);
  const deletePingWithId = (user, id) =>
    createClient(user).delete('/presence').query({ id }).expect(204);

  test('is ignored when it arrives after its deletion', async () => {
    const { admin } = await createCompany(context);
    const pingId = randomUUID();
    await deletePingWithId(admin, pingId);

    await sendPingWithId(admin, pingId);

    expect(await listPings()).toEqual([]);
  });

  test('is still ignored after the deletion of a later ping', async () => {
    const { admin } = await createCompany(context);
    const pingId = randomUUID();
    await deletePingWithId(admin, pingId);
    await deletePingWithId(admin, randomUUID());

    await sendPingWithId(admin, pingId);

    expect(await listPings()).toEqual([]);
  });

  test('is stored after the deletion of another id', async () => {
    const { admin } = await createCompany(context);
    await deletePingWithId(admin, randomUUID());

    await sendPingWithId(admin, randomUUID());

    expect(await listPings()).toHaveLength(1);
  });

  test('is not stored when it races with its deletion', async () => {
    for (let trialIndex = 0; trialIndex < RACE_TRIAL_COUNT; trialIndex++) {
      const { admin } = await createCompany(context);
      const pingId = randomUUID();
      await Promise.all([sendPingWithId(admin, pingId), deletePingWithId(admin, pingId)]);
    }

    expect(await listPings()).toEqual([]);
  });
});
