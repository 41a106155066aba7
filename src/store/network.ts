import { create } from 'zustand';

/** `isOffline` is true from a request without a response until the next response. */
export const useNetworkStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  if (useNetworkStore.getState().isOffline !== isOffline) useNetworkStore.setState({ isOffline });
}
