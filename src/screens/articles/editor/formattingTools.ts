import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Table from 'lucide-react-native/icons/table';
import TextQuote from 'lucide-react-native/icons/text-quote';
import {
  insertBlock,
  insertLink,
  toggleInlineMarker,
  toggleLinePrefix,
  type TextState,
} from '@/lib/markdownEditing';

export type Format = (state: TextState) => TextState;

interface FormattingTool {
  label: string;
  icon: LucideIcon;
  format: Format;
  /** The key that applies `format` together with Ctrl or Command. */
  shortcutKey?: string;
}

const TABLE_TEMPLATE = '| Heading | Heading |\n| --- | --- |\n| Cell | Cell |';

export const FORMATTING_TOOLS: FormattingTool[] = [
  { label: 'Heading', icon: Heading, format: (state) => toggleLinePrefix(state, () => '## ') },
  {
    label: 'Bold',
    icon: Bold,
    format: (state) => toggleInlineMarker(state, '**'),
    shortcutKey: 'b',
  },
  {
    label: 'Italic',
    icon: Italic,
    format: (state) => toggleInlineMarker(state, '_'),
    shortcutKey: 'i',
  },
  { label: 'Link', icon: Link, format: insertLink, shortcutKey: 'k' },
  { label: 'Bulleted list', icon: List, format: (state) => toggleLinePrefix(state, () => '- ') },
  {
    label: 'Numbered list',
    icon: ListOrdered,
    format: (state) => toggleLinePrefix(state, (index) => `${index + 1}. `),
  },
  { label: 'Quote', icon: TextQuote, format: (state) => toggleLinePrefix(state, () => '> ') },
  { label: 'Code', icon: Code, format: (state) => toggleInlineMarker(state, '`') },
  { label: 'Table', icon: Table, format: (state) => insertBlock(state, TABLE_TEMPLATE) },
];
