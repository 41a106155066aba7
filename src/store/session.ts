import { reloadPage } from '@/platform/reloadPage';
import { subscribeToOtherTabs } from './otherTabs';
import { createPersistedStore } from './persistedStore';

interface SessionState {
  /** Null while signed out. The token itself is in the platform's token storage. */
  userId: string | null;
  /** Why the last session ended. Null on a device that never had one. */
  endReason: 'expired' | 'signedOut' | null;
  /** The membership whose company the stored account data belongs to. */
  dataMembershipId: string | null;
  /** The route to open once the user has signed in and has a company. */
  returnHref: string | null;
}

const STORAGE_KEY = 'session';

export const useSessionStore = createPersistedStore<SessionState>(STORAGE_KEY, {
  userId: null,
  endReason: null,
  dataMembershipId: null,
  returnHref: null,
});

// Tabs share one cookie and one storage, so all of them follow a sign-in or sign-out in any of them.
subscribeToOtherTabs((key, value) => {
  if (key !== STORAGE_KEY || !value) return;
  const { state } = JSON.parse(value) as { state: SessionState };
  if (state.userId !== useSessionStore.getState().userId) reloadPage?.();
});
