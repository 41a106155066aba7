import { useState, type ReactNode } from 'react';
import { ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ArticleEditor } from '@/hooks/useArticleEditor';
import { ArticlePreview } from './ArticlePreview';
import { EditorForm } from './EditorForm';

const TABS = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

/** The form or the preview, for a window that is too narrow for both. */
export function TabbedPanes({ editor }: { editor: ArticleEditor }): ReactNode {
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
