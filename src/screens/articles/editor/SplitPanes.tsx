import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useScreenMetrics } from '@/components/ui/ScreenContext';
import { Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import type { ArticleEditor } from '@/hooks/useArticleEditor';
import { createStyles } from '@/hooks/useTheme';
import { ArticlePreview } from './ArticlePreview';
import { EditorForm } from './EditorForm';

/** The form beside a preview that scrolls with the body. */
export function SplitPanes({ editor }: { editor: ArticleEditor }): ReactNode {
  const styles = useStyles();
  const { gutter } = useScreenMetrics();
  const previewRef = useRef<ScrollView>(null);
  const scrollState = useRef({ ratio: 0, contentHeight: 0, viewportHeight: 0 });

  function scrollPreview(changes: Partial<typeof scrollState.current>): void {
    scrollState.current = { ...scrollState.current, ...changes };
    const { ratio, contentHeight, viewportHeight } = scrollState.current;
    previewRef.current?.scrollTo({ y: ratio * (contentHeight - viewportHeight), animated: false });
  }

  return (
    <Row gap="xl" align="stretch" isFlexible style={{ paddingHorizontal: gutter }}>
      <ScrollView style={styles.pane} contentContainerStyle={styles.formContent}>
        <EditorForm editor={editor} onPositionChange={(ratio) => scrollPreview({ ratio })} />
      </ScrollView>
      <View role="region" aria-label="Preview" style={[styles.pane, styles.preview]}>
        <ScrollView
          ref={previewRef}
          tabIndex={0}
          style={styles.previewScroll}
          contentContainerStyle={styles.previewContent}
          onLayout={({ nativeEvent }) =>
            scrollPreview({ viewportHeight: nativeEvent.layout.height })
          }
          onContentSizeChange={(_width, contentHeight) => scrollPreview({ contentHeight })}
        >
          <ArticlePreview content={editor.content} />
        </ScrollView>
      </View>
    </Row>
  );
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
  // The negative offset keeps the focus ring inside the pane, which clips its content.
  previewScroll: { outlineOffset: -2, borderRadius: RADII.card },
  previewContent: { padding: SPACING.xl },
}));
