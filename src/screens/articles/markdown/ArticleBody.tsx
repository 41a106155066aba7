import { DMSans_400Regular_Italic } from '@expo-google-fonts/dm-sans/400Regular_Italic';
import { useFonts } from 'expo-font';
import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useColors } from '@/hooks/useTheme';
import { MARKDOWN_RULES } from './markdownRules';
import { getMarkdownStyles } from './markdownStyles';

/** With the default options HTML stays text. */
export const markdownParser = new MarkdownIt();

export const ArticleBody = memo(function ArticleBody({ bodyMd }: { bodyMd: string }): ReactNode {
  const colors = useColors();
  // iOS does not slant a custom font by itself. Only articles need this one, so it loads here.
  const [isItalicFontLoaded] = useFonts({ DMSans_400Regular_Italic });
  const italicStyle: TextStyle = isItalicFontLoaded
    ? { fontFamily: 'DMSans_400Regular_Italic' }
    : { fontStyle: 'italic' };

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
