import { screen, waitFor } from '@testing-library/react-native';
import { getCardUrl } from '@/lib/cardUrl';
import { useSavedScanStore } from '@/store/savedScans';
import { createCompany, createUniqueName, requestAs } from '../../dev/testData';
import {
  createPhone,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  waitUntilStored,
} from '../support/app';
import { interceptRequests, setConnected } from '../support/connection';

async function createCard() {
  const company = await createCompany({ name: createUniqueName('Valvetta') });
  const { webUrl } = await requestAs(company.admin, 'GET', '/support-links');
  return { ...company, url: getCardUrl(webUrl, company.id) };
}

async function openScanner(phone = createPhone()) {
  const { admin } = await createCompany();
  const app = await renderApp({ user: admin, path: '/scan', phone });
  await waitUntilStored('webUrl');
  return app;
}

async function scanCode(phone, text) {
  await waitFor(() => expect(phone.camera.scanner).not.toBeNull());
  phone.camera.scanner.onScan(text);
}

test('the card shows offline although it has never been opened', async () => {
  const card = await createCard();
  const { phone } = await renderApp({ user: card.admin, path: '/menu' });
  await waitUntilStored('webUrl');
  setAirplaneMode(phone, true);

  await restartApp(phone, '/qr-card');

  expect(await screen.findByLabelText(`QR code for ${card.url}`)).toBeOnTheScreen();
});

test("scanning a card opens that company's profile", async () => {
  const card = await createCard();
  const { phone, getPathname } = await openScanner();

  await scanCode(phone, card.url);

  await waitFor(() => expect(getPathname()).toBe(`/companies/${card.id}`));
});

test('a code that is not a card opens nothing', async () => {
  const { phone, getPathname } = await openScanner();

  await scanCode(phone, 'https://other.example/offer');

  await screen.findByText('This code isn’t a Firmkin card.');
  expect(getPathname()).toBe('/scan');
});

test('a card that was scanned offline survives a restart and opens once online', async () => {
  const card = await createCard();
  const { phone } = await openScanner();
  setAirplaneMode(phone, true);
  await scanCode(phone, card.url);
  await screen.findByText('Saved cards');
  const { getPathname } = await restartApp(phone, '/menu');
  await screen.findByText('Offline');

  setAirplaneMode(phone, false);
  await press('Open');

  expect(getPathname()).toBe(`/companies/${card.id}`);
});

test('a card is saved when the phone reports a connection that carries no request', async () => {
  const card = await createCard();
  const { phone } = await openScanner();
  setConnected(false);

  await scanCode(phone, card.url);

  expect(await screen.findByText(/^Card saved/)).toBeOnTheScreen();
});

test('a card stays saved when the connection drops before its profile has loaded', async () => {
  const card = await createCard();
  const { phone } = await openScanner();
  interceptRequests((request, sendRequest) =>
    request.url.includes(card.id)
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(),
  );
  await scanCode(phone, card.url);
  await screen.findByText('Couldn’t load this');

  await press('Back');

  expect(await screen.findByText('Saved cards')).toBeOnTheScreen();
});

test('a card whose profile has loaded is no longer saved', async () => {
  const card = await createCard();
  const { phone, getPathname } = await openScanner();

  await scanCode(phone, card.url);

  await waitFor(() => expect(getPathname()).toBe(`/companies/${card.id}`));
  await waitFor(() => expect(useSavedScanStore.getState().scans).toEqual([]));
});

test('a blocked camera permission offers the system settings', async () => {
  const phone = createPhone();
  phone.camera.permission = 'blocked';
  await openScanner(phone);

  await press('Open settings');

  expect(phone.camera.settingsOpenCount).toBe(1);
});

test('a user without the camera permission can show their own card', async () => {
  const phone = createPhone();
  phone.camera.permission = 'blocked';
  const { getPathname } = await openScanner(phone);

  await press('Show our card', 'link');

  expect(getPathname()).toBe('/qr-card');
});
