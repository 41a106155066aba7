import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { focusContent } from '@/platform/focusContent';

/** Comes first in the tab order, and is visible only while it has the focus. */
export function SkipButton(): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Button
      label="Skip to content"
      onPress={focusContent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.button, !isFocused && styles.offScreen]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
  offScreen: { top: -200 },
});
