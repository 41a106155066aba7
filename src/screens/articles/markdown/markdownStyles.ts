import type { StyleSheet, TextStyle } from 'react-native';
import { MONOSPACE_FONT } from '@/constants/monospaceFont';
import { FONTS, RADII, SPACING, TEXT_VARIANTS, type Colors } from '@/constants/theme';

/** Keys are the node types of react-native-markdown-display. Text styles cascade to descendants. */
export function getMarkdownStyles(
  colors: Colors,
  italicStyle: TextStyle,
): StyleSheet.NamedStyles<Record<string, unknown>> {
  const heading = { color: colors.primaryText, marginTop: SPACING.sm };
  const minorHeading = { ...heading, ...TEXT_VARIANTS.strong };
  const code = {
    fontFamily: MONOSPACE_FONT,
    color: colors.primaryText,
    backgroundColor: colors.surfaceRaised,
  };
  const codeBlock = {
    ...code,
    fontSize: 14,
    lineHeight: 21,
    padding: SPACING.lg,
    borderRadius: RADII.control,
  };
  const cell = {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    fontSize: 15,
    lineHeight: 21,
  };

  return {
    body: {
      gap: SPACING.lg,
      fontFamily: FONTS.body,
      fontSize: 17,
      lineHeight: 27,
      color: colors.secondaryText,
    },
    paragraph: { gap: SPACING.sm },
    heading1: { ...heading, ...TEXT_VARIANTS.title },
    heading2: { ...heading, ...TEXT_VARIANTS.title, fontSize: 22, lineHeight: 28 },
    heading3: { ...heading, ...TEXT_VARIANTS.heading },
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: FONTS.strong, color: colors.primaryText },
    em: italicStyle,
    link: { color: colors.accentText, textDecorationLine: 'underline' },
    blockquote: {
      gap: SPACING.md,
      paddingLeft: SPACING.lg,
      paddingVertical: SPACING.xs,
      borderLeftWidth: 3,
      borderColor: colors.accentFill,
      color: colors.primaryText,
    },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    list_item: { flexDirection: 'row', gap: SPACING.sm },
    code_inline: { ...code, fontSize: 15, borderRadius: 4 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.border },
    table: {
      flexGrow: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.control,
    },
    thead: { backgroundColor: colors.surfaceRaised },
    tr: { flexDirection: 'row', marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
    th: { ...cell, fontFamily: FONTS.strong, color: colors.primaryText },
    td: cell,
  };
}
