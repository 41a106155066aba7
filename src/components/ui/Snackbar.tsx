import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { RADII } from '@/constants/theme';

export interface SnackbarProps {
  message: string;
  action?: { label: string; onPress(): void };
  durationMs: number;
  bottomOffset: number;
  onDismiss(): void;
}

export function Snackbar({
  message,
  action,
  durationMs,
  bottomOffset,
  onDismiss,
}: SnackbarProps): ReactNode {
  useEffect(() => {
    // The keyboard would cover the snackbar.
    Keyboard.dismiss();
    // Paper's live region is announced only on Android.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <PaperSnackbar
      visible
      action={action && { label: action.label, onPress: () => action.onPress() }}
      duration={durationMs}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: bottomOffset }}
      style={styles.snackbar}
    >
      {message}
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({ snackbar: { borderRadius: RADII.control } });
