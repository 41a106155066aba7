import { useEffect } from 'react';
import { handleAccessError } from '@/api/client';
import { invalidateResources, invalidateServerQueries } from '@/api/queryClient';
import { getSocket } from '@/api/socket';
import type { Schemas } from '@/api/types';
import { useNetworkStore } from '@/store/network';

const RECONNECT_DELAY_MS = 2000;

/** Keeps the socket connected while mounted, and refetches what the server reports as changed. */
export function useSocketConnection(): void {
  useEffect(() => {
    const socket = getSocket();
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO reconnects by itself, except after the server refused or closed the connection.
    function scheduleReconnect(): void {
      if (socket.active) return;
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    function handleConnectError(error: Error): void {
      handleAccessError(error.message);
      scheduleReconnect();
    }

    function handleResourceChange({ resources }: Schemas['ResourceChange']): void {
      void invalidateResources(resources);
    }

    socket.on('connect', invalidateServerQueries);
    socket.on('connect_error', handleConnectError);
    socket.on('disconnect', scheduleReconnect);
    socket.on('resource:changed', handleResourceChange);
    socket.connect();

    // Once the server answers again, this skips the backoff and replaces a half-open connection.
    const unsubscribe = useNetworkStore.subscribe(({ isOffline }) => {
      if (!isOffline) socket.disconnect().connect();
    });

    return () => {
      unsubscribe();
      clearTimeout(reconnectTimer);
      socket.off('connect', invalidateServerQueries);
      socket.off('connect_error', handleConnectError);
      socket.off('disconnect', scheduleReconnect);
      socket.off('resource:changed', handleResourceChange);
      socket.disconnect();
    };
  }, []);
}
