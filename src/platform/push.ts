import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { unsupportedPush } from './unsupportedPush';

/** `blocked`: the system shows no prompt any more, and only its settings can grant it. */
export type PushPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushTarget {
  /** A route of the app. */
  path: string;
  notificationId?: string;
}

type Unsubscribe = () => void;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports the device's token, and each token that replaces it. */
  subscribeToTokens(onToken: (token: PushToken) => void): Unsubscribe;
  /** Reports each tapped push once, including the one that started the app. */
  subscribeToTaps(onTap: (target: PushTarget) => void): Unsubscribe;
  /** A push for `path` shows no banner, because the user is looking at its subject. */
  setVisiblePath(path: string): void;
}

type NotificationsModule = typeof ExpoNotifications;

function parseTarget(notification: ExpoNotifications.Notification): PushTarget | undefined {
  const { path, notificationId } = notification.request.content.data ?? {};
  // The router opens `//host` and `https://host` in the browser.
  if (typeof path !== 'string' || !/^\/(?!\/)/.test(path)) return undefined;
  return { path, notificationId: typeof notificationId === 'string' ? notificationId : undefined };
}

export function createExpoPush(importModule: () => Promise<NotificationsModule>): PushService {
  let visiblePath = '';
  let loadedModule: Promise<NotificationsModule> | undefined;

  async function setUpModule(): Promise<NotificationsModule> {
    const notifications = await importModule();
    notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = parseTarget(notification)?.path !== visiblePath;
        // Android shows no banner for a push without sound.
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    // Android 13 shows the permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await notifications.setNotificationChannelAsync('default', {
        name: 'Messages and requests',
        importance: notifications.AndroidImportance.HIGH,
      });
    }
    return notifications;
  }

  function loadModule(): Promise<NotificationsModule> {
    return (loadedModule ??= setUpModule());
  }

  function subscribe(
    addListener: (notifications: NotificationsModule) => { remove(): void },
  ): Unsubscribe {
    const subscription = loadModule().then(addListener);
    return () => void subscription.then((listener) => listener.remove());
  }

  return {
    async getPermission() {
      const { granted, canAskAgain } = await (await loadModule()).getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'blocked';
    },
    async requestPermission() {
      await (await loadModule()).requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    subscribeToTokens: (onToken) =>
      subscribe((notifications) => {
        function reportToken({ type, data }: ExpoNotifications.DevicePushToken): void {
          onToken({ token: String(data), platform: type === 'ios' ? 'ios' : 'android' });
        }
        // This rejects without a connection to APNs or FCM. The next subscription asks again.
        notifications.getDevicePushTokenAsync().then(reportToken, () => undefined);
        return notifications.addPushTokenListener(reportToken);
      }),
    subscribeToTaps: (onTap) =>
      subscribe((notifications) => {
        function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
          const target = response && parseTarget(response.notification);
          notifications.clearLastNotificationResponse();
          if (target) onTap(target);
        }
        reportTap(notifications.getLastNotificationResponse());
        return notifications.addNotificationResponseReceivedListener(reportTap);
      }),
    setVisiblePath(path) {
      visiblePath = path;
    },
  };
}

// Expo Go on Android has no push, and importing expo-notifications there can crash the app.
export const push: PushService =
  Platform.OS === 'android' && isRunningInExpoGo()
    ? unsupportedPush
    : createExpoPush(() => import('expo-notifications'));
