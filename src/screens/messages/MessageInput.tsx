import { useState, type ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SIZES } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

const MAX_HEIGHT = 140;

/** A browser's key event also has these fields. */
interface BrowserKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

interface MessageInputProps extends Pick<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'trailing'
> {
  onSend(): void;
}

/** Grows with its text. In a wide browser window, Enter sends and Shift+Enter breaks the line. */
export function MessageInput({ onSend, ...props }: MessageInputProps): ReactNode {
  const { isWeb, hasSidebar } = useLayout();
  const [contentHeight, setContentHeight] = useState<number>();

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: BrowserKey = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  // A phone's input grows by itself; a browser's needs its height set.
  const height = isWeb && props.value ? contentHeight : undefined;
  return (
    <TextField
      {...props}
      label="Message"
      isLabelHidden
      placeholder="Message"
      multiline
      numberOfLines={isWeb ? 1 : undefined}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      onKeyPress={hasSidebar ? sendOnEnter : undefined}
      style={{
        height,
        minHeight: SIZES.touchTarget,
        maxHeight: MAX_HEIGHT,
        lineHeight: 22,
        paddingVertical: 11,
      }}
    />
  );
}
