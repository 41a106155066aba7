import { useState } from 'react';
import { showErrorSnackbar } from '@/store/snackbar';

interface Refresh {
  refresh(): void;
  /** True only for a refresh that the user asked for. */
  isRefreshing: boolean;
}

/** Refetches a query for pull to refresh or a refresh button, and reports a failure. */
export function useRefresh(refetch: () => Promise<{ error: Error | null }>): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().then(({ error }) => {
      setIsRefreshing(false);
      if (error) showErrorSnackbar(error, refresh);
    });
  }

  return { refresh, isRefreshing };
}
