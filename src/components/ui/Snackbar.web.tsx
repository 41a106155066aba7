import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Button } from './Button';
import type { SnackbarProps } from './Snackbar';
import { Text } from './Text';

/** Moves the focus to the action, which follows the whole screen in the tab order. */
const FOCUS_KEY = 'F6';

/** Stays while it has the pointer or the focus. Paper's snackbar needs the native animation driver. */
export function Snackbar({
  message,
  action,
  durationMs,
  bottomOffset,
  onDismiss,
}: SnackbarProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const actionRef = useRef<View>(null);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (isHovered || isFocused) return undefined;
    const timer = setTimeout(dismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isHovered, isFocused]);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== FOCUS_KEY || !actionRef.current) return;
      event.preventDefault();
      actionRef.current.focus();
    }
    // Text inputs stop the propagation of their key events, so this listens in the capture phase.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, []);

  function runAction(): void {
    action?.onPress();
    onDismiss();
  }

  return (
    <View
      role="alert"
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.snackbar, { bottom: bottomOffset + SPACING.sm }]}
    >
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          ref={actionRef}
          label={action.label}
          variant="ghost"
          aria-keyshortcuts={FOCUS_KEY}
          onPress={runAction}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
