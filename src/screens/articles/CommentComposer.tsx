import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { LengthCounter } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SIZES, SPACING } from '@/constants/theme';
import { useCreateComment } from '@/hooks/useComments';
import { createStyles } from '@/hooks/useTheme';
import { validateLength } from '@/lib/fieldValidation';
import { setCommentDraft, useCommentDraftStore } from '@/store/commentDrafts';

const LIMITS = FIELD_LIMITS.CreateCommentRequest.body;
const COUNTER_THRESHOLD = 0.8 * LIMITS.maxLength;

interface CommentComposerProps {
  articleId: string;
  autoFocus: boolean;
  onPosted(): void;
}

export function CommentComposer({
  articleId,
  autoFocus,
  onPosted,
}: CommentComposerProps): ReactNode {
  const styles = useStyles();
  const { gutter } = useScreenMetrics();
  const collapsedHeight = SIZES.touchTarget * Math.max(1, useWindowDimensions().fontScale);
  const isHydrated = useCommentDraftStore((state) => state.isHydrated);
  const draft = useCommentDraftStore(({ drafts }) => drafts[articleId]);
  const createComment = useCreateComment(articleId);
  const body = draft?.body ?? '';
  const isEmpty = body.trim() === '';
  const error = isEmpty ? undefined : validateLength(body.trim(), LIMITS);
  if (!isHydrated) return null;

  return (
    <Row gap="sm" align="flex-start" style={[styles.bar, { paddingHorizontal: gutter }]}>
      <Column gap="xs" isFlexible>
        <TextField
          label="Your comment"
          isLabelHidden
          placeholder="Add a comment"
          multiline
          autoFocus={autoFocus}
          value={body}
          onChangeText={(text) => setCommentDraft(articleId, text)}
          error={error}
          style={
            draft
              ? styles.expandedInput
              : { minHeight: collapsedHeight, maxHeight: collapsedHeight }
          }
        />
        {body.length > COUNTER_THRESHOLD && (
          <LengthCounter text={body} maxLength={LIMITS.maxLength} />
        )}
      </Column>
      <IconButton
        icon={SendHorizontal}
        label="Post comment"
        variant="primary"
        disabled={isEmpty || error !== undefined}
        isLoading={createComment.isPending}
        onPress={() => draft && createComment.run(draft, onPosted)}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
  expandedInput: { minHeight: 88, maxHeight: 132 },
  button: { marginTop: 1 },
}));
