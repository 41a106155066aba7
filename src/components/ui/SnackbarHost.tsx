import { useEffect, useId, type ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbar';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 9000;

export function SnackbarHost({ bottomOffset = 0 }: { bottomOffset?: number }): ReactNode {
  const styles = useStyles();
  const hostId = useId();
  const snackbar = useSnackbarStore((state) =>
    state.hostIds.at(-1) === hostId ? state.current : null,
  );

  useEffect(() => {
    useSnackbarStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useSnackbarStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);

  if (!snackbar) return null;
  const { id, message, action } = snackbar;

  // Paper dismisses after the action, which may have shown another snackbar by then.
  function dismissSnackbar(): void {
    if (useSnackbarStore.getState().current?.id === id) hideSnackbar();
  }

  return (
    <Snackbar
      key={id}
      visible
      action={action && { label: action.label, onPress: () => action.onPress() }}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={dismissSnackbar}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const useStyles = createStyles(() => ({
  wrapper: { maxWidth: 520, alignSelf: 'center' },
  snackbar: { borderRadius: RADII.control },
}));
