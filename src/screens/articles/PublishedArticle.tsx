import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LikeButton } from '@/components/articles/ArticleActions';
import { Divider } from '@/components/ui/Card';
import { KeyboardAvoidingArea } from '@/components/ui/keyboard';
import { PagedList } from '@/components/ui/PagedList';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { SPACING } from '@/constants/theme';
import { useRecordArticleView, type Article } from '@/hooks/useArticles';
import { useComments, useDeleteComment, type Comment } from '@/hooks/useComments';
import { formatCount } from '@/lib/text';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

export interface PublishedArticleProps {
  article: Article;
  startsAtComments: boolean;
  refetchArticle(): Promise<unknown>;
  /** The article itself, above the likes and comments. */
  children: ReactNode;
}

export function PublishedArticle({
  article,
  startsAtComments,
  refetchArticle,
  children,
}: PublishedArticleProps): ReactNode {
  const comments = useComments(article.id);
  const deleteComment = useDeleteComment();
  const { bottomInset } = useScreenMetrics();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [articleHeight, setArticleHeight] = useState(0);
  const isScrollPending = useRef(startsAtComments);
  const hasLoadedComments = !comments.query.isPending;
  // The counts above the comments belong to the article.
  const refreshControl = useRefreshControl(async () => {
    const [result] = await Promise.all([comments.query.refetch(), refetchArticle()]);
    return result;
  });
  useRecordArticleView(article.id);

  useEffect(() => {
    if (!isScrollPending.current || !hasLoadedComments || articleHeight === 0) return;
    isScrollPending.current = false;
    listRef.current?.scrollToOffset({ offset: articleHeight, animated: false });
  }, [hasLoadedComments, articleHeight]);

  function handlePosted(): void {
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: articleHeight });
  }

  return (
    <KeyboardAvoidingArea style={[styles.area, { marginBottom: bottomInset }]}>
      <PagedList
        ref={listRef}
        list={comments}
        keyExtractor={({ id }) => id}
        renderItem={(comment) => <CommentRow comment={comment} onDelete={deleteComment.run} />}
        header={
          <>
            <View onLayout={({ nativeEvent }) => setArticleHeight(nativeEvent.layout.height)}>
              {children}
            </View>
            <Column gap="sm" style={styles.commentsHeader}>
              <Divider />
              <Row justify="space-between" wraps>
                <Text variant="heading" headingLevel={2}>
                  {article.commentCount > 0
                    ? formatCount(article.commentCount, 'comment')
                    : 'Comments'}
                </Text>
                <LikeButton article={article} disabled={!article.canInteract} />
              </Row>
              {!article.canInteract && (
                <Text color="mutedText">You can’t like or comment on this company’s articles.</Text>
              )}
            </Column>
          </>
        }
        skeleton={<RowSkeletons rowCount={2} />}
        emptyState={
          article.canInteract && (
            <Text color="mutedText">No comments yet. Start the conversation.</Text>
          )
        }
        refreshControl={refreshControl}
        automaticallyAdjustKeyboardInsets={false}
        keyboardDismissMode="interactive"
      />
      {article.canInteract && (
        <CommentComposer
          articleId={article.id}
          autoFocus={startsAtComments && article.commentCount === 0}
          onPosted={handlePosted}
        />
      )}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  commentsHeader: { marginTop: SPACING.md },
});
