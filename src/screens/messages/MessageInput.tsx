import { useState, type ReactNode } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SIZES } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

const MAX_HEIGHT = 140;
/** A native input grows by itself. A textarea starts with two rows and needs its height set. */
const IS_TEXTAREA = Platform.OS === 'web';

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
  const { hasSidebar } = useLayout();
  const [contentHeight, setContentHeight] = useState<number>();

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: BrowserKey = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  const height = IS_TEXTAREA && props.value ? contentHeight : undefined;
  return (
    <TextField
      {...props}
      label="Message"
      isLabelHidden
      placeholder="Message"
      multiline
      numberOfLines={IS_TEXTAREA ? 1 : undefined}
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
