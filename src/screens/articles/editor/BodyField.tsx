import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Table from 'lucide-react-native/icons/table';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LengthCounter } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { MONOSPACE_FONT } from '@/constants/monospaceFont';
import { RADII } from '@/constants/theme';
import { ARTICLE_LIMITS, type ArticleEditor } from '@/hooks/useArticleEditor';
import { useImageUpload } from '@/hooks/useImageUpload';
import { createStyles } from '@/hooks/useTheme';
import {
  insertBlock,
  insertLink,
  toggleInlineMarker,
  toggleLinePrefix,
  type Selection,
  type TextState,
} from '@/lib/markdownEditing';

const MIN_INPUT_HEIGHT = 280;
/** The height of the header and the other fields, so that the input fills the rest of the window. */
const SURROUNDING_HEIGHT = 384;
const TABLE_TEMPLATE = '| Heading | Heading |\n| --- | --- |\n| Cell | Cell |';

type Format = (state: TextState) => TextState;

const TOOLS: { label: string; icon: LucideIcon; format: Format }[] = [
  { label: 'Heading', icon: Heading, format: (state) => toggleLinePrefix(state, () => '## ') },
  { label: 'Bold', icon: Bold, format: (state) => toggleInlineMarker(state, '**') },
  { label: 'Italic', icon: Italic, format: (state) => toggleInlineMarker(state, '_') },
  { label: 'Link', icon: Link, format: insertLink },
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

export function BodyField({ editor }: { editor: ArticleEditor }): ReactNode {
  const styles = useStyles();
  const { bodyMd } = editor.content;
  const isSaving = editor.pendingAction !== null;
  const height = Math.max(MIN_INPUT_HEIGHT, useWindowDimensions().height - SURROUNDING_HEIGHT);
  const inputRef = useRef<TextInput>(null);
  const currentSelection = useRef<Selection>({ start: bodyMd.length, end: bodyMd.length });
  // Set only by the toolbar: a selection that is always controlled disturbs typing.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  function applyFormat(format: Format): void {
    const { text, selection } = format({
      text: editor.getContent().bodyMd,
      selection: currentSelection.current,
    });
    inputRef.current?.focus();
    editor.changeContent({ bodyMd: text });
    currentSelection.current = selection;
    setRequestedSelection(selection);
  }

  const upload = useImageUpload(({ url }) =>
    applyFormat((state) => insertBlock(state, `![](${url})`)),
  );

  return (
    <Field
      label="Body"
      labelAccessory={<LengthCounter text={bodyMd} maxLength={ARTICLE_LIMITS.bodyMd.maxLength} />}
    >
      <Row role="toolbar" aria-label="Formatting" wraps style={styles.toolbar}>
        {TOOLS.map(({ label, icon, format }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={isSaving}
            onPress={() => applyFormat(format)}
          />
        ))}
        <IconButton
          icon={ImagePlus}
          label="Image"
          disabled={isSaving}
          isLoading={upload.isUploading}
          onPress={upload.pickImage}
        />
      </Row>
      <TextField
        ref={inputRef}
        label="Body"
        isLabelHidden
        placeholder="Share what your company has learned, built or is looking for."
        multiline
        readOnly={isSaving}
        value={bodyMd}
        onChangeText={(text) => editor.changeContent({ bodyMd: text })}
        selection={requestedSelection}
        onSelectionChange={({ nativeEvent }) => {
          currentSelection.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        error={editor.errors.bodyMd ?? upload.error}
        style={[styles.input, { height }]}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { fontFamily: MONOSPACE_FONT, fontSize: 14, lineHeight: 23 },
}));
