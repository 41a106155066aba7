import { create } from 'zustand';
import { describeError, hasErrorCode, isRefusal } from '@/api/errors';

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarState {
  visibleSnackbar: { id: number; message: string; action?: SnackbarAction } | null;
  /** The mounted hosts. The last one shows the snackbar, so that an open sheet cannot cover it. */
  hostIds: string[];
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  visibleSnackbar: null,
  hostIds: [],
}));

let lastId = 0;

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState({ visibleSnackbar: { id: ++lastId, message, action } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ visibleSnackbar: null });
}

/** Shows the sentence for `error`, with Retry unless the server refused the request. */
export function showErrorSnackbar(error: unknown, retry: () => void): void {
  // The Sign in screen explains an expired session.
  if (hasErrorCode(error, 'unauthenticated')) return;
  showSnackbar(
    describeError(error),
    isRefusal(error) ? undefined : { label: 'Retry', onPress: retry },
  );
}
