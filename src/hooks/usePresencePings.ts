import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNetworkStore } from '@/store/network';
import { syncPresence, usePresenceStore } from '@/store/presence';

const SYNC_INTERVAL_MS = 20_000;

function trySyncPresence(): void {
  // The next interval retries. Discovery shows a missing position or connection.
  syncPresence().catch(() => undefined);
}

/** Sends pings while the user is visible, and deletes the ping once they are not. */
export function usePresencePings(): void {
  const isVisible = usePresenceStore((state) => state.isVisible);
  const isDeletionPending = usePresenceStore((state) => state.isDeletionPending);
  const isOffline = useNetworkStore((state) => state.isOffline);

  useEffect(() => {
    if (isOffline || !(isVisible || isDeletionPending)) return undefined;
    trySyncPresence();
    const interval = setInterval(trySyncPresence, SYNC_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(trySyncPresence);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [isVisible, isDeletionPending, isOffline]);
}
