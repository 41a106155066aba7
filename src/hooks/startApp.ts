import { useSessionStore } from '@/store/session';
import { restoreSession } from '@/store/sessionLifecycle';
import { getCachedAccount, prefetchAccount } from './useAccount';
import { prefetchFonts } from './useAppFonts';
import { prefetchFeed } from './useArticles';

/** Restores the session and requests what Home shows, without waiting for the first render. */
export async function startApp(): Promise<void> {
  prefetchFonts();
  await restoreSession();
  if (!useSessionStore.getState().userId) return;
  prefetchAccount();
  // The server refuses the feed to a user without a company.
  const account = getCachedAccount();
  if (!account || account.membership?.status === 'active') prefetchFeed();
}
