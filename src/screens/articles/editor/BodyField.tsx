import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Field } from '@/components/ui/Field';
import { LengthCounter } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { MONOSPACE_FONT } from '@/constants/monospaceFont';
import { RADII } from '@/constants/theme';
import { ARTICLE_LIMITS, type ArticleEditor } from '@/hooks/useArticleEditor';
import { useImageUpload } from '@/hooks/useImageUpload';
import { createStyles } from '@/hooks/useTheme';
import { insertBlock, type Selection } from '@/lib/markdownEditing';
import { FORMATTING_TOOLS, type Format } from './formattingTools';
import { getScrollRatio, insertUndoableText } from './textArea';
import { ToolbarButton } from './ToolbarButton';

const MIN_INPUT_HEIGHT = 280;
/** The height of the header and the other fields, so that the input fills the rest of the window. */
const SURROUNDING_HEIGHT = 384;

/** The modifier fields exist only in a browser's key event. */
interface KeyEvent {
  key: string;
  ctrlKey?: boolean;
  metaKey?: boolean;
}

export interface BodyFieldProps {
  editor: ArticleEditor;
  /** Reports the part of the article that is being worked on, from 0 (start) to 1 (end). */
  onPositionChange?(ratio: number): void;
}

export function BodyField({ editor, onPositionChange }: BodyFieldProps): ReactNode {
  const styles = useStyles();
  const { bodyMd } = editor.content;
  const isSaving = editor.pendingAction !== null;
  const height = Math.max(MIN_INPUT_HEIGHT, useWindowDimensions().height - SURROUNDING_HEIGHT);
  const inputRef = useRef<TextInput>(null);
  const currentSelection = useRef<Selection>({ start: bodyMd.length, end: bodyMd.length });
  // Set only by the toolbar: a selection that is always controlled disturbs typing.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  function changeBody(text: string): void {
    // An edit leaves the text after the selection as it was.
    const trailingLength = editor.getContent().bodyMd.length - currentSelection.current.end;
    onPositionChange?.(1 - trailingLength / Math.max(1, text.length));
    editor.changeContent({ bodyMd: text });
  }

  function applyFormat(format: Format): void {
    const { text, selection } = format({
      text: editor.getContent().bodyMd,
      selection: currentSelection.current,
    });
    inputRef.current?.focus();
    insertUndoableText(inputRef.current, text);
    // The input takes no text while it is read-only or hidden, as it can be when an upload ends.
    editor.changeContent({ bodyMd: text });
    currentSelection.current = selection;
    setRequestedSelection(selection);
  }

  function applyShortcut(event: TextInputKeyPressEvent): void {
    const { key, ctrlKey, metaKey }: KeyEvent = event.nativeEvent;
    const tool = FORMATTING_TOOLS.find(({ shortcutKey }) => shortcutKey === key);
    if (!tool || !(ctrlKey || metaKey) || isSaving) return;
    event.preventDefault();
    applyFormat(tool.format);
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
        {FORMATTING_TOOLS.map(({ label, icon, format }) => (
          <ToolbarButton
            key={label}
            icon={icon}
            label={label}
            disabled={isSaving}
            onPress={() => applyFormat(format)}
          />
        ))}
        <ToolbarButton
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
        onChangeText={changeBody}
        onScroll={(event) => onPositionChange?.(getScrollRatio(event))}
        onKeyPress={applyShortcut}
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
