import type { Page } from '@playwright/test';
import { API_URL } from '../../browser';
import { requestAs, runSql } from '../../testData';
import type { Scene } from '../scene';

const REMOTE_POSITION = { lat: -40, lng: -120, accuracyMeters: 30 };

/** Assigns `values` to one of the phone preview's fakes before the app reads it. */
function configureFake(feature: 'location' | 'camera', values: object): Scene['prepare'] {
  return (page) =>
    page.addInitScript(`Object.defineProperty(globalThis, 'fakePhone', {
      set(phone) {
        Object.assign(phone.${feature}, ${JSON.stringify(values)});
        Object.defineProperty(globalThis, 'fakePhone', { value: phone });
      },
      configurable: true,
    })`);
}

function showPeople(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'People' }).click();
}

async function scanCardOffline(page: Page): Promise<void> {
  const { webUrl } = await requestAs<{ webUrl: string }>({ token: '' }, 'GET', '/support-links');
  const [company] = await runSql<{ id: string }>(
    "SELECT id FROM companies WHERE name LIKE 'Valvetta%'",
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.evaluate(
    (text) => fakePhone.camera.scanner?.onScan(text),
    `${webUrl}/companies/${company?.id}`,
  );
  await page.getByText('Saved cards').waitFor();
}

const discovery = { path: '/discovery', onlyOn: 'phone' } as const;
const scan = { path: '/scan', onlyOn: 'phone' } as const;

export const scenes: Scene[] = [
  { name: 'discovery', path: '/discovery' },
  {
    ...discovery,
    name: 'discovery-people',
    async interact(page) {
      await page.getByRole('switch', { name: 'Visible nearby' }).click();
      await showPeople(page);
    },
  },
  {
    ...discovery,
    name: 'discovery-empty',
    prepare: configureFake('location', { position: REMOTE_POSITION }),
  },
  {
    ...discovery,
    name: 'discovery-approximate',
    prepare: configureFake('location', {
      position: { lat: 52.32, lng: 9.8, accuracyMeters: 3000 },
    }),
  },
  {
    ...discovery,
    name: 'discovery-permission',
    prepare: configureFake('location', { permission: 'undetermined' }),
  },
  {
    ...discovery,
    name: 'discovery-denied',
    prepare: configureFake('location', { permission: 'denied' }),
  },
  { name: 'discovery-qr-card', path: '/qr-card' },
  { name: 'discovery-scan', path: '/scan' },
  { ...scan, name: 'discovery-scan-offline', interact: scanCardOffline },
  {
    ...scan,
    name: 'discovery-scan-permission',
    prepare: configureFake('camera', { permission: 'undetermined' }),
  },
  {
    ...scan,
    name: 'discovery-scan-denied',
    prepare: configureFake('camera', { permission: 'blocked' }),
  },
];
