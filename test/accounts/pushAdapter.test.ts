import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createExpoPush } from '@/platform/push';

const createNotification = (data) => ({ request: { content: { data } } });

/** Returns the adapter on a module that gives the documented results of expo-notifications. */
function createAdapter(overrides = {}) {
  const subscription = { remove: jest.fn() };
  const notifications = {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    getDevicePushTokenAsync: async () => ({ type: Platform.OS, data: 'device-token' }),
    addPushTokenListener: jest.fn(() => subscription),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => subscription),
    ...overrides,
  };
  return { push: createExpoPush(async () => notifications), notifications, subscription };
}

async function waitForListener(addListener) {
  await waitFor(() => expect(addListener).toHaveBeenCalled());
  return addListener.mock.calls[0][0];
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expectedPermission) => {
  const { push } = createAdapter({ getPermissionsAsync: async () => response });

  expect(await push.getPermission()).toBe(expectedPermission);
});

test('a channel exists before the prompt, on Android only', async () => {
  const { push, notifications } = createAdapter();
  let channelCount;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await push.requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('the device token is reported with its platform', async () => {
  const { push } = createAdapter();

  const token = await new Promise((resolve) => push.subscribeToTokens(resolve));

  expect(token).toEqual({ token: 'device-token', platform: Platform.OS });
});

test('a later token is reported after the first request failed', async () => {
  const { push, notifications } = createAdapter({
    getDevicePushTokenAsync: () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE')),
  });
  const onToken = jest.fn();
  push.subscribeToTokens(onToken);

  (await waitForListener(notifications.addPushTokenListener))({ type: 'android', data: 'later' });

  expect(onToken.mock.calls).toEqual([[{ token: 'later', platform: 'android' }]]);
});

test('the push that started the app is reported and cleared', async () => {
  const data = { path: '/leads', notificationId: 'id' };
  const { push, notifications } = createAdapter({
    getLastNotificationResponse: () => ({ notification: createNotification(data) }),
  });

  const target = await new Promise((resolve) => push.subscribeToTaps(resolve));

  expect(target).toEqual(data);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([undefined, { path: 'https://other.example' }, { path: '//other.example' }])(
  'a tap with the data %j is ignored',
  async (data) => {
    const { push, notifications } = createAdapter();
    const onTap = jest.fn();
    push.subscribeToTaps(onTap);
    const reportTap = await waitForListener(notifications.addNotificationResponseReceivedListener);

    reportTap({ notification: createNotification(data) });

    expect(onTap).not.toHaveBeenCalled();
  },
);

test('unsubscribing before the module has loaded removes the listener', async () => {
  const { push, subscription } = createAdapter();

  push.subscribeToTaps(jest.fn())();

  await waitFor(() => expect(subscription.remove).toHaveBeenCalled());
});

test.each([
  ['/messages/a_b', false],
  ['/messages/a_c', true],
])('while one thread is open, a push for %s has shouldShowBanner %s', async (path, isShown) => {
  const { push, notifications } = createAdapter();
  await push.getPermission();
  push.setVisiblePath('/messages/a_b');
  const { handleNotification } = await waitForListener(notifications.setNotificationHandler);

  const behavior = await handleNotification(createNotification({ path }));

  expect(behavior.shouldShowBanner).toBe(isShown);
});
