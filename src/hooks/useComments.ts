import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { clearSentCommentDraft, type CommentDraft } from '@/store/commentDrafts';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';

export type Comment = Schemas['Comment'];

export function useComments(articleId: string): ApiList<Comment> {
  return useApiList('/articles/{articleId}/comments', {
    params: { path: { articleId } },
    dependsOn: ['articles', 'blocks'],
    isPersisted: true,
  });
}

export function useCreateComment(articleId: string): ApiMutation<CommentDraft, Comment> {
  return useApiMutation({
    mutationFn: (body: CommentDraft) =>
      callApi('post', '/articles/{articleId}/comments', { params: { path: { articleId } }, body }),
    onSuccess: (comment) => clearSentCommentDraft(comment.articleId, comment.id),
    changes: ['articles'],
  });
}

export function useDeleteComment(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (commentId) =>
      callApi('delete', '/comments/{commentId}', { params: { path: { commentId } } }),
    changes: ['articles'],
  });
}
