import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ApiError } from '@/api/errors';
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
import { useSaveArticle } from './useArticleMutations';
import type { Article } from './useArticles';

export const ARTICLE_LIMITS = FIELD_LIMITS.CreateArticleRequest;

type SaveAction = 'save' | 'publish';
type FieldErrors = Partial<Record<keyof ArticleContent, string>>;

export interface ArticleEditor {
  content: ArticleContent;
  errors: FieldErrors;
  hasUnsavedChanges: boolean;
  /** True when another admin has saved the article since these changes were started. */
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
  const [newArticleId] = useState(randomUUID);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [pendingAction, setPendingAction] = useState<SaveAction | null>(null);
  const storedDraft = useArticleDraftStore(({ drafts }) => drafts[draftKey]);
  const saveArticle = useSaveArticle();

  const savedDraft: ArticleDraft = {
    id: article?.id ?? newArticleId,
    version: article?.version ?? null,
    title: article?.title ?? '',
    bodyMd: article?.bodyMd ?? '',
    coverImageId: article?.coverImageId ?? null,
  };
  const content = selectDraft(storedDraft, savedDraft);
  const hasUnsavedChanges = content !== savedDraft;

  function getDraft(): ArticleDraft {
    return selectDraft(useArticleDraftStore.getState().drafts[draftKey], savedDraft);
  }

  function changeContent(changes: Partial<ArticleContent>): void {
    const draft = { ...getDraft(), ...changes };
    setArticleDraft(draftKey, hasSameContent(draft, savedDraft) ? undefined : draft);
    setErrors((errors) =>
      Object.fromEntries(Object.entries(errors).filter(([field]) => !(field in changes))),
    );
  }

  function showSaveError(error: unknown, action: SaveAction): void {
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
      const savedArticle = await saveArticle.runAsync({
        draft,
        shouldPublish: action === 'publish',
      });
      // An upload that finished during the request has changed the draft, and must be kept.
      const latestDraft = { ...getDraft(), version: savedArticle.version };
      setArticleDraft(draftKey, undefined);
      if (!hasSameContent(latestDraft, draft)) setArticleDraft(savedArticle.id, latestDraft);
      onSaved(savedArticle, action);
    } catch (error) {
      showSaveError(error, action);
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
    hasConflict: hasUnsavedChanges && content.version !== savedDraft.version && !pendingAction,
    pendingAction,
    getContent: getDraft,
    changeContent,
    submit: (action) => void submit(action),
    overwriteConflict,
    discardChanges,
  };
}
