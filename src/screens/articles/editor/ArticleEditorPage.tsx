import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useArticleEditor, type ArticleEditor } from '@/hooks/useArticleEditor';
import { useArticle, type Article } from '@/hooks/useArticles';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from '@/hooks/useTheme';
import { useArticleDraftStore } from '@/store/articleDrafts';
import { showSnackbar } from '@/store/snackbar';
import { ArticlePreview } from './ArticlePreview';
import { EditorActions } from './EditorActions';
import { EditorForm } from './EditorForm';

const TABS = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

function SplitPanes({ editor }: { editor: ArticleEditor }): ReactNode {
  const styles = useStyles();
  const { gutter } = useScreenMetrics();
  return (
    <Row gap="xl" align="stretch" isFlexible style={{ paddingHorizontal: gutter }}>
      <ScrollView style={styles.pane} contentContainerStyle={styles.formContent}>
        <EditorForm editor={editor} />
      </ScrollView>
      <View role="region" aria-label="Preview" style={[styles.pane, styles.preview]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.previewContent}>
          <ArticlePreview content={editor.content} />
        </ScrollView>
      </View>
    </Row>
  );
}

function TabbedPanes({ editor }: { editor: ArticleEditor }): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('write');
  // Only the form shows a conflict or a field error, so it stays visible until they are resolved.
  const hasFormMessages = editor.hasConflict || Object.values(editor.errors).some(Boolean);
  const activeTab = hasFormMessages ? 'write' : tab;
  return (
    <ScreenScroll>
      <SegmentedControl
        label="View"
        variant="tabs"
        options={TABS}
        value={activeTab}
        onChange={(value) => setTab(value)}
      />
      {activeTab === 'write' ? (
        <EditorForm editor={editor} />
      ) : (
        <ArticlePreview content={editor.content} />
      )}
    </ScreenScroll>
  );
}

function Editor({ article }: { article: Article | null }): ReactNode {
  const { hasSidebar, hasRightPanel: isSplit } = useLayout();
  const isHydrated = useArticleDraftStore((state) => state.isHydrated);
  const editor = useArticleEditor(article, ({ id, status }, action) => {
    if (action === 'publish') {
      showSnackbar('Published. Your connections can read it now.');
      router.replace(`/articles/${id}`);
      return;
    }
    showSnackbar(status === 'draft' ? 'Draft saved.' : 'Changes saved.', {
      label: 'View',
      onPress: () => router.navigate(`/articles/${id}`),
    });
    if (!article) router.replace(`/articles/${id}/edit`);
  });
  const actions = <EditorActions editor={editor} article={article} />;
  const Panes = isSplit ? SplitPanes : TabbedPanes;

  return (
    <Screen
      title={article ? 'Edit article' : 'New article'}
      backHref="/articles"
      width={isSplit ? 'wide' : 'content'}
      actions={hasSidebar && actions}
      toolbar={!hasSidebar && actions}
    >
      {isHydrated && <Panes editor={editor} />}
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={48} borderRadius={RADII.control} />
      <SkeletonBlock width={160} height={44} borderRadius={RADII.control} />
      <SkeletonBlock height={320} borderRadius={RADII.control} />
    </Skeleton>
  );
}

function SavedArticleEditor({ articleId }: { articleId: string }): ReactNode {
  const query = useArticle(articleId);
  const { company } = useMember();
  // The editor stays open after a failed refetch, so that its text can still be copied.
  if (query.data?.company.id === company.id) return <Editor key={articleId} article={query.data} />;
  return (
    <Screen title="Edit article" backHref="/articles">
      <ScreenScroll>
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {() => <Redirect href={`/articles/${articleId}`} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

export function ArticleEditorPage({ articleId }: { articleId?: string }): ReactNode {
  return articleId ? <SavedArticleEditor articleId={articleId} /> : <Editor article={null} />;
}

const useStyles = createStyles((colors) => ({
  pane: { flex: 1 },
  // The horizontal padding leaves room for the focus ring of the inputs.
  formContent: { paddingVertical: SPACING.lg, paddingHorizontal: 2 },
  preview: {
    overflow: 'hidden',
    marginVertical: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  previewContent: { padding: SPACING.xl },
}));
