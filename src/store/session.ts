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

export const useSessionStore = createPersistedStore<SessionState>('session', {
  userId: null,
  endReason: null,
  dataMembershipId: null,
  returnHref: null,
});
