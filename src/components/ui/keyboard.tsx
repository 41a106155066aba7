import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Leaves room for a field's error message between the focused input and the keyboard. */
const FOCUSED_INPUT_OFFSET = 48;

/** Scrolls the focused input above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Shrinks by the part that the keyboard covers, for a composer or a sheet at the bottom. */
export function KeyboardAvoidingArea(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
