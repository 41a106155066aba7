import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { monitorConnectivity } from '@/api/connectivity';
import { invalidateServerQueries } from '@/api/queryClient';
import { useNetworkStore } from '@/store/network';

/** Refetches on return to the foreground or the network. */
export function useAppLifecycle(): void {
  useEffect(() => monitorConnectivity(), []);

  useEffect(
    () =>
      useNetworkStore.subscribe(({ isOffline }) => {
        if (!isOffline) invalidateServerQueries();
      }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
