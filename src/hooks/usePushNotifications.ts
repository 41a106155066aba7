import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { callApi } from '@/api/client';
import type { PushTarget, PushToken } from '@/platform/push';
import { getPlatform } from '@/platform/services';
import { useNetworkStore } from '@/store/network';
import { useNotificationPreferences } from './useNotificationPreferences';
import { markNotificationRead } from './useNotifications';
import { usePushPermission } from './usePushPermission';

/** Reports no failure: the token is registered again on each start and after each outage. */
function registerToken(body: PushToken): void {
  callApi('post', '/push-tokens', { body }).catch(() => undefined);
}

function openTarget({ path, notificationId }: PushTarget): void {
  router.navigate(path);
  if (notificationId) markNotificationRead(notificationId);
}

/** Registers the device once push is permitted, and opens the subject of a tapped push. It never prompts. */
export function usePushNotifications(): void {
  const { push } = getPlatform();
  const pathname = usePathname();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const isGranted = usePushPermission().permission === 'granted';
  const isPushAvailable = useNotificationPreferences(isGranted).data?.isPushAvailable;
  const canRegister = isGranted && isPushAvailable && !isOffline;

  useEffect(
    () => (canRegister ? push.subscribeToTokens(registerToken) : undefined),
    [push, canRegister],
  );
  useEffect(() => push.subscribeToTaps(openTarget), [push]);
  useEffect(() => push.setVisiblePath(pathname), [push, pathname]);
}
