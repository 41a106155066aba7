import { createAccountStore } from './accountStorage';

interface MessageDrafts {
  textsByConversationId: Record<string, string>;
  /** Prefills the next proposal: at a trade fair most meetings are at one stand. */
  lastMeetingPlace: string;
}

export const useMessageDraftStore = createAccountStore<MessageDrafts>('messageDrafts', {
  textsByConversationId: {},
  lastMeetingPlace: '',
});

export function setDraftText(conversationId: string, text: string): void {
  const { [conversationId]: _previousText, ...otherTexts } =
    useMessageDraftStore.getState().textsByConversationId;
  useMessageDraftStore.setState({
    textsByConversationId: text ? { ...otherTexts, [conversationId]: text } : otherTexts,
  });
}

/** Adds `text` below whatever the draft already holds. */
export function appendDraftText(conversationId: string, text: string): void {
  const draftText = useMessageDraftStore.getState().textsByConversationId[conversationId];
  setDraftText(conversationId, draftText ? `${draftText}\n${text}` : text);
}
