import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCompanies } from '../dev/factories.ts';
import { getDestination } from '../dev/geodesy.ts';
import { snapToGrid } from '../src/lib/geography.ts';
import { startTestServer } from './support/testServer.ts';

/** Two snaps of up to 82 m each (71 m away from the poles), plus 50 m of rounding. */
const MAX_ERROR_KM = 0.22;
/** `numRuns` stays below the rate limit of 120 queries. */
const httpRunOptions = { seed: 2027, numRuns: 100 };
const pureRunOptions = { seed: 2027, numRuns: 5000 };

const { context, createClient } = await startTestServer();

const createRangeArbitrary = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const createPositionArbitrary = (latRange, lngRange = [-180, 180]) =>
  fc.record({ lat: createRangeArbitrary(...latRange), lng: createRangeArbitrary(...lngRange) });

const bearingArbitrary = createRangeArbitrary(0, 360);
const regions = {
  anywhere: createPositionArbitrary([-90, 90]),
  'at the North Pole': createPositionArbitrary([89.99, 90]),
  'at the South Pole': createPositionArbitrary([-90, -89.99]),
  'west of the antimeridian': createPositionArbitrary([-80, 80], [179.99, 180]),
  'east of the antimeridian': createPositionArbitrary([-80, 80], [-180, -179.99]),
};
const positionArbitrary = fc.oneof(...Object.values(regions));

/** Returns a function that reports the distance that Discovery shows between two positions. */
async function createDistanceProbe() {
  const [viewer, target] = await createCompanies(context, 2);
  return async (origin, destination) => {
    await createClient(target.admin).post('/presence').send(destination).expect(204);
    const response = await createClient(viewer.admin)
      .get('/discovery?radius=25')
      .set('Geo-Position', `${origin.lat.toFixed(6)};${origin.lng.toFixed(6)}`);
    return response.body.items[0].distanceKm;
  };
}

test.each(Object.keys(regions))('the distance is the great-circle distance %s', async (region) => {
  const measureDistance = await createDistanceProbe();

  await fc.assert(
    fc.asyncProperty(
      regions[region],
      createRangeArbitrary(0, 24),
      bearingArbitrary,
      async (origin, distanceKm, bearing) => {
        const shownKm = await measureDistance(origin, getDestination(origin, distanceKm, bearing));
        expect(Math.abs(shownKm - distanceKm)).toBeLessThanOrEqual(MAX_ERROR_KM);
      },
    ),
    httpRunOptions,
  );
});

test('800 m shows as 0.7 to 0.9 km', async () => {
  const measureDistance = await createDistanceProbe();

  await fc.assert(
    fc.asyncProperty(
      createPositionArbitrary([-89, 89]),
      bearingArbitrary,
      async (origin, bearing) => {
        const shownKm = await measureDistance(origin, getDestination(origin, 0.8, bearing));
        expect([0.7, 0.8, 0.9]).toContain(shownKm);
      },
    ),
    httpRunOptions,
  );
});

test('a grid point is a valid position', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      const { lat, lng } = snapToGrid(position);
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lng)).toBeLessThanOrEqual(180);
    }),
    pureRunOptions,
  );
});

test('all positions within 40 m of a grid point are stored identically', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      createRangeArbitrary(0, 0.04),
      bearingArbitrary,
      (position, offsetKm, bearing) => {
        const gridPoint = snapToGrid(position);
        const snapped = snapToGrid(getDestination(gridPoint, offsetKm, bearing));
        expect(JSON.stringify(snapped)).toBe(JSON.stringify(gridPoint));
      },
    ),
    pureRunOptions,
  );
});
