import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ApiError, describeError, isRefusal, type ErrorMessages } from '@/api/errors';
import { invalidateResources } from '@/api/queryClient';
import type { Resource } from '@/api/types';
import { showErrorSnackbar } from '@/store/snackbar';

interface MutationOptions<Variables, Result, Snapshot> extends Pick<
  UseMutationOptions<Result, Error, Variables, Snapshot>,
  'onMutate' | 'onSuccess' | 'onError' | 'scope'
> {
  mutationFn(variables: Variables): Promise<Result>;
  /** The queries that depend on these are refetched before the mutation settles. */
  changes: Resource[];
  errorMessages?: ErrorMessages;
}

export interface ApiMutation<Variables = void, Result = unknown> {
  /** Reports a failure in the snackbar, whose Retry repeats this call. Its identity is stable. */
  run(variables: Variables, onSuccess?: (result: Result) => void): void;
  /** Rejects on failure. Forms pass it to `useFormSubmit`. */
  runAsync(variables: Variables): Promise<Result>;
  isPending: boolean;
}

export function useApiMutation<Variables = void, Result = unknown, Snapshot = unknown>(
  options: MutationOptions<Variables, Result, Snapshot>,
): ApiMutation<Variables, Result> {
  const { mutationFn, changes, errorMessages, ...callbacks } = options;
  const { mutateAsync, isPending } = useMutation({
    ...callbacks,
    async mutationFn(variables: Variables) {
      try {
        return await mutationFn(variables);
      } catch (error) {
        throw error instanceof ApiError
          ? new ApiError(error.problem, describeError(error, errorMessages))
          : error;
      }
    },
    async onSettled(_result, error) {
      // A refusal often means that the screen was out of date.
      if (!error || isRefusal(error)) await invalidateResources(changes);
    },
  });

  const run = useCallback(
    function runMutation(variables: Variables, onSuccess?: (result: Result) => void): void {
      mutateAsync(variables).then(onSuccess, (error: unknown) =>
        showErrorSnackbar(error, () => runMutation(variables, onSuccess)),
      );
    },
    [mutateAsync],
  );
  return { run, runAsync: mutateAsync, isPending };
}
