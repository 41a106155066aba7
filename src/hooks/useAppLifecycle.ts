import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { monitorConnectivity } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { useNetworkStore } from '@/store/network';
import { restoreSession } from '@/store/sessionLifecycle';

/** Restores the session, and refetches on return to the foreground or the network. */
export function useAppLifecycle(): { isSessionRestored: boolean } {
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    void restoreSession().finally(() => setIsSessionRestored(true));
  }, []);

  useEffect(() => monitorConnectivity(), []);

  useEffect(
    () =>
      useNetworkStore.subscribe(({ isOffline }) => {
        if (!isOffline) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return { isSessionRestored };
}
