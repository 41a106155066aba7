import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getConversationId } from '@/lib/conversationId';
import { createCompany } from '../../dev/testData';
import {
  press,
  readStorage,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests } from '../support/connection';
import { countPings, createLocatedPhone, createNearbyCompany, setAppState } from './support';

async function openDiscovery(phone) {
  const { admin } = await createCompany();
  return { user: admin, ...(await renderApp({ user: admin, path: '/discovery', phone })) };
}

async function toggleVisibility(isVisible) {
  await fireEventAsync(await screen.findByLabelText('Visible nearby'), 'valueChange', isVisible);
}

const waitForPingCount = (user, expectedCount) =>
  waitFor(async () => expect(await countPings(user)).toBe(expectedCount));

afterEach(() => setAppState('active'));

describe('the nearby list', () => {
  test('acceptance 5: a company 800 m away is listed at about 0.8 km', async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone, { distanceKm: 0.8, ageMinutes: 1 });
    await openDiscovery(phone);
    await toggleVisibility(true);

    await press('1 km', 'radio');

    await screen.findByText('1 person within 1 km');
    expect(screen.getByText(company.name)).toBeOnTheScreen();
    expect(screen.getByText(/^0\.[789] km$/)).toBeOnTheScreen();
  });

  test('acceptance 5: a company whose ping is 31 minutes old is not listed', async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone, { distanceKm: 0.8, ageMinutes: 31 });
    await openDiscovery(phone);
    await toggleVisibility(true);

    await press('1 km', 'radio');

    await screen.findByText('Nobody within 1 km');
    expect(screen.queryByText(company.name)).not.toBeOnTheScreen();
  });

  test('the empty state widens the search', async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone, { distanceKm: 12 });
    await openDiscovery(phone);

    await press('Search 25 km');

    expect(await screen.findByText(company.name)).toBeOnTheScreen();
  });

  test("a person's row opens the thread with their company", async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone, {
      adminValues: { displayName: 'Clara Nowak' },
    });
    const { user, getPathname } = await openDiscovery(phone);
    await press('People', 'tab');

    await press(/Clara Nowak/, 'link');

    expect(getPathname()).toBe(`/messages/${getConversationId(user.companyId, company.id)}`);
  });

  test("a company's message button opens its thread", async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone);
    const { user, getPathname } = await openDiscovery(phone);

    await press(`Message ${company.name}`, 'link');

    expect(getPathname()).toBe(`/messages/${getConversationId(user.companyId, company.id)}`);
  });

  test("a thread opened offline from a person's row names them and their company", async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone, {
      adminValues: { displayName: 'Clara Nowak' },
    });
    await openDiscovery(phone);
    await press('People', 'tab');
    await screen.findByText('Clara Nowak');
    setAirplaneMode(phone, true);

    await press(/Clara Nowak/, 'link');

    expect(await screen.findByText('For Clara Nowak')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: company.name })).toBeOnTheScreen();
  });

  test('the position is in no URL and is not stored on the phone', async () => {
    const phone = createLocatedPhone();
    phone.location.position.lat = 12.34567;
    const urls = [];
    interceptRequests((request, sendRequest) => {
      urls.push(request.url);
      return sendRequest();
    });

    await openDiscovery(phone);

    await screen.findByText('Nobody within 5 km');
    await waitUntilStored('/me');
    expect(urls.join() + (await readStorage())).not.toContain('12.345');
  });

  test('going offline keeps the list and says that it cannot be refreshed', async () => {
    const phone = createLocatedPhone();
    const company = await createNearbyCompany(phone);
    await openDiscovery(phone);
    await screen.findByText(company.name);

    setAirplaneMode(phone, true);

    await screen.findByText('Can’t refresh nearby list');
    expect(screen.getByText(company.name)).toBeOnTheScreen();
  });

  test('starting offline says that the list cannot be refreshed', async () => {
    const { phone } = await openDiscovery(createLocatedPhone());
    await waitUntilStored('/me');
    setAirplaneMode(phone, true);

    await restartApp(phone, '/discovery');

    expect(await screen.findByText('Can’t refresh nearby list')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('the list loads after the user accepts the prompt', async () => {
    const phone = createLocatedPhone({ permission: 'undetermined' });
    const company = await createNearbyCompany(phone);
    await openDiscovery(phone);

    await press('Continue');

    expect(await screen.findByText(company.name)).toBeOnTheScreen();
  });

  test('acceptance 6: a denied permission shows an explanation and a settings button', async () => {
    const { phone } = await openDiscovery(createLocatedPhone({ permission: 'denied' }));

    await press('Open settings');

    expect(screen.getByText(/Firmkin needs your location/)).toBeOnTheScreen();
    expect(phone.location.settingsOpenCount).toBe(1);
  });

  test('the list loads on return from granting the permission in system settings', async () => {
    const phone = createLocatedPhone({ permission: 'blocked' });
    const company = await createNearbyCompany(phone);
    await openDiscovery(phone);
    await press('Open settings');
    setAppState('background');

    phone.location.permission = 'granted';
    setAppState('active');

    expect(await screen.findByText(company.name)).toBeOnTheScreen();
  });

  test('a failed position request can be retried', async () => {
    const phone = createLocatedPhone();
    jest.spyOn(phone.location, 'getPosition').mockRejectedValueOnce(new Error('location is off'));
    const company = await createNearbyCompany(phone);
    await openDiscovery(phone);
    await screen.findByText('Can’t find your location');

    await press('Try again');

    expect(await screen.findByText(company.name)).toBeOnTheScreen();
  });

  test('an accuracy of 3 km with the 1 km radius says that distances are approximate', async () => {
    const phone = createLocatedPhone();
    phone.location.position.accuracyMeters = 3000;
    await openDiscovery(phone);

    await press('1 km', 'radio');

    await screen.findByText('Nobody within 1 km');
    expect(await screen.findByText('Distances are approximate')).toBeOnTheScreen();
  });
});

describe('visibility', () => {
  test('a user browses without a ping until they turn it on', async () => {
    const { user } = await openDiscovery(createLocatedPhone());
    await screen.findByText('Nobody within 5 km');
    expect(await countPings(user)).toBe(0);

    await toggleVisibility(true);

    await waitForPingCount(user, 1);
  });

  test('the ping is sent from any screen', async () => {
    const { user, phone } = await openDiscovery(createLocatedPhone());
    await waitUntilStored('/me');
    setAirplaneMode(phone, true);
    await toggleVisibility(true);
    await restartApp(phone, '/menu');
    await screen.findByRole('heading', { name: 'Menu' });

    setAirplaneMode(phone, false);

    await waitForPingCount(user, 1);
  });

  test('turning it off while offline deletes the ping once the server is reachable', async () => {
    const { user, phone } = await openDiscovery(createLocatedPhone());
    await toggleVisibility(true);
    await waitForPingCount(user, 1);
    await waitUntilStored('/me');
    setAirplaneMode(phone, true);
    await toggleVisibility(false);
    await screen.findByText('You’ll be hidden as soon as you’re back online.');
    await restartApp(phone, '/menu');

    setAirplaneMode(phone, false);

    await waitForPingCount(user, 0);
  });
});
