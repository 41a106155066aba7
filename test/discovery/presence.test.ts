import { focusManager } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import { setPlatformServices } from '@/platform/services';
import { POSITION_TIMEOUT_MS, positionQueryOptions } from '@/store/position';
import { setVisible, syncPresence, usePresenceStore } from '@/store/presence';
import { startSession } from '@/store/sessionLifecycle';
import { createCompany } from '../../dev/testData';
import { interceptRequests } from '../support/connection';
import { countPings, createDeferred, createLocatedPhone } from './support';

/** Signs in a visible user and records the method of each request. */
async function arrangeVisibleUser(locationValues = {}) {
  const { admin: user } = await createCompany();
  const phone = createLocatedPhone(locationValues);
  setPlatformServices(phone);
  await startSession({ token: user.token, user: { id: user.userId } });
  setVisible(true);
  const methods = [];
  interceptRequests((request, sendRequest) => {
    methods.push(request.method);
    return sendRequest();
  });
  return { user, phone, methods };
}

function advanceClock(durationMs) {
  jest.spyOn(Date, 'now').mockReturnValue(usePresenceStore.getState().lastPingTime + durationMs);
}

afterEach(() => {
  jest.useRealTimers();
  Date.now.mockRestore?.();
  focusManager.setFocused(undefined);
});

test.each([
  [119_000, ['POST']],
  [120_000, ['POST', 'POST']],
])('%d ms after a ping the requests are %j', async (elapsedMs, expectedMethods) => {
  const { methods } = await arrangeVisibleUser();
  await syncPresence();
  advanceClock(elapsedMs);

  await syncPresence();

  expect(methods).toEqual(expectedMethods);
});

test('concurrent calls send one ping', async () => {
  const { methods } = await arrangeVisibleUser();

  await Promise.all([syncPresence(), syncPresence()]);

  expect(methods).toEqual(['POST']);
});

test('no ping is sent in the background', async () => {
  const { methods } = await arrangeVisibleUser();
  focusManager.setFocused(false);

  await syncPresence();

  expect(methods).toEqual([]);
});

test('revoking the permission deletes the ping', async () => {
  const { user, phone } = await arrangeVisibleUser();
  await syncPresence();
  phone.location.permission = 'blocked';

  await syncPresence();

  expect(await countPings(user)).toBe(0);
});

test('turning visibility off while the position is pending sends no ping', async () => {
  const [positionRequest, position] = [createDeferred(), createDeferred()];
  const { phone, methods } = await arrangeVisibleUser({
    getPosition() {
      positionRequest.resolve();
      return position.promise;
    },
  });
  const pingSync = syncPresence();
  await positionRequest.promise;

  setVisible(false);
  await syncPresence();
  position.resolve(phone.location.position);
  await pingSync;

  expect(methods).toEqual(['DELETE']);
});

test('turning visibility off while a ping is in flight deletes that ping', async () => {
  const { user } = await arrangeVisibleUser();
  const [departure, arrival] = [createDeferred(), createDeferred()];
  interceptRequests(async (request, sendRequest) => {
    if (request.method === 'POST' && request.url.endsWith('/presence')) {
      departure.resolve();
      await arrival.promise;
    }
    return sendRequest();
  });
  const pingSync = syncPresence();
  await departure.promise;

  setVisible(false);
  const deletionSync = syncPresence();
  // A whole round trip, in which a deletion that did not wait would overtake the ping.
  await countPings(user);
  arrival.resolve();
  await Promise.all([pingSync, deletionSync]);

  expect(await countPings(user)).toBe(0);
});

test('a ping that timed out and arrives after its deletion is not stored', async () => {
  const { user } = await arrangeVisibleUser();
  let deliverPing;
  interceptRequests((request, sendRequest) => {
    if (request.method !== 'POST' || !request.url.endsWith('/presence')) return sendRequest();
    deliverPing = sendRequest;
    return Promise.reject(new Error('the request timed out'));
  });
  await expect(syncPresence()).rejects.toThrow();
  setVisible(false);
  await syncPresence();

  const response = await deliverPing();

  expect(response.status).toBe(204);
  expect(await countPings(user)).toBe(0);
});

test('turning visibility on again stores a new ping', async () => {
  const { user } = await arrangeVisibleUser();
  await syncPresence();
  setVisible(false);
  await syncPresence();

  setVisible(true);
  await syncPresence();

  expect(await countPings(user)).toBe(1);
});

test('a position request that never settles times out, and the next one succeeds', async () => {
  const { user, phone } = await arrangeVisibleUser();
  jest.spyOn(phone.location, 'getPosition').mockReturnValueOnce(new Promise(() => undefined));
  jest.useFakeTimers({ doNotFake: [] });
  const firstResult = queryClient.fetchQuery(positionQueryOptions).catch((error) => error);
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);
  jest.useRealTimers();
  expect((await firstResult).message).toMatch('did not settle');

  await syncPresence();

  expect(await countPings(user)).toBe(1);
});
