import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Button } from './Button';
import type { SnackbarProps } from './Snackbar';
import { Text } from './Text';

/** Stays while the pointer is over it. Paper's snackbar needs the native animation driver. */
export function Snackbar({
  message,
  action,
  durationMs,
  bottomOffset,
  onDismiss,
}: SnackbarProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (isHovered) return undefined;
    const timer = setTimeout(dismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isHovered]);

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
      {action && <Button label={action.label} variant="ghost" onPress={runAction} />}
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
