import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import * as Location from 'expo-location';
import { getCardUrl, parseCardUrl } from '@/lib/cardUrl';
import { formatDistance } from '@/lib/distance';
import { camera } from '@/platform/camera';
import { location } from '@/platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

describe.each([
  ['location.getPermission', location.getPermission, Location.getForegroundPermissionsAsync],
  [
    'location.requestPermission',
    location.requestPermission,
    Location.requestForegroundPermissionsAsync,
  ],
  ['camera.getPermission', camera.getPermission, Camera.getCameraPermissionsAsync],
  ['camera.requestPermission', camera.requestPermission, Camera.requestCameraPermissionsAsync],
])('%s', (_name, readPermission, expoFunction) => {
  test.each([
    ['undetermined', true, 'undetermined'],
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
    expoFunction.mockResolvedValueOnce({ status, canAskAgain, expires: 'never' });

    expect(await readPermission()).toBe(expectedPermission);
  });
});

test('location.getPosition returns the coordinates and their accuracy', async () => {
  const coords = { latitude: 52.3, longitude: 9.8, accuracy: 3000, altitude: 55 };
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords, timestamp: 0 });

  expect(await location.getPosition()).toEqual({ lat: 52.3, lng: 9.8, accuracyMeters: 3000 });
});

test('camera.Scanner reports the text of a code', () => {
  const onScan = jest.fn();
  render(<camera.Scanner onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'text' });

  expect(onScan).toHaveBeenCalledWith('text');
});

test.each([
  [0, 'Within 100 m'],
  [0.1, '0.1 km'],
  [5, '5.0 km'],
])('formatDistance(%d) returns %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

describe('parseCardUrl', () => {
  const webUrl = 'https://app.firmkin.example';
  const companyId = '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b';
  const cardUrl = getCardUrl(webUrl, companyId);

  test.each([cardUrl, cardUrl.toUpperCase(), ` ${cardUrl}/\n`, `${cardUrl}?source=stand`])(
    'accepts %j',
    (text) => {
      expect(parseCardUrl(webUrl, text)).toBe(companyId);
    },
  );

  test.each([
    '',
    'WIFI:S:Fair;;',
    getCardUrl(`${webUrl}.other.example`, companyId),
    `${cardUrl}/../../settings`,
    getCardUrl(webUrl, 'new'),
  ])('refuses %j', (text) => {
    expect(parseCardUrl(webUrl, text)).toBeNull();
  });
});
