import { create } from 'zustand';
import { queryClient } from '@/api/queryClient';
import { deleteStoredQueries, loadQueryCache } from '@/api/queryPersistence';
import type { Schemas } from '@/api/types';
import { getPlatform } from '@/platform/services';
import { deleteAccountData, loadAccountStores } from './accountStorage';
import { useSessionStore } from './session';

interface LoadedState {
  isRestored: boolean;
  /** The user whose stored data is in memory. Screens render once this is the session's user. */
  userId: string | null;
}

export const useLoadedAccountStore = create<LoadedState>(() => ({
  isRestored: false,
  userId: null,
}));

/** Loads what the device stores for the session's user. It needs no network. */
async function loadAccountData(): Promise<void> {
  const { userId } = useSessionStore.getState();
  await Promise.all([loadQueryCache(userId), loadAccountStores()]);
  useLoadedAccountStore.setState({ isRestored: true, userId });
}

export async function restoreSession(): Promise<void> {
  useLoadedAccountStore.setState({ isRestored: false });
  await useSessionStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token without a session is from an earlier install.
  try {
    if (!useSessionStore.getState().userId) await getPlatform().tokenStorage.clear();
  } finally {
    await loadAccountData();
  }
}

export async function startSession({ token, user }: Schemas['Session']): Promise<void> {
  await getPlatform().tokenStorage.save(token);
  await deleteAccountData(user.id);
  useSessionStore.setState({ userId: user.id, endReason: null });
  await loadAccountData();
}

/** Ends a session that the server no longer accepts. Queued messages and drafts are kept. */
export async function expireSession(): Promise<void> {
  if (!useSessionStore.getState().userId) return;
  const deletion = deleteStoredQueries();
  useSessionStore.setState({ userId: null, endReason: 'expired' });
  await Promise.all([deletion, getPlatform().tokenStorage.clear(), loadAccountData()]);
}

/** Ends the session on this device and deletes everything that it stored. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({
    userId: null,
    endReason: 'signedOut',
    dataMembershipId: null,
    returnHref: null,
  });
  await Promise.all([deleteAccountData(), getPlatform().tokenStorage.clear(), loadAccountData()]);
}

/** Deletes the former company's data when `membershipId` replaces the membership that stored it. */
export async function trackMembership(membershipId: string | null): Promise<void> {
  const { dataMembershipId } = useSessionStore.getState();
  if (dataMembershipId === membershipId) return;
  if (dataMembershipId) {
    queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== '/me' });
    await deleteAccountData();
    await loadAccountStores();
  }
  useSessionStore.setState({ dataMembershipId: membershipId });
}
