import { useRef, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

interface KeyboardAvoidingAreaProps extends ViewProps {
  /** The height at the bottom that the keyboard may cover, such as padding for the home bar. */
  coverableHeight?: number;
}

/** Fills its parent and shrinks by the part that the keyboard covers, for a composer or a sheet. */
export function KeyboardAvoidingArea({
  coverableHeight = 0,
  style,
  ...props
}: KeyboardAvoidingAreaProps): ReactNode {
  const parentRef = useRef<View>(null);
  // `KeyboardAvoidingView` knows only its position in its parent, and needs the parent's on screen.
  const [parentTop, setParentTop] = useState(0);

  function measureParent(): void {
    parentRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setParentTop(pageY));
  }

  return (
    <View ref={parentRef} onLayout={measureParent} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={parentTop - coverableHeight}
        style={[styles.fill, style]}
        {...props}
      />
    </View>
  );
}

/** Keeps the focused input above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  const scrollView = (
    <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" {...props} />
  );
  // Android has no keyboard insets. It scrolls to the focused input when the scroll view shrinks.
  return Platform.OS === 'android' ? (
    <KeyboardAvoidingArea>{scrollView}</KeyboardAvoidingArea>
  ) : (
    scrollView
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
