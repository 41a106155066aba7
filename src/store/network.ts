import { create } from 'zustand';

/**
 * `isOffline` is true from a request without a response until a probe of the server succeeds. Other
 * responses do not end it: that refetches everything, which one failing request would repeat forever.
 */
export const useNetworkStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  if (useNetworkStore.getState().isOffline !== isOffline) useNetworkStore.setState({ isOffline });
}
