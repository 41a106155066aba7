import * as SecureStore from 'expo-secure-store';
import NetInfo from '@react-native-community/netinfo';
import { network } from '@/platform/network';
import { tokenStorage } from '@/platform/tokenStorage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('token storage', () => {
  beforeEach(() => tokenStorage.clear());

  test('loads the token from secure storage', async () => {
    SecureStore.getItemAsync.mockResolvedValue('stored token');

    expect(await tokenStorage.load()).toBe('stored token');
  });

  test('returns no token after it was cleared', async () => {
    SecureStore.getItemAsync.mockResolvedValue(null);
    await tokenStorage.save('token');

    await tokenStorage.clear();

    expect(await tokenStorage.load()).toBeNull();
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo’s isConnected %s is reported as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
