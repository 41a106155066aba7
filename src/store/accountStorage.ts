import AsyncStorage from '@react-native-async-storage/async-storage';
import { subscribeToOtherTabs } from './otherTabs';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import { useSessionStore } from './session';

const KEY_PREFIX = 'account:';

function getKey(name: string): string | null {
  const { userId } = useSessionStore.getState();
  return userId && `${KEY_PREFIX}${userId}:${name}`;
}

/** The signed-in user's part of AsyncStorage. While signed out it is empty and ignores writes. */
export const accountStorage = {
  async getItem(name: string): Promise<string | null> {
    const key = getKey(name);
    return key ? AsyncStorage.getItem(key) : null;
  },
  async setItem(name: string, value: string): Promise<void> {
    const key = getKey(name);
    if (key) await AsyncStorage.setItem(key, value);
  },
  async removeItem(name: string): Promise<void> {
    const key = getKey(name);
    if (key) await AsyncStorage.removeItem(key);
  },
};

const accountStores: Pick<PersistedStore<object>['persist'], 'rehydrate'>[] = [];

/**
 * Creates a persisted store of the signed-in user. It survives a restart and an expired sign-in,
 * and is emptied by sign-out, by another user's sign-in and by the end of the membership.
 */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  const store = createPersistedStore(name, initialState, accountStorage);
  accountStores.push(store.persist);
  subscribeToOtherTabs((key) => {
    if (key === getKey(name)) void store.persist.rehydrate();
  });
  return store;
}

export async function loadAccountStores(): Promise<void> {
  await Promise.all(accountStores.map((store) => store.rehydrate()));
}

/** Deletes the stored data of every account, except that of `keptUserId`. */
export async function deleteAccountData(keptUserId?: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(
      (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${keptUserId}:`),
    ),
  );
}
