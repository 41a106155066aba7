import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

type StoredState<State> = State & { isHydrated: boolean };

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<StoredState<State>>, [['zustand/persist', unknown]]>
>;

/** Creates a store that survives a restart. Rehydrating it resets whatever `storage` lacks. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  storage: StateStorage = AsyncStorage,
): PersistedStore<State> {
  return create<StoredState<State>>()(
    persist<StoredState<State>, [], [], unknown>(() => ({ ...initialState, isHydrated: false }), {
      name,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => ({
        ...initialState,
        ...(storedState as Partial<State>),
        isHydrated: true,
      }),
    }),
  );
}
