import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { queryClient } from '@/api/queryClient';
import { setOffline } from '@/store/network';
import { hideSnackbar } from '@/store/snackbar';
import { appFetch, failHeldRequests, interceptRequests, setConnected } from './connection';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
// Under Node, Socket.IO opens its connection with `ws` instead of the global WebSocket.
jest.mock('ws', () => ({ WebSocket: jest.requireActual('./connection').AppWebSocket }));
// FlashList renders only the rows that it has measured, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

const networking = { ...globalThis.nodeNetworking, fetch: appFetch };
for (const [name, value] of Object.entries(networking)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// A query's garbage-collection timer runs for days, and would keep the worker from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Responses and socket events arrive whenever the server sends them, outside any `act` scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  await AsyncStorage.clear();
  interceptRequests(null);
  setConnected(true);
  setOffline(false);
  hideSnackbar();
});

afterAll(failHeldRequests);
