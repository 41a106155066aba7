import type { TokenStorage } from '@/platform/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    load: async () => storedToken,
    save: async (token) => void (storedToken = token),
    clear: async () => void (storedToken = null),
  };
}
