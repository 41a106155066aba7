import type { NetworkService } from '@/platform/network';

export interface FakeNetwork extends NetworkService {
  /** Changes only what the device reports, not whether requests arrive. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
  };
}
