import { randomInt } from 'node:crypto';
import { AppState } from 'react-native';
import { createCompany, createUniqueName, requestAs, runSql } from '../../dev/testData';
import { createPhone } from '../support/app';

const KM_PER_LATITUDE_DEGREE = 111.195;

/** Returns a phone at a random position, so that no other test's ping is in range. */
export function createLocatedPhone(locationValues = {}) {
  const phone = createPhone();
  phone.location.position = {
    lat: randomInt(-60_000, 45_000) / 1000,
    lng: randomInt(-180_000, 180_000) / 1000,
    accuracyMeters: 30,
  };
  Object.assign(phone.location, locationValues);
  return phone;
}

/** Creates a company whose admin is visible `distanceKm` north of `phone`. */
export async function createNearbyCompany(
  phone,
  { distanceKm = 0.8, ageMinutes = 1, adminValues = {} } = {},
) {
  const company = await createCompany({ name: createUniqueName('Brauwerk') }, adminValues);
  const { lat, lng } = phone.location.position;
  await requestAs(company.admin, 'POST', '/presence', {
    lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE,
    lng,
  });
  await runSql('UPDATE presence_pings SET updated_at = $1 WHERE user_id = $2', [
    new Date(Date.now() - ageMinutes * 60_000),
    company.admin.userId,
  ]);
  return company;
}

export async function countPings(user) {
  return (await runSql('SELECT 1 FROM presence_pings WHERE user_id = $1', [user.userId])).length;
}

/** The jest preset replaces `AppState.addEventListener` with a mock that emits nothing. */
export function setAppState(status) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener(status);
  }
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}
