import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { callApi } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getPlatform } from '@/platform/services';
import { createAccountStore } from './accountStorage';
import { useNetworkStore } from './network';
import { positionQueryOptions } from './position';

const PING_INTERVAL_MS = 120_000;

export const RADII_KM = [1, 5, 25] as const;
export type RadiusKm = (typeof RADII_KM)[number];

interface PresenceState {
  isVisible: boolean;
  /** True from turning visibility off until the server has confirmed the deletion of the ping. */
  isDeletionPending: boolean;
  /** Shared by all pings until their deletion, after which the server ignores a delayed one. */
  pingId?: string;
  /** In milliseconds since the epoch; 0 without a ping. */
  lastPingTime: number;
  radiusKm: RadiusKm;
}

export const usePresenceStore = createAccountStore<PresenceState>('presence', {
  isVisible: false,
  isDeletionPending: false,
  lastPingTime: 0,
  radiusKm: 5,
});

export function setRadius(radiusKm: RadiusKm): void {
  usePresenceStore.setState({ radiusKm });
}

export function setVisible(isVisible: boolean): void {
  usePresenceStore.setState(isVisible ? { isVisible } : { isVisible, isDeletionPending: true });
}

let lastRequest = Promise.resolve();

/** Runs requests one at a time, so that their results update the state in order. */
function enqueueRequest(sendRequest: () => Promise<void>): Promise<void> {
  lastRequest = lastRequest.then(sendRequest, sendRequest);
  return lastRequest;
}

async function deletePingIfPending(): Promise<void> {
  const { isDeletionPending, pingId } = usePresenceStore.getState();
  if (!isDeletionPending) return;
  await callApi('delete', '/presence', { params: { query: { id: pingId } } });
  usePresenceStore.setState({ isDeletionPending: false, pingId: undefined, lastPingTime: 0 });
}

function isPingDue(): boolean {
  const { isVisible, isDeletionPending, lastPingTime } = usePresenceStore.getState();
  // The difference is negative after the device's clock has been set back.
  const hasIntervalElapsed = Math.abs(Date.now() - lastPingTime) >= PING_INTERVAL_MS;
  return (
    isVisible &&
    !isDeletionPending &&
    hasIntervalElapsed &&
    focusManager.isFocused() &&
    !useNetworkStore.getState().isOffline
  );
}

async function sendPingIfDue(): Promise<void> {
  if (!isPingDue()) return;
  const { lat, lng } = await queryClient.fetchQuery(positionQueryOptions);
  await enqueueRequest(async () => {
    // Visibility can have been turned off while the position was pending.
    if (!isPingDue()) return;
    const pingId = usePresenceStore.getState().pingId ?? randomUUID();
    usePresenceStore.setState({ pingId });
    await callApi('post', '/presence', { body: { id: pingId, lat, lng } });
    usePresenceStore.setState({ lastPingTime: Date.now() });
  });
}

/** Makes the server's ping match the visibility setting. After a rejection, call it again later. */
export async function syncPresence(): Promise<void> {
  const { isVisible } = usePresenceStore.getState();
  // Discovery has no switch without permission, so revoking it must also hide the user.
  if (isVisible && (await getPlatform().location.getPermission()) !== 'granted') setVisible(false);
  await enqueueRequest(deletePingIfPending);
  await sendPingIfDue();
}
