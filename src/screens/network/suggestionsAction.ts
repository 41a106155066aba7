import { router } from 'expo-router';

/** The action of the Network screen's empty states. */
export const SUGGESTIONS_ACTION = {
  label: 'See suggestions',
  onPress: (): void => router.setParams({ tab: 'suggestions' }),
};
