import type { Schemas } from '@/api/types';
import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import { useSessionStore } from '@/store/session';
import { apiUrl } from './apiUrl';
import type { TokenStorage } from './tokenStorage';

// A browser has no secure storage. The token lives in memory, and after a reload the server
// returns it in exchange for an HttpOnly cookie.
let tokenPromise: Promise<string | null> | undefined;

async function fetchTokenFromCookie(): Promise<string | null> {
  const response = await fetch(`${apiUrl}/auth/session`, {
    method: 'POST',
    credentials: 'include',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 401) return null;
  if (!response.ok) throw new Error(`POST /auth/session responded with ${response.status}`);
  const { token, user } = (await response.json()) as Schemas['Session'];
  return user.id === useSessionStore.getState().userId ? token : null;
}

export const tokenStorage: TokenStorage = {
  load() {
    tokenPromise ??= fetchTokenFromCookie().catch((error: unknown) => {
      tokenPromise = undefined;
      throw error;
    });
    return tokenPromise;
  },
  async save(token) {
    tokenPromise = Promise.resolve(token);
  },
  async clear() {
    tokenPromise = Promise.resolve(null);
  },
};
