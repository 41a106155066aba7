import { randomUUID } from 'expo-crypto';
import { createAccountStore } from './accountStorage';

interface NoteDraft {
  /** Changes with `text`, so that the server drops a repeated request but not an edited one. */
  id: string;
  text: string;
}

/** The unsent notes of link requests, introductions and leads, keyed by `<form>:<subject id>`. */
export const useNoteDraftStore = createAccountStore<{
  draftsByKey: Record<string, NoteDraft | undefined>;
}>('noteDrafts', { draftsByKey: {} });

export function getNoteDraftText(key: string): string {
  return useNoteDraftStore.getState().draftsByKey[key]?.text ?? '';
}

/** An empty `text` deletes the draft. */
export function setNoteDraftText(key: string, text: string): void {
  if (text === getNoteDraftText(key)) return;
  const draft = text === '' ? undefined : { id: randomUUID(), text };
  useNoteDraftStore.setState(({ draftsByKey }) => ({
    draftsByKey: { ...draftsByKey, [key]: draft },
  }));
}
