import { useEffect, useId, type ReactNode } from 'react';
import { hideSnackbar, useSnackbarStore } from '@/store/snackbar';
import { Snackbar } from './Snackbar';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 9000;

export function SnackbarHost({ bottomOffset = 0 }: { bottomOffset?: number }): ReactNode {
  const hostId = useId();
  const snackbar = useSnackbarStore((state) =>
    state.hostIds.at(-1) === hostId ? state.visibleSnackbar : null,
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

  // The action can show another snackbar before this one is dismissed.
  function dismissSnackbar(): void {
    if (useSnackbarStore.getState().visibleSnackbar?.id === id) hideSnackbar();
  }

  return (
    <Snackbar
      key={id}
      message={message}
      action={action}
      durationMs={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      bottomOffset={bottomOffset}
      onDismiss={dismissSnackbar}
    />
  );
}
