// The editor runs only in a browser, where a multiline `TextInput` is a `textarea` element.
import type { TextInput, TextInputScrollEvent } from 'react-native';
import { findChange } from '@/lib/markdownEditing';

/** Returns how far the input is scrolled, from 0 (top) to 1 (bottom). */
export function getScrollRatio({ target }: TextInputScrollEvent): number {
  const { scrollTop, scrollHeight, clientHeight } = target as unknown as HTMLTextAreaElement;
  return scrollTop / Math.max(1, scrollHeight - clientHeight);
}

/**
 * Changes the text of a focused `input` as typing does, so that Undo reverts it. Assigning a value
 * erases the browser's undo history, and only the deprecated `execCommand` adds to it.
 */
export function insertUndoableText(input: TextInput | null, text: string): void {
  const element = input as unknown as HTMLTextAreaElement | null;
  if (!element || element !== document.activeElement) return;
  const { start, end, replacement } = findChange(element.value, text);
  element.setSelectionRange(start, end);
  document.execCommand('insertText', false, replacement);
}
