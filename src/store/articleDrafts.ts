import { createAccountStore } from './accountStorage';

export interface ArticleContent {
  title: string;
  bodyMd: string;
  coverImageId: string | null;
}

/** Changes to an article that the server does not have yet. */
export interface ArticleDraft extends ArticleContent {
  id: string;
  /** The version that the changes started from. Null for an article that was never saved. */
  version: number | null;
}

export const NEW_ARTICLE_KEY = 'new';

/** Keyed by article id, or by `NEW_ARTICLE_KEY`. */
export const useArticleDraftStore = createAccountStore<{
  drafts: Record<string, ArticleDraft | undefined>;
}>('articleDrafts', { drafts: {} });

export function setArticleDraft(key: string, draft: ArticleDraft | undefined): void {
  useArticleDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}
