import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useRefresh } from '@/hooks/useRefresh';
import { useColors } from '@/hooks/useTheme';

/** Returns the `refreshControl` of a scroll view that calls `refetch` when it is pulled. */
export function useRefreshControl(
  refetch: Parameters<typeof useRefresh>[0],
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { refresh, isRefreshing } = useRefresh(refetch);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.mutedText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
