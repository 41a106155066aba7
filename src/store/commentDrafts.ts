import { randomUUID } from 'expo-crypto';
import { createAccountStore } from './accountStorage';

export interface CommentDraft {
  id: string;
  body: string;
}

/** Keyed by article id. */
export const useCommentDraftStore = createAccountStore<{
  drafts: Record<string, CommentDraft | undefined>;
}>('commentDrafts', { drafts: {} });

/** Each text gets its own id, so that the server drops a repeated request but not an edited one. */
export function setCommentDraft(articleId: string, body: string): void {
  const draft = body === '' ? undefined : { id: randomUUID(), body };
  useCommentDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [articleId]: draft } }));
}

/** Keeps a draft that was edited while the comment `commentId` was being sent. */
export function clearSentCommentDraft(articleId: string, commentId: string): void {
  if (useCommentDraftStore.getState().drafts[articleId]?.id === commentId)
    setCommentDraft(articleId, '');
}
