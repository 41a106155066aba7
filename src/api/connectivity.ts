import { getPlatform } from '@/platform/services';
import { setOffline, useNetworkStore } from '@/store/network';

const PROBE_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 5000;

/** Asks the server for a response, records the result as the offline state, and returns it. */
export async function probeServer(): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const isReachable = await fetch(`${getPlatform().apiUrl}/health`, {
    signal: controller.signal,
  }).then(
    () => true,
    () => false,
  );
  clearTimeout(timer);
  setOffline(!isReachable);
  return isReachable;
}

/**
 * Keeps the offline state current, and returns the function that stops doing so. The device's
 * report is only a hint: exhibition Wi-Fi is often connected without carrying any request.
 */
export function monitorConnectivity(): () => void {
  function probeIfOffline(): void {
    if (useNetworkStore.getState().isOffline) void probeServer();
  }

  const interval = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribe = getPlatform().network.subscribe((isConnected) => {
    if (!isConnected) setOffline(true);
    probeIfOffline();
  });
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
