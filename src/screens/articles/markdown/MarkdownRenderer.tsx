import { DMSans_400Regular_Italic } from '@expo-google-fonts/dm-sans/400Regular_Italic';
import { useFonts } from 'expo-font';
import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { Notice } from '@/components/ui/Notice';
import { useColors } from '@/hooks/useTheme';
import { MARKDOWN_RULES } from './markdownRules';
import { getMarkdownStyles } from './markdownStyles';

/** HTML stays text. A plain address becomes a link, but a file name such as `notes.md` does not. */
const markdownParser = new MarkdownIt({ linkify: true });
markdownParser.linkify.set({ fuzzyLink: false });

/**
 * Short table rows are padded, so a small unsaved body can have enough cells to freeze the editor's
 * preview. The server's limit is lower, so a saved article never reaches this one.
 */
const MAX_TABLE_CELL_COUNT = 2000;

function hasOversizedTables(bodyMd: string): boolean {
  const cellTokens = markdownParser.parse(bodyMd, {}).filter(({ type }) => type === 'td_open');
  return cellTokens.length > MAX_TABLE_CELL_COUNT;
}

export const MarkdownRenderer = memo(function MarkdownRenderer({
  bodyMd,
}: {
  bodyMd: string;
}): ReactNode {
  const colors = useColors();
  // iOS does not slant a custom font by itself. Only articles need this one, so it loads here.
  const [isItalicFontLoaded] = useFonts({ DMSans_400Regular_Italic });
  const italicStyle: TextStyle = isItalicFontLoaded
    ? { fontFamily: 'DMSans_400Regular_Italic' }
    : { fontStyle: 'italic' };

  if (hasOversizedTables(bodyMd))
    return <Notice tone="warning" message="These tables are too large to show." />;
  return (
    <Markdown
      markdownit={markdownParser}
      rules={MARKDOWN_RULES}
      style={getMarkdownStyles(colors, italicStyle)}
      mergeStyle={false}
    >
      {bodyMd}
    </Markdown>
  );
});
