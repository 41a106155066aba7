import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  View,
  type Role,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { SPACING } from '@/constants/theme';
import { getOpenableUrl } from '@/lib/articleUrls';
import { MarkdownImage } from './MarkdownImage';

const MIN_COLUMN_WIDTH = 116;
const CELL_ALIGNMENTS = ['center', 'right'] as const;

type NodeStyles = Record<string, ViewStyle | undefined>;

/** The renderer adds a `_VIEW_SAFE_` copy of each style, without its text properties. */
function getViewStyle(nodeStyles: NodeStyles, node: ASTNode): ViewStyle | undefined {
  return nodeStyles[`_VIEW_SAFE_${node.type}`];
}

function createViewRule(role: Role, props?: { 'aria-level': number }): RenderFunction {
  return function renderView(node, children, _parents, nodeStyles: NodeStyles) {
    return (
      <View key={node.key} role={role} {...props} style={getViewStyle(nodeStyles, node)}>
        {children}
      </View>
    );
  };
}

function renderListItem(
  node: ASTNode,
  children: ReactNode[],
  [list]: ASTNode[],
  nodeStyles: NodeStyles,
  textStyle: TextStyle,
): ReactNode {
  const marker =
    list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <View key={node.key} role="listitem" style={getViewStyle(nodeStyles, node)}>
      <Text style={[textStyle, styles.marker]}>{marker}</Text>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

function renderTable(
  node: ASTNode,
  children: ReactNode[],
  _parents: ASTNode[],
  nodeStyles: NodeStyles,
): ReactNode {
  const headerRow = node.children[0]?.children[0];
  const width = (headerRow?.children.length ?? 1) * MIN_COLUMN_WIDTH;
  return (
    <ScrollView key={node.key} horizontal tabIndex={0} contentContainerStyle={styles.tableContent}>
      <View role="table" style={[getViewStyle(nodeStyles, node), { width }]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** A table cell's alignment must be set on its outermost text. */
function renderTextGroup(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]): ReactNode {
  const textAlign = CELL_ALIGNMENTS.find(
    (alignment) => parent?.attributes?.style === `text-align:${alignment}`,
  );
  return (
    <Text key={node.key} style={{ textAlign }}>
      {children}
    </Text>
  );
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactNode {
  const url = getOpenableUrl(String(node.attributes.href));
  if (!url) return <Text key={node.key}>{children}</Text>;
  return (
    <Link key={node.key} href={url} target="_blank" rel="noopener noreferrer">
      {children}
    </Link>
  );
}

// The article's title is a heading of level 2, and so are its sections.
const renderSectionHeading = createViewRule('heading', { 'aria-level': 2 });
const renderSubsectionHeading = createViewRule('heading', { 'aria-level': 3 });

export const MARKDOWN_RULES: RenderRules = {
  heading1: renderSectionHeading,
  heading2: renderSectionHeading,
  heading3: renderSubsectionHeading,
  heading4: renderSubsectionHeading,
  heading5: renderSubsectionHeading,
  heading6: renderSubsectionHeading,
  bullet_list: createViewRule('list'),
  ordered_list: createViewRule('list'),
  list_item: renderListItem,
  table: renderTable,
  tr: createViewRule('row'),
  th: createViewRule('columnheader'),
  td: createViewRule('cell'),
  // The parser ends the text at a hard break, so the text after it already starts a new line.
  hardbreak: () => null,
  textgroup: renderTextGroup,
  link: renderLink,
  // A link around an image shows only the image.
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  image: ({ key, attributes }) => (
    <MarkdownImage key={key} url={String(attributes.src)} description={String(attributes.alt)} />
  ),
};

const styles = StyleSheet.create({
  marker: { minWidth: 20, textAlign: 'right' },
  listItemContent: { flex: 1, gap: SPACING.sm },
  tableContent: { flexGrow: 1 },
});
