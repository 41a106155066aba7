import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { ApiError, hasErrorCode } from '@/api/errors';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { describeFieldError, validateLength } from '@/lib/fieldValidation';
import {
  NEW_ARTICLE_KEY,
  setArticleDraft,
  useArticleDraftStore,
  type ArticleContent,
  type ArticleDraft,
} from '@/store/articleDrafts';
import { hideSnackbar, showErrorSnackbar, showSnackbar } from '@/store/snackbar';
import { usePublishArticle, useSaveArticle } from './useArticleMutations';
import type { Article } from './useArticles';

export const ARTICLE_LIMITS = FIELD_LIMITS.CreateArticleRequest;

type SaveAction = 'save' | 'publish';
type FieldErrors = Partial<Record<keyof ArticleContent, string>>;

export interface ArticleEditor {
  content: ArticleContent;
  errors: FieldErrors;
  hasUnsavedChanges: boolean;
  /** True when the article has been saved elsewhere since these changes were started. */
  hasConflict: boolean;
  pendingAction: SaveAction | null;
  /** Returns the current content, for a callback that outlives its render. */
  getContent(): ArticleContent;
  changeContent(changes: Partial<ArticleContent>): void;
  submit(action: SaveAction): void;
  overwriteConflict(): void;
  discardChanges(): void;
}

function validateContent({ title, bodyMd }: ArticleContent): FieldErrors {
  return {
    title: validateLength(title.trim(), ARTICLE_LIMITS.title),
    bodyMd: validateLength(bodyMd.trim(), ARTICLE_LIMITS.bodyMd),
  };
}

function hasSameContent(a: ArticleContent, b: ArticleContent): boolean {
  return a.title === b.title && a.bodyMd === b.bodyMd && a.coverImageId === b.coverImageId;
}

/** Returns the saved content of `article`, or for null a blank draft with a new id. */
function createDraft(article: Article | null): ArticleDraft {
  if (!article)
    return { id: randomUUID(), version: null, title: '', bodyMd: '', coverImageId: null };
  const { id, version, title, bodyMd, coverImageId } = article;
  return { id, version, title, bodyMd, coverImageId };
}

/**
 * Ignores a `storedDraft` that equals `savedDraft`. A save whose response was lost leaves one behind,
 * and its old `version` would make the next edit a conflict.
 */
function selectDraft(
  storedDraft: ArticleDraft | undefined,
  savedDraft: ArticleDraft,
): ArticleDraft {
  return storedDraft && !hasSameContent(storedDraft, savedDraft) ? storedDraft : savedDraft;
}

/**
 * Edits `article`, or a new one when it is null. Changes live in the persisted draft store until
 * they are saved, so they survive a reload, a failed save and an expired sign-in.
 */
export function useArticleEditor(
  article: Article | null,
  onSaved: (article: Article, action: SaveAction) => void,
): ArticleEditor {
  const draftKey = article?.id ?? NEW_ARTICLE_KEY;
  const [errors, setErrors] = useState<FieldErrors>({});
  const [pendingAction, setPendingAction] = useState<SaveAction | null>(null);
  const storedDraft = useArticleDraftStore(({ drafts }) => drafts[draftKey]);
  const saveArticle = useSaveArticle();
  const publishArticle = usePublishArticle();

  const savedDraft = createDraft(article);
  const content = selectDraft(storedDraft, savedDraft);
  const hasUnsavedChanges = content !== savedDraft;
  const isOutdated = content.id === article?.id && content.version !== article.version;

  function getDraft(): ArticleDraft {
    return selectDraft(useArticleDraftStore.getState().drafts[draftKey], createDraft(article));
  }

  function changeContent(changes: Partial<ArticleContent>): void {
    const draft = { ...getDraft(), ...changes };
    setArticleDraft(draftKey, hasSameContent(draft, savedDraft) ? undefined : draft);
    setErrors((errors) =>
      Object.fromEntries(Object.entries(errors).filter(([field]) => !(field in changes))),
    );
  }

  function saveAsNewArticle(): void {
    setArticleDraft(draftKey, { ...getDraft(), id: randomUUID(), version: null });
    void submit('save');
  }

  /** Resolving a conflict needs the server's version, which only the article's own page loads. */
  function continueOnEditPage(): void {
    const draft = getDraft();
    setArticleDraft(draftKey, undefined);
    setArticleDraft(draft.id, draft);
    router.replace(`/articles/${draft.id}/edit`);
  }

  function handleSaveError(error: unknown, action: SaveAction): void {
    if (hasErrorCode(error, 'not_found')) {
      return showSnackbar('Not saved, because this article was deleted.', {
        label: 'Save as new draft',
        onPress: saveAsNewArticle,
      });
    }
    if (hasErrorCode(error, 'article_edit_conflict') && !article) continueOnEditPage();

    const fieldErrors = error instanceof ApiError ? error.problem.errors : undefined;
    if (!fieldErrors) return showErrorSnackbar(error, () => void submit(action));
    setErrors(
      Object.fromEntries(
        fieldErrors.map((fieldError) => [fieldError.field, describeFieldError(fieldError)]),
      ),
    );
  }

  async function submit(action: SaveAction): Promise<void> {
    const draft = getDraft();
    const fieldErrors = validateContent(draft);
    setErrors(fieldErrors);
    if (Object.values(fieldErrors).some(Boolean)) return;

    hideSnackbar();
    setPendingAction(action);
    try {
      let savedArticle = await saveArticle.runAsync(draft);
      if (action === 'publish') {
        // If publishing fails, the next save starts from this version.
        setArticleDraft(draftKey, { ...getDraft(), version: savedArticle.version });
        savedArticle = await publishArticle.runAsync(draft.id);
      }
      // An upload that finished during the request has changed the draft, and must be kept.
      const latestDraft = { ...getDraft(), version: savedArticle.version };
      setArticleDraft(draftKey, undefined);
      if (!hasSameContent(latestDraft, draft)) setArticleDraft(savedArticle.id, latestDraft);
      onSaved(savedArticle, action);
    } catch (error) {
      handleSaveError(error, action);
    } finally {
      setPendingAction(null);
    }
  }

  function overwriteConflict(): void {
    setArticleDraft(draftKey, { ...getDraft(), version: savedDraft.version });
    void submit('save');
  }

  function discardChanges(): void {
    setArticleDraft(draftKey, undefined);
    setErrors({});
    showSnackbar('Changes discarded.', {
      label: 'Undo',
      onPress: () => setArticleDraft(draftKey, storedDraft),
    });
  }

  return {
    content,
    errors,
    hasUnsavedChanges,
    hasConflict: isOutdated && !pendingAction,
    pendingAction,
    getContent: getDraft,
    changeContent,
    submit: (action) => void submit(action),
    overwriteConflict,
    discardChanges,
  };
}
