import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCompany, createPing } from '../dev/factories.ts';
import { presencePings } from '../src/db/tables/presence.ts';
import { KM_PER_LATITUDE_DEGREE, snapToGrid } from '../src/lib/geography.ts';
import { createAccountToken } from '../src/services/accountTokens.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

const GRID_POINT = snapToGrid({ lat: 52.32, lng: 9.81 });

async function createVisibleMember(position = GRID_POINT) {
  const { admin } = await createCompany(context);
  await createPing(context, admin, position);
  return admin;
}

async function listDistances(user, { lat, lng }) {
  const { body } = await createClient(user)
    .get('/discovery?radius=5')
    .set('Geo-Position', `${lat};${lng}`)
    .expect(200);
  return body.items.map(({ distanceKm }) => distanceKm);
}

test('a caller who moves within one grid cell gets the same distances', async () => {
  const { admin } = await createCompany(context);
  // Diagonal offsets give distances that are not multiples of the 0.1 km rounding step.
  for (const index of range(1, 9)) {
    await createVisibleMember({
      lat: GRID_POINT.lat + index * 0.002,
      lng: GRID_POINT.lng + index * 0.003,
    });
  }
  const movedPosition = { ...GRID_POINT, lat: GRID_POINT.lat + 0.045 / KM_PER_LATITUDE_DEGREE };
  const expectedDistances = await listDistances(admin, GRID_POINT);

  const distances = await listDistances(admin, movedPosition);

  expect(distances).toHaveLength(8);
  expect(distances).toEqual(expectedDistances);
});

test('sign-out deletes the ping', async () => {
  const member = await createVisibleMember();

  await createClient(member).post('/auth/logout').expect(204);

  expect(await context.database.$count(presencePings)).toBe(0);
});

test('a password reset deletes the ping', async () => {
  const { userId } = await createVisibleMember();
  const token = await createAccountToken(context, userId, 'password_reset');

  await createClient()
    .post('/auth/reset/confirm')
    .send({ token, password: 'a-new-long-password' })
    .expect(204);

  expect(await context.database.$count(presencePings)).toBe(0);
});
