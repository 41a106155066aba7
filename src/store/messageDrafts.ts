import { createAccountStore } from './accountStorage';

interface MessageDrafts {
  textsByConversationId: Record<string, string>;
  /** The last one typed. It prefills the next proposal, since most at a fair are at one stand. */
  lastMeetingPlace: string;
}

export const useMessageDraftStore = createAccountStore<MessageDrafts>('messageDrafts', {
  textsByConversationId: {},
  lastMeetingPlace: '',
});

export function setLastMeetingPlace(lastMeetingPlace: string): void {
  useMessageDraftStore.setState({ lastMeetingPlace });
}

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
