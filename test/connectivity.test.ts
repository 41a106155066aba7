import { screen, waitFor } from '@testing-library/react-native';
import { callApi } from '@/api/client';
import { MAX_CACHE_CHARACTER_COUNT, serializeCache } from '@/api/queryPersistence';
import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import { setPlatformServices } from '@/platform/services';
import { useNetworkStore } from '@/store/network';
import {
  createCompany,
  createLink,
  createMember,
  createUniqueName,
  requestAs,
} from '../dev/testData';
import {
  createPhone,
  press,
  readStorage,
  renderApp,
  restartApp,
  setAirplaneMode,
  submitSignIn,
  waitUntilStored,
} from './support/app';
import { interceptRequests } from './support/connection';

const CONNECTIONS_PATH = '/network?tab=connections';

/** Behaves like Wi-Fi that is connected and carries nothing: a request ends only when aborted. */
function dropEveryRequest() {
  interceptRequests(
    (request) =>
      new Promise((_resolve, reject) =>
        request.signal.addEventListener('abort', () => reject(new Error('aborted'))),
      ),
  );
}

/** Returns a phone that has stored the connections of a member, of which there is one. */
async function cacheConnections() {
  const company = await createCompany();
  const partner = await createCompany({ name: createUniqueName('Partner') });
  await createLink(company.id, partner.id);
  const member = await createMember(company.id);
  const { phone } = await renderApp({ user: member, path: CONNECTIONS_PATH });
  await waitUntilStored(partner.name);
  return { phone, company, partner, member };
}

describe('a request without a response', () => {
  afterEach(() => jest.useRealTimers());

  test('fails as offline after 15 seconds', async () => {
    setPlatformServices(createPhone());
    dropEveryRequest();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });

    const errorPromise = callApi('get', '/health').catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    const wasOfflineBeforeTimeout = useNetworkStore.getState().isOffline;
    await jest.advanceTimersByTimeAsync(1);

    expect(wasOfflineBeforeTimeout).toBe(false);
    expect((await errorPromise).problem.code).toBe('offline');
  });

  test('leaves cached data on screen at once, and the banner follows the timeout', async () => {
    const { phone, partner } = await cacheConnections();
    dropEveryRequest();

    await restartApp(phone, CONNECTIONS_PATH);

    await screen.findByText(partner.name);
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
    expect(
      await screen.findByText('Offline', {}, { timeout: 3 * REQUEST_TIMEOUT_MS }),
    ).toBeOnTheScreen();
  });
});

describe('the Offline banner', () => {
  test('clears when the network returns', async () => {
    const { phone } = await cacheConnections();
    setAirplaneMode(phone, true);
    await screen.findByText('Offline');

    setAirplaneMode(phone, false);

    await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
  });

  test('clears when the device reports offline while the API answers', async () => {
    const { phone } = await cacheConnections();

    phone.network.setConnected(false);

    expect(useNetworkStore.getState().isOffline).toBe(true);
    await waitFor(() => expect(useNetworkStore.getState().isOffline).toBe(false));
  });
});

test('a write works when the device reports offline while the API answers', async () => {
  const { admin } = await createCompany();
  const phone = createPhone();
  phone.network.setConnected(false);
  await renderApp({ phone, path: '/menu' });

  await submitSignIn(admin);

  expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

describe('the stored cache', () => {
  test('shows connections after a cold start in airplane mode', async () => {
    const { phone, partner } = await cacheConnections();
    setAirplaneMode(phone, true);

    await restartApp(phone, CONNECTIONS_PATH);

    expect(await screen.findByText(partner.name)).toBeOnTheScreen();
  });

  test('is deleted when the membership ends', async () => {
    const { company, partner, member } = await cacheConnections();

    await requestAs(company.admin, 'DELETE', `/memberships/${member.membershipId}`);

    await waitFor(async () => expect(await readStorage()).not.toContain(partner.name));
  });

  test('is deleted by sign-out', async () => {
    const { phone } = await cacheConnections();
    await restartApp(phone, '/settings');

    await press('Sign out');
    await press('Sign out');

    await screen.findByRole('heading', { name: 'Sign in' });
    await waitFor(async () => expect(await readStorage()).not.toContain('account:'));
  });

  test('keeps the account and the newest queries that fit its size bound', () => {
    const createQuery = (path, dataUpdatedAt) => ({
      queryKey: [path],
      state: { dataUpdatedAt, data: 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4) },
    });
    const queries = [createQuery('/me', 1), createQuery('/older', 2), createQuery('/newer', 3)];

    const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));

    expect(clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual(['/me', '/newer']);
  });
});
