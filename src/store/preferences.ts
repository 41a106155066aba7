import { createPersistedStore } from './persistedStore';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of the device, which outlive a sign-out. */
export const usePreferencesStore = createPersistedStore<{ theme: ThemePreference }>('preferences', {
  theme: 'system',
});
