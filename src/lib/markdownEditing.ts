export interface Selection {
  start: number;
  end: number;
}

export interface TextState {
  text: string;
  selection: Selection;
}

const LINK_PLACEHOLDER = 'https://';
/** A line that is not blank, or the only line. */
const LINE_PATTERN = /[^\n]+|^$/g;
/** The marker of a heading, quote or list item. */
const LINE_PREFIX_PATTERN = /^(#{1,6}|>|[-*]|\d+\.) /;

function replaceRange(text: string, { start, end }: Selection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Excludes surrounding whitespace, beside which Markdown ignores an emphasis marker. */
function trimSelection({ text, selection }: TextState): Selection {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

/** Wraps the selection in `marker`, or removes the markers that already surround it. */
export function toggleInlineMarker(state: TextState, marker: string): TextState {
  const { text } = state;
  const { start, end } = trimSelection(state);
  const content = text.slice(start, end);
  const isWrapped = text.endsWith(marker, start) && text.startsWith(marker, end);
  const offset = isWrapped ? -marker.length : marker.length;
  return {
    text: isWrapped
      ? replaceRange(text, { start: start + offset, end: end - offset }, content)
      : replaceRange(text, { start, end }, marker + content + marker),
    selection: { start: start + offset, end: end + offset },
  };
}

/**
 * Gives each selected line its prefix, or removes the prefixes if every line already has its own.
 * Blank lines between paragraphs stay blank.
 */
export function toggleLinePrefix(
  { text, selection }: TextState,
  getPrefix: (lineIndex: number) => string,
): TextState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const block = text.slice(start, end);
  const lines = block.match(LINE_PATTERN) ?? [];
  const hasPrefix = lines.every((line, index) => line.startsWith(getPrefix(index)));
  let lineIndex = 0;
  const replacement = block.replace(
    LINE_PATTERN,
    (line) => (hasPrefix ? '' : getPrefix(lineIndex++)) + line.replace(LINE_PREFIX_PATTERN, ''),
  );
  const caret = start + replacement.length;
  return {
    text: replaceRange(text, { start, end }, replacement),
    selection: { start: caret, end: caret },
  };
}

/** Makes the selection the text of a link, and selects the address for the writer to replace. */
export function insertLink(state: TextState): TextState {
  const range = trimSelection(state);
  const opening = `[${state.text.slice(range.start, range.end) || 'Link text'}](`;
  const start = range.start + opening.length;
  return {
    text: replaceRange(state.text, range, `${opening}${LINK_PLACEHOLDER})`),
    selection: { start, end: start + LINK_PLACEHOLDER.length },
  };
}

/** Inserts `block` after the selection, with a blank line on each side. */
export function insertBlock({ text, selection }: TextState, block: string): TextState {
  const textBefore = text.slice(0, selection.end).trimEnd();
  const head = `${textBefore && `${textBefore}\n\n`}${block}\n\n`;
  return {
    text: head + text.slice(selection.end).replace(/^\n+/, ''),
    selection: { start: head.length, end: head.length },
  };
}

/** Returns the shortest range of `oldText` whose replacement gives `newText`. */
export function findChange(oldText: string, newText: string): Selection & { replacement: string } {
  const maxSharedLength = Math.min(oldText.length, newText.length);
  let start = 0;
  while (start < maxSharedLength && oldText[start] === newText[start]) start++;
  let suffixLength = 0;
  while (
    start + suffixLength < maxSharedLength &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  )
    suffixLength++;
  return {
    start,
    end: oldText.length - suffixLength,
    replacement: newText.slice(start, newText.length - suffixLength),
  };
}
