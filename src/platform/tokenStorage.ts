import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  /** Resolves with null when there is no session. */
  load(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

/** Every request needs the token, and the keychain is slow. */
let cachedToken: string | null = null;

export const tokenStorage: TokenStorage = {
  async load() {
    cachedToken ??= await SecureStore.getItemAsync(TOKEN_KEY);
    return cachedToken;
  },
  async save(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    cachedToken = token;
  },
  async clear() {
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    cachedToken = null;
  },
};
